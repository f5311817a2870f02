import { MINUTE_MS, SECOND_MS, UCP_TRANSFER_HANDLER } from '@ama/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { bankOf } from '../../../../sandbox/src/payouts/bank';
import {
  buy,
  orderOf,
  orderRequest,
  payFor,
  SHOES,
  stepsOf,
  threadOf,
} from '../../../test/shopping';
import { startWorld, type World } from '../../../test/world';

const MUG = 'nopal-mug-2.white';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());
afterEach(async () => {
  Object.assign(world.network, { toProviders: fetch, toServer: fetch });
  await behave('normal');
  expect(await world.audit()).toEqual([]);
});

const brazilian = () => world.member({ country: 'BR' });
const behave = (behaviour) => world.control('/shops/behave', { shopId: 'aurora', behaviour });
const payoutOf = ({ id }) => bankOf(world.sandbox).payouts[id];
const productOf = (variantId) => ({ productId: variantId.split('.')[0] });

/** Has every checkout that a shop sends us changed on its way. */
function alterCheckouts(alter) {
  world.network.toProviders = async (url, request) => {
    const response = await fetch(url, request);
    if (!String(url).includes('/checkout-sessions')) return response;
    const checkout = await response.json();
    alter(checkout);
    return Response.json(checkout);
  };
}

/** Runs `change` once the approval has passed its own check, just before the check that precedes paying. */
function beforePaying(change) {
  let looks = 0;
  world.network.toProviders = async (url, request) => {
    const isLook = request.method === 'GET' && String(url).includes('/checkout-sessions/');
    if (isLook && (looks += 1) === 2) await change();
    return fetch(url, request);
  };
}
const pressNow = (path, body) =>
  fetch(`${world.sandbox.url}/control${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

describe('an order', () => {
  test('is paid by Pix for exactly the shop’s total, then ships and arrives by itself', async () => {
    const member = await brazilian();
    const card = await member.prepare(orderRequest(SHOES));
    expect(card.terms).toMatchObject({
      counterparty: { name: 'Loja Aurora', account: 'pagamentos@aurora.example' },
      item: { title: 'Tênis de corrida Brisa leve · Preto / 42', quantity: 1, unitPrice: '159.90' },
      ...{ shipping: { id: 'standard', price: '14.90' }, address: { postalCode: '05422-000' } },
      ...{ receiveAmount: '174.80', amountUsd: '32.26', feeUsd: '0.09', totalUsd: '32.35' },
    });
    expect(payoutOf(card)).toBeUndefined();

    expect(await payFor(world, member, card)).toMatchObject({ status: 'paid', canCancel: true });
    expect(payoutOf(card)).toMatchObject({
      rail: 'pix',
      account: 'pagamentos@aurora.example',
      amount: '174.80',
    });
    expect(await member.balance()).toBe('67.650000');

    await world.advance(2 * MINUTE_MS);
    const shipped = await orderOf(member, card);
    expect(shipped).toMatchObject({
      status: 'shipped',
      canCancel: false,
      tracking: { carrier: 'Entrega Já' },
    });
    await world.advance(2 * MINUTE_MS);
    expect(stepsOf(await orderOf(member, card))).toEqual([
      'approved',
      'paid',
      'confirmed',
      'shipped',
      'delivered',
    ]);
    const news = (await threadOf(member)).filter(({ text }) => text.includes('Brisa leve'));
    expect(news).toHaveLength(3);
    expect(news[1].text).toContain(shipped.tracking.number);
  });

  test('in Mexico goes by SPEI, with the chosen shipping and its tax, and is polled when webhooks are lost', async () => {
    world.network.toServer = (url, request) =>
      String(url).includes('/ucp/') ? Promise.reject(new Error('lost')) : fetch(url, request);
    const member = await world.member({ country: 'MX' });
    const first = await member.prepare(orderRequest(MUG));
    const card = await member.ok('PATCH', `/cards/${first.id}`, {
      quantity: 2,
      shippingId: 'express',
    });
    expect(card.terms).toMatchObject({
      subtotal: '238.00',
      tax: '15.84',
      receiveAmount: '352.84',
      before: null,
    });
    expect(await member.approve(first)).toMatchObject({ code: 'invalid_proof' });
    await payFor(world, member, card);
    expect(payoutOf(card)).toMatchObject({ rail: 'spei', amount: '352.84' });
    await world.advance(5 * MINUTE_MS);
    expect((await orderOf(member, card)).status).toBe('delivered');
  });

  test('is refused to a member abroad, from a shop abroad, and from a shop with no handler', async () => {
    const refusal = async (country, variantId) =>
      (await (await world.member({ country })).call('POST', '/cards', orderRequest(variantId))).body
        .code;
    expect(await refusal('CO', SHOES)).toBe('shopping_unavailable');
    expect(await refusal('MX', SHOES)).toBe('not_found');
    expect(await refusal('BR', 'vila-mug-1.blue')).toBe('shop_not_payable');
  });

  test('belongs to its member alone, whose account stays open while it is on its way', async () => {
    const member = await brazilian();
    const order = await buy(world, member, SHOES);
    const stranger = await brazilian();
    expect((await stranger.call('GET', `/orders/${order.id}`)).status).toBe(404);
    expect((await stranger.call('POST', `/orders/${order.id}/cancel`)).status).toBe(404);
    expect((await stranger.ok('GET', '/orders')).items).toEqual([]);
    expect((await member.ok('GET', '/me/deletion')).blockers).toContain('orders');
  });
});

describe('a change at the shop', () => {
  test('of price asks for a new approval and shows the difference, even after a refresh', async () => {
    const member = await brazilian();
    const variantId = 'aurora-cap-1.red';
    const card = await member.prepare(orderRequest(variantId));
    await world.control('/shops/reprice', { ...productOf(variantId), price: '44.90' });
    expect(await member.approve(card)).toMatchObject({ code: 'terms_changed' });
    expect(await member.balance()).toBe('100.000000');
    const again = await member.ok('POST', `/cards/${card.id}/refresh`);
    expect(again.terms).toMatchObject({
      receiveAmount: '59.80',
      before: { unitPrice: '34.90', total: '49.80' },
    });
    await payFor(world, member, again);
    expect(payoutOf(card).amount).toBe('59.80');
  });

  test('of stock offers what is left, and blocks the card once nothing is', async () => {
    const member = await brazilian();
    const variantId = 'aurora-towel-1.blue';
    const card = await member.prepare(orderRequest(variantId, { quantity: 3 }));
    await world.control('/shops/stock', { ...productOf(variantId), stock: 2 });
    expect(await member.approve(card)).toMatchObject({ code: 'terms_changed' });
    const fewer = await member.card(card.id);
    expect(fewer.terms).toMatchObject({ item: { quantity: 2 }, before: { quantity: 3 } });
    await world.control('/shops/stock', { ...productOf(variantId), stock: 0 });
    await member.approve(fewer);
    const soldOut = await member.card(card.id);
    expect(soldOut.blockedBy).toBe('item_sold_out');
    expect(await member.approve(soldOut)).toMatchObject({ code: 'item_sold_out' });
    expect(await member.balance()).toBe('100.000000');
  });

  test('after the approval gives the money back, and offers the order again', async () => {
    const member = await brazilian();
    const variantId = 'aurora-wallet-1.brown';
    const card = await member.prepare(orderRequest(variantId));
    beforePaying(() => pressNow('/shops/reprice', { ...productOf(variantId), price: '50' }));
    expect((await payFor(world, member, card)).status).toBe('cancelled');
    expect(payoutOf(card)).toBeUndefined();
    expect(await member.balance()).toBe('100.000000');
    const offered = await member.card((await threadOf(member)).at(-1).cardId);
    expect(offered).toMatchObject({
      status: 'awaitingApproval',
      terms: { item: { unitPrice: '50.00' }, before: { unitPrice: '34.90' } },
    });
  });

  test('that takes the last unit while the payment travels ends in a refund', async () => {
    const member = await brazilian();
    const variantId = 'aurora-lamp-1.yellow';
    const card = await member.prepare(orderRequest(variantId));
    await member.approve(card);
    await world.idle();
    await world.control('/shops/stock', { ...productOf(variantId), stock: 0 });
    await world.advance(SECOND_MS);
    expect((await orderOf(member, card)).status).toBe('refunded');
  });
});

describe('a shop is not paid', () => {
  test.each(['wrongPayee', 'wrongTotal'])(
    'when it shows a %s, whenever it begins to',
    async (behaviour) => {
      const member = await brazilian();
      const [early, late] = [
        await member.prepare(orderRequest(SHOES)),
        await member.prepare(orderRequest(SHOES)),
      ];
      beforePaying(() => pressNow('/shops/behave', { shopId: 'aurora', behaviour }));
      await payFor(world, member, late);
      expect(await member.card(late.id)).toMatchObject({
        status: 'failed',
        failureCode: 'shop_mismatch',
      });
      expect(await member.approve(early)).toMatchObject({ code: 'terms_changed' });
      expect((await member.card(early.id)).blockedBy).toBe('shop_mismatch');
      expect((await member.call('POST', '/cards', orderRequest(SHOES))).body.code).toBe(
        'shop_mismatch',
      );
      expect([payoutOf(early), payoutOf(late), await member.balance()]).toEqual([
        undefined,
        undefined,
        '100.000000',
      ]);
    },
  );

  test.each(
    Object.entries({
      'lines do not add up': (checkout) => {
        checkout.totals.at(-1).amount += 100;
        checkout.ucp.payment_handlers[UCP_TRANSFER_HANDLER][0].config.amount += 100;
      },
      'item is another': (checkout) => (checkout.line_items[0].item.id = 'other'),
      'basket has grown': (checkout) => checkout.line_items.push(checkout.line_items[0]),
      'currency is another': (checkout) => (checkout.currency = 'USD'),
    }),
  )('when its %s', async (_, alter) => {
    const member = await brazilian();
    alterCheckouts(alter);
    expect((await member.call('POST', '/cards', orderRequest(SHOES))).body.code).toBe(
      'shop_mismatch',
    );
  });

  test('when the rail refuses, and the balance is restored with its fee', async () => {
    const member = await brazilian();
    await world.control('/payouts/next', { behaviour: 'refuse' });
    const order = await buy(world, member, SHOES);
    expect(stepsOf(order)).toEqual(['approved', 'cancelled']);
    expect(await member.balance()).toBe('100.000000');
  });

  test('when it falls silent after the approval: the member can cancel, or we give up', async () => {
    const member = await brazilian();
    const [cancelled, abandoned] = [
      await member.prepare(orderRequest(SHOES)),
      await member.prepare(orderRequest(SHOES)),
    ];
    for (const card of [cancelled, abandoned]) {
      await behave('normal');
      beforePaying(() => pressNow('/shops/behave', { shopId: 'aurora', behaviour: 'broken' }));
      await member.approve(card);
      await world.idle();
    }
    expect((await member.ok('POST', `/orders/${cancelled.id}/cancel`)).status).toBe('cancelled');
    await world.advance(10 * MINUTE_MS);
    expect(await member.card(abandoned.id)).toMatchObject({
      status: 'failed',
      failureCode: 'shop_went_silent',
    });
    expect([payoutOf(cancelled), payoutOf(abandoned), await member.balance()]).toEqual([
      undefined,
      undefined,
      '100.000000',
    ]);
  });
});

test('a freeze stops a payment that is still waiting for its shop', async () => {
  const member = await brazilian();
  const card = await member.prepare(orderRequest(SHOES));
  beforePaying(() => member.ok('POST', '/me/freeze'));
  await payFor(world, member, card);
  expect([(await member.card(card.id)).stage, payoutOf(card)]).toEqual(['frozen', undefined]);
});
