import { apyBpsSchema, DAY_MS, DEFAULT_APY_BPS } from '@ama/contract';
import type { Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { findLatestApyBps, insertRate } from './interest.repository';

/** One day's interest, floored to the micro-dollar. */
export const dailyInterestMicros = (balanceMicros: bigint, apyBps: number): bigint =>
  (balanceMicros * BigInt(apyBps)) / (10_000n * 365n);

/** An estimate: the share of tonight's interest that the hours so far stand for. */
export const accruedTodayMicros = (balanceMicros: bigint, apyBps: number, now: Date): bigint =>
  (dailyInterestMicros(balanceMicros, apyBps) * BigInt(now.getTime() % DAY_MS)) / BigInt(DAY_MS);

export const currentApyBps = async ({ db }: Platform): Promise<number> =>
  (await findLatestApyBps(db)) ?? DEFAULT_APY_BPS;

/** Applies from the next midnight. A day that has ended keeps its rate, paid yet or not. */
export const setApyBps = ({ clock }: Platform, tx: Db, apyBps: number): Promise<void> =>
  insertRate(tx, apyBpsSchema.parse(apyBps), clock.now());
