import { periodBounds } from './periods';

const now = new Date(2027, 0, 3, 15, 30);
const midnight = (day: string) => new Date(`${day}T00:00`).toISOString();

it('counts today among the last seven days, across a new year', () => {
  expect(periodBounds('week', now)).toEqual({ from: midnight('2026-12-28') });
});

it('ends last month where this one begins', () => {
  expect(periodBounds('lastMonth', now)).toEqual({
    from: midnight('2026-12-01'),
    to: midnight('2027-01-01'),
  });
});
