import { and, eq, inArray, sql } from 'drizzle-orm';
import { cards } from '../../cards/cards.tables';
import type { Db } from '../../platform/db';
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

export const findCompletedPayouts = (db: Db): Promise<Movement[]> =>
  db
    .select(PAYOUT)
    .from(cards)
    .where(and(isPayout, eq(cards.status, 'completed')));

/** Of these cards, the ones that the partner may rightly have paid. */
export const findSentPayouts = (db: Db, ids: string[]): Promise<Movement[]> =>
  db
    .select(PAYOUT)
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
