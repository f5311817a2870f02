import { and, asc, desc, eq, gt, gte, inArray, sql } from 'drizzle-orm';
import { entries } from '../../ledger/ledger.tables';
import type { Db } from '../../platform/db';
import { deposits, statementMarks, type DepositRow } from './topups.tables';

export type NewDeposit = typeof deposits.$inferInsert;
type Status = DepositRow['status'];

const SHOWN_PAYMENTS = 20;

export const postingKeyOf = (depositId: string): string => `topup:${depositId}`;

/** Returns those that were not known before. */
export const insertDeposits = async (db: Db, rows: NewDeposit[]): Promise<DepositRow[]> =>
  rows.length === 0 ? [] : db.insert(deposits).values(rows).onConflictDoNothing().returning();

export const findDeposit = async (db: Db, id: string): Promise<DepositRow | undefined> =>
  (await db.select().from(deposits).where(eq(deposits.id, id)))[0];

export const findDepositsByRef = (
  db: Db,
  rails: readonly DepositRow['rail'][],
  railRefs: string[],
): Promise<DepositRow[]> =>
  db
    .select()
    .from(deposits)
    .where(and(inArray(deposits.rail, rails), inArray(deposits.railRef, railRefs)));

/** Changes a deposit only if it still has status `from`, so of two racing changes one wins. */
export async function moveDeposit(
  db: Db,
  { id, failedReturns }: DepositRow,
  from: Status,
  change: Partial<DepositRow>,
): Promise<DepositRow | undefined> {
  const [moved] = await db
    .update(deposits)
    .set(change)
    .where(
      and(
        eq(deposits.id, id),
        eq(deposits.status, from),
        eq(deposits.failedReturns, failedReturns),
      ),
    )
    .returning();
  return moved;
}

export const findPaymentsOf = (db: Db, topupId: string): Promise<DepositRow[]> =>
  db
    .select()
    .from(deposits)
    .where(eq(deposits.topupId, topupId))
    .orderBy(desc(deposits.paidAt), desc(deposits.id))
    .limit(SHOWN_PAYMENTS);

export const findUnfinishedDeposits = (
  db: Db,
  afterId: string | undefined,
  limit: number,
): Promise<DepositRow[]> =>
  db
    .select()
    .from(deposits)
    .where(
      and(
        sql`${deposits.status} in ('received', 'returning')`,
        afterId ? gt(deposits.id, afterId) : undefined,
      ),
    )
    .orderBy(asc(deposits.id))
    .limit(limit);

export const findDepositsPaidSince = (
  db: Db,
  rails: readonly DepositRow['rail'][],
  since: Date,
): Promise<Pick<DepositRow, 'id' | 'railRef'>[]> =>
  db
    .select({ id: deposits.id, railRef: deposits.railRef })
    .from(deposits)
    .where(and(gte(deposits.paidAt, since), inArray(deposits.rail, rails)));

/** Top-up postings and credited deposits that do not pair off, by posting key. */
export async function findUnpairedCredits(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ key: string }>(sql`
    select key
    from (select ${postingKeyOf('')} || id as key, user_id, credited_micros from ${deposits}
          where status = 'credited' and credited_micros > 0) deposit
    full join (select posting_key as key, owner, amount_micros from ${entries}
               where type = 'member' and posting_key like ${postingKeyOf('%')}) entry using (key)
    where (user_id, credited_micros) is distinct from (owner, amount_micros)
    limit 100`);
  return rows.map(({ key }) => key);
}

export const findMark = async (db: Db, name: string): Promise<Date | undefined> =>
  (await db.select().from(statementMarks).where(eq(statementMarks.name, name)))[0]?.readTo;

export async function saveMark(db: Db, name: string, readTo: Date): Promise<void> {
  await db
    .insert(statementMarks)
    .values({ name, readTo })
    .onConflictDoUpdate({ target: statementMarks.name, set: { readTo } });
}
