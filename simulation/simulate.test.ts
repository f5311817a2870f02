import { CARD_KINDS } from '@ama/contract';
import { expect, it } from 'vitest';
import { simulate } from './simulate';

it('completes every kind of card through faults and races, with no violation', async () => {
  const { violations, endings } = await simulate(1, 1500);
  expect(violations).toEqual([]);
  expect(Object.keys(endings)).toEqual(
    expect.arrayContaining([
      ...CARD_KINDS.map((kind) => `${kind} completed`),
      ...['failed', 'withdrawn', 'expired'].map((status) => `send ${status}`),
    ]),
  );
});
