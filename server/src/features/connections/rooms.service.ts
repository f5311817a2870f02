import { HOUR_MS, MINUTE_MS } from '@ama/contract';
import { addMs } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { InboxFault } from '../../providers/inboxes/fault';
import type { Messenger } from '../../providers/inboxes/messaging/messenger';
import { findByChatAccount } from './connections.repository';
import type { ChatRoom } from './connections.tables';
import { deleteRoom, findDueRooms, updateRoom } from './rooms.repository';

/** Anyone may invite the assistant, since that is how a code reaches it. It waits this long for one. */
const UNPAIRED_STAY_MS = HOUR_MS;
const RETRY_MS = MINUTE_MS;
const BATCH = 20;

async function tend({ db, clock }: Platform, messenger: Messenger, room: ChatRoom): Promise<void> {
  const stayUntil = addMs(room.invitedAt, UNPAIRED_STAY_MS);
  if (room.state === 'invited' && clock.now() < stayUntil) {
    await messenger.join(room.id);
    await updateRoom(db, room, { state: 'joined', dueAt: stayUntil });
  } else if (room.state === 'joined' && (await findByChatAccount(db, room.inviter))) {
    await updateRoom(db, room, { dueAt: null });
  } else {
    await messenger.leave(room.id);
    await deleteRoom(db, room);
  }
}

/** Joins the chats that the assistant was invited to, and leaves those that it has no business in. Returns how many it tried. */
export async function tendRooms(deps: Platform, messenger: Messenger): Promise<number> {
  const { db, clock } = deps;
  const due = await findDueRooms(db, clock.now(), BATCH);
  for (const room of due) {
    await tend(deps, messenger, room).catch((error: unknown) => {
      if (!(error instanceof InboxFault)) throw error;
      if (error.reason === 'rejected') return deleteRoom(db, room);
      return updateRoom(db, room, { dueAt: addMs(clock.now(), RETRY_MS) });
    });
  }
  return due.length;
}
