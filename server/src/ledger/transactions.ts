import { fromMicros, type Transaction } from '@ama/contract';
import { and, eq, sql } from 'drizzle-orm';
import { only, type Db } from '../platform/db';
import { transactions, type TransactionRow } from './ledger.tables';

export type NewTransaction = Omit<TransactionRow, 'seq'>;

/** Transactions as the JSON that the SQL function `record_transactions` takes. */
export const encodeTransactions = (rows: NewTransaction[]): string =>
  JSON.stringify(rows, (_key, value: unknown) => (typeof value === 'bigint' ? `${value}` : value));

export async function recordTransactions(db: Db, rows: NewTransaction[]): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(sql`select record_transactions(${encodeTransactions(rows)}::text::jsonb)`);
}

export async function updateTransaction(
  db: Db,
  id: string,
  change: Partial<Pick<TransactionRow, 'status' | 'railRef' | 'completedAt'>>,
): Promise<void> {
  await db.update(transactions).set(change).where(eq(transactions.id, id));
}

/** What has come back so far on a card's payment. Hold `lockWallet` to act on the answer. */
export async function refundedMicros(db: Db, cardId: string): Promise<bigint> {
  const rows = await db
    .select({ micros: sql`coalesce(sum(${transactions.amountMicros}), 0)`.mapWith(BigInt) })
    .from(transactions)
    .where(
      and(
        eq(transactions.cardId, cardId),
        sql`${transactions.direction} = 'in'`,
        eq(transactions.kind, 'refund'),
      ),
    );
  return only(rows).micros;
}

export const viewTransaction = (row: TransactionRow): Transaction => ({
  id: row.id,
  cardId: row.cardId,
  kind: row.kind,
  direction: row.direction,
  counterparty: row.counterparty,
  amountUsd: fromMicros(row.amountMicros),
  feeUsd: fromMicros(row.feeMicros),
  status: row.status,
  railRef: row.railRef,
  createdAt: row.createdAt.toISOString(),
  completedAt: row.completedAt?.toISOString() ?? null,
});
