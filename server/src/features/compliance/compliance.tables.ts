import type { CaseKind, CaseOutcome } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

export const cases = pgTable(
  'cases',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().$type<CaseKind>().notNull(),
    /** The check, card or deposit in question. */
    refId: text().notNull(),
    userId: uuid(),
    /** Why it was opened. For a transfer, the rules that it met, with commas between. */
    cause: text().notNull(),
    createdAt: instant().notNull(),
    outcome: text().$type<CaseOutcome | 'lapsed'>(),
    reason: text(),
    operator: text(),
    decidedAt: instant(),
  },
  (row) => [
    uniqueIndex('one_open_case_a_matter')
      .on(row.kind, row.refId)
      .where(sql`${row.decidedAt} is null`),
    index().on(row.kind, row.seq),
  ],
);
export type CaseRow = typeof cases.$inferSelect;

export const listedNames = pgTable('listed_names', {
  id: uuid().primaryKey(),
  seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
  name: text().notNull().unique(),
});
export type ListedNameRow = typeof listedNames.$inferSelect;
