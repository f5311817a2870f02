import { isValidCnpj, isValidCpf } from '@brazilian-utils/brazilian-utils';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cbuFrom, clabeCheckDigit } from './bank-numbers';
import { ACCOUNT_FIELDS, checkAccount } from './fields';

const SEEDED = { seed: 20270106, numRuns: 500 };
const digits = (count: number) => fc.stringMatching(new RegExp(`^[1-9]\\d{${count - 1}}$`));

describe('accounts as people type them', () => {
  it.each([
    ['clabe', 'MX', 'CLABE interbancaria: 012-180-00123456789-9.', '012180001234567899'],
    ['clabe', 'MX', "'012180001234567899", '012180001234567899'],
    ['clabe', 'MX', '\u202a012\u00a0180 00123456789 9\u202c', '012180001234567899'],
    ['clabe', 'MX', '12180001234567899', null],
    ['clabe', 'MX', '000000000000000000', null],
    ['clabe', 'MX', 'BBVA (nómina): 012180001234567899', '012180001234567899'],
    ['clabe', 'MX', 'Mi clabe es 012180001234567899', '012180001234567899'],
    ['breb-key', 'CO', "1'000.000.001", '1000000001'],
    ['phone', 'MX', '5215512345678@c.us', '+525512345678'],
    ['phone', 'CL', '+56 2 2123 4567', null],
    ['cbu', 'AR', 'CBU 2850590 9 4009041813520 1', '2850590940090418135201'],
    ['cbu', 'AR', '2850590940090418135202', null],
    ['us-routing', 'US', '021000021', '021000021'],
    ['us-routing', 'US', '021000022', null],
    ['cnpj', 'BR', '12.abc.345/01de-35', '12ABC34501DE35'],
    ['pix-key', 'BR', 'Chave Pix: 407.315.826-08', '40731582608'],
    ['pix-key', 'BR', 'CPF 11987650115', '11987650115'],
    ['pix-key', 'BR', 'celular 11987650115', '+5511987650115'],
    ['pix-key', 'BR', '11 98765-0115', '+5511987650115'],
    ['pix-key', 'BR', '11987650115', null],
    ['pix-key', 'BR', '3187650123', null],
    ['pix-key', 'BR', '+57 300 123 4567', null],
    ['pix-key', 'BR', 'pix@example.com', 'pix@example.com'],
    ['pix-key', 'BR', `${'a'.repeat(66)}@example.com`, null],
    ['breb-key', 'CO', 'llave: 573001234567', '3001234567'],
    ['breb-key', 'CO', 'C.C. 79.123.456', '79123456'],
    ['ve-id', 'VE', 'RIF J-12345678-9', 'J123456789'],
    ['ve-id', 'VE', 'C.I. v12345678', 'V12345678'],
    ['ve-phone', 'VE', '+58 (422) 123-4567', '04221234567'],
    ['phone', 'MX', '045 55 1234 5678', '+525512345678'],
    ['phone', 'MX', '0052 55 1234 5678', '+525512345678'],
    ['phone', 'MX', '(+52) 1 55 1234 5678', '+525512345678'],
    ['phone', 'MX', '573001234567', '+573001234567'],
    ['phone', 'BR', '0 15 11 98765-0123', '+5511987650123'],
    ['phone', 'BR', '(55) 8765-0123', '+5555987650123'],
    ['phone', 'AR', '0351 15 234-5678', '+5493512345678'],
    ['phone', 'AR', '11 2345 6789', '+5491123456789'],
    ['phone', 'VE', '+58 0414 1234567', '+584141234567'],
    ['phone', 'US', '(202) 555-0143', '+12025550143'],
    ['phone', 'US', '202 555 0143 ext 2', null],
  ])('%s in %s: %s', (kind, country, typed, normalized) => {
    expect(checkAccount(kind, typed, country).normalized).toBe(normalized);
  });

  it('catches every single wrong digit of a CLABE or CBU', () => {
    const accounts = fc.oneof(
      digits(17).map((body) => ['clabe', body + clabeCheckDigit(body)]),
      fc.tuple(digits(7), digits(13)).map(([bank, account]) => ['cbu', cbuFrom(bank, account)]),
    );
    const slip = fc.record({ place: fc.nat(), by: fc.integer({ min: 1, max: 9 }) });
    fc.assert(
      fc.property(accounts, slip, ([kind, account], { place, by }) => {
        const at = place % account.length;
        const wrong = account.slice(0, at) + ((+account[at] + by) % 10) + account.slice(at + 1);
        expect(checkAccount(kind, account).valid).toBe(true);
        expect(checkAccount(kind, wrong).valid).toBe(false);
      }),
      SEEDED,
    );
  });

  it('agrees with an independent library on every check digit of a CPF or CNPJ', () => {
    const endings = Array.from({ length: 100 }, (_, n) => String(n).padStart(2, '0'));
    fc.assert(
      fc.property(digits(9), fc.stringMatching(/^[0-9A-Z]{12}$/), (cpf, cnpj) => {
        for (const end of endings) {
          expect(checkAccount('cpf', cpf + end).valid).toBe(isValidCpf(cpf + end));
          const isCnpj = isValidCnpj(cnpj + end, { version: 2 });
          expect(checkAccount('cnpj', cnpj + end).valid).toBe(isCnpj);
        }
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  it('never throws, and reads its own answer back unchanged', () => {
    const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\+?[\d .-]{6,16}$/));
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(ACCOUNT_FIELDS)), typed, (kind, text) => {
        const { normalized } = checkAccount(kind, text, 'BR');
        if (normalized) expect(checkAccount(kind, normalized).candidates).toContain(normalized);
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });
});
