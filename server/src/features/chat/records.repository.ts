import type { SendRequest, TransactionKind } from '@ama/contract';
import { and, count, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { cards } from '../../cards/cards.tables';
import { transactions, type TransactionRow } from '../../ledger/ledger.tables';
import type { Db } from '../../platform/db';
import type { Payee } from '../recipients/recipients.service';

export interface RecordFilter {
  userId: string;
  payees?: Payee[];
  kinds?: TransactionKind[];
  range?: { from: Date; to: Date };
}

const stands = inArray(transactions.status, ['pending', 'completed']);

/** A payment is filed under its payee's key. Money received has only the sender's handle. */
const involves = (payees: Payee[]): SQL =>
  sql`(${inArray(
    transactions.payeeKey,
    payees.map(({ memberId, accountRef }) => memberId ?? accountRef),
  )}
    or ${inArray(
      sql`${transactions.counterparty} ->> 'account'`,
      payees.map(({ accountRef }) => accountRef),
    )})`;

const matching = ({ userId, payees, kinds, range }: RecordFilter): SQL | undefined =>
  and(
    eq(transactions.userId, userId),
    payees && involves(payees),
    kinds && inArray(transactions.kind, kinds),
    range && and(gte(transactions.createdAt, range.from), lt(transactions.createdAt, range.to)),
  );

export const findLatest = (
  db: Db,
  filter: RecordFilter,
  limit: number,
): Promise<TransactionRow[]> =>
  db
    .select()
    .from(transactions)
    .where(matching(filter))
    .orderBy(desc(transactions.seq))
    .limit(limit);

/** Failed and reversed payments are left out. */
export const sumByDirection = (
  db: Db,
  filter: RecordFilter,
): Promise<{ direction: 'in' | 'out'; micros: bigint; count: number }[]> =>
  db
    .select({
      direction: transactions.direction,
      micros: sql`sum(${transactions.amountMicros})`.mapWith(BigInt),
      count: count(),
    })
    .from(transactions)
    .where(and(matching(filter), stands))
    .groupBy(transactions.direction);

export async function findLastSend(
  db: Db,
  userId: string,
  payee?: Payee,
): Promise<SendRequest | undefined> {
  const [last] = await db
    .select({ payload: cards.payload })
    .from(transactions)
    .innerJoin(cards, eq(cards.id, transactions.id))
    .where(and(matching({ userId, kinds: ['send'], payees: payee && [payee] }), stands))
    .orderBy(desc(transactions.seq))
    .limit(1);
  return last?.payload.kind === 'send' ? last.payload : undefined;
}
