import { HOUR_MS, MINUTE_MS, SECOND_MS, toMicros, toUnits, type Portfolio } from '@ama/contract';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { issuerOf } from '../../../../sandbox/src/stocks/issuer';
import type { TestMember } from '../../../test/client';
import { announcementsTo, payCard } from '../../../test/paying';
import { failingOn, losingAnswersFrom } from '../../../test/topups';
import { startWorld, type World } from '../../../test/world';

let world: World;
const trades: object[] = [];
beforeAll(async () => {
  world = await startWorld();
  world.deps.events.on('trade', async (_db, trade) => void trades.push(trade));
});
afterEach(async () => {
  world.network.toProviders = fetch;
  await setIssuer({ session: 'open', shiftBps: 0 });
});
afterAll(() => world.close());

const setIssuer = (change: object) => world.control('/stocks/set', change);
const portfolioOf = (member: TestMember) => member.ok<Portfolio>('GET', '/holdings');
const order = (kind: string, details: object) => ({ kind, symbol: 'NVDA', ...details });
const trade = async (member: TestMember, kind: string, details: object) =>
  payCard(world, member, await member.prepare(order(kind, details)));
const refusalOf = async (member: TestMember, kind: string, details: object) =>
  (await member.call<{ code: string }>('POST', '/cards', order(kind, details))).body.code;

async function holder() {
  const member = await world.member();
  await trade(member, 'stockBuy', { amount: '40' });
  return { member, holding: (await portfolioOf(member)).holdings[0]! };
}

describe('buying', () => {
  it('turns dollars into fractional units, and tells Community', async () => {
    const member = await world.member();
    const card = await trade(member, 'stockBuy', { amount: '5' });
    expect(card).toMatchObject({
      status: 'completed',
      terms: { feeUsd: '0.00', totalUsd: '5.00' },
    });
    expect(await member.balance()).toBe('95.000000');
    expect((await portfolioOf(member)).holdings).toMatchObject([
      { symbol: 'NVDA', units: expect.stringMatching(/^0\.02\d{6}$/), costUsd: '5.000000' },
    ]);
    expect(trades).toEqual([
      { userId: member.id, market: 'stock', symbolOrItem: 'NVDA', side: 'buy' },
    ]);
  });

  it('refuses less than a dollar and a stock that is not listed', async () => {
    const member = await world.member();
    expect(await refusalOf(member, 'stockBuy', { amount: '0.99' })).toBe('stock_minimum');
    expect(await refusalOf(member, 'stockBuy', { symbol: 'ZZZZ' })).toBe('stock_not_listed');
  });

  it.each(['US', 'BR'] as const)('is closed to residents of %s on every route', async (country) => {
    const member = await world.member({ country });
    expect(await refusalOf(member, 'stockBuy', { amount: '5' })).toBe('stocks_unavailable');
    expect(await refusalOf(member, 'stockSell', { isAll: true })).toBe('stocks_unavailable');
    expect((await member.call('GET', '/stocks')).status).toBe(403);
  });

  it('returns the remainder of a partial fill, and all of a rejection', async () => {
    const member = await world.member();
    await setIssuer({ nextOrder: 'fillsHalf' });
    await trade(member, 'stockBuy', { amount: '10' });
    expect((await announcementsTo(member))[0]).toContain('el resto volvió a tu saldo');
    await setIssuer({ nextOrder: 'isRejected' });
    expect((await trade(member, 'stockBuy', { amount: '10' })).failureCode).toBe(
      'stock_order_rejected',
    );
    expect(await member.balance()).toBe('95.000000');
  });

  it('buys once when the issuer’s answer is lost, and cannot be cancelled meanwhile', async () => {
    const member = await world.member();
    world.network.toProviders = losingAnswersFrom(/\/orders/);
    const { id, status } = await trade(member, 'stockBuy', { amount: '10' });
    expect(status).toBe('executing');
    const { body } = await member.call('POST', `/stocks/orders/${id}/cancel`);
    expect(body).toMatchObject({ code: 'stock_order_sent' });
    expect(await world.audit()).toEqual([]);
    world.network.toProviders = fetch;
    await world.advance(5 * SECOND_MS);
    expect((await portfolioOf(member)).holdings).toMatchObject([{ costUsd: '10.000000' }]);
  });
});

it('calls an order delayed once the issuer has sat on it for minutes', async () => {
  const member = await world.member();
  world.network.toProviders = async (url, init) =>
    String(url).endsWith('/orders') ? Response.json({ status: 'pending' }) : fetch(url, init);
  const { id, stage } = await trade(member, 'stockBuy', { amount: '10' });
  await world.advance(3 * MINUTE_MS);
  expect([stage, (await member.card(id)).stage]).toEqual(['sending', 'delayed']);
  world.network.toProviders = fetch;
  await world.advance(MINUTE_MS);
  expect((await member.card(id)).status).toBe('completed');
});

describe('selling', () => {
  it('brings at least the dollars asked for at the quoted price, and lowers the cost in step', async () => {
    const { member } = await holder();
    await trade(member, 'stockSell', { amount: '10' });
    expect(await member.balance()).toMatch(/^70\.0000/);
    expect(Number((await portfolioOf(member)).holdings[0]?.costUsd)).toBeCloseTo(30, 1);
  });

  it('sells all, at a gain, and leaves nothing', async () => {
    const { member } = await holder();
    await setIssuer({ shiftBps: 1000 });
    expect(Number((await portfolioOf(member)).holdings[0]?.gainUsd)).toBeCloseTo(4, 1);
    await trade(member, 'stockSell', { isAll: true });
    expect((await portfolioOf(member)).holdings).toEqual([]);
    expect(toMicros(await member.balance())).toBeGreaterThan(toMicros('103.9'));
  });

  it('refuses more than is held, also across two cards approved at once', async () => {
    const { member } = await holder();
    expect(await refusalOf(member, 'stockSell', { amount: '41' })).toBe('insufficient_holding');
    expect(await refusalOf(member, 'stockSell', { symbol: 'KO', amount: '1' })).toBe(
      'stock_not_held',
    );
    const cards = await Promise.all(
      [1, 2].map(() => member.prepare(order('stockSell', { amount: '30' }))),
    );
    const decisions = await Promise.all(cards.map((card) => member.approve(card)));
    expect(decisions.filter(({ type }) => type === 'error')).toMatchObject([
      { code: 'insufficient_holding' },
    ]);
  });

  it('frees the units that a partial fill left', async () => {
    const { member, holding } = await holder();
    await setIssuer({ nextOrder: 'fillsHalf' });
    await trade(member, 'stockSell', { isAll: true });
    const [left] = (await portfolioOf(member)).holdings;
    expect(toUnits(left!.units)).toBe((toUnits(holding.units) + 1n) / 2n);
    expect(left?.reservedUnits).toBe('0.00000000');
  });
});

describe('outside market hours', () => {
  it('sets money and units aside until the orders are cancelled', async () => {
    const { member, holding } = await holder();
    await setIssuer({ session: 'closed' });
    const buy = await trade(member, 'stockBuy', { amount: '10' });
    const sale = await trade(member, 'stockSell', { isAll: true });
    expect([buy.stage, sale.stage, await member.balance()]).toEqual([
      'pendingUntilOpen',
      'pendingUntilOpen',
      '50.000000',
    ]);
    expect(await portfolioOf(member)).toMatchObject({
      holdings: [{ reservedUnits: holding.units }],
      pending: [{ side: 'buy', isQueued: true }, { side: 'sell' }],
    });
    expect(await world.audit()).toEqual([]);

    for (const { id } of [buy, sale]) await member.ok('POST', `/stocks/orders/${id}/cancel`);
    expect(await member.balance()).toBe('60.000000');
    expect(await portfolioOf(member)).toMatchObject({
      holdings: [{ reservedUnits: '0.00000000' }],
      pending: [],
    });
  });

  it('fails a queued order whose price has moved past what was signed', async () => {
    const member = await world.member();
    await setIssuer({ session: 'closed' });
    const { id } = await trade(member, 'stockBuy', { amount: '10' });
    await setIssuer({ session: 'open', shiftBps: 1000 });
    expect((await member.card(id)).failureCode).toBe('stock_price_moved');
    expect(await member.balance()).toBe('100.000000');
    expect((await announcementsTo(member))[0]).toMatch(/^NVIDIA: El precio/);
  });

  it('follows New York’s calendar', async () => {
    const member = await world.member();
    await setIssuer({ session: 'regular' });
    await world.advance(7 * HOUR_MS);
    const card = await trade(member, 'stockBuy', { amount: '10' });
    expect(card).toMatchObject({
      stage: 'pendingUntilOpen',
      terms: { opensAt: '2027-01-07T14:30:00.000Z' },
    });
    await world.advance(16 * HOUR_MS);
    expect((await member.card(card.id)).status).toBe('executing');
    await world.advance(HOUR_MS);
    expect((await member.card(card.id)).status).toBe('completed');
  });
});

it('shows holdings without prices while the issuer is silent', async () => {
  const { member } = await holder();
  world.network.toProviders = failingOn(/\/prices/);
  await world.advance(3 * SECOND_MS);
  expect((await portfolioOf(member)).holdings).toMatchObject([{ symbol: 'NVDA', valueUsd: null }]);
});

it('audits clean, and notices units that the issuer lacks', async () => {
  expect(await world.audit()).toEqual([]);
  issuerOf(world.sandbox).positions.NVDA = '0.1';
  expect(await world.audit()).toEqual([expect.stringContaining('another number of NVDA')]);
});
