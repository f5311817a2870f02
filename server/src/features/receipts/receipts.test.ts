import { afterAll, beforeAll, expect, it } from 'vitest';
import { call } from '../../../test/client';
import { TestOperator } from '../../../test/operator';
import { payCard } from '../../../test/paying';
import { prepareSend } from '../../../test/payments';
import { startWorld, type World } from '../../../test/world';

let world: World;
let member;
beforeAll(async () => {
  world = await startWorld();
  member = await world.member({ balanceUsd: '500' });
});
afterAll(() => world.close());

const open = (link, language = 'en') =>
  call<string>(link, 'GET', { headers: { 'accept-language': language } });

async function receiptOf(card) {
  await payCard(world, member, card);
  return member.ok('GET', `/receipts/${card.id}`);
}

it('lets the payee follow a payment with no account, and shows no whole account', async () => {
  await world.control('/payouts/next', { behaviour: 'stall' });
  const { link, card } = await receiptOf(await prepareSend(member, 'Ana', '50'));
  expect((await open(link)).body).toContain('Not arrived yet');

  await world.control('/payouts/complete', { key: card.id });
  const { transaction } = await member.ok('GET', `/receipts/${card.id}`);
  const { body } = await open(link, 'de');
  for (const shown of ['Pagado', 'MX$918.50', 'Valeria R.', transaction.railRef, 'de prueba']) {
    expect(body).toContain(shown);
  }
  for (const hidden of [card.counterparty.account.slice(-8), member.user.phone, member.user.name]) {
    expect(body).not.toContain(hidden);
  }

  await world.control('/payouts/return', { key: card.id });
  expect((await open(link)).body).toContain('Sent back to the payer');
});

it('says that a refused payment was not paid', async () => {
  await world.control('/payouts/next', { behaviour: 'refuse' });
  const { link, transaction } = await receiptOf(await prepareSend(member, 'Ana', '5'));
  expect(transaction.status).toBe('reversed');
  expect((await open(link, 'pt-BR')).body).toContain('Não foi pago');
});

it('stops saying paid once a store has refunded the order', async () => {
  const keeper = await TestOperator.signedIn(world, 'Tienda Uno');
  await (await TestOperator.signedIn(world)).judgeStore(keeper);
  const buyer = await world.member({ country: 'BO' });
  const items = [{ productId: (await keeper.list()).id, quantity: 1 }];
  const order = { kind: 'order', channel: 'store', items, address: 'Av. Arce 2333, Sopocachi' };
  const { id } = await payCard(world, buyer, await buyer.prepare(order));
  const { link } = await buyer.ok('GET', `/receipts/${id}`);
  expect((await open(link)).body).not.toContain('Sent back to the payer');

  await keeper.ok('POST', `/orders/${id}/steps`, { step: 'cancel', reason: 'Se rompió' });
  expect((await open(link)).body).toContain('Sent back to the payer');
});

it('opens for nobody who has only the payment’s id, or another payment’s link', async () => {
  const first = await receiptOf(await prepareSend(member, 'Carlos', '1'));
  const second = await receiptOf(await prepareSend(member, 'Carlos', '2'));
  const { id } = first.transaction;
  const guesses = [`${world.url}/r/${id}`, second.link.replace(second.transaction.id, id)];
  for (const link of guesses) expect((await open(link)).status).toBe(404);
  expect((await (await world.member()).call('GET', `/receipts/${id}`)).status).toBe(404);
});

it('shows a holder’s name as text', async () => {
  const account = { rail: 'pix', account: 'markup@example.com' };
  await world.control('/payouts/holder', {
    ...account,
    holder: { name: '<b>Bar & Co', institution: '' },
  });
  const { id } = await member.ok('POST', '/recipients', { to: account.account, rail: 'pix' });
  const { link } = await receiptOf(
    await member.prepare({ kind: 'send', recipientId: id, amount: '1' }),
  );
  expect((await open(link)).body).toContain('&lt;b&gt;Bar &amp; Co');
});
