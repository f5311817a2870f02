import { MINUTE_MS } from '@ama/contract';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { releaseCard } from '.';
import { link } from '../../test/inboxes/linking';
import { payCard } from '../../test/paying';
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

it('reports money that a bank sends back to someone who has left', async () => {
  const member = await world.member({ balanceUsd: '10.03' });
  const { id } = await payCard(world, member, await prepareSend(member, 'Ana', '10'));
  await deleteAccount(member);
  await world.control('/payouts/return', { key: id });
  await world.advance(MINUTE_MS);

  expect(await balanceOf(db, member.id)).toBe(10_000_000n);
  expect(await world.audit()).toEqual([expect.stringContaining('deleted their account')]);
});
