import { DAY_MS } from '@ama/contract';
import { describe, expect, it } from 'vitest';
import { isExchangeOpen, nextOpening } from './market-hours';

function weekdaysClosedAt(year: number, utcTime: string) {
  const first = Date.parse(`${year}-01-01T${utcTime}Z`);
  return Array.from({ length: 366 }, (_, day) => new Date(first + day * DAY_MS))
    .filter((date) => date.getUTCFullYear() === year && date.getUTCDay() % 6 !== 0)
    .filter((date) => !isExchangeOpen(date))
    .map((date) => date.toISOString().slice(5, 10));
}

describe('market hours', () => {
  it.each([
    [2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24', '11-26'],
    [2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25', '07-03 11-24'],
  ])('matches the published calendar for %i', (year, holidays, halfDays) => {
    expect(weekdaysClosedAt(year, '16:00')).toEqual(holidays.split(' '));
    expect(weekdaysClosedAt(year, '19:00')).toEqual(`${holidays} ${halfDays}`.split(' ').sort());
  });

  it.each([
    ['2027-01-06T14:29:59Z', false],
    ['2027-01-06T14:30:00Z', true],
    ['2027-01-06T20:59:59Z', true],
    ['2027-01-06T21:00:00Z', false],
    ['2027-07-06T13:30:00Z', true],
    ['2027-07-06T20:00:00Z', false],
    ['2027-01-09T16:00:00Z', false],
  ])('at %s, open is %s', (instant, isOpen) => {
    expect(isExchangeOpen(new Date(instant))).toBe(isOpen);
  });

  it.each([
    ['2027-01-06T03:00:00Z', '2027-01-06T14:30:00.000Z'],
    ['2027-01-15T21:00:00Z', '2027-01-19T14:30:00.000Z'],
    ['2027-03-12T22:00:00Z', '2027-03-15T13:30:00.000Z'],
  ])('after %s it opens at %s', (instant, opening) => {
    expect(nextOpening(new Date(instant)).toISOString()).toBe(opening);
  });
});
