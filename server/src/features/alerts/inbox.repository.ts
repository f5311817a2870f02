import type { ConnectionKind } from '@ama/contract';
import { and, asc, desc, eq, gt, inArray, lt, lte, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { inboxItems, type ItemRow } from './alerts.tables';

/** Returns the items that were not there before. */
export const insertItems = async (db: Db, items: ItemRow[]): Promise<ItemRow[]> =>
  items.length === 0 ? [] : db.insert(inboxItems).values(items).onConflictDoNothing().returning();

export const findItems = (db: Db, userId: string, ids: string[]): Promise<ItemRow[]> =>
  db
    .select()
    .from(inboxItems)
    .where(and(eq(inboxItems.userId, userId), inArray(inboxItems.id, ids)));

/** Newest first. */
export const findRecentItems = (
  db: Db,
  userId: string,
  sources: ConnectionKind[],
  limit: number,
): Promise<ItemRow[]> =>
  db
    .select()
    .from(inboxItems)
    .where(and(eq(inboxItems.userId, userId), inArray(inboxItems.source, sources)))
    .orderBy(desc(inboxItems.occurredAt), desc(inboxItems.id))
    .limit(limit);

export const findEventsBetween = (
  db: Db,
  userId: string,
  from: Date,
  to: Date,
): Promise<ItemRow[]> =>
  db
    .select()
    .from(inboxItems)
    .where(
      and(
        eq(inboxItems.userId, userId),
        lt(inboxItems.occurredAt, to),
        gt(inboxItems.endsAt, from),
      ),
    )
    .orderBy(asc(inboxItems.occurredAt));

/** Deletes a connection's items, and with them their alerts. */
export async function deleteItems(
  db: Db,
  connectionId: string,
  keptRefs: string[] = [],
): Promise<void> {
  await db
    .delete(inboxItems)
    .where(and(eq(inboxItems.connectionId, connectionId), notInArray(inboxItems.ref, keptRefs)));
}

export const findConnectionItems = (db: Db, connectionId: string): Promise<ItemRow[]> =>
  db.select().from(inboxItems).where(eq(inboxItems.connectionId, connectionId));

export async function deleteMessagesBefore(db: Db, cutoff: Date): Promise<void> {
  await db
    .delete(inboxItems)
    .where(and(lt(inboxItems.occurredAt, cutoff), sql`${inboxItems.endsAt} is null`));
}

export const lockDueReminders = (db: Db, now: Date, limit: number): Promise<ItemRow[]> =>
  db
    .select()
    .from(inboxItems)
    .where(lte(inboxItems.remindAt, now))
    .orderBy(asc(inboxItems.remindAt))
    .limit(limit)
    .for('update', { skipLocked: true });

export async function updateItem(db: Db, id: string, change: Partial<ItemRow>): Promise<void> {
  await db.update(inboxItems).set(change).where(eq(inboxItems.id, id));
}
