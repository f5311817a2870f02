import { backoffMs } from './backoff';

it('doubles up to fifteen seconds, and never returns at once', () => {
  expect([0, 1, 2, 5, 5000].map((failures) => backoffMs(failures, 1))).toEqual([
    500, 1000, 2000, 15_000, 15_000,
  ]);
  expect(backoffMs(0, 0)).toBe(250);
});
