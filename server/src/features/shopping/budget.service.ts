import type { Budget } from '@ama/assistant';
import {
  centsToLocal,
  COUNTRIES,
  fromMinor,
  localToCents,
  toMinor,
  type Money,
  type Reader,
} from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { currentRate } from '../../providers/partner/rates';

/** A budget in the shops' currency. Conversions round down, so it is never stretched. */
export interface Ceiling {
  stated: Money;
  /** The other thing that a bare `$` could have meant. */
  otherReading: Money | null;
  perItem: string;
  inAll: string;
}

/**
 * Unlike a payment, a budget in Mexico reads `$` as pesos when it is written in Spanish: taken for
 * dollars, it would let through things that cost eighteen times as much.
 */
function readingsOf(
  { amount, currency }: Budget,
  { country, language }: Reader,
): [Money, Money | null] {
  const local: Money = { amount, currency: COUNTRIES[country].currency };
  const dollars: Money = { amount, currency: 'USD' };
  if (currency !== '$') return [{ amount, currency: currency ?? local.currency }, null];
  if (country !== 'MX') return [dollars, null];
  return language === 'es' ? [local, dollars] : [dollars, local];
}

export async function ceilingOf(
  platform: Platform,
  reader: Reader,
  budget: Budget,
  quantity: number,
): Promise<Ceiling> {
  const { currency } = COUNTRIES[reader.country];
  const [stated, otherReading] = readingsOf(budget, reader);
  const minor =
    stated.currency === currency
      ? toMinor(stated.amount)
      : centsToLocal(
          localToCents(toMinor(stated.amount), await currentRate(platform, stated.currency)),
          await currentRate(platform, currency),
        );
  const count = BigInt(quantity);
  return {
    ...{ stated, otherReading },
    perItem: fromMinor(budget.isEach ? minor : minor / count),
    inAll: fromMinor(budget.isEach ? minor * count : minor),
  };
}
