import { centsToLocal, fromMinor, fromRate, toMicros, toMinor } from '@ama/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localToMicros, priceTopup, splitPayment, takeFee } from './topup-pricing';

const SEEDED = { seed: 16, numRuns: 2000 };
const EXPIRY = new Date('2027-01-06T12:30:00Z');

const priced = fc
  .record({
    currency: fc.constantFrom('MXN' as const, 'COP' as const),
    rate: fc.bigInt(10n ** 12n, 5000n * 10n ** 12n).map(fromRate),
    feeBps: fc.constantFrom(0, 25, 300),
    isLocal: fc.boolean(),
    cents: fc.bigInt(200n, 1_000_000n),
    odd: fc.bigInt(0n, 99n),
  })
  .map(({ isLocal, cents, odd, ...tariff }) => {
    const asked = isLocal
      ? { amount: fromMinor(centsToLocal(cents, tariff.rate) + odd), currency: tariff.currency }
      : { amount: fromMinor(cents), currency: 'USD' as const };
    return { asked, tariff, figures: priceTopup(asked, tariff) };
  });

const quoteOf = (figures: { payAmount: string; totalUsd: string }) => ({
  localMinor: toMinor(figures.payAmount),
  totalMicros: toMicros(figures.totalUsd),
  coveredMinor: 0n,
  expiresAt: EXPIRY,
});

describe('pricing a top-up', () => {
  it('floors the dollars of a local amount and rounds up the cost of a dollar amount', () => {
    const tariff = { currency: 'MXN', rate: '18.3755', feeBps: 0 } as const;
    expect(priceTopup({ amount: '1000', currency: 'MXN' }, tariff).amountUsd).toBe('54.42');
    expect(priceTopup({ amount: '10', currency: 'USD' }, tariff).payAmount).toBe('183.76');
  });

  it('asks for whole Colombian pesos', () => {
    const tariff = { currency: 'COP', rate: '3912.345', feeBps: 0 } as const;
    expect(priceTopup({ amount: '10', currency: 'USD' }, tariff).payAmount).toBe('39124.00');
  });

  it('never gives more dollars than the money is worth, and keeps the amount asked for', () => {
    fc.assert(
      fc.property(priced, ({ asked, tariff, figures }) => {
        const worthMicros = localToMicros(toMinor(figures.payAmount), tariff.rate);
        expect(toMicros(figures.totalUsd)).toBeLessThanOrEqual(worthMicros);
        expect(toMinor(figures.amountUsd) + toMinor(figures.feeUsd)).toBe(
          toMinor(figures.totalUsd),
        );
        expect(asked.currency === 'USD' ? figures.amountUsd : figures.payAmount).toBe(asked.amount);
        expect(centsToLocal(toMinor(figures.totalUsd), figures.fxRate)).toBe(
          toMinor(figures.payAmount),
        );
      }),
      SEEDED,
    );
  });
});

describe('valuing a payment', () => {
  it('credits exactly what the card showed', () => {
    fc.assert(
      fc.property(priced, ({ tariff, figures }) => {
        const split = splitPayment(quoteOf(figures), toMinor(figures.payAmount), EXPIRY);
        expect(split).toMatchObject({ fit: 'exact', floatingMinor: 0n });
        expect(takeFee(split.lockedMicros, tariff.feeBps)).toEqual({
          amountMicros: toMicros(figures.amountUsd),
          feeMicros: toMicros(figures.feeUsd),
        });
      }),
      SEEDED,
    );
  });

  it('neither gains nor loses when the quote is paid in instalments', () => {
    const instalments = fc.array(fc.bigInt(1n, 500_000n), { maxLength: 20 });
    fc.assert(
      fc.property(priced, instalments, ({ figures }, parts) => {
        const quote = quoteOf(figures);
        let lockedMicros = 0n;
        for (const paidMinor of [...parts, quote.localMinor]) {
          const split = splitPayment(quote, paidMinor, EXPIRY);
          expect(split.lockedMinor + split.floatingMinor).toBe(paidMinor);
          quote.coveredMinor += split.lockedMinor;
          lockedMicros += split.lockedMicros;
        }
        expect(lockedMicros).toBe(quote.totalMicros);
      }),
      SEEDED,
    );
  });

  it('gives the locked rate to nothing paid after expiry', () => {
    const quote = quoteOf({ payAmount: '1000', totalUsd: '54.42' });
    expect(splitPayment(quote, 100_000n, new Date(EXPIRY.getTime() + 1))).toEqual({
      fit: 'late',
      lockedMinor: 0n,
      lockedMicros: 0n,
      floatingMinor: 100_000n,
    });
  });
});
