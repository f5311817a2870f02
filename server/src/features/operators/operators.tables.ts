import { OPERATOR_ROLES } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../../platform/columns';

export const operators = pgTable(
  'operators',
  {
    id: uuid().primaryKey(),
    email: text().notNull().unique(),
    role: text({ enum: OPERATOR_ROLES }).notNull(),
    storeId: uuid(),
    passwordHash: text().notNull(),
    sealedSecret: bytes().notNull(),
    /** The time step of the last code accepted. Only a later one signs in. */
    lastCodeStep: integer().notNull().default(0),
    isDemo: boolean().notNull(),
  },
  (row) => [
    check('store_role_has_store', sql`(${row.role} = 'store') = (${row.storeId} is not null)`),
  ],
);
export type OperatorRow = typeof operators.$inferSelect;

export const operatorSessions = pgTable(
  'operator_sessions',
  {
    tokenHash: text().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.operatorId)],
);

/** Append-only, by a trigger. It names operators by email, and so outlives them. */
export const operatorLog = pgTable('operator_log', {
  seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  operator: text().notNull(),
  action: text().notNull(),
  subject: text().notNull(),
  reason: text(),
  createdAt: instant().notNull(),
});
export type LogRow = typeof operatorLog.$inferSelect;
