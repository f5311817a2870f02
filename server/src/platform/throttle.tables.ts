import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const throttles = pgTable(
  'throttles',
  { key: text().primaryKey(), count: integer().notNull(), resetsAt: instant().notNull() },
  (throttle) => [index().on(throttle.resetsAt)],
);
