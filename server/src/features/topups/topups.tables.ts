import {
  CURRENCIES,
  DEPOSIT_STATUSES,
  PAYMENT_FITS,
  TOPUP_RAILS,
  TOPUP_STATUSES,
  type TopupInstructions,
} from '@ama/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, quantity } from '../../platform/columns';

/** A locked quote and the instructions to pay it. Its id is its card's. */
export const topups = pgTable(
  'topups',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    rail: text({ enum: TOPUP_RAILS }).notNull(),
    currency: text({ enum: CURRENCIES }).notNull(),
    localMinor: quantity().notNull(),
    amountMicros: quantity().notNull(),
    totalMicros: quantity().notNull(),
    fxRate: text().notNull(),
    /** How much of `localMinor` has been paid at the locked rate. */
    coveredMinor: quantity().notNull(),
    creditedMicros: quantity().notNull(),
    /** What its deposits will carry. A CLABE or a phone is shared by one member's top-ups. */
    matchKey: text(),
    instructions: jsonb().$type<TopupInstructions>(),
    status: text({ enum: TOPUP_STATUSES }).notNull(),
    returnCardId: uuid(),
    revision: integer().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (topup) => [
    uniqueIndex('one_open_topup_a_rail')
      .on(topup.userId, topup.rail)
      .where(sql`${topup.status} = 'awaiting'`),
    index().on(topup.matchKey, topup.createdAt),
    index().on(topup.userId, topup.createdAt),
    check('quote_not_overused', sql`${topup.coveredMinor} <= ${topup.localMinor}`),
  ],
);
export type TopupRow = typeof topups.$inferSelect;

/** Every payment that a provider has told us of, whoever it turns out to belong to. */
export const deposits = pgTable(
  'deposits',
  {
    id: uuid().primaryKey(),
    rail: text({ enum: TOPUP_RAILS }).notNull(),
    railRef: text().notNull(),
    localMinor: quantity().notNull(),
    currency: text({ enum: CURRENCIES }).notNull(),
    matchKey: text(),
    payer: text(),
    paidAt: instant().notNull(),
    status: text({ enum: DEPOSIT_STATUSES }).notNull(),
    /** Set when it is credited, or before that by the operator who says whose it is. */
    userId: uuid(),
    topupId: uuid(),
    fit: text({ enum: PAYMENT_FITS }),
    currentRate: text(),
    creditedMicros: quantity(),
    failedReturns: integer().notNull().default(0),
  },
  (deposit) => [
    uniqueIndex('one_deposit_a_payment').on(deposit.rail, deposit.railRef),
    index().on(deposit.topupId, deposit.paidAt),
    index().on(deposit.paidAt, deposit.id),
    index()
      .on(deposit.status, deposit.id)
      .where(sql`${deposit.status} in ('received', 'returning')`),
  ],
);
export type DepositRow = typeof deposits.$inferSelect;

/** How far each provider's statement has been read. */
export const statementMarks = pgTable('statement_marks', {
  name: text().primaryKey(),
  readTo: instant().notNull(),
});
