import { expect, it } from 'vitest';
import { readEvents } from './icalendar';

const WINDOW = { from: new Date('2027-01-01'), to: new Date('2027-02-01'), timeZone: 'UTC' };
const repeating = (rule) =>
  `BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nDTSTART:20260106T090000Z\nRRULE:${rule}\nEND:VEVENT\nEND:VCALENDAR`;

it.each([
  repeating('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
  repeating('FREQ=SECONDLY'),
  'not a calendar',
])('reads the rest of a calendar that holds an invitation with no end (%#)', (broken) =>
  expect(readEvents([broken, repeating('FREQ=MONTHLY')], WINDOW)).toMatchObject([
    { startsAt: new Date('2027-01-06T09:00:00Z') },
  ]),
);
