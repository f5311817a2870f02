import { asc, desc, gt, inArray, lt, min, sql } from 'drizzle-orm';
import { entries, transfers, wallets } from '../../ledger/ledger.tables';
import { only, type Db } from '../../platform/db';
import { users } from '../../platform/members.tables';
import { memo } from '../../platform/memo';
import { interestProgress, interestRates, type Progress } from './interest.tables';

export interface MidnightBalance {
  userId: string;
  balanceMicros: bigint;
  isClosed: boolean;
}

const latestRate = memo((db: Db) =>
  db.select().from(interestRates).orderBy(desc(interestRates.seq)).limit(1).prepare('latest_rate'),
);

export const findLatestApyBps = async (db: Db): Promise<number | undefined> =>
  (await latestRate(db).execute())[0]?.apyBps;

export async function findApyBpsBefore(db: Db, moment: Date): Promise<number | undefined> {
  const [rate] = await db
    .select()
    .from(interestRates)
    .where(lt(interestRates.setAt, moment))
    .orderBy(desc(interestRates.seq))
    .limit(1);
  return rate?.apyBps;
}

export async function insertRate(db: Db, apyBps: number, setAt: Date): Promise<void> {
  await db.insert(interestRates).values({ apyBps, setAt });
}

export const findProgress = async (db: Db): Promise<Progress | undefined> =>
  (await db.select().from(interestProgress))[0];

export const lockProgress = async (tx: Db): Promise<Progress> =>
  only(await tx.select().from(interestProgress).for('update'));

export async function startProgress(db: Db, midnight: Date): Promise<void> {
  await db.insert(interestProgress).values({ midnight }).onConflictDoNothing();
}

export async function saveProgress(tx: Db, progress: Progress): Promise<void> {
  await tx.update(interestProgress).set(progress);
}

export const findFirstSignUp = async (db: Db): Promise<Date | null> =>
  only(await db.select({ at: min(users.createdAt) }).from(users)).at;

/**
 * The next wallets by id, each as it stood at midnight: its balance less all that has moved since.
 * One statement sees one snapshot, so payments made meanwhile cannot skew it.
 */
export const findMidnightBalances = (
  db: Db,
  { midnight, afterUserId }: Progress,
  limit: number,
): Promise<MidnightBalance[]> =>
  db
    .select({
      userId: wallets.userId,
      balanceMicros: sql`wallets.balance_micros - coalesce((
        select sum(amount_micros) from ${entries}
        where owner = wallets.user_id and type = 'member' and created_at >= ${midnight.toISOString()}
      ), 0)`.mapWith(BigInt),
      isClosed: sql<boolean>`(select deleted_at is not null from ${users} where id = wallets.user_id)`,
    })
    .from(wallets)
    .where(afterUserId ? gt(wallets.userId, afterUserId) : undefined)
    .orderBy(asc(wallets.userId))
    .limit(limit);

export async function findPostedMicros(db: Db, keys: string[]): Promise<Map<string, bigint>> {
  const rows = await db.select().from(transfers).where(inArray(transfers.postingKey, keys));
  return new Map(rows.map(({ postingKey, amountMicros }) => [postingKey, amountMicros]));
}
