import * as z from 'zod';
import { baseTermsSchema } from '../cards/terms';
import { idSchema, instantSchema } from '../common';
import { LIMITS } from '../limits';
import { connectionKindSchema } from './connection';
import { toOneLine, toPlainText } from './text';

export const SUBJECT_CHARS = 200;

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('invalid_email').max(254));

export const draftTextSchema = z
  .string()
  .max(LIMITS.messageChars, 'message_too_long')
  .overwrite(toPlainText)
  .min(1, 'draft_empty');

export const outboundRequestSchema = z.object({
  kind: z.literal('outboundMessage'),
  channel: connectionKindSchema,
  /** The inbox item whose chat or sender this goes to. */
  replyTo: idSchema.optional(),
  /** An e-mail's recipient, when it is not the sender of `replyTo`. */
  to: emailAddressSchema.optional(),
  subject: z.string().max(SUBJECT_CHARS).overwrite(toOneLine).optional(),
  /** The message, or the name of a calendar event. */
  text: draftTextSchema,
  startsAt: instantSchema.optional(),
  minutes: z
    .number()
    .int()
    .min(5)
    .max(24 * 60)
    .optional(),
});
export type OutboundRequest = z.infer<typeof outboundRequestSchema>;

export const outboundTermsSchema = baseTermsSchema.extend({
  kind: z.literal('outboundMessage'),
  channel: connectionKindSchema,
  connectionId: idSchema,
  /** Who it is seen to come from. */
  from: z.object({ name: z.string(), account: z.string() }),
  subject: z.string().nullable(),
  /** Exactly what is sent. */
  text: z.string(),
  /** The chat that it goes to, or the Message-ID of the e-mail that it answers. */
  thread: z.string().nullable(),
  event: z.object({ startsAt: instantSchema, endsAt: instantSchema }).nullable(),
});
export type OutboundTerms = z.infer<typeof outboundTermsSchema>;
