import * as z from 'zod';
import { cardSchema } from './cards/card';
import { idSchema, instantSchema, pageSchema } from './common';
import { sourcesAttachmentSchema } from './connections/sources';
import { productsAttachmentSchema } from './shopping/products';

/** A tappable answer: it says `text` as the member, or opens the app's screen at `href`. */
export const chipSchema = z.union([
  z.object({ label: z.string(), text: z.string() }),
  z.object({ label: z.string(), href: z.string().startsWith('/') }),
]);
export type Chip = z.infer<typeof chipSchema>;

export const attachmentSchema = z.discriminatedUnion('type', [
  productsAttachmentSchema,
  sourcesAttachmentSchema,
]);
export type Attachment = z.infer<typeof attachmentSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Orders a member's messages. */
  seq: z.number().int(),
  /** Shared by a member's message and its reply; null on an announcement. */
  requestId: z.string().nullable(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** Only a language model's prose is Markdown. Names and listings stay plain text. */
  isMarkdown: z.boolean(),
  cardId: idSchema.nullable(),
  chips: z.array(chipSchema),
  /** What the assistant did to get this answer, a line each. */
  steps: z.array(z.string()),
  attachment: attachmentSchema.nullable(),
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** `GET /messages`: a page of the thread, newest first, with the cards that it shows. */
export const threadPageSchema = pageSchema(chatMessageSchema).extend({
  cards: z.array(cardSchema),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

/** `GET /sync?after=`: what changed since a cursor. Items may repeat, so merge them by id. */
export const syncSchema = z.object({
  cursor: z.string(),
  messages: z.array(chatMessageSchema),
  cards: z.array(cardSchema),
  /** More changed than one answer holds: drop the cached thread and page it afresh. */
  hasGap: z.boolean(),
});
export type Sync = z.infer<typeof syncSchema>;
