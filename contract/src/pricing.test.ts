import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeError } from './errors';
import { formatMoney } from './format';
import { amountSchema, fromMinor, fromRate, parseDecimal, toMinor } from './money';
import { centsToLocal, priceFigures } from './pricing';
import { canonicalForm } from './signing';

const PESOS = { currency: 'MXN', rate: '18.37', feeBps: 25 } as const;
const amounts = fc.bigInt(1n, 10n ** 10n).map(fromMinor);
const rates = fc.bigInt(10n ** 11n, 10n ** 16n).map(fromRate);

describe('pricing', () => {
  it('floors what a dollar amount buys and rounds the fee up', () => {
    expect(priceFigures({ amount: '50.01', currency: 'USD' }, PESOS)).toEqual({
      amountUsd: '50.01',
      feeUsd: '0.13',
      totalUsd: '50.14',
      fxRate: '18.37',
      receiveAmount: '918.68',
      receiveCurrency: 'MXN',
    });
  });

  it('prices MXN 1,000 at 18.37 as US$54.44', () => {
    expect(priceFigures({ amount: '1000', currency: 'MXN' }, PESOS)).toMatchObject({
      amountUsd: '54.44',
      fxRate: '18.368846436444',
      receiveAmount: '1000.00',
    });
  });

  it('delivers any local amount exactly, for the fewest cents that cover it', () => {
    fc.assert(
      fc.property(amounts, rates, (amount, rate) => {
        const figures = priceFigures({ amount, currency: 'MXN' }, { ...PESOS, rate });
        const cents = toMinor(figures.amountUsd);
        expect(figures.receiveAmount).toBe(amount);
        expect(centsToLocal(cents, rate)).toBeGreaterThanOrEqual(toMinor(amount));
        expect(centsToLocal(cents - 1n, rate)).toBeLessThan(toMinor(amount));
        expect(toMinor(figures.totalUsd)).toBe(cents + toMinor(figures.feeUsd));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('amounts', () => {
  it.each(['0', '0.00', '-5', '1.234', '1e3', '', ' 5', '1,50', '.5'])('refuses %j', (typed) => {
    expect(amountSchema.safeParse(typed).error?.issues[0]?.message).toBe('invalid_amount');
  });

  it('never drops a digit', () => {
    expect(parseDecimal('1.500000', 2)).toBe(150n);
    expect(() => parseDecimal('1.501', 2)).toThrow(RangeError);
  });

  it.each([
    ['12345.509', 'COP', 'es', 'CO', 'COL$12.345,50'],
    ['0.999999', 'USD', 'es', 'MX', 'US$0.99'],
    ['1234567', 'BRL', 'en', 'BR', 'R$1,234,567.00'],
  ] as const)('shows %s %s without rounding up', (amount, currency, language, country, shown) => {
    expect(formatMoney(amount, currency, { language, country })).toBe(shown);
  });
});

it('words a refusal with its figures', () => {
  const reader = { language: 'pt', country: 'BR' } as const;
  expect(describeError('insufficient_balance', reader, { shortUsd: '40.13' })).toBe(
    'Saldo insuficiente. Faltam US$40,13.',
  );
});

it('gives equal terms one canonical form', () => {
  expect(canonicalForm({ b: 'ñ', a: { d: 1, c: undefined } })).toBe('{"a":{"d":1},"b":"ñ"}');
});
