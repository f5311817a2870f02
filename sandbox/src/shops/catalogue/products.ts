import type { VariantOption } from '@ama/contract';
import type { Sandbox } from '../../shell/part';
import { COLOURS, type Colour } from '../pictures/colours';
import type { Drawing } from '../pictures/drawings';
import { recordsOf } from '../records';
import { SHOPS, type Shop } from '../shops';
import { CRAFT_MODELS, LINES, type Line } from './lines';
import { SIZES } from './sizes';

export interface Variant {
  id: string;
  colour: Colour;
  options: VariantOption[];
}

export interface Product {
  id: string;
  shop: Shop;
  drawing: Drawing;
  title: string;
  minor: number;
  variants: Variant[];
}

const OPTION_NAMES = {
  BR: { colour: 'Cor', size: 'Tamanho' },
  MX: { colour: 'Color', size: 'Talla' },
};
const STARTING_STOCK = 50;
const PESOS_FOR_TEN_REAIS = 34;

function inLanguageOf({ country }: Shop, words: string): string {
  const [portuguese = '', spanish = portuguese] = words.split('|');
  return country === 'BR' ? portuguese : spanish;
}

/** R$159.90 and MX$549, as a shop would write them. */
function shelfPrice({ country }: Shop, reais: number): number {
  if (country === 'BR') return reais * 100 - 10;
  return (Math.ceil((reais * PESOS_FOR_TEN_REAIS) / 100) * 10 - 1) * 100;
}

function variantsOf(shop: Shop, productId: string, colours: Colour[], sizing: Line[3]): Variant[] {
  const names = OPTION_NAMES[shop.country];
  const sizes = sizing ? SIZES[sizing][shop.country] : [null];
  return colours.flatMap((colour) =>
    sizes.map((size) => ({
      id: [productId, colour, size].filter(Boolean).join('.'),
      colour,
      options: [
        ...(colours.length > 1
          ? [{ name: names.colour, label: COLOURS[colour][shop.country] }]
          : []),
        ...(size ? [{ name: names.size, label: size }] : []),
      ],
    })),
  );
}

function toProduct(
  shop: Shop,
  drawing: Drawing,
  [words, reais]: Line[2][number],
  index: number,
): Product {
  const [noun, colours, , sizing] = LINES[drawing];
  const id = `${shop.id}-${drawing}-${index + 1}`;
  const lead = index % colours.length;
  const ownColours = shop.takesTransfer
    ? [...colours.slice(lead), ...colours.slice(0, lead)]
    : colours.slice(0, 1);
  return {
    ...{ id, shop, drawing, minor: shelfPrice(shop, reais) },
    title: `${inLanguageOf(shop, noun)} ${inLanguageOf(shop, words)}`,
    variants: variantsOf(shop, id, ownColours, sizing),
  };
}

/** A country's shops take turns at each line's models. */
function rangeOf(shop: Shop): Product[] {
  const rivals = SHOPS.filter(
    ({ country, takesTransfer }) => takesTransfer && country === shop.country,
  );
  return (Object.keys(LINES) as Drawing[]).flatMap((drawing) => {
    const craft = CRAFT_MODELS[drawing];
    if (!shop.takesTransfer) return craft ? [toProduct(shop, drawing, craft, 0)] : [];
    return LINES[drawing][2].flatMap((model, index) =>
      rivals[index % rivals.length] === shop ? [toProduct(shop, drawing, model, index)] : [],
    );
  });
}

export const PRODUCTS = new Map(SHOPS.flatMap(rangeOf).map((product) => [product.id, product]));

/** As it is now, with whatever the sandbox's page has changed. */
export function asListed(sandbox: Sandbox, product: Product): Product {
  const { minor = product.minor, title = product.title } =
    recordsOf(sandbox).edits[product.id] ?? {};
  return { ...product, minor, title };
}

export const productsOf = (sandbox: Sandbox, shop: Shop): Product[] =>
  [...PRODUCTS.values()]
    .filter((product) => product.shop === shop)
    .map((product) => asListed(sandbox, product));

export const productIdOf = (variantId: string): string => variantId.split('.')[0] ?? '';

export function findVariant(
  sandbox: Sandbox,
  shop: Shop,
  variantId: string,
): { product: Product; variant: Variant } | undefined {
  const product = PRODUCTS.get(productIdOf(variantId));
  const variant = product?.variants.find(({ id }) => id === variantId);
  return product?.shop === shop && variant
    ? { product: asListed(sandbox, product), variant }
    : undefined;
}

export function stockOf(sandbox: Sandbox, variantId: string): number {
  const { edits, sold } = recordsOf(sandbox);
  return Math.max(
    (edits[productIdOf(variantId)]?.stock ?? STARTING_STOCK) - (sold[variantId] ?? 0),
    0,
  );
}

export function pictureUrl(sandbox: Sandbox, variantId: string): string {
  const [productId = '', colour] = variantId.split('.');
  return `${sandbox.url}/shop-pictures/${PRODUCTS.get(productId)?.drawing}/${colour}`;
}
