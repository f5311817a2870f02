import { Refusal } from '@ama/contract';
import { and, eq, sql } from 'drizzle-orm';
import { only, type Db } from '../platform/db';
import { memo } from '../platform/memo';
import type { Account } from './accounts';
import { entries, wallets } from './ledger.tables';

const walletByUser = memo((db: Db) =>
  db
    .select({ balanceMicros: wallets.balanceMicros })
    .from(wallets)
    .where(eq(wallets.userId, sql.placeholder('userId')))
    .prepare('wallet_by_user'),
);

export async function balanceOf(db: Db, userId: string): Promise<bigint> {
  const [wallet] = await walletByUser(db).execute({ userId });
  if (!wallet) throw new Refusal('not_found');
  return wallet.balanceMicros;
}

/** Holds off every approval and credit of this member until `tx` ends, and returns the balance. */
export async function lockWallet(tx: Db, userId: string): Promise<bigint> {
  const wallet = tx.select().from(wallets).where(eq(wallets.userId, userId));
  return only(await wallet.for('no key update')).balanceMicros;
}

/** Adds up an account's entries, at a cost that grows with them: for checks only. */
export async function sumEntries(db: Db, { type, owner }: Account): Promise<bigint> {
  const rows = await db
    .select({ micros: sql`coalesce(sum(${entries.amountMicros}), 0)`.mapWith(BigInt) })
    .from(entries)
    .where(and(eq(entries.type, type), owner ? eq(entries.owner, owner) : undefined));
  return only(rows).micros;
}
