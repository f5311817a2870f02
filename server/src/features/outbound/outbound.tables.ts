import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

/** Written before a draft leaves. SMTP has no idempotency key, so this row is what stops a second send. */
export const outboundSends = pgTable('outbound_sends', {
  cardId: uuid().primaryKey(),
  startedAt: instant().notNull(),
  isSent: boolean().notNull(),
});
export type SendRow = typeof outboundSends.$inferSelect;
