import {
  fromMinor,
  isInStoreArea,
  Refusal,
  type Page,
  type PageQuery,
  type StoreProduct,
} from '@ama/contract';
import { getMember } from '../../platform/members';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { findListings, findListingsForSale, findPhoto, type Listing } from './products.repository';

export const isForSale = ({ isListed, store }: Listing): boolean => isListed && store.isVerified;

export const viewProduct = ({ store, priceCents, ...product }: Listing): StoreProduct => ({
  ...product,
  priceUsd: fromMinor(priceCents),
  storeName: store.name,
  city: store.city,
  shippingUsd: fromMinor(store.shippingCents),
});

async function requireStoreArea({ db }: Platform, userId: string): Promise<void> {
  if (!isInStoreArea(await getMember(db, userId))) throw new Refusal('store_not_in_area');
}

export async function listCatalogue(
  platform: Platform,
  userId: string,
  page: PageQuery,
): Promise<Page<StoreProduct>> {
  await requireStoreArea(platform, userId);
  return toPage(await findListingsForSale(platform.db, page), page.limit, viewProduct);
}

export async function getCatalogueProduct(
  platform: Platform,
  userId: string,
  id: string,
): Promise<StoreProduct> {
  await requireStoreArea(platform, userId);
  const [listing] = await findListings(platform.db, [id]);
  if (!listing || !isForSale(listing)) throw new Refusal('not_found');
  return viewProduct(listing);
}

export async function getPhoto({ db }: Platform, photoId: string | null): Promise<Buffer> {
  const jpeg = photoId && (await findPhoto(db, photoId));
  if (!jpeg) throw new Refusal('not_found');
  return jpeg;
}
