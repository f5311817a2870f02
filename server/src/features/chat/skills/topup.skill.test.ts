import { SECOND_MS } from '@ama/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { payCard } from '../../../../test/paying';
import { openTopup, payTopup } from '../../../../test/topups';
import { startWorld, type World } from '../../../../test/world';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

describe('topping up in chat', () => {
  it.each([
    ['MX', ['recargar 500 pesos'], { rail: 'clabe', payAmount: '500.00', amountUsd: '27.21' }],
    ['MX', ['top up $20'], { payAmount: '367.40', amountUsd: '20.00' }],
    ['MX', ['recargar $500', 'Quise decir pesos'], { payAmount: '500.00' }],
    ['MX', ['recargar 500', 'En dólares'], { amountUsd: '500.00' }],
    ['MX', ['quiero recargar', '500'], { payAmount: '500.00' }],
    ['BR', ['depositar 100 por pix'], { rail: 'pix', payAmount: '100.00' }],
    ['US', ['add 50 to my wallet'], { rail: 'bankTransfer', payAmount: '50.00' }],
  ] as const)('in %s, %j', async (country, messages, terms) => {
    const member = await world.member({ country });
    let reply;
    for (const message of messages) reply = await member.say(message);
    expect(reply?.card?.terms).toMatchObject({ kind: 'topup', ...terms });
  });

  it('names the member’s own rail when asked for another country’s', async () => {
    const { card, message } = await (await world.member()).say('recargar por pix');
    expect([card, message.text]).toEqual([undefined, expect.stringContaining('SPEI')]);
  });

  it('takes “I paid” to the provider, and never the member’s word for it', async () => {
    const member = await world.member({ balanceUsd: '0' });
    const topup = await openTopup(world, member, '20', 'USD');
    expect((await member.say('ya pagué')).message.text).toContain('aún no muestra');
    await payTopup(world, topup, { notice: 'lost' });
    await world.sandbox.clock.advance(10 * SECOND_MS);
    expect((await member.say('ya pagué')).message.text).toContain('ya llegó');
  });

  it('asks for the reference of a Pago Móvil', async () => {
    const member = await world.member({ country: 'VE', balanceUsd: '0' });
    const [reference = ''] = await payTopup(world, await openTopup(world, member, '20', 'USD'), {
      notice: 'lost',
    });
    expect((await member.say('ya pagué')).message.text).toContain('referencia');
    await member.say(reference.slice(-6));
    expect(await member.balance()).toBe('20.000000');
  });
});

describe('investing in chat', () => {
  it('explains the block in Brazil before asking anything', async () => {
    const { card, message } = await (
      await world.member({ country: 'BR' })
    ).say('quero comprar ações');
    expect([card, message.text]).toEqual([
      undefined,
      expect.stringContaining('não estão disponíveis'),
    ]);
  });

  it('asks again for an amount that is not in dollars', async () => {
    const member = await world.member();
    expect((await member.say('compra 200 pesos de Apple')).card?.terms).toBeNull();
    expect((await member.say('10')).card?.terms).toMatchObject({
      symbol: 'AAPL',
      amountUsd: '10.00',
    });
  });

  it('buys, lists, prices and sells all', async () => {
    const member = await world.member();
    expect((await member.say('buy NVIDIA')).message.text).toContain('How much, in dollars?');
    await payCard(world, member, (await member.say('$5')).card!);
    expect((await member.say('what stocks do I own?')).message.text).toMatch(/^NVIDIA: 0\.02/);
    expect((await member.say('what is the price of Tesla stock?')).message.text).toMatch(
      /^Tesla is at US\$/,
    );
    await member.say('sell my NVIDIA');
    expect((await member.say('Sell all')).card).toMatchObject({
      payload: { kind: 'stockSell', isAll: true },
    });
  });

  it.each(['NVDA', 'META', 'V', 'brk.b', 'COST'])(
    'takes %s as the answer to “which stock?”',
    async (symbol) => {
      const member = await world.member();
      await member.say('I want to buy stocks');
      expect((await member.say(symbol)).card?.counterparty.account).toBe(symbol.toUpperCase());
      expect((await member.say('5')).card?.terms).toMatchObject({
        kind: 'stockBuy',
        amountUsd: '5.00',
      });
    },
  );

  it('says that the rate is variable and that this is no bank', async () => {
    const { message } = await (await world.member()).say('how much interest do I earn?');
    expect(message.text).toMatch(/5\.00% a year.*variable.*not a bank/);
  });
});
