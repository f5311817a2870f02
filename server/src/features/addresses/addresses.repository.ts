import type { Address } from '@ama/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { addresses } from './addresses.tables';

export async function findAddresses(db: Db, userId: string): Promise<Address[]> {
  const rows = await db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.rank));
  return rows.map(({ id, parts }) => ({ id, ...parts }));
}

export async function insertAddress(
  db: Db,
  userId: string,
  { id, ...parts }: Address,
): Promise<void> {
  await db.insert(addresses).values({ id, userId, parts });
}

export async function raiseAddress(db: Db, id: string): Promise<void> {
  await db
    .update(addresses)
    .set({ rank: sql`default` })
    .where(eq(addresses.id, id));
}

/** One of a member's addresses, or all of them. False if there was none. */
export async function deleteAddresses(db: Db, userId: string, id?: string): Promise<boolean> {
  const isMeant = and(eq(addresses.userId, userId), id ? eq(addresses.id, id) : undefined);
  return (await db.delete(addresses).where(isMeant).returning({ id: addresses.id })).length > 0;
}
