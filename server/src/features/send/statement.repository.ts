import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { cards } from '../../cards/cards.tables';
import { only, type Db } from '../../platform/db';
import { payoutReturns } from './returns.tables';

export interface Movement {
  /** A payout's key, or a return's reference. */
  id: string;
  amount: string;
  currency: string;
}

const isPayout = and(
  inArray(cards.kind, ['send', 'qrPay', 'order']),
  sql`${cards.payee}->>'type' = 'settlement'`,
);

const PAYOUT = {
  id: cards.id,
  amount: sql<string>`${cards.terms}->>'receiveAmount'`,
  currency: sql<string>`${cards.terms}->>'receiveCurrency'`,
};

const isCompleted = eq(cards.status, 'completed');

/** What a payout adds to the checksum of those that had completed by then. */
const shareOf = (completedBy: Date): SQL =>
  sql`case when ${and(isCompleted, lte(cards.endedAt, completedBy))}
    then hashtextextended(${cards.id}::text, 0) else 0 end`;

export async function checksumPayouts(db: Db, completedBy: Date): Promise<bigint> {
  const checksum = sql`coalesce(sum(${shareOf(completedBy)}), 0)`.mapWith(BigInt);
  return only(await db.select({ checksum }).from(cards).where(isPayout)).checksum;
}

export const findCompletedPayoutIds = async (db: Db): Promise<string[]> =>
  (await db.select({ id: cards.id }).from(cards).where(and(isPayout, isCompleted))).map(
    ({ id }) => id,
  );

/** Of these cards, the ones that the partner may rightly have paid. */
export const findSentPayouts = (
  db: Db,
  ids: string[],
  completedBy: Date,
): Promise<(Movement & { share: bigint })[]> =>
  db
    .select({ ...PAYOUT, share: shareOf(completedBy).mapWith(BigInt) })
    .from(cards)
    .where(
      and(isPayout, inArray(cards.id, ids), inArray(cards.status, ['executing', 'completed'])),
    );

export const findRecordedReturns = (db: Db): Promise<(Movement & { isSettled: boolean })[]> =>
  db
    .select({
      id: payoutReturns.railRef,
      amount: sql<string>`(${payoutReturns.amountMinor} * 0.01)::text`,
      currency: payoutReturns.currency,
      isSettled: sql<boolean>`${payoutReturns.creditedMicros} is not null or ${cards.status} = 'executing'`,
    })
    .from(payoutReturns)
    .leftJoin(cards, eq(cards.id, payoutReturns.cardId));
