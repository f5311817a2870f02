import { MINUTE_MS } from '@ama/contract';
import { bankOf, settlePayout } from '../sandbox/src/payouts/bank';
import { releaseCard } from '../server/src/cards';
import { cards as cardsTable } from '../server/src/cards/cards.tables';
import { transactions as transactionsTable } from '../server/src/ledger/ledger.tables';
import { unlessRefused, type Action } from './action';
import { CHECKS } from './checks';
import { diceFor } from './dice';
import { MEMBER_ACTIONS, setFrozen } from './member.actions';
import { OUTSIDE_ACTIONS } from './outside.actions';
import { digestRecord } from './record';
import { foundTown, type Town } from './town';
import { clearSkies, deliverHeldNotices, drawWeather } from './weather';

const ACTIONS = { ...MEMBER_ACTIONS, ...OUTSIDE_ACTIONS };

const WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  prepare: 64,
  approve: 30,
  decline: 6,
  edit: 10,
  forge: 14,
  raceOneCard: 6,
  raceOneWallet: 3,
  approveAndDie: 6,
  replay: 6,
  cancel: 5,
  toggleFreeze: 2,
  passTime: 6,
  deliverHeldNotices: 3,
  troubleNextPayout: 5,
  settle: 8,
  returnPayout: 4,
  payTopup: 8,
  moveRate: 4,
  moveMarket: 2,
  changeShop: 1,
  review: 4,
  retryAndDie: 3,
};

/** Each is longer than any card's longest wait: its expiry, a top-up's half hour, a retry. */
const CALM_ROUNDS_MS = Array<number>(3).fill(31 * MINUTE_MS);

export interface Report {
  seed: number;
  violations: string[];
  /** How many cards ended each way, by "kind status". */
  endings: Record<string, number>;
  /** How many races for one card each rival won. */
  raceWinners: Record<string, number>;
  /** A digest of what happened. Two runs of one seed on the embedded database give the same. */
  record: string;
}

/** Returns what went wrong at once, if anything did. */
async function takeStep(town: Town, seed: number, step: number): Promise<string | undefined> {
  const dice = diceFor(seed, step);
  const weather = drawWeather(town, dice);
  const name = dice.weighted(WEIGHTS);
  const action: Action = ACTIONS[name];
  try {
    await action(town, dice, step);
    await town.world.idle();
    return undefined;
  } catch (error) {
    return `Step ${step} (${name}; ${weather}): ${error instanceof Error ? error.stack : String(error)}`;
  }
}

/** Every provider recovers and every person answers. From here on, cards must end by themselves. */
async function calmDown(town: Town): Promise<void> {
  const { world } = town;
  const bank = bankOf(world.sandbox);
  clearSkies(town);
  bank.scripts = [];
  await deliverHeldNotices(town);
  await world.control('/stocks/set', { session: 'open' });
  for (const resident of town.residents) await setFrozen(town, resident, false);
  for (const { card } of town.underReview)
    await unlessRefused(releaseCard(world.deps, world.deps.db, card.id));
  for (const key of Object.keys(bank.payouts)) await settlePayout(world.sandbox, key);
  for (const ms of CALM_ROUNDS_MS) await world.advance(ms);
}

function tally(names: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const name of names.toSorted()) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

async function play(
  town: Town,
  seed: number,
  steps: number,
): Promise<Pick<Report, 'violations' | 'endings'>> {
  for (let step = 1; step <= steps; step += 1) {
    const violation = await takeStep(town, seed, step);
    if (violation) return { violations: [violation], endings: {} };
  }
  await calmDown(town);

  const { db } = town.world.deps;
  const cards = await db.select().from(cardsTable);
  const transactions = await db.select().from(transactionsTable);
  const violations: string[] = [];
  for (const check of CHECKS) violations.push(...(await check({ town, cards, transactions })));
  return { violations, endings: tally(cards.map(({ kind, status }) => `${kind} ${status}`)) };
}

/** Takes over this process's `fetch`, so the runner gives it a process of its own. */
export async function simulate(seed: number, steps: number): Promise<Report> {
  // No step has the number 0, so these dice are the delays' alone.
  const town = await foundTown(diceFor(seed, 0));
  try {
    const result = await play(town, seed, steps);
    return {
      seed,
      ...result,
      raceWinners: tally(town.raceWinners),
      record: await digestRecord(town),
    };
  } finally {
    await town.world.close();
  }
}
