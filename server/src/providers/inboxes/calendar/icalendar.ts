import { DAY_MS, HOUR_MS } from '@ama/contract';
import { TZDate } from '@date-fns/tz';
import ICAL from 'ical.js';
import { LRUCache } from 'lru-cache';
import { createContext, runInContext } from 'node:vm';
import { sha256 } from '../../../platform/secrets';
import type { CalendarEvent, CalendarWindow, NewEvent } from './calendar';

/** Fifty years of a daily event. Anyone can send an invitation that repeats every second. */
const MAX_STEPS = 20_000;
const MAX_OCCURRENCES = 50;
const READ_TIMEOUT_MS = 1000;

const watchdog = createContext();
const unreadable = new LRUCache<string, true>({ max: 10_000, ttl: HOUR_MS });

function toInstant(event: ICAL.Event, time: ICAL.Time, homeZone: string): Date {
  if (!time.isDate && time.zone !== ICAL.Timezone.localTimezone) return time.toJSDate();
  const inZone = (zone: string): number =>
    new TZDate(time.year, time.month - 1, time.day, time.hour, time.minute, zone).getTime();
  // Many calendars name an IANA zone without defining it, and ical.js then leaves the time floating.
  const named = event.component.getFirstProperty('dtstart')?.getFirstParameter('tzid');
  return new Date((named && !time.isDate && inZone(named)) || inZone(homeZone));
}

function* startsOf(event: ICAL.Event, window: CalendarWindow): Generator<ICAL.Time> {
  // Wall-clock seconds, a day wide of the window, so that old occurrences cost no zone look-up.
  const earliest = (window.from.getTime() - DAY_MS) / 1000 - event.duration.toSeconds();
  const latest = (window.to.getTime() + DAY_MS) / 1000;
  const iterator = event.iterator();
  for (let step = 0, start; step < MAX_STEPS && (start = iterator.next()); step += 1) {
    if (start.toUnixTime() > latest) return;
    if (start.toUnixTime() >= earliest) yield start;
  }
}

function occurrencesOf(event: ICAL.Event, window: CalendarWindow): CalendarEvent[] {
  const starts = event.isRecurring() ? [...startsOf(event, window)] : [event.startDate];
  return starts.slice(0, MAX_OCCURRENCES).flatMap((start) => {
    const { item, startDate, endDate } = event.getOccurrenceDetails(start);
    // An occurrence that was moved is its own VEVENT, and is listed from there.
    if (item !== event && !item.modifiesFuture()) return [];
    if (item.component.getFirstPropertyValue('status') === 'CANCELLED') return [];
    const startsAt = toInstant(item, startDate, window.timeZone);
    return {
      ref: `${startsAt.toISOString()}:${event.uid}`,
      title: item.summary ?? '',
      details: [item.location, item.description].filter(Boolean).join('\n'),
      startsAt,
      endsAt: toInstant(item, endDate, window.timeZone),
      isAllDay: startDate.isDate,
    };
  });
}

function readObject(source: string, window: CalendarWindow): CalendarEvent[] {
  const fingerprint = sha256(source).toString('base64');
  if (unreadable.has(fingerprint)) return [];
  const read = (): CalendarEvent[] =>
    ICAL.Component.fromString(source)
      .getAllSubcomponents('vevent')
      .flatMap((component) => occurrencesOf(new ICAL.Event(component), window));
  try {
    // ical.js never returns from a rule with no next date, such as every 30 February. Only the
    // timeout of `vm` can interrupt code that does not yield.
    return runInContext('read()', Object.assign(watchdog, { read }), {
      timeout: READ_TIMEOUT_MS,
    }) as CalendarEvent[];
  } catch {
    // One malformed invitation must not hide the rest of the calendar.
    unreadable.set(fingerprint, true);
    return [];
  }
}

/** The occurrences that overlap the window, earliest first. */
export const readEvents = (objects: string[], window: CalendarWindow): CalendarEvent[] =>
  objects
    .flatMap((source) => readObject(source, window))
    .filter(({ startsAt, endsAt }) => endsAt > window.from && startsAt < window.to)
    .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());

export function writeEvent({ uid, title, startsAt, endsAt, createdAt }: NewEvent): string {
  const event = new ICAL.Event();
  event.uid = uid;
  event.summary = title;
  event.startDate = ICAL.Time.fromJSDate(startsAt, true);
  event.endDate = ICAL.Time.fromJSDate(endsAt, true);
  event.component.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(createdAt, true));
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Ai Money Assistant//EN');
  calendar.addSubcomponent(event.component);
  return `${calendar.toString()}\r\n`;
}
