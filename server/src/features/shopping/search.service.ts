import { colourOf, fitTitle, shopQueries, sizeOf, type Fit, type Wish } from '@ama/assistant';
import {
  COUNTRIES,
  fromMinor,
  priceFigures,
  SECOND_MS,
  toMinor,
  type Country,
  type Offer,
  type OfferVariant,
  type UcpProduct,
} from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { currentRate } from '../../providers/partner/rates';
import { ucpClient } from '../../providers/ucp/ucp.client';
import { belongsTo, type Shop } from '../../providers/ucp/ucp.settings';
import { picturePath } from './pictures.service';
import { shopsIn } from './shops';

/** For each shop, discovery included. Whoever has not answered by then is left out. */
const SEARCH_DEADLINE_MS = 2.5 * SECOND_MS;
const MAX_VARIANTS = 60;

export interface Listing extends Fit {
  offer: Offer;
}

export interface Listings {
  listings: Listing[];
  /** The names of the shops that did not answer. */
  silent: string[];
}

export const lowestPrice = ({ variants }: Offer): bigint => toMinor(variants[0].price);

/** The offer with only some of its variants, or nothing if that leaves none. */
export function narrowOffer(offer: Offer, keep: (variant: OfferVariant) => boolean): Offer | null {
  const [first, ...others] = offer.variants.filter(keep);
  return first ? { ...offer, variants: [first, ...others] } : null;
}

function toOffer(
  platform: Platform,
  shop: Shop,
  product: UcpProduct,
  rate: string,
  isPayable: boolean,
): Offer | null {
  const { currency } = COUNTRIES[shop.country];
  const [first, ...others] = product.variants
    .filter(
      ({ price, availability }) =>
        price.currency === currency && price.amount > 0 && availability?.available !== false,
    )
    .toSorted((a, b) => a.price.amount - b.price.amount)
    .slice(0, MAX_VARIANTS)
    .map(({ id, options, media, price: { amount } }) => {
      const price = fromMinor(BigInt(amount));
      const { amountUsd } = priceFigures(
        { amount: price, currency },
        { currency, rate, feeBps: 0 },
      );
      const image = [...media, ...product.media].find(({ type }) => type === 'image');
      const picture = picturePath(platform, shop, image?.url);
      return { id, options, picture, price, priceUsd: amountUsd };
    });
  if (!first) return null;
  const page = product.url && belongsTo(shop, product.url) ? product.url : shop.url;
  return {
    ...{
      shopId: shop.id,
      seller: shop.name,
      productId: product.id,
      title: product.title,
      currency,
    },
    variants: [first, ...others],
    deliveryDays: product.metadata?.delivery_days ?? null,
    link: isPayable ? null : page,
  };
}

async function searchShop(
  platform: Platform,
  shop: Shop,
  wish: Wish,
  rate: string,
  maxMinor?: bigint,
): Promise<Listing[]> {
  const { language } = COUNTRIES[shop.country];
  const client = ucpClient(platform, shop, AbortSignal.timeout(SEARCH_DEADLINE_MS));
  const { canSearch, isPayable } = await client.storefront();
  const queries = canSearch ? shopQueries(wish, language) : [];
  const found = await Promise.all(queries.map((query) => client.search(query, maxMinor)));
  return [...new Map(found.flat().map((product) => [product.id, product])).values()].flatMap(
    (product) => {
      const fit = fitTitle(wish, product.title, language);
      const offer = fit && toOffer(platform, shop, product, rate, isPayable);
      return fit && offer ? { ...fit, offer } : [];
    },
  );
}

/** What the country's shops, asked side by side, have in stock of the kind that is wanted. */
export async function findListings(
  platform: Platform,
  country: Country,
  wish: Wish,
  maxMinor?: bigint,
  onlyShopId?: string,
): Promise<Listings> {
  const rate = await currentRate(platform, COUNTRIES[country].currency);
  const shops = shopsIn(platform, country).filter(({ id }) => id === (onlyShopId ?? id));
  const answers = await Promise.allSettled(
    shops.map((shop) => searchShop(platform, shop, wish, rate, maxMinor)),
  );
  return {
    listings: answers.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value : [])),
    silent: shops
      .filter((_, index) => answers[index]?.status === 'rejected')
      .map(({ name }) => name),
  };
}

export interface Shortlist {
  offers: Offer[];
  /** What had to give for there to be any. A budget and a size never do. */
  relaxed: 'colour' | 'measure' | null;
}

function narrowAll(listings: Listing[], keep: (variant: OfferVariant) => boolean): Listing[] {
  return listings.flatMap((listing) => {
    const offer = narrowOffer(listing.offer, keep);
    return offer ? { ...listing, offer } : [];
  });
}

/** A product that comes in one size, or in one colour, has no such option and is not ruled out. */
export const inSize = (listings: Listing[], { size }: Wish): Listing[] =>
  narrowAll(listings, ({ options }) => !size || (sizeOf(options) ?? size) === size);

/** Best first. The shop's own price filter is not trusted to keep the budget. */
export function shortlist(listings: Listing[], wish: Wish, maxMinor?: bigint): Shortlist {
  const allowed = narrowAll(
    inSize(listings, wish),
    ({ price }) => maxMinor === undefined || toMinor(price) <= maxMinor,
  );
  const measured = allowed.filter(({ hasMeasures }) => hasMeasures);
  const close = measured.length > 0 ? measured : allowed;
  const { colour } = wish;
  const coloured = narrowAll(
    close,
    ({ options }) => !colour || (colourOf(options) ?? colour) === colour,
  );
  const ranked = (coloured.length > 0 ? coloured : close).toSorted(
    (a, b) =>
      (wish.wantsCheapest ? 0 : b.score - a.score) ||
      Number(lowestPrice(a.offer) - lowestPrice(b.offer)),
  );
  const offers = ranked.map(({ offer }) => offer);
  if (coloured.length === 0) return { offers, relaxed: 'colour' };
  return { offers, relaxed: measured.length === 0 ? 'measure' : null };
}
