import type { PageQuery } from '@ama/contract';
import { and, asc, desc, eq, getTableColumns, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { storePhotos, storeProducts, stores, type ProductRow, type StoreRow } from './store.tables';

export type Listing = ProductRow & { store: StoreRow };

const LISTING = { ...getTableColumns(storeProducts), store: stores };
const ofItsStore = eq(stores.id, storeProducts.storeId);

const findPage = (db: Db, { before, limit }: PageQuery, ...filters: SQL[]): Promise<Listing[]> =>
  db
    .select(LISTING)
    .from(storeProducts)
    .innerJoin(stores, ofItsStore)
    .where(and(...filters, before ? lt(storeProducts.seq, before) : undefined))
    .orderBy(desc(storeProducts.seq))
    .limit(limit + 1);

export const findListingsForSale = (db: Db, page: PageQuery): Promise<Listing[]> =>
  findPage(db, page, eq(storeProducts.isListed, true), eq(stores.isVerified, true));

export const findListingsOfStore = (db: Db, storeId: string, page: PageQuery): Promise<Listing[]> =>
  findPage(db, page, eq(storeProducts.storeId, storeId));

export const findListings = (db: Db, ids: string[]): Promise<Listing[]> =>
  db
    .select(LISTING)
    .from(storeProducts)
    .innerJoin(stores, ofItsStore)
    .where(inArray(storeProducts.id, ids));

/** In id order, so that two carts with the same products cannot deadlock. */
export async function lockProducts(tx: Db, ids: string[]): Promise<void> {
  const { id } = storeProducts;
  await tx
    .select({ id })
    .from(storeProducts)
    .where(inArray(id, ids))
    .orderBy(asc(id))
    .for('no key update');
}

export async function insertProduct(db: Db, row: typeof storeProducts.$inferInsert): Promise<void> {
  await db.insert(storeProducts).values(row);
}

export async function updateProduct(
  db: Db,
  id: string,
  change: Partial<ProductRow>,
): Promise<void> {
  await db.update(storeProducts).set(change).where(eq(storeProducts.id, id));
}

export async function addStock(db: Db, id: string, units: number): Promise<void> {
  const stock = sql`${storeProducts.stock} + ${units}`;
  await db.update(storeProducts).set({ stock }).where(eq(storeProducts.id, id));
}

export async function savePhoto(tx: Db, photo: typeof storePhotos.$inferInsert): Promise<void> {
  await tx
    .insert(storePhotos)
    .values(photo)
    .onConflictDoUpdate({ target: storePhotos.productId, set: photo });
  await updateProduct(tx, photo.productId, { photoId: photo.id });
}

export const findPhoto = async (db: Db, id: string): Promise<Buffer | undefined> =>
  (await db.select().from(storePhotos).where(eq(storePhotos.id, id)))[0]?.jpeg;
