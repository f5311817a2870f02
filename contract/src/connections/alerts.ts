import * as z from 'zod';
import { idSchema, instantSchema, pageSchema } from '../common';
import { connectionKindSchema } from './connection';

export const ALERT_REASONS = ['bill', 'deadline', 'moneyRequest', 'knownContact'] as const;
export type AlertReason = (typeof ALERT_REASONS)[number];

export const eventTimeSchema = z.object({
  startsAt: instantSchema,
  endsAt: instantSchema,
  isAllDay: z.boolean(),
});
export type EventTime = z.infer<typeof eventTimeSchema>;

/** A synced message, e-mail or event. Every word of it is someone else's: show it as plain text. */
export const inboxItemSchema = z.object({
  id: idSchema,
  source: connectionKindSchema,
  senderName: z.string(),
  senderAccount: z.string(),
  /** An e-mail's subject, an event's name or a group chat's name. */
  title: z.string(),
  text: z.string(),
  attachments: z.array(z.string()),
  reasons: z.array(z.enum(ALERT_REASONS)),
  occurredAt: instantSchema,
  event: eventTimeSchema.nullable(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  source: connectionKindSchema,
  title: z.string(),
  summary: z.string(),
  /** The inbox item that it is about. */
  refId: idSchema,
  /** Why it is important; empty for a plain summary or a reminder. */
  reasons: z.array(z.enum(ALERT_REASONS)),
  event: eventTimeSchema.nullable(),
  createdAt: instantSchema,
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const MAX_UNREAD_SHOWN = 99;

export const alertPageSchema = pageSchema(alertSchema).extend({
  /** Counts no further than one past `MAX_UNREAD_SHOWN`. */
  unread: z.number().int(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;

/** An item as a row of a list, its text cut to a summary. */
export const inboxBriefSchema = inboxItemSchema
  .omit({ text: true })
  .extend({ summary: z.string() });
export type InboxBrief = z.infer<typeof inboxBriefSchema>;

export const INBOX_ACTIONS = ['payment', 'purchase'] as const;
export type InboxAction = (typeof INBOX_ACTIONS)[number];

export const inboxDetailSchema = inboxItemSchema.extend({
  /** The cards that its words could fill in, if the member asks. */
  actions: z.array(z.enum(INBOX_ACTIONS)),
  /** A draft that answers it and still waits for Send. */
  draftCardId: idSchema.nullable(),
});
export type InboxDetail = z.infer<typeof inboxDetailSchema>;
