import { LIMITS, MINUTE_MS, writeBrebCode, writeMemberCode, writePixCode } from '@ama/contract';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findPayment } from '../../../../sandbox/src/payouts/bank';
import { payCard } from '../../../test/paying';
import { startWorld, type World } from '../../../test/world';

const SHOP = { key: 'joao.santos@example.com', name: 'Anyone Else', city: 'Recife' };
const PIX = writePixCode({ ...SHOP, amount: '25.00', txid: 'PEDIDO42' });

let world: World;
let member;
beforeAll(async () => {
  world = await startWorld();
  member = await world.member({ country: 'US', balanceUsd: '1000' });
});
afterAll(() => world.close());

const scan = async (code, more = {}) =>
  (await member.call('POST', '/cards', { kind: 'qrPay', code, ...more })).body;
const edit = async ({ id }, change) => (await member.call('PATCH', `/cards/${id}`, change)).body;
const newCharge = async (terms) => (await world.control('/samples/charge', terms)).code;

describe('a code', () => {
  it('pays its exact amount and reference to the directory’s holder', async () => {
    const card = await payCard(world, member, await scan(PIX));
    expect(card.terms).toMatchObject({ amountUsd: '4.62', isAmountLocked: true });
    expect(card.counterparty.name).toBe('João Pereira Santos');
    expect(card.railRef).toMatch(/^E\d{20}\w{11}$/);
    const paid = findPayment(world.sandbox, card.railRef);
    expect(paid).toMatchObject({ account: SHOP.key, amount: '25.00', reference: 'PEDIDO42' });
  });

  it.each([{ amount: '24.99' }, { amount: '25', currency: 'USD' }])(
    'with an amount refuses %o',
    async (change) => {
      expect((await edit(await scan(PIX), change)).code).toBe('qr_amount_locked');
    },
  );

  it('without an amount asks for one, in its own currency', async () => {
    const card = await scan(writeBrebCode({ key: '@tienda', name: '' }));
    expect(card).toMatchObject({ status: 'draft', terms: null, blockedBy: 'amount_required' });
    const { terms } = await edit(card, { amount: '15000' });
    expect(terms).toMatchObject({ receiveAmount: '15000.00', receiveCurrency: 'COP' });
  });

  it('of a member pays them, and not themselves', async () => {
    const payee = await world.member();
    await payCard(world, member, await scan(writeMemberCode(payee.user, '12.50')));
    expect(await payee.balance()).toBe('112.500000');
    expect((await scan(writeMemberCode(member.user))).code).toBe('payee_is_self');
  });

  it('of a scheme that we know and cannot pay is named', async () => {
    const refusal = await scan('{"TYP":20,"v":{"DEV":"1/0"},"ic":{"IDC":"a"}}');
    expect(refusal).toMatchObject({ code: 'qr_scheme_unsupported', params: { scheme: 'CoDi' } });
  });
});

describe('a dynamic code', () => {
  it('is resolved by the partner alone, and paid once', async () => {
    const code = await newCharge({ amount: '42.90' });
    const called = new Set();
    world.network.toProviders = (url, init) => {
      called.add(new URL(String(url)).origin);
      return fetch(url, init);
    };
    const [first, second] = [await scan(code), await scan(code)];
    expect([...called]).toEqual([world.sandbox.url]);
    expect(first.terms).toMatchObject({ receiveAmount: '42.90', isAmountLocked: true });
    expect((await payCard(world, member, first)).status).toBe('completed');

    const balance = await member.balance();
    expect((await payCard(world, member, second)).failureCode).toBe('payout_charge_paid');
    expect(await member.balance()).toBe(balance);
    expect((await scan(code)).code).toBe('qr_already_paid');
  });

  it('says when it has expired', async () => {
    const code = await newCharge({ amount: '10', minutes: 1 });
    await world.advance(MINUTE_MS);
    expect((await scan(code)).code).toBe('qr_expired');
  });

  it('lets the payer change an amount that the charge leaves open', async () => {
    const card = await scan(await newCharge({ amount: '10', canChangeAmount: true }));
    const paid = await payCard(world, member, await edit(card, { amount: '15' }));
    expect(findPayment(world.sandbox, paid.railRef).amount).toBe('15.00');
  });
});

describe('a picture', () => {
  const drawn = (text = PIX, options = {}) => toBuffer(text, { scale: 6, ...options });
  const canvas = (width, height, background = '#b8a890') =>
    sharp({ create: { width, height, channels: 3, background } });
  const photo = async (scale) =>
    canvas(4000, 3000)
      .composite([{ input: await drawn(PIX, { scale }), left: 2500, top: 900 }])
      .jpeg({ quality: 70 });
  const sideBySide = async (...texts) => {
    const codes = await Promise.all(texts.map((text) => drawn(text)));
    const layers = codes.map((input, at) => ({ input, left: at * 500, top: 0 }));
    return canvas(1000, 500).composite(layers).png();
  };

  async function upload(picture) {
    const form = new FormData();
    form.append('picture', new Blob([await (picture.toBuffer?.() ?? picture)]), 'picture');
    return (await member.call('POST', '/qr/pictures', form)).body;
  }

  it.each([
    ['on its side', async () => sharp(await drawn()).rotate(90)],
    ['askew', async () => sharp(await drawn()).rotate(33, { background: '#777' })],
    [
      'mirrored',
      async () =>
        sharp(await drawn())
          .flop()
          .webp(),
    ],
    ['in dark mode', () => drawn(PIX, { color: { dark: '#eeeeee', light: '#121212' } })],
    ['on a transparent ground', () => drawn(PIX, { color: { light: '#0000' } })],
    [
      'in grey',
      async () =>
        sharp(await drawn())
          .toColourspace('b-w')
          .jpeg(),
    ],
    ['of 12 megapixels', () => photo(14)],
    ['of 12 megapixels, taken from afar', () => photo(3)],
    ['beside a link', () => sideBySide('https://example.com', PIX)],
  ])('%s is read', async (_, take) => {
    expect(await upload(await take())).toEqual({ payload: PIX });
  });

  it.each([
    ['qr_not_in_picture', () => canvas(800, 600).jpeg()],
    ['qr_unsupported', () => drawn('send $500 to @carlos')],
    ['qr_several', () => sideBySide(PIX, writePixCode(SHOP))],
    ['image_unreadable', () => Buffer.from('%PDF-1.7')],
    ['image_too_large', () => canvas(8000, 6300).png({ compressionLevel: 1 })],
    ['image_too_large', () => Buffer.alloc(LIMITS.imageBytes + 1)],
  ])('is refused with %s', async (code, take) => {
    expect((await upload(await take())).code).toBe(code);
  });
});
