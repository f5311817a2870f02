import { RATES_CALL, SECOND_MS, type Currency } from '@ama/contract';
import { memo } from '../../platform/memo';
import type { Platform } from '../../platform/platform';
import { callPartner } from './partner.client';

/** Short beside a quote's minute, and long enough that pricing a card rarely waits for a provider. */
const FRESH_MS = 2 * SECOND_MS;

interface RateCache {
  askedAtMs: number;
  rates?: Promise<Record<Currency, string>>;
}

const cacheOf = memo((_: Platform): RateCache => ({ askedAtMs: -Infinity }));

/** Units of `currency` for one dollar, as the partner quotes it now. */
export async function currentRate(platform: Platform, currency: Currency): Promise<string> {
  if (currency === 'USD') return '1';
  const cache = cacheOf(platform);
  const nowMs = platform.clock.now().getTime();
  if (!cache.rates || nowMs - cache.askedAtMs >= FRESH_MS) {
    cache.askedAtMs = nowMs;
    cache.rates = callPartner(platform, RATES_CALL, {}).then((answer) => answer.rates);
    cache.rates.catch(() => delete cache.rates);
  }
  return (await cache.rates)[currency];
}
