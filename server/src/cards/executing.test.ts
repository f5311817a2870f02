import { MINUTE_MS } from '@ama/contract';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { failUnsentCard, releaseCard, retryCard } from '.';
import { prepareSend } from '../../test/payments';
import { startWorld } from '../../test/world';
import { createLogger } from '../platform/logger';
import { users } from '../platform/members.tables';

const world = await startWorld({ log: createLogger('silent') });
const { screen } = world.deps.cardRules;
afterEach(async () => {
  vi.restoreAllMocks();
  world.network.toProviders = fetch;
  world.deps.cardRules.screen = screen;
  expect(await world.audit()).toEqual([]);
});
afterAll(() => world.close());

async function approveSend(to = 'Ana', before = () => undefined) {
  const member = await world.member({ balanceUsd: '100' });
  const card = await prepareSend(member, to, '50');
  await before();
  await member.approve(card);
  await world.idle();
  const state = async () => {
    const { status, stage, failureCode } = await member.card(card.id);
    return [stage ?? failureCode ?? status, await member.balance()];
  };
  return { member, card, state };
}

const flagEverything = () => (world.deps.cardRules.screen = () => 'listed name');
const setFrozen = (id, frozenAt) =>
  world.deps.db.update(users).set({ frozenAt }).where(eq(users.id, id));

it('restores the balance and the limit when the rail refuses', async () => {
  const { member, state } = await approveSend('Ana', () =>
    world.control('/payouts/next', { behaviour: 'refuse' }),
  );
  expect(await state()).toEqual(['sending', '49.870000']);
  await world.advance(2000);
  expect(await state()).toEqual(['payout_account_closed', '100.000000']);
  expect((await member.ok('GET', '/wallet/allowance')).leftUsd).toBe('2000.00');
});

it('never takes silence for a refusal', async () => {
  const { state } = await approveSend('Ana', () => {
    world.network.toProviders = (...args) =>
      fetch(...args).then(() => Promise.reject(new Error('timeout')));
  });
  for (const minutes of [1, 10, 60]) await world.advance(minutes * MINUTE_MS);
  expect(await state()).toEqual(['delayed', '49.870000']);
  world.network.toProviders = fetch;
  await world.advance(5 * MINUTE_MS);
  expect(await state()).toEqual(['completed', '49.870000']);
});

it('finishes a payment once after a restart between debit and payout', async () => {
  const { state } = await approveSend('Ana', () => {
    world.network.toProviders = () => Promise.reject(new Error('The process is dying'));
  });
  await world.restart();
  world.network.toProviders = fetch;
  await world.advance(MINUTE_MS);
  await world.advance(MINUTE_MS);
  expect(await state()).toEqual(['completed', '49.870000']);
});

it('holds a flagged payment until an operator releases it', async () => {
  const { card, state } = await approveSend('Carlos', flagEverything);
  await retryCard(world.deps, world.deps.db, card.id);
  await world.advance(60 * MINUTE_MS);
  expect(await state()).toEqual(['underReview', '50.000000']);
  await releaseCard(world.deps, world.deps.db, card.id);
  await world.idle();
  expect(await state()).toEqual(['completed', '50.000000']);
});

it('keeps an unsent payment in while the account is frozen', async () => {
  const { member, card, state } = await approveSend('Ana', flagEverything);
  await setFrozen(member.id, new Date());
  await releaseCard(world.deps, world.deps.db, card.id);
  await world.advance(MINUTE_MS);
  expect(await state()).toEqual(['frozen', '49.870000']);
  await setFrozen(member.id, null);
  await world.advance(MINUTE_MS);
  await world.advance(MINUTE_MS);
  expect(await state()).toEqual(['completed', '49.870000']);
});

it('gives back only what no provider has been asked to pay', async () => {
  const refuse = ({ member, card }) =>
    failUnsentCard(world.deps, world.deps.db, {
      userId: member.id,
      cardId: card.id,
      code: 'refused_in_review',
    });
  await expect(refuse(await approveSend())).rejects.toThrow('card_not_open');
  const held = await approveSend('Ana', flagEverything);
  await refuse(held);
  expect(await held.state()).toEqual(['refused_in_review', '100.000000']);
});

it('lets no payment under review vouch for its payee', async () => {
  const { member } = await approveSend('Ana', flagEverything);
  expect((await prepareSend(member, 'Ana', '50')).warnings).toEqual([{ code: 'repeatPayment' }]);
  const next = await prepareSend(member, 'Ana', '20');
  expect(next.warnings).toEqual([{ code: 'firstPayment' }]);

  world.deps.cardRules.screen = (_, { isFirstToPayee }) => (isFirstToPayee ? 'first' : null);
  expect((await member.approve(next)).card.stage).toBe('underReview');
});

it('marks a card that breaks our own code as delayed, and finishes it once that is mended', async () => {
  const { state } = await approveSend();
  vi.spyOn(world.deps.events, 'emit').mockRejectedValue(new Error('A listener is broken'));
  await world.advance(MINUTE_MS);
  expect(await state()).toEqual(['delayed', '49.870000']);
  vi.restoreAllMocks();
  await world.advance(MINUTE_MS);
  expect(await state()).toEqual(['completed', '49.870000']);
});
