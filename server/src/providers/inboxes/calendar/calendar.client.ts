import type { Calendar } from './calendar';

export const createCalendar = (url: string, request: typeof fetch): Calendar => ({
  list: async (...call) => (await import('./caldav')).listOverCalDav({ url, request }, ...call),
  add: async (...call) => (await import('./caldav')).addOverCalDav({ url, request }, ...call),
});
