import { and, desc, eq, inArray, lt, not } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { alerts, inboxItems, type AlertRow, type ItemRow } from './alerts.tables';

export type AlertWithItem = AlertRow & { item: ItemRow };

interface AlertFilter {
  before?: number;
  isUnreadOnly?: boolean;
  limit: number;
}

const isUnread = not(alerts.isRead);

/** An item has one alert: a later one takes the earlier one's place, at the top. */
export async function replaceAlert(db: Db, alert: Omit<AlertRow, 'seq'>): Promise<AlertRow> {
  await db.delete(alerts).where(eq(alerts.refId, alert.refId));
  return only(await db.insert(alerts).values(alert).returning());
}

export async function findAlerts(
  db: Db,
  userId: string,
  { before, isUnreadOnly, limit }: AlertFilter,
): Promise<AlertWithItem[]> {
  const rows = await db
    .select({ alert: alerts, item: inboxItems })
    .from(alerts)
    .innerJoin(inboxItems, eq(inboxItems.id, alerts.refId))
    .where(
      and(
        eq(alerts.userId, userId),
        before ? lt(alerts.seq, before) : undefined,
        isUnreadOnly ? isUnread : undefined,
      ),
    )
    .orderBy(desc(alerts.seq))
    .limit(limit);
  return rows.map(({ alert, item }) => ({ ...alert, item }));
}

export async function countUnread(db: Db, userId: string, limit: number): Promise<number> {
  const unread = await db
    .select({ seq: alerts.seq })
    .from(alerts)
    .where(and(eq(alerts.userId, userId), isUnread))
    .limit(limit);
  return unread.length;
}

/** Marks the alert about one item, or all of a member's. True if any was unread. */
export async function markAlertsRead(db: Db, userId: string, refId?: string): Promise<boolean> {
  const marked = await db
    .update(alerts)
    .set({ isRead: true })
    .where(and(eq(alerts.userId, userId), isUnread, refId ? eq(alerts.refId, refId) : undefined))
    .returning({ seq: alerts.seq });
  return marked.length > 0;
}

export async function findSummaries(db: Db, refIds: string[]): Promise<Map<string, string>> {
  const rows = await db.select().from(alerts).where(inArray(alerts.refId, refIds));
  return new Map(rows.map(({ refId, summary }) => [refId, summary]));
}

export async function updateSummary(db: Db, refId: string, summary: string): Promise<void> {
  await db.update(alerts).set({ summary }).where(eq(alerts.refId, refId));
}
