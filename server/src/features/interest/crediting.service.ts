import { DAY_MS, DEFAULT_APY_BPS, SECOND_MS } from '@ama/contract';
import { creditAll, type Credit } from '../../ledger/credits';
import { addMs } from '../../platform/clock';
import { transact, type Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import {
  findApyBpsBefore,
  findFirstSignUp,
  findMidnightBalances,
  findPostedMicros,
  findProgress,
  lockProgress,
  saveProgress,
  startProgress,
} from './interest.repository';
import { dailyInterestMicros } from './interest.service';
import type { Progress } from './interest.tables';

/** A batch holds its wallets' locks until it commits, so it stays small. */
const BATCH_WALLETS = 500;
/** Lets payments stamped just before midnight commit before the balances are read. */
const SETTLING_MS = 2 * SECOND_MS;

const midnightAfter = (moment: Date): Date => addMs(moment, DAY_MS - (moment.getTime() % DAY_MS));

const isDue = ({ clock }: Platform, { midnight }: Progress): boolean =>
  addMs(midnight, SETTLING_MS) <= clock.now();

/** What the next batch of wallets is owed for a midnight, and where the batch after it begins. */
async function owedAt(db: Db, progress: Progress): Promise<{ credits: Credit[]; next: Progress }> {
  const { midnight } = progress;
  const apyBps = (await findApyBpsBefore(db, midnight)) ?? DEFAULT_APY_BPS;
  const balances = await findMidnightBalances(db, progress, BATCH_WALLETS);
  const day = midnight.toISOString().slice(0, 10);
  const credits = balances
    .filter(({ isClosed }) => !isClosed)
    .map(({ userId, balanceMicros }): Credit => ({
      key: `interest:${day}:${userId}`,
      // Dated at its midnight, so that a day caught up late earns on the day before it.
      at: midnight,
      from: { type: 'interest' },
      userId,
      kind: 'interest',
      amountMicros: balanceMicros > 0n ? dailyInterestMicros(balanceMicros, apyBps) : 0n,
    }));
  const afterUserId = balances[BATCH_WALLETS - 1]?.userId ?? null;
  return {
    credits,
    next: { midnight: afterUserId ? midnight : addMs(midnight, DAY_MS), afterUserId },
  };
}

/** Servers take turns at the progress row, and each batch commits together with its step. */
const creditBatch = (platform: Platform): Promise<Progress> =>
  transact(platform.db, async (tx) => {
    const progress = await lockProgress(tx);
    if (!isDue(platform, progress)) return progress;
    const { credits, next } = await owedAt(tx, progress);
    await creditAll(platform, tx, credits);
    await saveProgress(tx, next);
    return next;
  });

async function beginProgress({ db, clock }: Platform): Promise<Progress> {
  const midnight = midnightAfter((await findFirstSignUp(db)) ?? clock.now());
  await startProgress(db, midnight);
  return { midnight, afterUserId: null };
}

/** Credits every midnight that has passed, oldest first. */
export async function creditInterest(platform: Platform): Promise<void> {
  let progress = (await findProgress(platform.db)) ?? (await beginProgress(platform));
  while (isDue(platform, progress)) progress = await creditBatch(platform);
}

/** Works the last finished day out again from the ledger, and compares it with what was posted. */
export async function auditInterest({ db }: Platform): Promise<string[]> {
  const reached = await findProgress(db);
  if (!reached) return [];
  const faults: string[] = [];
  let progress: Progress = { midnight: addMs(reached.midnight, -DAY_MS), afterUserId: null };
  do {
    const { credits, next } = await owedAt(db, progress);
    const posted = await findPostedMicros(
      db,
      credits.map(({ key }) => key),
    );
    const wrong = credits.filter(
      ({ key, amountMicros }) => (posted.get(key) ?? 0n) !== amountMicros,
    );
    faults.push(...wrong.map(({ key }) => `${key} is not what its balance earned.`));
    progress = next;
  } while (progress.afterUserId);
  return faults;
}
