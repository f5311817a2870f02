import type { Calendar } from './calendar';

export const createCalendar = (calDavUrl: string): Calendar => ({
  list: async (...call) => (await import('./caldav')).listOverCalDav(calDavUrl, ...call),
  add: async (...call) => (await import('./caldav')).addOverCalDav(calDavUrl, ...call),
});
