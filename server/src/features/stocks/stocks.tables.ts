import { sql } from 'drizzle-orm';
import { check, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { quantity } from '../../platform/columns';

export const holdings = pgTable(
  'holdings',
  {
    userId: uuid().notNull(),
    symbol: text().notNull(),
    units: quantity().notNull(),
    /** The part of `units` set aside for approved sales. */
    reservedUnits: quantity().notNull(),
    costMicros: quantity().notNull(),
  },
  (holding) => [
    primaryKey({ columns: [holding.userId, holding.symbol] }),
    check('sells_only_what_is_held', sql`${holding.reservedUnits} between 0 and ${holding.units}`),
  ],
);
export type HoldingRow = typeof holdings.$inferSelect;

/** What the issuer filled for each order. A member's fills add up to their holdings. */
export const fills = pgTable('fills', {
  cardId: uuid().primaryKey(),
  userId: uuid().notNull(),
  symbol: text().notNull(),
  /** Negative for a sale. */
  units: quantity().notNull(),
  amountMicros: quantity().notNull(),
});
export type FillRow = typeof fills.$inferSelect;
