import type { ChatEvent } from '@ama/contract';
import { z } from 'zod';

const MAX_DATE_MS = 8.64e15;

// An event's content is whatever its sender wrote, so a field of the wrong type reads as absent.
const wordsSchema = z.string().optional().catch(undefined);

const eventSchema = z.object({
  type: z.string(),
  sender: z.string().regex(/^@[\x21-\x7e]{1,254}$/),
  state_key: wordsSchema,
  event_id: wordsSchema,
  origin_server_ts: z.number().min(0).max(MAX_DATE_MS).catch(0),
  content: z.object({
    body: wordsSchema,
    msgtype: wordsSchema,
    membership: wordsSchema,
    displayname: wordsSchema,
    name: wordsSchema,
    'm.new_content': z.unknown().optional(),
  }),
});
type MatrixEvent = z.infer<typeof eventSchema>;

/** Other homeservers write some of these. One that is malformed must not stop everyone's chats. */
const eventListSchema = z
  .array(z.unknown())
  .transform((events) => events.flatMap((event) => eventSchema.safeParse(event).data ?? []));
const eventsSchema = z.object({ events: eventListSchema.default([]) }).prefault({});
const roomsOf = <Room extends z.ZodType>(
  room: Room,
): z.ZodDefault<z.ZodRecord<z.ZodString, Room>> => z.record(z.string(), room).default({});

const syncSchema = z.object({
  next_batch: z.string(),
  rooms: z
    .object({
      invite: roomsOf(z.object({ invite_state: eventsSchema })),
      join: roomsOf(z.object({ state: eventsSchema, timeline: eventsSchema })),
      leave: roomsOf(z.unknown()),
    })
    .prefault({}),
});

const KEPT_TYPES = ['m.room.message', 'm.room.member'];

export const SYNC_FILTER = JSON.stringify({
  presence: { types: [] },
  account_data: { types: [] },
  room: {
    ephemeral: { types: [] },
    account_data: { types: [] },
    timeline: { types: KEPT_TYPES, limit: 100 },
    // Each batch then names its own senders, and nothing has to be remembered between polls.
    state: { types: KEPT_TYPES, lazy_load_members: true, include_redundant_members: true },
  },
});

const memberEvent = (events: MatrixEvent[], account: string): MatrixEvent | undefined =>
  events.findLast(({ type, state_key }) => type === 'm.room.member' && state_key === account);

function readInvite(self: string, roomId: string, state: MatrixEvent[]): ChatEvent[] {
  const account = memberEvent(state, self)?.sender;
  const roomName = state.find(({ type }) => type === 'm.room.name')?.content.name ?? '';
  return account ? [{ type: 'invited', roomId, account, roomName }] : [];
}

function readRoom(
  self: string,
  roomId: string,
  state: MatrixEvent[],
  timeline: MatrixEvent[],
): ChatEvent[] {
  const all = [...state, ...timeline];
  return all.flatMap((event): ChatEvent[] => {
    const { type, sender, state_key, event_id, content } = event;
    if (type === 'm.room.member' && state_key && state_key !== self) {
      const isGone = ['leave', 'ban'].includes(content.membership ?? '');
      const isLatest = event === memberEvent(all, state_key);
      return isGone && isLatest ? [{ type: 'left', roomId, account: state_key }] : [];
    }
    const isNewText = content.msgtype === 'm.text' && !content['m.new_content'];
    if (sender === self || !isNewText || !content.body || !event_id) return [];
    return [
      {
        type: 'message',
        roomId,
        account: sender,
        eventId: event_id,
        senderName: memberEvent(all, sender)?.content.displayname ?? sender,
        // A reply may start by quoting the message that it answers.
        text: content.body.replace(/^(>.*\n)+\n/, ''),
        sentAt: new Date(event.origin_server_ts).toISOString(),
      },
    ];
  });
}

export function readSync(self: string, body: unknown): { events: ChatEvent[]; cursor: string } {
  const { next_batch, rooms } = syncSchema.parse(body);
  const events = [
    ...Object.keys(rooms.leave).map((roomId): ChatEvent => ({
      type: 'left',
      roomId,
      account: self,
    })),
    ...Object.entries(rooms.invite).flatMap(([roomId, room]) =>
      readInvite(self, roomId, room.invite_state.events),
    ),
    ...Object.entries(rooms.join).flatMap(([roomId, { state, timeline }]) =>
      readRoom(self, roomId, state.events, timeline.events),
    ),
  ];
  return { events, cursor: next_batch };
}
