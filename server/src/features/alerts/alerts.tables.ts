import { ALERT_REASONS, CONNECTION_KINDS } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

/** The only place, with `alerts`, where anything read from a member's accounts is kept. */
export const inboxItems = pgTable(
  'inbox_items',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    connectionId: uuid().notNull(),
    source: text({ enum: CONNECTION_KINDS }).notNull(),
    /** The provider's own name for it. */
    ref: text().notNull(),
    /** The chat that it was said in, or an e-mail's Message-ID. */
    thread: text(),
    senderName: text().notNull(),
    senderAccount: text().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    attachments: text().array().notNull(),
    reasons: text({ enum: ALERT_REASONS }).array().notNull(),
    /** When a message arrived, or an event starts. */
    occurredAt: instant().notNull(),
    endsAt: instant(),
    isAllDay: boolean().notNull(),
    remindAt: instant(),
  },
  (item) => [
    uniqueIndex().on(item.connectionId, item.ref),
    index().on(item.userId, item.occurredAt),
    index().on(item.occurredAt),
    index()
      .on(item.remindAt)
      .where(sql`${item.remindAt} is not null`),
  ],
);
export type ItemRow = typeof inboxItems.$inferSelect;

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    seq: bigserial({ mode: 'number' }).notNull(),
    userId: uuid().notNull(),
    refId: uuid()
      .notNull()
      .unique()
      .references(() => inboxItems.id, { onDelete: 'cascade' }),
    summary: text().notNull(),
    isRead: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (alert) => [
    index().on(alert.userId, alert.seq),
    index('unread_alerts')
      .on(alert.userId, alert.seq)
      .where(sql`not ${alert.isRead}`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;
