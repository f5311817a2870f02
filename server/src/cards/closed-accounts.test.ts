import { MINUTE_MS } from '@ama/contract';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { releaseCard } from '.';
import { Handset } from '../../test/handset';
import { link } from '../../test/inboxes/linking';
import { TestOperator } from '../../test/operator';
import { announcementsTo, payCard } from '../../test/paying';
import { prepareSend } from '../../test/payments';
import { startWorld } from '../../test/world';
import { balanceOf } from '../ledger/balances';
import { createLogger } from '../platform/logger';
import { cards } from './cards.tables';

const world = await startWorld({ log: createLogger('silent') });
const { db, cardRules } = world.deps;
afterAll(() => world.close());

async function deleteAccount(member) {
  const intent = { purpose: 'deleteAccount' };
  const challenge = await member.ok('POST', '/auth/challenges', intent);
  const proof = member.sign({ ...intent, ...challenge });
  await member.ok('POST', '/me/deletion', { nonce: challenge.nonce, proof });
}

it('gives a payment back if its payee left while it was under review', async () => {
  const [payer, payee] = [await world.member(), await world.member({ balanceUsd: '0' })];
  const { id: recipientId } = await payer.ok('POST', '/recipients', {
    to: `@${payee.user.handle}`,
  });
  const card = await payer.prepare({ kind: 'send', recipientId, amount: '30' });
  vi.spyOn(cardRules, 'screen').mockReturnValueOnce('listedName');
  await payer.approve(card);
  await deleteAccount(payee);

  await releaseCard(world.deps, db, card.id);
  await world.idle();
  expect(await payer.card(card.id)).toMatchObject({
    status: 'failed',
    failureCode: 'payee_closed',
  });
  expect([await payer.balance(), await balanceOf(db, payee.id)]).toEqual(['100.000000', 0n]);
});

it('erases drafts and unapproved cards, and keeps the cards that paid', async () => {
  const member = await world.member({ balanceUsd: '10.03' });
  await link(world, member, 'email');
  const email = { channel: 'email', to: 'ana@example.com', subject: 'Rent', text: 'Private' };
  await payCard(world, member, await member.prepare({ kind: 'outboundMessage', ...email }));
  await prepareSend(member, 'Carlos', '1');
  const { id } = await payCard(world, member, await prepareSend(member, 'Ana', '10'));
  await deleteAccount(member);

  expect(await db.select({ id: cards.id }).from(cards).where(eq(cards.userId, member.id))).toEqual([
    { id },
  ]);
  expect(await world.audit()).toEqual([]);
});

it('lets an operator hand money that a bank sent back to someone who has left and returned', async () => {
  const member = await world.member({ balanceUsd: '10.03' });
  const { id } = await payCard(world, member, await prepareSend(member, 'Ana', '10'));
  await deleteAccount(member);
  await world.control('/payouts/return', { key: id });
  await world.advance(MINUTE_MS);
  await world.advance(MINUTE_MS);
  const operator = await TestOperator.signedIn(world);
  const cases = await operator.cases('closedAccount');
  expect(cases).toMatchObject([{ member: { id: member.id }, facts: { amount: '10.000000 USD' } }]);

  const creditTo = (phone: string) => operator.decide(cases[0], 'credit', { member: phone });
  expect(await creditTo((await Handset.signIn(world.url)).phone)).toBe('not_verified');
  const again = await world.member({ balanceUsd: '0' });
  expect(await creditTo(again.user.phone)).toBe('ok');
  expect(await creditTo(again.user.phone)).toBe('case_decided');
  await world.advance(MINUTE_MS);

  expect([await again.balance(), await balanceOf(db, member.id)]).toEqual(['10.000000', 0n]);
  expect(await announcementsTo(again)).toEqual([expect.stringContaining('que eliminaste')]);
  expect(await operator.cases('closedAccount')).toEqual([]);
  expect(await world.audit()).toEqual([]);
});

it('lets a member who was moved to Brazil sell their stocks, buy none, and leave', async () => {
  const member = await world.member({ balanceUsd: '5' });
  const buy = { kind: 'stockBuy', symbol: 'KO', amount: '5' };
  await payCard(world, member, await member.prepare(buy));
  const operator = await TestOperator.signedIn(world);
  await operator.ok('PUT', `/members/${member.id}/country`, { country: 'BR', reason: 'Moved' });

  expect(await member.outcome('POST', '/cards', buy)).toBe('stocks_unavailable');
  expect((await member.ok('GET', '/stocks')).quotes).toMatchObject([{ symbol: 'KO' }]);
  expect((await member.say('what stocks do I own?')).message.text).toContain('KO');
  const { card } = await member.say('sell all my Coca-Cola');
  expect((await payCard(world, member, card!)).status).toBe('completed');

  expect((await member.ok('GET', '/me/deletion')).blockers).toEqual(['balance']);
  expect(await member.outcome('GET', '/stocks')).toBe('stocks_unavailable');
  for (const text of ['sell my stocks', 'sell all my Coca-Cola', 'what stocks do I own?']) {
    expect((await member.say(text)).message.text).toContain('not available');
  }
});
