import { and, asc, eq, lte, ne } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { chatCursors, chatRooms, type ChatCursor, type ChatRoom } from './connections.tables';

export async function saveRoom(db: Db, room: ChatRoom): Promise<void> {
  await db.insert(chatRooms).values(room).onConflictDoUpdate({ target: chatRooms.id, set: room });
}

/** A chat that the assistant is in, and has not been told to leave. */
export const findRoom = async (db: Db, id: string): Promise<ChatRoom | undefined> =>
  (
    await db
      .select()
      .from(chatRooms)
      .where(and(eq(chatRooms.id, id), ne(chatRooms.state, 'leaving')))
  )[0];

export const findDueRooms = (db: Db, now: Date, limit: number): Promise<ChatRoom[]> =>
  db
    .select()
    .from(chatRooms)
    .where(lte(chatRooms.dueAt, now))
    .orderBy(asc(chatRooms.dueAt))
    .limit(limit);

/** Changes a room only if it is still in the state in which it was read. */
export async function updateRoom(
  db: Db,
  { id, state }: ChatRoom,
  change: Partial<ChatRoom>,
): Promise<void> {
  await db
    .update(chatRooms)
    .set(change)
    .where(and(eq(chatRooms.id, id), eq(chatRooms.state, state)));
}

export async function deleteRoom(db: Db, { id, state }: ChatRoom): Promise<void> {
  await db.delete(chatRooms).where(and(eq(chatRooms.id, id), eq(chatRooms.state, state)));
}

export async function markRoomsLeaving(db: Db, inviter: string, now: Date): Promise<void> {
  await db
    .update(chatRooms)
    .set({ state: 'leaving', name: '', dueAt: now })
    .where(eq(chatRooms.inviter, inviter));
}

export async function findChatCursor(db: Db, account: string): Promise<ChatCursor> {
  const [row] = await db.select().from(chatCursors).where(eq(chatCursors.account, account));
  return row ?? { account, cursor: null, problem: null };
}

export async function saveChatCursor(db: Db, row: ChatCursor): Promise<void> {
  await db
    .insert(chatCursors)
    .values(row)
    .onConflictDoUpdate({ target: chatCursors.account, set: row });
}
