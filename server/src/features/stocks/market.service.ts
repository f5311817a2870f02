import {
  findStock,
  offers,
  Refusal,
  SECOND_MS,
  STOCK_PRICES_CALL,
  toMicros,
  type ErrorCode,
  type Market,
  type StockQuote,
} from '@ama/contract';
import type { Member } from '../../platform/members';
import { memo } from '../../platform/memo';
import type { Platform } from '../../platform/platform';
import { callPartner } from '../../providers/partner/partner.client';
import { isExchangeOpen, nextOpening } from './market-hours';

const FRESH_MS = 2 * SECOND_MS;

/** Holds one reading, under the number of the two-second period in which it was asked for. */
const readingsOf = memo((_: Platform) => new Map<number, Promise<Market>>());

export const stocksRefusalFor = ({ country }: Member): ErrorCode | null =>
  offers(country, 'stocks') ? null : 'stocks_unavailable';

async function askIssuer(platform: Platform): Promise<Market> {
  const { session, prices } = await callPartner(platform, STOCK_PRICES_CALL, {});
  const now = platform.clock.now();
  const isOpen = session === 'regular' ? isExchangeOpen(now) : session === 'open';
  const quotes = prices
    .filter(({ symbol }) => findStock(symbol))
    .map(({ symbol, priceUsd, dayAgoUsd }) => {
      const before = toMicros(dayAgoUsd);
      const changeBps = Number(((toMicros(priceUsd) - before) * 10_000n) / before);
      return { symbol, priceUsd, changeBps };
    });
  return { opensAt: isOpen ? null : nextOpening(now).toISOString(), quotes };
}

export const forgetMarket = (platform: Platform): void => readingsOf(platform).clear();

export function readMarket(platform: Platform): Promise<Market> {
  const readings = readingsOf(platform);
  const period = Math.floor(platform.clock.now().getTime() / FRESH_MS);
  const known = readings.get(period);
  if (known) return known;
  const reading = askIssuer(platform);
  readings.clear();
  readings.set(period, reading);
  reading.catch(() => readings.delete(period));
  return reading;
}

export function quoteIn({ quotes }: Market, symbol: string): StockQuote {
  const quote = quotes.find((each) => each.symbol === symbol);
  if (!quote) throw new Refusal('stock_not_listed');
  return quote;
}
