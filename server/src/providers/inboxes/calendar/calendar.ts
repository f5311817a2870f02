import type { Access } from '../fault';

export interface CalendarWindow {
  from: Date;
  to: Date;
  /** Where all-day events, and times with no zone, take place. */
  timeZone: string;
}

/** One occurrence: a weekly event is several of these. */
export interface CalendarEvent {
  ref: string;
  title: string;
  details: string;
  startsAt: Date;
  endsAt: Date;
  isAllDay: boolean;
}

export interface NewEvent {
  uid: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
  createdAt: Date;
}

/** Both calls fail with an `InboxFault`. */
export interface Calendar {
  list(access: Access, window: CalendarWindow): Promise<CalendarEvent[]>;
  /** Adding the same `uid` again changes nothing. */
  add(access: Access, event: NewEvent): Promise<void>;
}
