import * as z from 'zod';
import {
  currencySchema,
  decimalSchema,
  divideUp,
  fromMinor,
  fromRate,
  SCALE,
  toMinor,
  toRate,
  type Currency,
  type Money,
} from './money';

/** Fees in basis points of the dollar amount, rounded up to the cent. */
export const FEE_BPS = { member: 0, topup: 0, stock: 0, store: 0, rail: 25 } as const;

export const figuresSchema = z.object({
  amountUsd: decimalSchema,
  feeUsd: decimalSchema,
  totalUsd: decimalSchema,
  /** Units of `receiveCurrency` for one dollar. */
  fxRate: decimalSchema,
  receiveAmount: decimalSchema,
  receiveCurrency: currencySchema,
});
export type Figures = z.infer<typeof figuresSchema>;

export interface Tariff {
  currency: Currency;
  rate: string;
  feeBps: number;
}

const RATE_ONE = 10n ** BigInt(SCALE.rate);

/** The minor units that `cents` buy, rounded down. */
export const centsToLocal = (cents: bigint, rate: string): bigint =>
  (cents * toRate(rate)) / RATE_ONE;

/** The cents that `minor` local units are worth, rounded down: what a credit is made of. */
export const localToCents = (minor: bigint, rate: string): bigint =>
  (minor * RATE_ONE) / toRate(rate);

/**
 * Prices a payment so that `receiveAmount = floor(amountUsd × fxRate)` always holds. A dollar amount
 * floors what arrives. A local amount arrives exactly: the dollars round up, and `fxRate` becomes
 * the effective rate.
 */
export function priceFigures(asked: Money, { currency, rate, feeBps }: Tariff): Figures {
  if (asked.currency !== 'USD' && asked.currency !== currency) {
    throw new RangeError(`Cannot price ${asked.currency} as ${currency}`);
  }
  const minor = toMinor(asked.amount);
  const isLocal = asked.currency !== 'USD';
  const cents = isLocal ? divideUp(minor * RATE_ONE, toRate(rate)) : minor;
  const fxRate = fromRate(isLocal ? divideUp(minor * RATE_ONE, cents) : toRate(rate));
  const feeCents = divideUp(cents * BigInt(feeBps), 10_000n);
  return {
    amountUsd: fromMinor(cents),
    feeUsd: fromMinor(feeCents),
    totalUsd: fromMinor(cents + feeCents),
    fxRate,
    receiveAmount: fromMinor(centsToLocal(cents, fxRate)),
    receiveCurrency: currency,
  };
}

/** Figures for a payment that never leaves dollars. */
export const priceDollars = (amount: string, feeBps: number): Figures =>
  priceFigures({ amount, currency: 'USD' }, { currency: 'USD', rate: '1', feeBps });
