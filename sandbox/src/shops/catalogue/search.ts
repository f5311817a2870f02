import { COUNTRIES, foldText, optionChoices } from '@ama/contract';
import { z } from 'zod';
import type { Sandbox } from '../../shell/part';
import { envelope } from '../protocol';
import { urlOf, type Shop } from '../shops';
import { pictureUrl, productsOf, stockOf, type Product } from './products';

export const searchRequestSchema = z.object({
  query: z.string().default(''),
  filters: z.object({ price: z.object({ max: z.number().optional() }).optional() }).optional(),
  pagination: z
    .object({
      limit: z.number().int().min(1).default(10),
      cursor: z.coerce.number().int().min(0).default(0),
    })
    .prefault({}),
});

const wordsOf = (text: string): string[] =>
  (foldText(text).match(/[a-z\d]{3,}/g) ?? [])
    .filter((word) => word !== 'para')
    .map((word) => word.replace(/s$/, ''));

function viewProduct(sandbox: Sandbox, { id, shop, title, minor, variants }: Product): object {
  const price = { amount: minor, currency: COUNTRIES[shop.country].currency };
  const description = { plain: title };
  return {
    ...{ id, title, description, price_range: { min: price, max: price } },
    url: `${urlOf(sandbox, shop)}/products/${id}`,
    media: variants
      .slice(0, 1)
      .map((variant) => ({ type: 'image', url: pictureUrl(sandbox, variant.id) })),
    options: optionChoices(variants).map(({ name, labels }) => ({
      name,
      values: labels.map((label) => ({ label })),
    })),
    variants: variants.map((variant) => ({
      ...{ id: variant.id, description, price, options: variant.options },
      title: variant.options.map(({ label }) => label).join(' / ') || title,
      availability: { available: stockOf(sandbox, variant.id) > 0 },
      media: [{ type: 'image', url: pictureUrl(sandbox, variant.id) }],
    })),
    metadata: { delivery_days: shop.couriers[0].days },
  };
}

/** A plain shop's search: shared words, with no translation and no mending of typos. */
export function searchCatalogue(
  sandbox: Sandbox,
  shop: Shop,
  { query, filters, pagination }: z.output<typeof searchRequestSchema>,
): object {
  const wanted = wordsOf(query);
  const hits = productsOf(sandbox, shop)
    .filter(({ minor }) => minor <= (filters?.price?.max ?? Infinity))
    .map((product) => ({
      product,
      shared: wordsOf(product.title).filter((word) => wanted.includes(word)).length,
    }))
    .filter(({ shared }) => shared > 0)
    .sort((a, b) => b.shared - a.shared);
  const end = pagination.cursor + pagination.limit;
  return {
    ucp: envelope(),
    products: hits
      .slice(pagination.cursor, end)
      .map(({ product }) => viewProduct(sandbox, product)),
    pagination:
      end < hits.length ? { has_next_page: true, cursor: String(end) } : { has_next_page: false },
  };
}
