import { TOPUP_TTL_MS } from '@ama/contract';
import { and, asc, desc, eq, gt, gte, lte, sql } from 'drizzle-orm';
import { addMs } from '../../platform/clock';
import { only, type Db } from '../../platform/db';
import { topups, type DepositRow, type TopupRow } from './topups.tables';

/** False if the member has one open on that rail already. */
export async function insertTopup(db: Db, topup: TopupRow): Promise<boolean> {
  const rows = await db.insert(topups).values(topup).onConflictDoNothing().returning();
  return rows.length > 0;
}

/** Ends the locked rate of the member's part-paid top-ups on the rail of a new one. */
export async function endEarlierQuotes(
  db: Db,
  { userId, rail, createdAt }: TopupRow,
): Promise<void> {
  await db
    .update(topups)
    .set({ expiresAt: createdAt, revision: sql`${topups.revision} + 1` })
    .where(
      and(
        eq(topups.userId, userId),
        gte(topups.createdAt, addMs(createdAt, -TOPUP_TTL_MS)),
        eq(topups.rail, rail),
        eq(topups.status, 'credited'),
        gt(topups.expiresAt, createdAt),
      ),
    );
}

export const findTopup = async (db: Db, id: string): Promise<TopupRow | undefined> =>
  (await db.select().from(topups).where(eq(topups.id, id)))[0];

export const lockTopup = async (tx: Db, id: string): Promise<TopupRow> =>
  only(await tx.select().from(topups).where(eq(topups.id, id)).for('update'));

export const findOpenTopups = (db: Db, userId: string): Promise<TopupRow[]> =>
  db
    .select()
    .from(topups)
    .where(and(eq(topups.userId, userId), sql`${topups.status} = 'awaiting'`));

export async function findLatestTopup(db: Db, userId: string): Promise<TopupRow | undefined> {
  const [latest] = await db
    .select()
    .from(topups)
    .where(eq(topups.userId, userId))
    .orderBy(desc(topups.createdAt), desc(topups.id))
    .limit(1);
  return latest;
}

/** The top-up that stood when the money was paid or, if it came before them all, the first. */
export async function findTopupPaidBy(db: Db, deposit: DepositRow): Promise<TopupRow | undefined> {
  if (deposit.matchKey === null) return undefined;
  const isAddressed = and(
    eq(topups.matchKey, deposit.matchKey),
    eq(topups.rail, deposit.rail),
    eq(topups.currency, deposit.currency),
  );
  const [standing] = await db
    .select()
    .from(topups)
    .where(and(isAddressed, lte(topups.createdAt, deposit.paidAt)))
    .orderBy(desc(topups.createdAt), desc(topups.id))
    .limit(1);
  if (standing) return standing;
  return (
    await db.select().from(topups).where(isAddressed).orderBy(asc(topups.createdAt)).limit(1)
  )[0];
}

export async function updateTopup(
  db: Db,
  id: string,
  change: Partial<TopupRow>,
): Promise<TopupRow> {
  const revised = { ...change, revision: sql`${topups.revision} + 1` };
  return only(await db.update(topups).set(revised).where(eq(topups.id, id)).returning());
}
