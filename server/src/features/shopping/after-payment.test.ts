import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ama/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { buy, orderOf, SHOES, stepsOf, threadOf } from '../../../test/shopping';
import { startWorld, type World } from '../../../test/world';
import { transact } from '../../platform/db';
import { refundStuckOrder } from './refunds.service';

let world: World;
const cases = [];
beforeAll(async () => {
  world = await startWorld();
  world.deps.events.on('case.opened', async (_db, opened) => void cases.push(opened));
});
afterAll(() => world.close());
afterEach(async () => {
  await behave('normal');
  await world.control('/rates/set', { currency: 'BRL', rate: '5.42' });
  expect(await world.audit()).toEqual([]);
});

const brazilian = () => world.member({ country: 'BR' });
const behave = (behaviour) => world.control('/shops/behave', { shopId: 'aurora', behaviour });

describe('money that comes back', () => {
  test('on cancelling is credited once, and never more than was paid', async () => {
    const member = await brazilian();
    const order = await buy(world, member, SHOES);
    await world.control('/rates/set', { currency: 'BRL', rate: '5' });
    await world.advance(5 * SECOND_MS);
    await Promise.all([1, 2].map(() => member.ok('POST', `/orders/${order.id}/cancel`)));
    await world.advance(MINUTE_MS);
    const refunded = await orderOf(member, order);
    expect(stepsOf(refunded)).toEqual(['approved', 'paid', 'confirmed', 'cancelled', 'refunded']);
    expect(refunded.timeline.at(-1).refund).toEqual({
      amount: '174.80',
      fxRate: '5',
      creditedUsd: '32.260000',
    });
    expect(await member.balance()).toBe('99.910000');
  });

  test('in part leaves the order delivered, until a request brings the rest', async () => {
    const member = await brazilian();
    const order = await buy(world, member, SHOES);
    await world.control('/shops/deliver', { orderId: order.label });
    expect((await member.call('POST', `/orders/${order.id}/cancel`)).body.code).toBe(
      'order_not_cancellable',
    );
    await world.control('/shops/refund', { orderId: order.label, amount: '54.20' });
    expect((await orderOf(member, order)).status).toBe('delivered');
    expect(await member.balance()).toBe('77.650000');
    expect((await threadOf(member)).at(-1).text).toMatch(/R\$54[.,]20.*US\$10[.,]00.*5[.,]42 BRL/);

    expect(
      (await member.ok('POST', `/orders/${order.id}/refund`, { reason: 'Veio rasgado' }))
        .canAskRefund,
    ).toBe(false);
    await world.advance(MINUTE_MS);
    expect((await orderOf(member, order)).status).toBe('refunded');
    expect(await member.balance()).toBe('99.900000');
  });

  test('can be declined by the shop', async () => {
    const member = await brazilian();
    const order = await buy(world, member, SHOES);
    await world.control('/shops/deliver', { orderId: order.label });
    await member.ok('POST', `/orders/${order.id}/refund`, { reason: 'Mudei de ideia' });
    await world.control('/shops/decline-refund', { orderId: order.label });
    expect(stepsOf(await orderOf(member, order)).slice(-2)).toEqual([
      'refundAsked',
      'refundDeclined',
    ]);
    expect(await member.balance()).toBe('67.650000');
  });
});

describe('a shop that is paid and does not confirm', () => {
  async function stuckOrder(member) {
    await behave('silent');
    const order = await buy(world, member, SHOES);
    await world.advance(5 * MINUTE_MS);
    expect(cases.at(-1)).toMatchObject({ kind: 'order', refId: order.id });
    expect(stepsOf(await orderOf(member, order))).toEqual(['approved', 'paid', 'unconfirmed']);
    return order;
  }

  test('becomes a case, and is asked until it does, with no second payment', async () => {
    const member = await brazilian();
    const order = await stuckOrder(member);
    await behave('normal');
    await world.advance(2 * MINUTE_MS);
    expect(stepsOf(await orderOf(member, order)).at(-1)).toBe('confirmed');
    expect(await member.balance()).toBe('67.650000');
  });

  test('can be refunded by an operator, and the shop’s own refund then adds nothing', async () => {
    const member = await brazilian();
    const order = await stuckOrder(member);
    const refund = () =>
      transact(world.deps.db, (tx) => refundStuckOrder(world.deps, tx, order.id));
    await refund();
    await expect(refund()).rejects.toThrow('order_not_stuck');
    await world.control('/payouts/return', { key: order.id });
    expect(await member.balance()).toBe('99.910000');
    await world.advance(DAY_MS);
    expect(stepsOf(await orderOf(member, order))).toEqual([
      'approved',
      'paid',
      'unconfirmed',
      'refunded',
    ]);
  });
});

describe('a webhook', () => {
  test('is believed only with its own shop’s signature over its own body', async () => {
    const member = await brazilian();
    const order = await buy(world, member, SHOES);
    await world.advance(SECOND_MS);
    let held;
    world.network.toServer = async (url, request) => {
      if (!String(url).includes('/webhooks/ucp')) return fetch(url, request);
      held = (change = {}) => fetch(url, { ...request, ...change });
      held.request = request;
      return new Response();
    };
    await world.control('/shops/ship', { orderId: order.label });
    const { headers, body } = held.request;
    const { Signature: _, 'Signature-Input': __, ...unsigned } = headers;
    const forgeries = [
      { body: body.replaceAll('shipped', 'delivered') },
      { headers: unsigned },
      { headers: { ...headers, 'ucp-agent': headers['ucp-agent'].replace('aurora', 'ipe') } },
      { headers: { ...headers, 'ucp-agent': headers['ucp-agent'].replace('aurora', 'unknown') } },
    ];
    for (const forgery of forgeries) expect((await held(forgery)).status).toBe(401);
    expect((await orderOf(member, order)).status).toBe('paid');

    expect([(await held()).status, (await held()).status]).toEqual([200, 200]);
    expect(stepsOf(await orderOf(member, order))).toEqual([
      'approved',
      'paid',
      'confirmed',
      'shipped',
    ]);
  });
});
