import { CARD_KINDS } from '@ama/contract';
import { expect, it } from 'vitest';
import { openRunner } from './run';

const STEPS = 1500;

const { run, close } = await openRunner();
const [first, second] = await Promise.all([run(1, STEPS), run(1, STEPS)]).finally(close);

it('completes every kind of card through faults and races, with no violation', () => {
  expect(first.violations).toEqual([]);
  expect(Object.keys(first.endings)).toEqual(
    expect.arrayContaining([
      ...CARD_KINDS.map((kind) => `${kind} completed`),
      ...['failed', 'withdrawn', 'expired'].map((status) => `send ${status}`),
    ]),
  );
});

it('lets each rival win some races', () => {
  expect(Object.keys(first.raceWinners).sort()).toEqual(['decline', 'first', 'second']);
});

it('replays a seed exactly, down to ids and signatures', () => {
  expect(first.record).toMatch(/^[\da-f]{16}$/);
  expect(second).toEqual(first);
});
