import {
  CHAT_MEMBERSHIP_CALL,
  CHAT_POLL_CALL,
  CHAT_SEND_CALL,
  foldText,
  type ChatEvent,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { control, type App, type Sandbox } from '../shell/part';
import { servePartner } from '../shell/partner';
import { inboxesOf, liveInboxesOf, nudgeServer, type Room } from './accounts';

const ownerSchema = z.object({ account: z.string().trim().min(1) });
const chatSchema = ownerSchema.extend({ from: z.string().trim().min(1) });

/** The member's chat with a friend, to which the member invites the assistant the first time. */
function roomOf(sandbox: Sandbox, owner: string, friend: string): Room {
  const { rooms, chatLog } = inboxesOf(sandbox);
  const known = rooms.find((room) => room.owner === owner && room.friend === friend);
  if (known) return known;
  const room = { id: `!${randomUUID()}:sandbox`, owner, friend, isJoined: false, backlog: [] };
  rooms.push(room);
  chatLog.push({ type: 'invited', roomId: room.id, account: owner, roomName: '' });
  return room;
}

async function say(
  sandbox: Sandbox,
  room: Room,
  account: string,
  senderName: string,
  text: string,
): Promise<void> {
  const sentAt = sandbox.clock.now().toISOString();
  const event: ChatEvent = {
    type: 'message',
    roomId: room.id,
    eventId: `$${randomUUID()}`,
    account,
    senderName,
    text,
    sentAt,
  };
  (room.isJoined ? inboxesOf(sandbox).chatLog : room.backlog).push(event);
  await nudgeServer(sandbox);
}

function serveAssistant(app: App, sandbox: Sandbox): void {
  servePartner(app, sandbox, CHAT_POLL_CALL, ({ cursor }) => {
    const { chatLog } = liveInboxesOf(sandbox);
    return { events: chatLog.slice(Number(cursor)), cursor: String(chatLog.length) };
  });

  servePartner(app, sandbox, CHAT_MEMBERSHIP_CALL, ({ roomId, isJoined }) => {
    const inboxes = liveInboxesOf(sandbox);
    const room = inboxes.rooms.find(({ id }) => id === roomId);
    if (!room) return { outcome: 'rejected' as const };
    room.isJoined = isJoined;
    if (isJoined) inboxes.chatLog.push(...room.backlog.splice(0));
    else inboxes.rooms = inboxes.rooms.filter((other) => other !== room);
    return { outcome: 'ok' as const };
  });

  servePartner(app, sandbox, CHAT_SEND_CALL, ({ roomId, key, text }) => {
    const { rooms, sent } = liveInboxesOf(sandbox);
    const room = rooms.find(({ id, isJoined }) => id === roomId && isJoined);
    if (!room) return { outcome: 'rejected' as const };
    if (!sent.some(({ source }) => source === key)) {
      sent.push({
        channel: 'messaging',
        account: room.owner,
        to: room.friend,
        subject: '',
        text,
        source: key,
      });
    }
    return { outcome: 'ok' as const };
  });
}

export function serveChats(app: App, sandbox: Sandbox): void {
  serveAssistant(app, sandbox);

  control(app, '/inboxes/pair', ownerSchema.extend({ code: z.string() }), ({ account, code }) =>
    say(sandbox, roomOf(sandbox, account, ''), account, 'You', code),
  );

  control(
    app,
    '/inboxes/message',
    chatSchema.extend({ text: z.string() }),
    ({ account, from, text }) => {
      const sender = `@${foldText(from).replace(/\W+/g, '.')}:sandbox`;
      return say(sandbox, roomOf(sandbox, account, from), sender, from, text);
    },
  );

  control(app, '/inboxes/invite', chatSchema, ({ account, from }) =>
    roomOf(sandbox, account, from),
  );

  control(app, '/inboxes/leave', chatSchema, ({ account, from }) => {
    inboxesOf(sandbox).chatLog.push({
      type: 'left',
      roomId: roomOf(sandbox, account, from).id,
      account,
    });
    return nudgeServer(sandbox);
  });
}
