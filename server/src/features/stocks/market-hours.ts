import { TZDate } from '@date-fns/tz';
import {
  addDays,
  isSameDay,
  isSaturday,
  isSunday,
  isWeekend,
  nextDay,
  set,
  type Day,
} from 'date-fns';

const NEW_YORK = 'America/New_York';
const MONDAY = 1;
const THURSDAY = 4;

/** A calendar date: only its year, month and day are ever read, so it needs no time zone. */
const dayOf = (year: number, month: number, day: number): Date => new Date(year, month - 1, day);

/** The first such weekday on or after a date: the third Monday is the first from the 15th. */
const firstFrom = (date: Date, weekday: Day): Date => nextDay(addDays(date, -1), weekday);

const observed = (date: Date): Date =>
  addDays(date, isSaturday(date) ? -1 : isSunday(date) ? 1 : 0);

const thanksgiving = (year: number): Date => firstFrom(dayOf(year, 11, 22), THURSDAY);

/** Easter is the Sunday after the Paschal full moon. These offsets hold from 1900 to 2199. */
function goodFriday(year: number): Date {
  const offset = (19 * (year % 19) + 24) % 30;
  const fullMoon = dayOf(year, 3, 21 + (offset >= 28 ? offset - 1 : offset));
  return addDays(nextDay(fullMoon, 0), -2);
}

/** A Saturday New Year is not made up: it moves into the old year, where nothing looks for it. */
const holidays = (year: number): Date[] => [
  observed(dayOf(year, 1, 1)),
  firstFrom(dayOf(year, 1, 15), MONDAY),
  firstFrom(dayOf(year, 2, 15), MONDAY),
  goodFriday(year),
  firstFrom(dayOf(year, 5, 25), MONDAY),
  observed(dayOf(year, 6, 19)),
  observed(dayOf(year, 7, 4)),
  firstFrom(dayOf(year, 9, 1), MONDAY),
  thanksgiving(year),
  observed(dayOf(year, 12, 25)),
];

const halfDays = (year: number): Date[] => [
  dayOf(year, 7, 3),
  addDays(thanksgiving(year), 1),
  dayOf(year, 12, 24),
];

function sessionOn(day: TZDate): { opensAt: TZDate; closesAt: TZDate } | null {
  const today = dayOf(day.getFullYear(), day.getMonth() + 1, day.getDate());
  const isAmong = (dates: Date[]): boolean => dates.some((date) => isSameDay(date, today));
  const at = (hours: number, minutes: number): TZDate =>
    set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
  if (isWeekend(day) || isAmong(holidays(day.getFullYear()))) return null;
  return { opensAt: at(9, 30), closesAt: at(isAmong(halfDays(day.getFullYear())) ? 13 : 16, 0) };
}

/** When the New York Stock Exchange next opens, strictly after `now`. */
export function nextOpening(now: Date): Date {
  for (let day = new TZDate(now, NEW_YORK); ; day = addDays(day, 1)) {
    const session = sessionOn(day);
    if (session && session.opensAt > now) return new Date(session.opensAt.getTime());
  }
}

export function isExchangeOpen(now: Date): boolean {
  const session = sessionOn(new TZDate(now, NEW_YORK));
  return session !== null && session.opensAt <= now && now < session.closesAt;
}
