import { CONNECTION_KINDS, CONNECTION_PROBLEMS, CONNECTION_STATUSES } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../../platform/columns';

/** Linking again makes a new row, so work begun for the old link can never write to the new one. */
export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    kind: text({ enum: CONNECTION_KINDS }).notNull(),
    status: text({ enum: CONNECTION_STATUSES }).notNull(),
    account: text(),
    timeZone: text().notNull(),
    pairingCode: text().unique(),
    pairingExpiresAt: instant(),
    consentState: text().unique(),
    returnTo: text(),
    /** Encrypted: the PKCE verifier while pairing, then the tokens. */
    sealed: bytes(),
    cursor: text(),
    problem: text({ enum: CONNECTION_PROBLEMS }),
    syncDueAt: instant(),
    linkedAt: instant(),
  },
  (row) => [
    uniqueIndex().on(row.userId, row.kind),
    uniqueIndex('one_member_a_chat_account')
      .on(row.account)
      .where(sql`${row.kind} = 'messaging'`),
    index()
      .on(row.syncDueAt)
      .where(sql`${row.syncDueAt} is not null`),
  ],
);
export type ConnectionRow = typeof connections.$inferSelect;

/** The chats that the assistant was invited to. Each is read for whoever invited it, and no one else. */
export const chatRooms = pgTable(
  'chat_rooms',
  {
    id: text().primaryKey(),
    inviter: text().notNull(),
    name: text().notNull(),
    state: text({ enum: ['invited', 'joined', 'leaving'] }).notNull(),
    invitedAt: instant().notNull(),
    dueAt: instant(),
  },
  (room) => [
    index().on(room.inviter),
    index()
      .on(room.dueAt)
      .where(sql`${room.dueAt} is not null`),
  ],
);
export type ChatRoom = typeof chatRooms.$inferSelect;

/** How far the assistant's own account has been read. */
export const chatCursors = pgTable('chat_cursors', {
  account: text().primaryKey(),
  cursor: text(),
  problem: text({ enum: CONNECTION_PROBLEMS }),
});
export type ChatCursor = typeof chatCursors.$inferSelect;
