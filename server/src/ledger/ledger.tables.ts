import { TRANSACTION_KINDS, TRANSACTION_STATUSES, type Counterparty } from '@ama/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, quantity } from '../platform/columns';
import { users } from '../platform/members.tables';
import { ACCOUNT_TYPES } from './accounts';

export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** Written only by the trigger on `transfers`. */
    balanceMicros: quantity()
      .notNull()
      .default(sql`0`),
    /** Rises with each approval and each change of identity, country, freeze or key. */
    revision: integer().notNull().default(0),
  },
  (wallet) => [check('balance_not_negative', sql`${wallet.balanceMicros} >= 0`)],
);

/** A row is a debit and its equal credit, so an unbalanced posting cannot be written down. */
export const transfers = pgTable(
  'transfers',
  {
    postingKey: text().notNull(),
    leg: smallint().notNull(),
    fromType: text({ enum: ACCOUNT_TYPES }).notNull(),
    fromOwner: uuid(),
    toType: text({ enum: ACCOUNT_TYPES }).notNull(),
    toOwner: uuid(),
    amountMicros: quantity().notNull(),
    createdAt: instant().notNull(),
  },
  (transfer) => [
    primaryKey({ columns: [transfer.postingKey, transfer.leg] }),
    check('amount_positive', sql`${transfer.amountMicros} > 0`),
    index()
      .on(transfer.fromOwner, transfer.createdAt)
      .where(sql`${transfer.fromOwner} is not null`),
    index()
      .on(transfer.toOwner, transfer.createdAt)
      .where(sql`${transfer.toOwner} is not null`),
  ],
);

/** Each transfer as its two signed entries. */
export const entries = pgView('entries', {
  postingKey: text('posting_key').notNull(),
  type: text('type', { enum: ACCOUNT_TYPES }).notNull(),
  owner: uuid('owner'),
  amountMicros: bigint('amount_micros', { mode: 'bigint' }).notNull(),
  createdAt: instant().notNull(),
}).existing();

/** A movement as the member sees it. Money going out has its card's id as its own. */
export const transactions = pgTable(
  'transactions',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    cardId: uuid(),
    kind: text({ enum: TRANSACTION_KINDS }).notNull(),
    direction: text({ enum: ['in', 'out'] }).notNull(),
    counterparty: jsonb().$type<Counterparty>(),
    /** Names the payee of a payment. Only payments have one, and they count toward the limit. */
    payeeKey: text(),
    amountMicros: quantity().notNull(),
    feeMicros: quantity().notNull(),
    status: text({ enum: TRANSACTION_STATUSES }).notNull(),
    railRef: text(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (row) => [
    index().on(row.userId, row.seq),
    index().on(row.userId, row.createdAt),
    index().on(row.userId, row.kind, row.seq),
    index()
      .on(row.userId, row.status, row.seq)
      .where(sql`${row.status} <> 'completed'`),
    index()
      .on(row.userId, row.payeeKey, row.createdAt)
      .where(sql`${row.payeeKey} is not null`),
    index()
      .on(row.cardId)
      .where(sql`${row.direction} = 'in' and ${row.cardId} is not null`),
  ],
);
export type TransactionRow = typeof transactions.$inferSelect;
