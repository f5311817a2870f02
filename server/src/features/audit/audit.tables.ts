import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

export interface CheckResult {
  name: string;
  faults: string[];
}

export const audits = pgTable('audits', {
  ranAt: instant().primaryKey(),
  checks: jsonb().$type<CheckResult[]>().notNull(),
});
export type Audit = typeof audits.$inferSelect;
