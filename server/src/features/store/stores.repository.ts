import type { PageQuery } from '@ama/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { stores, type StoreRow } from './store.tables';

/** Returns the store of that name if there is one already. */
export const upsertStore = async (db: Db, store: typeof stores.$inferInsert): Promise<StoreRow> =>
  only(
    await db
      .insert(stores)
      .values(store)
      .onConflictDoUpdate({ target: stores.name, set: { name: store.name } })
      .returning(),
  );

export const findStore = async (db: Db, id: string): Promise<StoreRow | undefined> =>
  (await db.select().from(stores).where(eq(stores.id, id)))[0];

export const findStores = (db: Db, { before, limit }: PageQuery): Promise<StoreRow[]> =>
  db
    .select()
    .from(stores)
    .where(before ? lt(stores.seq, before) : undefined)
    .orderBy(desc(stores.seq))
    .limit(limit + 1);

export async function updateShipping(db: Db, id: string, shippingCents: bigint): Promise<void> {
  await db.update(stores).set({ shippingCents }).where(eq(stores.id, id));
}

export async function addDelivered(db: Db, id: string, cents: bigint): Promise<void> {
  const deliveredCents = sql`${stores.deliveredCents} + ${cents}`;
  await db.update(stores).set({ deliveredCents }).where(eq(stores.id, id));
}

/** False if the store stands so already. */
export async function flipVerified(db: Db, id: string, isVerified: boolean): Promise<boolean> {
  const changed = await db
    .update(stores)
    .set({ isVerified })
    .where(and(eq(stores.id, id), eq(stores.isVerified, !isVerified)))
    .returning({ id: stores.id });
  return changed.length > 0;
}
