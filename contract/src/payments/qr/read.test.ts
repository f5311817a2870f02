import * as independent from '@brazilian-utils/brazilian-utils';
import fc from 'fast-check';
import emv from 'steplix-emv-qrcps';
import { describe, expect, it } from 'vitest';
import { fromMinor } from '../../money';
import { writeBrebCode } from './breb';
import { crc16, writeEmv, writeFields } from './emv';
import { writeMemberCode } from './member-code';
import { writePixCode } from './pix';
import { holdsPaymentCode, payableCode, readQr } from './read';

const SEEDED = { seed: 20270106, numRuns: 300 };
const SHOP = { key: 'loja@example.com', name: 'Padaria São João', city: 'São Paulo' };
const PIX = writePixCode({ ...SHOP, amount: '25.00' });
const MEMBER = {
  id: '0b8e2c1a-5d3f-4a6b-9c7d-1e2f3a4b5c6d',
  handle: 'ana',
  country: 'MX',
} as const;

const amounts = fc.option(fc.bigInt(1n, 999_999_999_999n).map(fromMinor), { nil: undefined });
const names = fc.string({ unit: 'grapheme', maxLength: 40 });
const pixDetails = fc.record({
  key: fc.oneof(
    fc.uuid(),
    fc.constantFrom('40731582608', '11987650115', '+5511987650115', '48291736000192', 'a@b.co'),
  ),
  name: names,
  city: names,
  amount: amounts,
  txid: fc.stringMatching(/^[A-Za-z0-9]{1,25}$/),
});

function pixWith(changes) {
  const template = writeFields(Object.entries({ '00': 'br.gov.bcb.pix', '01': SHOP.key }));
  return writeEmv(Object.entries({ 26: template, 53: '986', 58: 'BR', ...changes }));
}

it('computes the standard check value', () => {
  expect(crc16('123456789')).toBe('29B1');
});

describe('codes that we write', () => {
  it('Pix is read the same by us and by an independent library', () => {
    fc.assert(
      fc.property(pixDetails, (details) => {
        const { key, amount, txid } = details;
        const code = writePixCode(details);
        expect(code).toMatch(/^[ -~]+$/);
        expect(readQr(code)).toMatchObject({ key, amount: amount ?? null, reference: txid });
        const theirs = independent.getPixPayloadInfo(code);
        expect([theirs.key, theirs.amount?.toFixed(2), theirs.txid]).toEqual([key, amount, txid]);
      }),
      SEEDED,
    );
  });

  it('a dynamic Pix code carries its location and no amount of its own', () => {
    const url = 'pix.example.com/qr/v2/9d36b84f';
    const code = writePixCode({ url, name: 'Loja', city: 'Recife', amount: '9.00' });
    expect(readQr(code)).toMatchObject({ scheme: 'pix-dynamic', url, amount: null });
    expect(independent.getPixPayloadInfo(code).url).toBe(url);
  });

  it.each([
    [
      '170',
      '0407@tienda',
      writeBrebCode({ key: '@tienda', name: 'Tienda Peña', amount: '15000.00' }),
    ],
    ['840', `0136${MEMBER.id}`, writeMemberCode(MEMBER, '15000.00')],
  ])(
    'an independent EMV library rebuilds our code in currency %s, CRC included',
    (currency, key, code) => {
      const theirs = emv.Merchant.Parser.toEMVQR(code);
      expect(theirs.generatePayload()).toBe(code);
      expect(theirs.rawData()).toContain(`53 03 ${currency}\n54 08 15000.00`);
      expect(theirs.rawData().replaceAll(' ', '')).toContain(key);
    },
  );

  it('Bre-B and member codes read back', () => {
    const keys = fc.constantFrom('@tienda', 'a@b.co', '3001234567', '0090000123', '79123456');
    fc.assert(
      fc.property(keys, fc.uuid(), names, amounts, (key, id, name, amount) => {
        const breb = readQr(writeBrebCode({ key, name, amount }));
        expect(breb).toMatchObject({ key, amount: amount ?? null, currency: 'COP' });
        const member = readQr(writeMemberCode({ id, handle: name, country: 'MX' }, amount));
        expect(member).toMatchObject({ key: id, amount: amount ?? null, currency: 'USD' });
      }),
      SEEDED,
    );
  });
});

describe('reading', () => {
  it('never takes a code with one character changed or its end cut off', () => {
    const damage = fc.record({ place: fc.nat(), by: fc.constantFrom(...'0123456789.*Z') });
    fc.assert(
      fc.property(pixDetails, damage, (details, { place, by }) => {
        const code = writePixCode(details);
        const at = place % code.length;
        fc.pre(code[at] !== by);
        expect(readQr(code.slice(0, at) + by + code.slice(at + 1)).supported).toBe(false);
        expect(readQr(code.slice(0, at)).supported).toBe(false);
      }),
      SEEDED,
    );
  });

  it('finds a code among any words, wrapped at any place', () => {
    fc.assert(
      fc.property(fc.string(), fc.string(), fc.nat(PIX.length), (before, after, at) => {
        const text = `${before} ${PIX.slice(0, at)}\r\n${PIX.slice(at)} ${after}`;
        expect(readQr(text).payload).toBe(PIX);
      }),
      SEEDED,
    );
  });

  it('refuses any other text without throwing', () => {
    const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^000201\d{0,80}$/));
    fc.assert(
      fc.property(junk, (text) => !readQr(text).supported),
      SEEDED,
    );
  });

  it.each([
    ['no-break spaces', PIX.replace(/ /g, '\u00a0')],
    ['a space turned into a line break', PIX.replace(' ', '\n')],
    ['the same code twice', `${PIX}\n${PIX}`],
  ])('forgives %s', (_, text) => {
    expect(readQr(text).payload).toBe(PIX);
  });

  it.each([
    ['qr_several', `${PIX} ${writePixCode(SHOP)}`],
    ['qr_damaged', PIX.slice(0, -9)],
    ['qr_damaged', pixWith({ 53: '840' })],
    ['qr_damaged', pixWith({ 54: '1e3' })],
    ['qr_damaged', pixWith({ 54: '.' })],
    ['qr_has_extras', pixWith({ 54: '10.00', 55: '03', 57: '10' })],
    ['qr_scheme_unsupported', writeEmv(Object.entries({ 53: '604', 58: 'PE' }))],
    ['qr_unsupported', 'https://example.com/menu'],
    ['message_too_long', PIX.padEnd(4001)],
  ])('refuses with %s', (code, text) => {
    expect(() => payableCode(text)).toThrow(code);
  });

  it('tells a damaged code from an account that merely starts like one', () => {
    expect(holdsPaymentCode(`paga ${PIX.slice(0, 60)}`)).toBe(true);
    expect(holdsPaymentCode('manda 50 al CVU 0002010100000012345678')).toBe(false);
  });
});
