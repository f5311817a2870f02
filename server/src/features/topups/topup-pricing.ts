import {
  divideUp,
  fromMinor,
  fromRate,
  centsToLocal,
  localToCents,
  MICROS_PER_CENT,
  Refusal,
  SCALE,
  smaller,
  toMinor,
  TOPUP_LIMITS,
  toRate,
  type Figures,
  type Money,
  type PaymentFit,
  type Tariff,
} from '@ama/contract';

const RATE_ONE = 10n ** BigInt(SCALE.rate);
const BPS_ONE = 10_000n;

/** The fee inside a total, in cents: the inverse of adding the fee to an amount. */
const feeCentsWithin = (totalMicros: bigint, feeBps: number): bigint =>
  divideUp(totalMicros * BigInt(feeBps), (BPS_ONE + BigInt(feeBps)) * MICROS_PER_CENT);

/** What buys `totalCents`, rounded up to what a bank can send. Bre-B moves whole pesos. */
function costOf(totalCents: bigint, { currency, rate }: Tariff): bigint {
  const step = currency === 'COP' ? 100n : 1n;
  return divideUp(totalCents * toRate(rate), RATE_ONE * step) * step;
}

/**
 * Money comes in here, so rounding runs the other way from a payment: a local amount floors its
 * dollars, and a dollar amount rounds its cost up. Topping up and sending back can never gain.
 */
export function priceTopup(asked: Money, tariff: Tariff): Figures & { payAmount: string } {
  const minor = toMinor(asked.amount);
  const isLocal = asked.currency !== 'USD';
  const totalCents = isLocal
    ? localToCents(minor, tariff.rate)
    : minor + divideUp(minor * BigInt(tariff.feeBps), BPS_ONE);
  if (totalCents < toMinor(TOPUP_LIMITS.minUsd)) {
    throw new Refusal('topup_too_small', { minUsd: TOPUP_LIMITS.minUsd });
  }
  const payMinor = isLocal ? minor : costOf(totalCents, tariff);
  const feeCents = feeCentsWithin(totalCents * MICROS_PER_CENT, tariff.feeBps);
  const fxRate = fromRate(divideUp(payMinor * RATE_ONE, totalCents));
  return {
    amountUsd: fromMinor(totalCents - feeCents),
    feeUsd: fromMinor(feeCents),
    totalUsd: fromMinor(totalCents),
    fxRate,
    receiveAmount: fromMinor(centsToLocal(totalCents - feeCents, fxRate)),
    receiveCurrency: tariff.currency,
    payAmount: fromMinor(payMinor),
  };
}

export interface LockedQuote {
  localMinor: bigint;
  totalMicros: bigint;
  /** How much of `localMinor` earlier payments have used. */
  coveredMinor: bigint;
  expiresAt: Date;
}

export interface Split {
  fit: PaymentFit;
  lockedMinor: bigint;
  lockedMicros: bigint;
  /** What is left for the current rate. */
  floatingMinor: bigint;
}

function fitOf(quote: LockedQuote, paidMinor: bigint): PaymentFit {
  const roomMinor = quote.localMinor - quote.coveredMinor;
  if (roomMinor === 0n) return 'again';
  if (paidMinor > roomMinor) return 'over';
  if (paidMinor < roomMinor) return 'short';
  return quote.coveredMinor === 0n ? 'exact' : 'rest';
}

/** Money paid in time gets the locked rate up to the quoted amount; the rest does not. */
export function splitPayment(quote: LockedQuote, paidMinor: bigint, paidAt: Date): Split {
  const isLate = paidAt > quote.expiresAt;
  const lockedMinor = isLate ? 0n : smaller(paidMinor, quote.localMinor - quote.coveredMinor);
  // Taken as a difference of running totals, so that instalments add up to the quote exactly.
  const worth = (minor: bigint): bigint => (minor * quote.totalMicros) / quote.localMinor;
  return {
    fit: isLate ? 'late' : fitOf(quote, paidMinor),
    lockedMinor,
    lockedMicros: worth(quote.coveredMinor + lockedMinor) - worth(quote.coveredMinor),
    floatingMinor: paidMinor - lockedMinor,
  };
}

/** Floored to the micro-dollar, so that even a payment worth less than a cent is credited. */
export const localToMicros = (minor: bigint, rate: string): bigint =>
  localToCents(minor * MICROS_PER_CENT, rate);

export function takeFee(
  totalMicros: bigint,
  feeBps: number,
): { amountMicros: bigint; feeMicros: bigint } {
  const feeMicros = smaller(totalMicros, feeCentsWithin(totalMicros, feeBps) * MICROS_PER_CENT);
  return { amountMicros: totalMicros - feeMicros, feeMicros };
}
