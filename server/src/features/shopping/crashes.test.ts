import { MINUTE_MS, SECOND_MS } from '@ama/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bankOf } from '../../../../sandbox/src/payouts/bank';
import { recordsOf } from '../../../../sandbox/src/shops/records';
import { orderRequest } from '../../../test/shopping';
import { startWorld, type World } from '../../../test/world';
import { CLOSE_RECONNECT } from '../../platform/realtime';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const NEVER = new Promise<never>(() => {});

/**
 * Stops the server dead at its nth call to a shop or the rail, before or after that call takes
 * effect. No transaction spans such a call, so the database is as a killed process would leave it.
 */
function dieAt(nth: number, hasEffect: boolean): Promise<void> {
  let count = 0;
  return new Promise((died) => {
    world.network.toProviders = async (url, request) => {
      const isStep = /\/checkout-sessions|\/payouts$/.test(String(url));
      if (isStep) count += 1;
      if (count < nth) return fetch(url, request);
      if (isStep && count === nth && hasEffect) await fetch(url, request);
      died();
      return NEVER;
    };
  });
}

/** Cuts every connection, and waits for none of the work that the dead server had begun. */
async function replaceServer(): Promise<void> {
  const { app, deps } = world;
  deps.tasks.stop = async () => {};
  app.close = async () => {
    for (const peer of deps.realtime.peers()) peer.close(CLOSE_RECONNECT);
    app.server.close().closeAllConnections();
  };
  await world.restart();
  world.network.toProviders = fetch;
}

const STEPS = [
  ['opening the checkout', 0],
  ['choosing the shipping', 0],
  ['reading it at approval', 0],
  ['pricing it at approval', 0],
  ['reading it before paying', 1],
  ['pricing it before paying', 1],
  ['ordering the payout', 1],
  ['learning that the payout arrived', 1],
  ['reading it before completing', 1],
  ['completing it', 1],
] as const;

test.each(
  STEPS.flatMap(([step, count], index) =>
    ['before', 'after'].map((moment) => ({ step, count, moment, nth: index + 1 })),
  ),
)('dying $moment $step leaves $count order and $count payment', async ({ nth, moment, count }) => {
  const member = await world.member({ country: 'BR' });
  const tally = () => [
    recordsOf(world.sandbox).orderCount,
    Object.keys(bankOf(world.sandbox).payouts).length,
  ];
  const before = tally();
  const death = dieAt(nth, moment === 'after');
  const shopping = async () => {
    await member.approve(await member.prepare(orderRequest('aurora-mug-1.black')));
    await world.advance(SECOND_MS);
  };
  shopping().catch(() => undefined);
  await death;
  await replaceServer();
  for (const wait of [MINUTE_MS, SECOND_MS, 5 * MINUTE_MS]) await world.advance(wait);

  expect(tally()).toEqual(before.map((each) => each + count));
  const { items } = await member.ok('GET', '/orders');
  expect(items.map(({ status }) => status)).toEqual(Array(count).fill('delivered'));
  expect(await member.balance()).toBe(count ? '93.550000' : '100.000000');
  expect(await world.audit()).toEqual([]);
});
