import type { ActivityFilter, PageQuery } from '@ama/contract';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { transactions, type TransactionRow } from '../../ledger/ledger.tables';
import type { Db } from '../../platform/db';

export const findActivity = (
  db: Db,
  userId: string,
  { kind, status, from, to, before, limit }: ActivityFilter & PageQuery,
): Promise<TransactionRow[]> =>
  db
    .select()
    .from(transactions)
    .where(
      and(
        eq(transactions.userId, userId),
        kind && eq(transactions.kind, kind),
        status && eq(transactions.status, status),
        from ? gte(transactions.createdAt, new Date(from)) : undefined,
        to ? lt(transactions.createdAt, new Date(to)) : undefined,
        before ? lt(transactions.seq, before) : undefined,
      ),
    )
    .orderBy(desc(transactions.seq))
    .limit(limit + 1);
