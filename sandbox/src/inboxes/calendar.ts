import {
  CALENDAR_ADD_CALL,
  CALENDAR_LIST_CALL,
  emailAddressSchema,
  HOUR_MS,
  toOneLine,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { control, type App, type Sandbox } from '../shell/part';
import { servePartner } from '../shell/partner';
import { accountOf, addressFor, inboxesOf, nudgeServer } from './accounts';

const deliverySchema = z
  .object({ address: emailAddressSchema })
  .and(
    z
      .object({ title: z.string(), inHours: z.coerce.number().min(0).max(10_000) })
      .or(z.object({ source: z.string() })),
  );

const compose = (title: string, startsAtMs: number): string =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'BEGIN:VEVENT',
    `UID:${randomUUID()}`,
    `SUMMARY:${toOneLine(title).replace(/[\\;,]/g, '\\$&')}`,
    `DTSTART:${new Date(startsAtMs).toISOString().replace(/[-:]|\.\d+/g, '')}`,
    'DURATION:PT1H',
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');

export function serveCalendar(app: App, sandbox: Sandbox): void {
  servePartner(app, sandbox, CALENDAR_LIST_CALL, ({ accessToken }) => {
    const address = addressFor(sandbox, accessToken, 'calendar');
    if (!address) return { outcome: 'unauthorized' as const };
    return { outcome: 'ok' as const, objects: Object.values(accountOf(sandbox, address).events) };
  });

  servePartner(
    app,
    sandbox,
    CALENDAR_ADD_CALL,
    async ({ accessToken, uid, title, startsAt, source }) => {
      const account = addressFor(sandbox, accessToken, 'calendar');
      if (!account) return { outcome: 'unauthorized' as const };
      const { events } = accountOf(sandbox, account);
      if (!events[uid])
        inboxesOf(sandbox).sent.push({
          channel: 'calendar',
          account,
          to: account,
          subject: startsAt,
          text: title,
          source,
        });
      events[uid] ??= source;
      await nudgeServer(sandbox);
      return { outcome: 'ok' as const };
    },
  );

  control(app, '/inboxes/event', deliverySchema, ({ address, ...event }) => {
    accountOf(sandbox, address).events[randomUUID()] =
      'source' in event
        ? event.source
        : compose(event.title, sandbox.clock.now().getTime() + event.inHours * HOUR_MS);
    return nudgeServer(sandbox);
  });
}
