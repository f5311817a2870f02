import { DAY_MS, HOUR_MS, MINUTE_MS, toMicros, type Wallet } from '@ama/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { payCard } from '../../../test/paying';
import { openWallets } from '../../../test/wallets';
import { startWorld, type World } from '../../../test/world';
import { credit } from '../../ledger/credits';
import { wallets } from '../../ledger/ledger.tables';
import { auditInterest, creditInterest } from './crediting.service';
import { setApyBps } from './interest.service';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const untilMidnightMs = () => DAY_MS - (world.deps.clock.now().getTime() % DAY_MS);
/** Time passes with no sweep, as it does while every server is down. */
const stayDownFor = (ms: number) => world.sandbox.clock.advance(ms);
const saver = () => world.member({ balanceUsd: '1000' });
const creditOnTwoServers = () =>
  Promise.all([creditInterest(world.deps), creditInterest({ ...world.deps })]);

it('pays 0.136986 on $1,000 at 500 bps after midnight, once, with two servers at it', async () => {
  const member = await saver();
  await world.advance(untilMidnightMs() - 6 * HOUR_MS);
  expect(await member.ok<Wallet>('GET', '/wallet')).toMatchObject({
    balanceUsd: '1000.000000',
    apyBps: 500,
    accruedTodayUsd: '0.102739',
  });
  await stayDownFor(6 * HOUR_MS + MINUTE_MS);
  await creditOnTwoServers();
  await world.advance(HOUR_MS);
  expect(await member.balance()).toBe('1000.136986');
});

it('catches up three days of downtime in order, each on its own balance and rate', async () => {
  const member = await saver();
  await stayDownFor(2 * DAY_MS);
  await setApyBps(world.deps, world.deps.db, 1000);
  await stayDownFor(DAY_MS);
  await setApyBps(world.deps, world.deps.db, 500);
  await creditOnTwoServers();

  const { items } = await member.ok<{ items: { amountUsd: string }[] }>(
    'GET',
    '/activity?kind=interest',
  );
  expect(items.map(({ amountUsd }) => amountUsd).reverse()).toEqual([
    '0.136986',
    '0.137005',
    '0.274047',
  ]);
});

it('goes by the balance at midnight, whatever has moved since', async () => {
  const [spender, latecomer] = [await saver(), await world.member({ balanceUsd: '0' })];
  await stayDownFor(untilMidnightMs() + MINUTE_MS);
  const { id: recipientId } = await spender.ok<{ id: string }>('POST', '/recipients', {
    to: `@${latecomer.user.handle}`,
  });
  await payCard(
    world,
    spender,
    await spender.prepare({ kind: 'send', recipientId, amount: '1000' }),
  );
  expect([await spender.balance(), await latecomer.balance()]).toEqual(['0.136986', '1000.000000']);
  expect(await world.audit()).toEqual([]);
});

it('reaches every wallet across batches, and its audit notices a wrong amount', async () => {
  const member = await saver();
  await openWallets(world.deps, 1100, toMicros('730'));
  await stayDownFor(DAY_MS);
  await creditOnTwoServers();
  expect(await world.deps.db.$count(wallets, eq(wallets.balanceMicros, toMicros('730.10')))).toBe(
    1100,
  );
  expect(await auditInterest(world.deps)).toEqual([]);

  const at = new Date(world.deps.clock.now().getTime() - DAY_MS);
  const backdated = { key: 'backdated', at, from: { type: 'demo' }, kind: 'topup' } as const;
  await credit(world.deps, world.deps.db, {
    ...backdated,
    userId: member.id,
    amountMicros: toMicros('50'),
  });
  expect(await auditInterest(world.deps)).toEqual([expect.stringContaining(member.id)]);
});
