import {
  Refusal,
  toMinor,
  type Page,
  type PageQuery,
  type ProductDraft,
  type ProductEdit,
  type StoreProduct,
} from '@ama/contract';
import { v4 as uuid } from 'uuid';
import { transact, type Db } from '../../platform/db';
import { readImage } from '../../platform/images';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { logAction } from '../operators/log.service';
import { getPhoto, viewProduct } from './catalogue.service';
import {
  findListings,
  findListingsOfStore,
  insertProduct,
  lockProducts,
  savePhoto,
  updateProduct,
} from './products.repository';
import { ownStoreId, type Storekeeper } from './stores.service';

const PHOTO_PIXELS = 720;

/** Another store's product does not exist. */
async function getOwnProduct(db: Db, keeper: Storekeeper, id: string): Promise<StoreProduct> {
  const [listing] = await findListings(db, [id]);
  if (listing?.storeId !== ownStoreId(keeper)) throw new Refusal('not_found');
  return viewProduct(listing);
}

export const listOwnProducts = async (
  { db }: Platform,
  keeper: Storekeeper,
  page: PageQuery,
): Promise<Page<StoreProduct>> =>
  toPage(await findListingsOfStore(db, ownStoreId(keeper), page), page.limit, viewProduct);

export const addProduct = (
  platform: Platform,
  keeper: Storekeeper,
  { priceUsd, ...draft }: ProductDraft,
): Promise<StoreProduct> =>
  transact(platform.db, async (tx) => {
    const id = uuid();
    const storeId = ownStoreId(keeper);
    await insertProduct(tx, { ...draft, id, storeId, priceCents: toMinor(priceUsd) });
    await logAction(platform, tx, keeper, { action: 'product.add', subject: `${id} ${priceUsd}` });
    return getOwnProduct(tx, keeper, id);
  });

export const editProduct = (
  platform: Platform,
  keeper: Storekeeper,
  id: string,
  { priceUsd, stockSeen, ...edit }: ProductEdit,
): Promise<StoreProduct> =>
  transact(platform.db, async (tx) => {
    await lockProducts(tx, [id]);
    const current = await getOwnProduct(tx, keeper, id);
    const isRecount = edit.stock !== stockSeen;
    if (isRecount && current.stock !== stockSeen) {
      throw new Refusal('store_stock_moved', { stock: String(current.stock) });
    }
    const stock = isRecount ? edit.stock : current.stock;
    await updateProduct(tx, id, { ...edit, stock, priceCents: toMinor(priceUsd) });
    await logAction(platform, tx, keeper, { action: 'product.edit', subject: `${id} ${priceUsd}` });
    return getOwnProduct(tx, keeper, id);
  });

/** The upload is drawn again as a small JPEG, which leaves out where and when it was taken. */
export async function setProductPhoto(
  platform: Platform,
  keeper: Storekeeper,
  productId: string,
  upload: Buffer,
): Promise<void> {
  await getOwnProduct(platform.db, keeper, productId);
  const jpeg = await readImage(upload, (image) =>
    image
      .resize(PHOTO_PIXELS, PHOTO_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
  await transact(platform.db, async (tx) => {
    await savePhoto(tx, { id: uuid(), productId, jpeg });
    await logAction(platform, tx, keeper, { action: 'product.photo', subject: productId });
  });
}

export const getOwnPhoto = async (
  platform: Platform,
  keeper: Storekeeper,
  id: string,
): Promise<Buffer> => getPhoto(platform, (await getOwnProduct(platform.db, keeper, id)).photoId);
