import { PAYOUT_RAILS, RECIPIENT_TYPES } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';
import { users } from '../../platform/members.tables';

/** Everyone a member has looked up, so that a card can name them by id. Only some are saved. */
export const recipients = pgTable(
  'recipients',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: RECIPIENT_TYPES }).notNull(),
    name: text().notNull(),
    isSaved: boolean().notNull(),
    /** A member's name and handle are read from `users`, so they are never stale. */
    memberId: uuid().references(() => users.id),
    rail: text({ enum: PAYOUT_RAILS }),
    account: text(),
    holderName: text(),
    institution: text(),
    createdAt: instant().notNull(),
  },
  (row) => [
    unique('one_row_a_payee')
      .on(row.userId, row.memberId, row.rail, row.account)
      .nullsNotDistinct(),
    index()
      .on(row.userId)
      .where(sql`${row.isSaved}`),
    index()
      .on(row.memberId)
      .where(sql`${row.memberId} is not null`),
    check('member_or_account', sql`(${row.memberId} is null) <> (${row.account} is null)`),
  ],
);
export type RecipientRow = typeof recipients.$inferSelect;
