import type { Counterparty, TransactionKind } from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { transact, type Db } from '../platform/db';
import type { Platform } from '../platform/platform';
import { memberAccount, type Account } from './accounts';
import { post } from './postings';
import { recordTransactions, type NewTransaction } from './transactions';

export interface Arrival {
  userId: string;
  kind: TransactionKind;
  amountMicros: bigint;
  counterparty?: Counterparty;
  cardId?: string;
  railRef?: string;
}

export interface Credit extends Arrival {
  /** The posting's key: the same key never credits twice. */
  key: string;
  from: Account;
  /** When it takes effect, if not now. */
  at?: Date;
}

export const incomingTransaction = (arrival: Arrival, at: Date): NewTransaction => ({
  id: uuid(),
  userId: arrival.userId,
  cardId: arrival.cardId ?? null,
  kind: arrival.kind,
  direction: 'in',
  counterparty: arrival.counterparty ?? null,
  payeeKey: null,
  amountMicros: arrival.amountMicros,
  feeMicros: 0n,
  status: 'completed',
  railRef: arrival.railRef ?? null,
  createdAt: at,
  completedAt: at,
});

/** Adds to balances and to Activity together. Returns the credits that were new and not zero. */
export function creditAll(
  { clock, realtime }: Platform,
  db: Db,
  credits: Credit[],
): Promise<Credit[]> {
  const now = clock.now();
  const postings = credits.map(({ key, at = now, from, userId, amountMicros }) => ({
    key,
    at,
    moves: [{ from, to: memberAccount(userId), amountMicros }],
  }));
  return transact(db, async (tx) => {
    const postedKeys = await post(tx, postings);
    const fresh = credits.filter(({ key }) => postedKeys.delete(key));
    await recordTransactions(
      tx,
      fresh.map((each) => incomingTransaction(each, each.at ?? now)),
    );
    for (const { userId } of fresh) realtime.changed(tx, userId, 'wallet', 'activity');
    return fresh;
  });
}

export const credit = async (platform: Platform, db: Db, one: Credit): Promise<boolean> =>
  (await creditAll(platform, db, [one])).length > 0;
