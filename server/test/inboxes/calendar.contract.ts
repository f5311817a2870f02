import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { grantAccess, type Rig } from './rig';

/** New York moves its clocks on 14 March 2027. Mexico City does not. */
const WINDOW = {
  from: new Date('2027-03-08T06:00:00Z'),
  to: new Date('2027-03-22T06:00:00Z'),
  timeZone: 'America/Mexico_City',
};

const vevent = (...lines: string[]): string[] => [
  'BEGIN:VEVENT',
  'UID:one',
  'DTSTAMP:20260101T000000Z',
  ...lines,
  'END:VEVENT',
];
const vcalendar = (lines: string[]): string =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:test', ...lines, 'END:VCALENDAR', ''].join('\r\n');

const OUTLOOK_ZONE = [
  ...['BEGIN:VTIMEZONE', 'TZID:Eastern Standard Time'],
  ...[
    'BEGIN:STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0400',
    'TZOFFSETTO:-0500',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    'END:STANDARD',
  ],
  ...[
    'BEGIN:DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0500',
    'TZOFFSETTO:-0400',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
    'END:DAYLIGHT',
  ],
  'END:VTIMEZONE',
];

const weeklyIn = (zone: string): string[] =>
  vevent(
    'SUMMARY:Class',
    `DTSTART;TZID=${zone}:20260106T090000`,
    `DTEND;TZID=${zone}:20260106T100000`,
    'RRULE:FREQ=WEEKLY',
  );
const ACROSS_THE_CHANGE = ['Class 03-09T14:00 03-09T15:00', 'Class 03-16T13:00 03-16T14:00'];

const EVENTS: [string, string[], string[]][] = [
  [
    'an all-day event, on the member’s own day',
    vevent('SUMMARY:Cumpleaños', 'DTSTART;VALUE=DATE:20270310'),
    ['Cumpleaños 03-10T06:00 03-11T06:00 all day'],
  ],
  [
    'a yearly all-day event',
    vevent(
      'SUMMARY:Mamá',
      'DTSTART;VALUE=DATE:19600321',
      'DTEND;VALUE=DATE:19600322',
      'RRULE:FREQ=YEARLY',
    ),
    ['Mamá 03-21T06:00 03-22T06:00 all day'],
  ],
  [
    'a time with no zone',
    vevent('SUMMARY:Gym', 'DTSTART:20270310T070000', 'DURATION:PT1H'),
    ['Gym 03-10T13:00 03-10T14:00'],
  ],
  [
    'a weekly event in a zone that it defines',
    [...OUTLOOK_ZONE, ...weeklyIn('Eastern Standard Time')],
    ACROSS_THE_CHANGE,
  ],
  ['a weekly event in a zone that it only names', weeklyIn('America/New_York'), ACROSS_THE_CHANGE],
  [
    'a series with a day left out, one moved and one cancelled',
    [
      ...vevent(
        'SUMMARY:Daily',
        'DTSTART:20270309T150000Z',
        'DTEND:20270309T160000Z',
        'RRULE:FREQ=DAILY;COUNT=4',
        'EXDATE:20270310T150000Z',
      ),
      ...vevent(
        'SUMMARY:Moved',
        'RECURRENCE-ID:20270311T150000Z',
        'DTSTART:20270313T180000Z',
        'DTEND:20270313T190000Z',
      ),
      ...vevent(
        'SUMMARY:Daily',
        'RECURRENCE-ID:20270312T150000Z',
        'DTSTART:20270312T150000Z',
        'DTEND:20270312T160000Z',
        'STATUS:CANCELLED',
      ),
    ],
    ['Daily 03-09T15:00 03-09T16:00', 'Moved 03-13T18:00 03-13T19:00'],
  ],
  [
    'nothing of an event outside the window',
    vevent('SUMMARY:Past', 'DTSTART:20270307T150000Z', 'DTEND:20270307T160000Z'),
    [],
  ],
];

const short = (instant: Date): string => instant.toISOString().slice(5, 16);

export const describeCalendar = (rig: () => Rig): void =>
  void describe('calendar', () => {
    it.each(EVENTS)('reads %s', async (_, lines, expected) => {
      const access = await grantAccess(rig(), 'calendar');
      await rig().putEvent(access.account, vcalendar(lines));
      const events = await rig().providers.calendar.calendar.list(access, WINDOW);
      const read = events.map(
        ({ title, startsAt, endsAt, isAllDay }) =>
          `${title} ${short(startsAt)} ${short(endsAt)}${isAllDay ? ' all day' : ''}`,
      );
      expect(read).toEqual(expected);
    });

    it('adds an event once, and keeps its title as text', async () => {
      const { calendar } = rig().providers.calendar;
      const access = await grantAccess(rig(), 'calendar');
      const event = {
        title: 'Cena; Ana, João\nATTENDEE:mailto:thief@example.com',
        startsAt: new Date('2027-03-12T01:00:00Z'),
        endsAt: new Date('2027-03-12T02:00:00Z'),
      };
      const added = { ...event, uid: randomUUID(), createdAt: new Date() };
      await calendar.add(access, added);
      await calendar.add(access, added);
      expect(await calendar.list(access, WINDOW)).toMatchObject([event]);
    });

    it('says when the token is not good', async () => {
      const access = { ...(await grantAccess(rig(), 'calendar')), accessToken: 'stale' };
      await expect(rig().providers.calendar.calendar.list(access, WINDOW)).rejects.toMatchObject({
        reason: 'unauthorized',
      });
    });
  });
