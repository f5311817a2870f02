import * as z from 'zod';
import { instantSchema } from '../common';
import { partnerCall } from '../partner/call';

// The sandbox speaks these in place of IMAP, SMTP, CalDAV and Matrix. Mail and events still travel
// as RFC 5322 and iCalendar text, so the same parsers read them in both modes.

const accessSchema = z.object({ accessToken: z.string() });
const outcomeSchema = z.object({ outcome: z.enum(['ok', 'unauthorized', 'rejected']) });

export const SANDBOX_ASSISTANT_ACCOUNT = '@assistant:sandbox';

export const MAIL_FETCH_CALL = partnerCall({
  path: '/mail/fetch',
  request: accessSchema.extend({
    after: z.number().int().nullable(),
    since: instantSchema,
    limit: z.number().int(),
  }),
  response: outcomeSchema.extend({
    cursor: z.number().int().default(0),
    mails: z
      .array(z.object({ uid: z.number(), receivedAt: instantSchema, sourceBase64: z.string() }))
      .default([]),
  }),
});

export const MAIL_SEND_CALL = partnerCall({
  path: '/mail/send',
  request: accessSchema.extend({
    to: z.string(),
    subject: z.string(),
    text: z.string(),
    source: z.string(),
  }),
  response: outcomeSchema,
});

export const CALENDAR_LIST_CALL = partnerCall({
  path: '/calendar/list',
  request: accessSchema,
  response: outcomeSchema.extend({ objects: z.array(z.string()).default([]) }),
});

export const CALENDAR_ADD_CALL = partnerCall({
  path: '/calendar/add',
  request: accessSchema.extend({
    uid: z.string(),
    title: z.string(),
    startsAt: instantSchema,
    source: z.string(),
  }),
  response: outcomeSchema,
});

export const chatEventSchema = z.discriminatedUnion('type', [
  /** `account` asked the assistant into a chat. */
  z.object({
    type: z.literal('invited'),
    roomId: z.string(),
    account: z.string(),
    roomName: z.string(),
  }),
  z.object({ type: z.literal('left'), roomId: z.string(), account: z.string() }),
  z.object({
    type: z.literal('message'),
    roomId: z.string(),
    account: z.string(),
    eventId: z.string(),
    senderName: z.string(),
    text: z.string(),
    sentAt: instantSchema,
  }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;

export const CHAT_POLL_CALL = partnerCall({
  path: '/chats/poll',
  request: z.object({ cursor: z.string().nullable() }),
  response: z.object({ cursor: z.string(), events: z.array(chatEventSchema) }),
});

export const CHAT_MEMBERSHIP_CALL = partnerCall({
  path: '/chats/membership',
  request: z.object({ roomId: z.string(), isJoined: z.boolean() }),
  response: outcomeSchema,
});

export const CHAT_SEND_CALL = partnerCall({
  path: '/chats/send',
  request: z.object({ roomId: z.string(), key: z.string(), text: z.string() }),
  response: outcomeSchema,
});

/** Tells the server that something was delivered, so that it need not wait for its next poll. */
export const INBOX_NOTICE = { path: '/inboxes', body: z.object({}) };
