import { fromMicros, HOUR_MS, MICROS_PER_CENT, toMicros } from '@ama/contract';
import { createHash } from 'node:crypto';

/** Invented, though of the right size for the best known. The rest take one from their symbol. */
const BASE_USD: Record<string, number> = {
  NVDA: 185,
  AAPL: 260,
  MSFT: 490,
  AMZN: 230,
  GOOGL: 300,
  META: 650,
  TSLA: 430,
  SPY: 680,
  QQQ: 610,
  VOO: 625,
  MELI: 2100,
  NU: 16,
  KO: 70,
  F: 13,
};

const WAVES = [
  { periodMs: 170 * HOUR_MS, depth: 0.03 },
  { periodMs: 7 * HOUR_MS, depth: 0.008 },
  { periodMs: HOUR_MS / 6, depth: 0.001 },
];

/** A price drifts as a sum of waves, so that any moment has one and nothing needs to be kept. */
export function driftingPrice(symbol: string, atMs: number): string {
  const seed = createHash('sha256').update(symbol).digest();
  const drift = WAVES.reduce(
    (sum, { periodMs, depth }, at) =>
      sum + depth * Math.sin((2 * Math.PI * atMs) / periodMs + seed.readUInt8(at + 1)),
    1,
  );
  const cents = Math.round(100 * drift * (BASE_USD[symbol] ?? 40 + seed.readUInt8(0)));
  return fromMicros(BigInt(cents) * MICROS_PER_CENT);
}

export const movedBy = (priceUsd: string, bps: number): string =>
  fromMicros((toMicros(priceUsd) * BigInt(10_000 + bps)) / 10_000n);
