import { CURRENCIES } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, quantity } from '../../platform/columns';

/** Each return on the partner's statement. The highest `seq` is how far it has been read. */
export const payoutReturns = pgTable(
  'payout_returns',
  {
    seq: bigint({ mode: 'number' }).primaryKey(),
    railRef: text().notNull().unique(),
    /** Null if the payout's key names no card, which the audit reports. */
    cardId: uuid(),
    amountMinor: quantity().notNull(),
    currency: text({ enum: CURRENCIES }).notNull(),
    createdAt: instant().notNull(),
    /** Both null until the return is credited. */
    fxRate: text(),
    creditedMicros: quantity(),
  },
  (row) => [
    index().on(row.cardId),
    index()
      .on(row.seq)
      .where(sql`${row.creditedMicros} is null`),
  ],
);
export type ReturnRow = typeof payoutReturns.$inferSelect;
