import { sql } from 'drizzle-orm';
import { bigint, boolean, check, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

/** Only added to, so that a missed day is paid at the rate that it had. */
export const interestRates = pgTable('interest_rates', {
  seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  apyBps: integer().notNull(),
  setAt: instant().notNull(),
});

/** One row: the midnight to credit next, and the last wallet that has had it. */
export const interestProgress = pgTable(
  'interest_progress',
  {
    isOnly: boolean().primaryKey().default(true),
    midnight: instant().notNull(),
    afterUserId: uuid(),
  },
  (progress) => [check('one_row', sql`${progress.isOnly}`)],
);
export type Progress = Omit<typeof interestProgress.$inferSelect, 'isOnly'>;
