import { LIMITS } from '@ama/contract';
import { and, eq, isNotNull, isNull, max } from 'drizzle-orm';
import type { CardRow } from '../../cards';
import { cards } from '../../cards/cards.tables';
import { only, type Db } from '../../platform/db';
import { payoutReturns, type ReturnRow } from './returns.tables';

export const lastReturnSeq = async (db: Db): Promise<number> =>
  only(await db.select({ seq: max(payoutReturns.seq) }).from(payoutReturns)).seq ?? 0;

export async function insertReturns(
  db: Db,
  rows: (typeof payoutReturns.$inferInsert)[],
): Promise<void> {
  await db.insert(payoutReturns).values(rows).onConflictDoNothing();
}

export interface DueReturn {
  back: ReturnRow;
  card: CardRow;
}

/** A return can overtake the news that its payout arrived. It then waits for its card to end. */
export const findDueReturns = (db: Db): Promise<DueReturn[]> =>
  db
    .select({ back: payoutReturns, card: cards })
    .from(payoutReturns)
    .innerJoin(cards, eq(cards.id, payoutReturns.cardId))
    .where(and(isNull(payoutReturns.creditedMicros), isNotNull(cards.endedAt)))
    .orderBy(payoutReturns.seq)
    .limit(LIMITS.pageRows);

/** False if it had been credited already. */
export async function markCredited(
  db: Db,
  seq: number,
  credit: { fxRate: string; creditedMicros: bigint },
): Promise<boolean> {
  const rows = await db
    .update(payoutReturns)
    .set(credit)
    .where(and(eq(payoutReturns.seq, seq), isNull(payoutReturns.creditedMicros)))
    .returning({ seq: payoutReturns.seq });
  return rows.length > 0;
}

export const findReturnsOf = (db: Db, cardId: string): Promise<ReturnRow[]> =>
  db
    .select()
    .from(payoutReturns)
    .where(eq(payoutReturns.cardId, cardId))
    .orderBy(payoutReturns.seq);
