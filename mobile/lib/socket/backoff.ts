import { SECOND_MS } from '@ama/contract';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15 * SECOND_MS;

/** Doubles with each failure. Half of it is random, so that phones do not all return at once. */
export function backoffMs(failures: number, random = Math.random()): number {
  const ceilingMs = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
  return (ceilingMs * (1 + random)) / 2;
}
