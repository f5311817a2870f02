import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { wallets } from '../../ledger/ledger.tables';
import type { Db } from '../../platform/db';
import { users } from '../../platform/members.tables';

export const findClosedWallets = (db: Db, leastMicros: bigint): Promise<{ userId: string }[]> =>
  db
    .select({ userId: wallets.userId })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, users.id))
    .where(and(isNotNull(users.deletedAt), gte(wallets.balanceMicros, leastMicros)));
