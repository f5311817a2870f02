import { DAY_MS } from '@ama/contract';
import {
  createAccount,
  createCalendarObject,
  fetchCalendarObjects,
  fetchCalendars,
  type DAVCalendar,
} from 'tsdav';
import { faultOfStatus, INBOX_TIMEOUT_MS, InboxFault, type Access } from '../fault';
import type { CalendarEvent, CalendarWindow, NewEvent } from './calendar';
import { readEvents, writeEvent } from './icalendar';

const ALREADY_THERE = 412;

export interface CalDavServer {
  url: string;
  request: typeof fetch;
}

interface Session {
  headers: Record<string, string>;
  fetch: typeof fetch;
}

/** Runs `work` on the member's calendars. tsdav's errors lose the status, so it is noted here. */
async function withCalendars<Result>(
  { url: serverUrl, request }: CalDavServer,
  access: Access,
  work: (calendars: DAVCalendar[], session: Session) => Promise<Result>,
): Promise<Result> {
  let lastStatus = 0;
  const session: Session = {
    headers: { authorization: `Bearer ${access.accessToken}` },
    fetch: async (url, init) => {
      const response = await request(url, {
        ...init,
        signal: AbortSignal.timeout(INBOX_TIMEOUT_MS),
      });
      lastStatus = response.status;
      return response;
    },
  };
  try {
    const account = await createAccount({
      account: { serverUrl, accountType: 'caldav' },
      ...session,
    });
    const calendars = (await fetchCalendars({ account, ...session })).filter(
      ({ components }) => !components?.length || components.includes('VEVENT'),
    );
    return await work(calendars, session);
  } catch (error) {
    if (error instanceof InboxFault) throw error;
    throw new InboxFault(lastStatus === 401 ? 'unauthorized' : 'unreachable');
  }
}

export const listOverCalDav = (
  server: CalDavServer,
  access: Access,
  window: CalendarWindow,
): Promise<CalendarEvent[]> =>
  withCalendars(server, access, async (calendars, session) => {
    // A server places all-day events in its own zone, so ask for a day more on each side.
    const timeRange = {
      start: new Date(window.from.getTime() - DAY_MS).toISOString(),
      end: new Date(window.to.getTime() + DAY_MS).toISOString(),
    };
    const objects = await Promise.all(
      calendars.map((calendar) =>
        fetchCalendarObjects({
          calendar,
          timeRange,
          urlFilter: (href) => href !== calendar.url,
          ...session,
        }),
      ),
    );
    return readEvents(
      objects.flat().map(({ data }) => String(data)),
      window,
    );
  });

export const addOverCalDav = (
  server: CalDavServer,
  access: Access,
  event: NewEvent,
): Promise<void> =>
  withCalendars(server, access, async (calendars, session) => {
    const file = { filename: `${event.uid}.ics`, iCalString: writeEvent(event) };
    // Subscribed calendars, such as public holidays, refuse the write.
    for (const calendar of calendars) {
      const { ok, status } = await createCalendarObject({ calendar, ...file, ...session }).catch(
        () => {
          throw new InboxFault('unconfirmed');
        },
      );
      if (ok || status === ALREADY_THERE) return;
      if (status >= 500) throw new InboxFault('unconfirmed');
      if (status !== 403) throw faultOfStatus(status);
    }
    throw new InboxFault('rejected');
  });
