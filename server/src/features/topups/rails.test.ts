import { DAY_MS, MINUTE_MS, PARTNER_SIGNATURE_HEADER, SECOND_MS } from '@ama/contract';
import { createHmac } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { call } from '../../../test/client';
import { announcementsTo } from '../../../test/paying';
import { losingAnswersFrom, moveRate, openTopup, payTopup, topupOf } from '../../../test/topups';
import { startWorld, type World } from '../../../test/world';
import { pixWebhookToken } from './pix.collector';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterEach(() => {
  Object.assign(world.network, { toProviders: fetch, toServer: fetch });
});
afterAll(() => world.close());

const RAILS = [
  { rail: 'pix', country: 'BR', currency: 'BRL' },
  { rail: 'clabe', country: 'MX', currency: 'MXN' },
  { rail: 'breb', country: 'CO', currency: 'COP' },
  { rail: 'pagoMovil', country: 'VE', currency: 'VES' },
  { rail: 'boQr', country: 'BO', currency: 'BOB' },
  { rail: 'bankTransfer', country: 'AR', currency: 'ARS' },
  { rail: 'bankTransfer', country: 'US', currency: 'USD' },
] as const;

describe.each(RAILS)('$rail in $country', ({ rail, country, currency }) => {
  /** In dollars, what the whole quote is worth when it is locked and once the rate has moved. */
  const [locked, current] = currency === 'USD' ? [1000, 1000] : [100, 50];
  const usd = (dollars: number) => dollars.toFixed(6);

  async function quoted() {
    await moveRate(world, currency, '10');
    const member = await world.member({ country, balanceUsd: '0' });
    const topup = await openTopup(world, member, '1000', currency);
    await moveRate(world, currency, '20');
    return { member, topup };
  }

  function postNotice(railRef: string, isAuthentic: boolean) {
    if (rail === 'pix') {
      const token = isAuthentic ? pixWebhookToken(world.deps) : 'guess';
      const pix = [{ endToEndId: railRef, valor: '9999.00', horario: '2027-01-06T15:00:00Z' }];
      return call(`${world.url}/webhooks/pix/${token}/pix`, 'POST', { body: { pix } });
    }
    const body = { ids: [railRef], amount: '9999.00' };
    const secret = isAuthentic ? world.deps.config.PARTNER_WEBHOOK_SECRET : 'guess';
    const signature = createHmac('sha256', secret).update(JSON.stringify(body)).digest('hex');
    const headers = { [PARTNER_SIGNATURE_HEADER]: signature };
    return call(`${world.url}/webhooks/partner/deposits`, 'POST', { body, headers });
  }

  it('credits what the card showed, once, however often the notice comes', async () => {
    const { member, topup } = await quoted();
    expect(topup).toMatchObject({
      status: 'awaiting',
      instructions: { rail },
      amountUsd: usd(locked),
    });
    const [railRef = ''] = await payTopup(world, topup, { notice: 'lost' });

    await Promise.all(
      [1, 2, 3].map(() => world.control('/topups/notify', { ids: `${railRef},${railRef}` })),
    );
    expect(await member.balance()).toBe(usd(locked));
    await world.advance(6 * MINUTE_MS);

    expect(await member.balance()).toBe(usd(locked));
    expect(await member.card(topup.id)).toMatchObject({ status: 'completed', railRef });
    expect(await announcementsTo(member)).toHaveLength(1);
    const { frames } = await member.socket();
    const updates = frames.flatMap((frame) =>
      frame.type === 'topup.updated' ? frame.topup.status : [],
    );
    expect(updates).toEqual(['awaiting', 'credited']);
  });

  it('finds a payment whose notice was lost', async () => {
    const { member, topup } = await quoted();
    await payTopup(world, topup, { notice: 'lost' });
    expect(await member.balance()).toBe(usd(0));
    await world.advance(6 * MINUTE_MS);
    expect(await member.balance()).toBe(usd(locked));
  });

  it('keeps the locked rate for a payment made in time and heard of after expiry', async () => {
    const { member, topup } = await quoted();
    const [railRef] = await payTopup(world, topup, { notice: 'lost' });
    world.network.toProviders = losingAnswersFrom(/./);
    await world.advance(31 * MINUTE_MS);
    expect((await topupOf(member, topup)).status).toBe('expired');

    world.network.toProviders = fetch;
    await world.control('/topups/notify', { ids: railRef });
    expect(await member.balance()).toBe(usd(locked));
    expect((await topupOf(member, topup)).status).toBe('credited');
  });

  it('gives a late payment the current rate', async () => {
    const { member, topup } = await quoted();
    await world.advance(30 * MINUTE_MS);
    expect(await member.card(topup.id)).toMatchObject({
      status: 'failed',
      failureCode: 'topup_expired',
    });
    await payTopup(world, topup);
    expect(await member.balance()).toBe(usd(current));
    expect((await topupOf(member, topup)).payments).toMatchObject([{ fit: 'late' }]);
  });

  it('splits short, excess and double payments between the two rates', async () => {
    const { member, topup } = await quoted();
    await payTopup(world, topup, { amount: '400' });
    expect(await member.balance()).toBe(usd(locked * 0.4));
    await payTopup(world, topup, { times: 2 });
    expect(await member.balance()).toBe(usd(locked + current * 1.4));
    const { payments } = await topupOf(member, topup);
    expect(payments.map(({ fit }) => fit)).toEqual(['again', 'over', 'short']);
  });

  it('takes no notice’s word for a payment or its amount', async () => {
    const { member, topup } = await quoted();
    const [railRef = ''] = await payTopup(world, topup, { notice: 'lost' });
    expect((await postNotice(railRef, false)).status).toBe(401);
    expect((await postNotice('E'.repeat(32), true)).status).toBe(200);
    expect(await member.balance()).toBe(usd(0));
    await postNotice(railRef, true);
    expect(await member.balance()).toBe(usd(locked));
  });

  it('issues one set of instructions when the provider’s answer is lost', async () => {
    const member = await world.member({ country, balanceUsd: '0' });
    world.network.toProviders = losingAnswersFrom(/\/cob\/|\/collections/);
    const topup = await openTopup(world, member, '25', 'USD');
    expect(topup.instructions).toBeNull();
    world.network.toProviders = fetch;
    await world.advance(2 * SECOND_MS);
    await payTopup(world, topup);
    expect(await member.balance()).toBe(usd(25));
  });
});

it('leaves books that agree with the providers’ statements', async () => {
  await world.advance(DAY_MS);
  expect(await world.audit()).toEqual([]);
});
