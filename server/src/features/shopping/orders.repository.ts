import type { PageQuery } from '@ama/contract';
import { and, asc, desc, eq, isNotNull, lt, lte, ne, sql } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { orders, type Decision, type OrderRow } from './orders.tables';

/** False if the checkout already belongs to an order. */
export async function insertOrder(db: Db, order: typeof orders.$inferInsert): Promise<boolean> {
  const rows = await db
    .insert(orders)
    .values(order)
    .onConflictDoNothing()
    .returning({ id: orders.id });
  return rows.length > 0;
}

export const findOrder = async (db: Db, id: string): Promise<OrderRow | undefined> =>
  (await db.select().from(orders).where(eq(orders.id, id)))[0];

export const lockOrder = async (tx: Db, id: string): Promise<OrderRow> =>
  only(await tx.select().from(orders).where(eq(orders.id, id)).for('update'));

export async function findOrderByCheckout(
  db: Db,
  shopId: string,
  checkoutId: string,
): Promise<OrderRow | undefined> {
  const [order] = await db
    .select()
    .from(orders)
    .where(and(eq(orders.shopId, shopId), eq(orders.checkoutId, checkoutId)));
  return order;
}

/** Newest first, with one row more than the page holds. */
export const findOrders = (
  db: Db,
  userId: string,
  { before, limit }: PageQuery,
): Promise<OrderRow[]> =>
  db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), before ? lt(orders.seq, before) : undefined))
    .orderBy(desc(orders.seq))
    .limit(limit + 1);

export const findDueOrders = (db: Db, now: Date, limit: number): Promise<OrderRow[]> =>
  db.select().from(orders).where(lte(orders.dueAt, now)).orderBy(asc(orders.dueAt)).limit(limit);

export async function hasFollowedOrder(db: Db, userId: string): Promise<boolean> {
  const isFollowed = and(
    eq(orders.userId, userId),
    isNotNull(orders.dueAt),
    ne(orders.status, 'refunded'),
  );
  return (await db.select({ id: orders.id }).from(orders).where(isFollowed).limit(1)).length > 0;
}

export const updateOrder = async (
  db: Db,
  id: string,
  change: Partial<OrderRow>,
): Promise<OrderRow> =>
  only(await db.update(orders).set(change).where(eq(orders.id, id)).returning());

/** Moves a due order's turn on. False if another server has taken this turn. */
export async function takeTurn(
  db: Db,
  id: string,
  now: Date,
  dueAt: Date | null,
): Promise<boolean> {
  const isDue = and(eq(orders.id, id), lte(orders.dueAt, now));
  return (
    (await db.update(orders).set({ dueAt }).where(isDue).returning({ id: orders.id })).length > 0
  );
}

/** Proposes a decision, and returns the one that stands: the first ever proposed. */
export async function decide(
  db: Db,
  id: string,
  proposal: Decision,
): Promise<OrderRow['decision']> {
  const decision = sql`coalesce(${orders.decision}, ${proposal})`;
  const rows = await db
    .update(orders)
    .set({ decision })
    .where(eq(orders.id, id))
    .returning({ decision: orders.decision });
  return only(rows).decision;
}
