import { clipText, toOneLine, type ChatEvent, type ConnectionProblem } from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { InboxFault } from '../../providers/inboxes/fault';
import type { Messenger } from '../../providers/inboxes/messaging/messenger';
import * as connections from './connections.repository';
import type { ChatCursor, ChatRoom, ConnectionRow } from './connections.tables';
import { spotPairingCodes } from './pairing-code';
import { providersOf } from './providers';
import * as rooms from './rooms.repository';
import { tendRooms } from './rooms.service';
import { BLANK_CONNECTION } from './unlinking.service';

export type ChatMessageEvent = Extract<ChatEvent, { type: 'message' }>;

/** Given each message that a member has asked to have read. It may be given the same one twice. */
export type ChatReader = (
  connection: ConnectionRow,
  room: ChatRoom,
  message: ChatMessageEvent,
) => Promise<void>;

const ROOM_NAME_CHARS = 100;

async function pair(deps: Platform, account: string, code: string): Promise<void> {
  const { db, clock, realtime } = deps;
  const waiting = await connections.findByPairingCode(db, code, clock.now());
  if (!waiting) return;
  // Otherwise talking someone into sending a code would take their chats from their own wallet.
  const change: Partial<ConnectionRow> = (await connections.findByChatAccount(db, account))
    ? { problem: 'alreadyLinked' }
    : { ...BLANK_CONNECTION, status: 'active', account, linkedAt: clock.now() };
  await connections.updateConnection(db, waiting.id, 'pairing', change);
  realtime.changed(db, waiting.userId, 'connections');
}

async function handle(
  deps: Platform,
  self: string,
  event: ChatEvent,
  read: ChatReader,
): Promise<void> {
  const { db, clock } = deps;
  const now = clock.now();
  if (event.type === 'invited') {
    const name = clipText(toOneLine(event.roomName), ROOM_NAME_CHARS);
    return rooms.saveRoom(db, {
      id: event.roomId,
      inviter: event.account,
      name,
      state: 'invited',
      invitedAt: now,
      dueAt: now,
    });
  }
  const room = await rooms.findRoom(db, event.roomId);
  if (!room) return;
  if (event.type === 'left') {
    if (event.account === self) await rooms.deleteRoom(db, room);
    // A member who leaves a chat stops reading it through the assistant too.
    if (event.account === room.inviter)
      await rooms.updateRoom(db, room, { state: 'leaving', dueAt: now });
  } else if (event.account === room.inviter) {
    for (const code of spotPairingCodes(event.text)) await pair(deps, event.account, code);
  } else {
    const connection = await connections.findByChatAccount(db, room.inviter);
    if (connection) await read(connection, room, event);
  }
}

async function record(
  deps: Platform,
  before: ChatCursor,
  cursor: string | null,
  problem: ConnectionProblem | null,
): Promise<void> {
  if (cursor === before.cursor && problem === before.problem) return;
  await rooms.saveChatCursor(deps.db, { account: before.account, cursor, problem });
  if (problem === before.problem) return;
  for (const { userId } of await connections.setMessagingProblem(deps.db, problem)) {
    deps.realtime.changed(deps.db, userId, 'connections');
  }
}

async function poll(deps: Platform, messenger: Messenger, read: ChatReader): Promise<void> {
  if (!(await connections.isAnyoneMessaging(deps.db, deps.clock.now()))) return;
  const before = await rooms.findChatCursor(deps.db, messenger.account);
  try {
    const { events, cursor } = await messenger.poll(before.cursor);
    for (const event of events) await handle(deps, messenger.account, event, read);
    await record(deps, before, cursor, null);
  } catch (error) {
    if (!(error instanceof InboxFault)) throw error;
    // The token is the operator's and not the member's, so linking again would not help them.
    deps.log.warn({ reason: error.reason }, 'the messaging server cannot be read');
    await record(deps, before, before.cursor, 'unreachable');
  }
}

/** Reads what is new on the assistant's account: invitations, pairing codes and members' chats. */
export async function pollChats(deps: Platform, read: ChatReader): Promise<void> {
  const { messaging } = providersOf(deps);
  if (!messaging) return;
  await poll(deps, messaging, read);
  // A chat that was just joined may hold a code that someone is waiting on.
  if ((await tendRooms(deps, messaging)) > 0) await poll(deps, messaging, read);
}
