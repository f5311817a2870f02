import type { Reading } from '@ama/assistant';
import type { Attachment, Chip, Language } from '@ama/contract';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';
import type { Answer } from './skill';

/** A request that the next message may answer or correct. */
export interface Pending {
  reading: Reading;
  asks?: Answer['asks'];
  cardId?: string;
  untilMs: number;
}

export interface ConversationState {
  language?: Language;
  lastSkill?: string;
  pending?: Pending;
  memories?: Record<string, unknown>;
}

/** One row a member. Its lock hands out `seq` in commit order, so that a sync cursor skips nothing. */
export const conversations = pgTable('conversations', {
  userId: uuid().primaryKey(),
  lastSeq: integer().notNull(),
  state: jsonb().$type<ConversationState>().notNull(),
  /** The messages that the member has sent in the minute that ends at `minuteEndsAt`. */
  sentCount: integer().notNull(),
  minuteEndsAt: instant().notNull(),
  /** When the turn that wrote `state` began, so that a slow answer never undoes a later one. */
  stateAt: instant().notNull(),
});
export type ConversationRow = typeof conversations.$inferSelect;

export const chatMessages = pgTable(
  'chat_messages',
  {
    userId: uuid().notNull(),
    seq: integer().notNull(),
    id: uuid().notNull(),
    requestId: text(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    isMarkdown: boolean().notNull(),
    cardId: uuid(),
    chips: jsonb().$type<Chip[]>().notNull(),
    steps: jsonb().$type<string[]>().notNull(),
    attachment: jsonb().$type<Attachment>(),
    createdAt: instant().notNull(),
  },
  (message) => [
    primaryKey({ columns: [message.userId, message.seq] }),
    uniqueIndex('one_message_a_request').on(message.userId, message.requestId, message.role),
  ],
);
export type MessageRow = typeof chatMessages.$inferSelect;
