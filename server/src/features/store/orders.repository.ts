import { MICROS_PER_CENT, type PageQuery, type StoreOrderStatus } from '@ama/contract';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { entries } from '../../ledger/ledger.tables';
import { only, type Db } from '../../platform/db';
import { storeOrders, stores, type OrderRow } from './store.tables';

const isUndelivered = inArray(storeOrders.status, ['paid', 'shipped']);

export async function insertOrder(db: Db, order: typeof storeOrders.$inferInsert): Promise<void> {
  await db.insert(storeOrders).values(order);
}

export const lockOrder = async (tx: Db, id: string): Promise<OrderRow | undefined> =>
  (await tx.select().from(storeOrders).where(eq(storeOrders.id, id)).for('no key update'))[0];

export async function updateOrder(db: Db, id: string, change: Partial<OrderRow>): Promise<void> {
  await db.update(storeOrders).set(change).where(eq(storeOrders.id, id));
}

const findPage = (db: Db, { before, limit }: PageQuery, ...filters: SQL[]): Promise<OrderRow[]> =>
  db
    .select()
    .from(storeOrders)
    .where(and(...filters, before ? lt(storeOrders.seq, before) : undefined))
    .orderBy(desc(storeOrders.seq))
    .limit(limit + 1);

export const findOrdersOfMember = (db: Db, userId: string, page: PageQuery): Promise<OrderRow[]> =>
  findPage(db, page, eq(storeOrders.userId, userId));

export const findOrdersOfStore = (
  db: Db,
  storeId: string,
  query: PageQuery & { status: StoreOrderStatus },
): Promise<OrderRow[]> =>
  findPage(db, query, eq(storeOrders.storeId, storeId), eq(storeOrders.status, query.status));

export const countUndeliveredOrders = (db: Db, userId: string): Promise<number> =>
  db.$count(storeOrders, and(eq(storeOrders.userId, userId), isUndelivered));

export async function sumUndeliveredCents(db: Db, storeId: string): Promise<bigint> {
  const total = sql`${storeOrders.priceCents} + ${storeOrders.shippingCents}`;
  const rows = await db
    .select({ cents: sql`coalesce(sum(${total}), 0)`.mapWith(BigInt) })
    .from(storeOrders)
    .where(and(eq(storeOrders.storeId, storeId), isUndelivered));
  return only(rows).cents;
}

/** Stores whose ledger account differs from their unrefunded orders, or whose total from those delivered. */
export const findUnbalancedStores = (db: Db): Promise<{ id: string }[]> =>
  db.select({ id: stores.id }).from(stores).where(sql`
    (select coalesce(sum(e.amount_micros), 0) from ${entries} e
      where e.type = 'store' and e.owner = stores.id)
    <> (select coalesce(sum(o.price_cents + o.shipping_cents), 0) from ${storeOrders} o
      where o.store_id = stores.id and o.status <> 'refunded') * ${Number(MICROS_PER_CENT)}
    or delivered_cents <> (select coalesce(sum(o.price_cents + o.shipping_cents), 0) from ${storeOrders} o
      where o.store_id = stores.id and o.status = 'delivered')`);
