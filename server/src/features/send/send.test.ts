import { fromMinor, MINUTE_MS, PAYOUT_RAILS, SECOND_MS } from '@ama/contract';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { findPayment } from '../../../../sandbox/src/payouts/bank';
import { call } from '../../../test/client';
import { announcementsTo, payCard } from '../../../test/paying';
import { contactNamed } from '../../../test/payments';
import { startWorld, type World } from '../../../test/world';
import { createLogger } from '../../platform/logger';

let world: World;
beforeAll(async () => {
  world = await startWorld({ env: { BREB_MAX_COP: '4000000' }, log: createLogger('silent') });
});
afterEach(() => {
  Object.assign(world.network, { toProviders: fetch, toServer: fetch });
});
afterAll(() => world.close());

const unreachable = () => Promise.reject(new Error('The network is down'));

async function prepareSend(member, name, amount, currency = 'USD') {
  const { id: recipientId } = await contactNamed(member, name);
  return member.prepare({ kind: 'send', recipientId, amount, currency });
}

async function setRate(currency, rate) {
  await world.control('/rates/set', { currency, rate });
  await world.sandbox.clock.advance(3 * SECOND_MS);
}

async function paidAna(amount = '50') {
  await setRate('MXN', '18.37');
  const member = await world.member();
  return { member, card: await payCard(world, member, await prepareSend(member, 'Ana', amount)) };
}

describe('to a member', () => {
  it('arrives at once, free and in dollars, and is announced', async () => {
    const [payer, payee] = [await world.member(), await world.member({ country: 'BR' })];
    const { id } = await payer.ok('POST', '/recipients', { to: `@${payee.user.handle}` });
    const card = await payer.prepare({ kind: 'send', recipientId: id, amount: '30' });
    expect(card.terms).toMatchObject({ feeUsd: '0.00', receiveAmount: '30.00', arrival: 'now' });

    expect((await payer.approve(card)).card.status).toBe('completed');
    await world.idle();
    expect([await payer.balance(), await payee.balance()]).toEqual(['70.000000', '130.000000']);
    expect((await announcementsTo(payee))[0]).toContain(`${payer.user.name} enviou US$30,00`);
  });

  it('turns an amount in pesos into dollars, and says so in the terms', async () => {
    const { terms } = await prepareSend(await world.member(), 'Carlos', '1000', 'MXN');
    expect(terms).toMatchObject({
      askedAs: { amount: '1000', currency: 'MXN' },
      receiveAmount: '54.44',
      receiveCurrency: 'USD',
    });
  });
});

describe('to a bank', () => {
  it('shows the holder and the whole account, and takes the total', async () => {
    const { member, card } = await paidAna();
    expect(card.terms).toMatchObject({
      counterparty: { name: 'Ana García López', account: expect.stringMatching(/^012\d{15}$/) },
      ...{ feeUsd: '0.13', totalUsd: '50.13', receiveAmount: '918.50', arrival: 'seconds' },
    });
    expect(card).toMatchObject({ status: 'completed', railRef: expect.stringMatching(/^SBX/) });
    expect(await member.balance()).toBe('49.870000');
  });

  it('quotes what the card then costs, for a minute', async () => {
    const member = await world.member();
    const { id } = await contactNamed(member, 'Ana');
    const query = `recipientId=${id}&amount=1000&currency=MXN`;
    const { expiresAt, ...quote } = await member.ok('GET', `/quotes/send?${query}`);
    expect(quote).toMatchObject({ amountUsd: '54.44', receiveAmount: '1000.00' });
    expect((await prepareSend(member, 'Ana', '1000', 'MXN')).terms).toMatchObject(quote);
    expect(Date.parse(expiresAt) - world.deps.clock.now().getTime()).toBe(MINUTE_MS);
  });

  it.each(PAYOUT_RAILS)(
    'delivers by %s exactly what the card showed, at any rate',
    async (rail) => {
      const member = await world.member({ balanceUsd: '2000' });
      const contacts = await member.ok('GET', '/recipients');
      const { currency, name, accountRef: account } = contacts.find((each) => each.rail === rail);
      const moveRate = (rate) => currency === 'USD' || setRate(currency, rate);
      const rates = fc
        .integer({ min: 20_000, max: 40_000_000 })
        .map((n) => (n / 10_000).toFixed(4));
      const amounts = fc.bigInt(100n, 4000n).map(fromMinor);

      const arrivesAsShown = async (amount, askedIn, rateBefore, rateAfter) => {
        await moveRate(rateBefore);
        const card = await prepareSend(member, name, amount, askedIn);
        const shown = card.terms.receiveAmount;
        await moveRate(rateAfter);
        const { railRef } = await payCard(world, member, card);
        expect(findPayment(world.sandbox, railRef)).toMatchObject({
          account,
          currency,
          amount: shown,
        });
        if (askedIn === currency) expect(shown).toBe(amount);
      };
      await fc.assert(
        fc.asyncProperty(amounts, fc.constantFrom('USD', currency), rates, rates, arrivesAsShown),
        { seed: 20270106 + PAYOUT_RAILS.indexOf(rail), numRuns: 5 },
      );
    },
  );

  it.each([
    ['0.99', 'below_rail_minimum', 'COL$1.00'],
    ['4000000.01', 'above_rail_maximum', 'COL$4,000,000.00'],
  ])('names the limit of the rail for COP %s', async (amount, code, limit) => {
    const member = await world.member();
    const { id: recipientId } = await contactNamed(member, 'Lucía');
    const request = { kind: 'send', recipientId, amount, currency: 'COP' };
    const { body } = await member.call('POST', '/cards', request);
    expect(body).toMatchObject({ code, params: { rail: 'Bre-B', limit } });
  });

  it('gives back the total, fee included, when the bank refuses, and says why', async () => {
    await world.control('/payouts/next', { behaviour: 'refuse', reason: 'account_blocked' });
    const { member, card } = await paidAna();
    expect(card).toMatchObject({ status: 'failed', failureCode: 'payout_account_blocked' });
    expect(await member.balance()).toBe('100.000000');
    expect((await announcementsTo(member))[0]).toContain('Esa cuenta está bloqueada');
  });

  it('waits out a stalled payout, through errors and a restart, and pays once', async () => {
    await world.control('/payouts/next', { behaviour: 'stall' });
    const { member, card } = await paidAna();
    world.network.toProviders = async () => new Response('', { status: 400 });
    await world.advance(5 * SECOND_MS);
    world.network.toProviders = fetch;
    await world.restart();
    await world.advance(MINUTE_MS);
    expect(await member.card(card.id)).toMatchObject({ status: 'executing', stage: 'delayed' });

    await world.control('/payouts/complete', { key: card.id });
    expect((await member.card(card.id)).status).toBe('completed');
    expect(await member.balance()).toBe('49.870000');
  });

  it('finds out by asking again when both the answer and the notice are lost', async () => {
    await world.control('/payouts/next', { behaviour: 'loseAnswer' });
    const { member, card } = await paidAna();
    expect(card.status).toBe('completed');
    expect(await member.balance()).toBe('49.870000');
  });

  it('pays nobody when a saved key has changed hands, and forgets the recipient', async () => {
    const member = await world.member();
    const account = { rail: 'pix', account: '+5521987650124' };
    await member.ok('POST', '/recipients', { to: account.account, name: 'Tia' });
    const holder = { name: 'Outra Pessoa', institution: 'Outro Banco' };
    await world.control('/payouts/holder', { ...account, holder });

    const card = await payCard(world, member, await prepareSend(member, 'Tia', '10'));
    expect(card.failureCode).toBe('payout_holder_changed');
    await expect(contactNamed(member, 'Tia')).rejects.toThrow('not a contact');
  });
});

describe('a return', () => {
  it('is credited at the current rate, once however often it is notified', async () => {
    const { member, card } = await paidAna();
    await setRate('MXN', '20');
    world.network.toServer = async (...notice) =>
      (await Promise.all([1, 2, 3].map(() => fetch(...notice))))[0];
    await world.control('/payouts/return', { key: card.id });
    await world.advance(MINUTE_MS);
    expect(await member.balance()).toBe('95.790000');
    expect(await announcementsTo(member)).toEqual([expect.stringContaining('Sumé US$45.92')]);
  });

  it('in parts never adds up to more than was paid', async () => {
    const { member, card } = await paidAna();
    await setRate('MXN', '10');
    for (const amount of ['400', '400', '118.50']) {
      await world.control('/payouts/return', { key: card.id, amount });
    }
    const { returns } = await member.ok('GET', `/receipts/${card.id}`);
    expect(returns.map(({ creditedUsd }) => Number(creditedUsd))).toEqual([40, 10, 0]);
    expect(await member.balance()).toBe('99.870000');
  });

  it('is found with no notice, even if it overtakes the news of the payout', async () => {
    await world.control('/payouts/next', { behaviour: 'stall' });
    const { member, card } = await paidAna();
    world.network.toServer = unreachable;
    await world.control('/payouts/complete', { key: card.id });
    await world.control('/payouts/return', { key: card.id });
    await world.advance(0);
    expect(await member.balance()).toBe('49.870000');
    await world.advance(MINUTE_MS);
    expect(await member.balance()).toBe('99.870000');
  });

  it('that cannot be priced holds up no other', async () => {
    const { member, card } = await paidAna();
    const other = await world.member();
    const toColombia = await payCard(world, other, await prepareSend(other, 'Lucía', '10'));
    world.network.toProviders = async (url, init) => {
      const answer = await (await fetch(url, init)).json();
      return Response.json(answer.rates ? { rates: { ...answer.rates, COP: '0' } } : answer);
    };
    await world.advance(MINUTE_MS);
    for (const { id } of [toColombia, card]) await world.control('/payouts/return', { key: id });
    expect([await other.balance(), await member.balance()]).toEqual(['89.970000', '99.870000']);

    world.network.toProviders = fetch;
    await world.advance(MINUTE_MS);
    expect(await other.balance()).toBe('99.960000');
  });

  it('is not believed on an unsigned notice', async () => {
    const { member, card } = await paidAna();
    const body = { type: 'payout.returned', key: card.id };
    expect((await call(`${world.url}/webhooks/partner/payouts`, 'POST', { body })).status).toBe(
      401,
    );
    expect(await member.balance()).toBe('49.870000');
  });
});

describe('the audit', () => {
  it('finds nothing wrong with any of the above', async () => {
    expect(await world.audit()).toEqual([]);
  });

  it.each([
    ['is not on the statement', (lines) => lines.slice(1)],
    ['twice', (lines) => [...lines.slice(0, 1), ...lines]],
    ['differs from its signed terms', (lines) => lines.map((line) => ({ ...line, amount: '1' }))],
    ['no member was charged', (lines) => lines.map((line) => ({ ...line, key: 'other' }))],
  ])('reports a payout that %s', async (fault, alter) => {
    world.network.toProviders = async (url, init) => {
      const answer = await fetch(url, init);
      if (!String(url).endsWith('/payouts/statement')) return answer;
      return Response.json({ lines: alter((await answer.json()).lines) });
    };
    expect((await world.audit()).join()).toContain(fault);
  });
});
