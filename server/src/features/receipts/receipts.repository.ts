import { eq } from 'drizzle-orm';
import { transactions, type TransactionRow } from '../../ledger/ledger.tables';
import type { Db } from '../../platform/db';

export const findTransaction = async (db: Db, id: string): Promise<TransactionRow | undefined> =>
  (await db.select().from(transactions).where(eq(transactions.id, id)))[0];
