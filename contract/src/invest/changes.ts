import { formatDecimal, formatMoney, type Reader } from '../format';
import { toDecimal } from '../money';

export const formatPercent = (bps: number, reader: Reader): string =>
  `${formatDecimal(toDecimal(BigInt(Math.abs(bps)), 2), reader)}%`;

export const formatChange = (bps: number, reader: Reader): string =>
  (bps < 0 ? '−' : '+') + formatPercent(bps, reader);

/** Signed dollars. A gain or loss too small to show in cents is shown as neither. */
export function formatGain(usd: string, reader: Reader): string {
  if (/^-?0\.00/.test(usd)) return formatMoney('0', 'USD', reader);
  return (usd.startsWith('-') ? '' : '+') + formatMoney(usd, 'USD', reader);
}
