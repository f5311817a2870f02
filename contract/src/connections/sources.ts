import * as z from 'zod';
import { idSchema } from '../common';

export const MAX_SOURCES = 10;

export const webSourceSchema = z.object({
  title: z.string(),
  url: z.url({ protocol: /^https?$/ }),
  snippet: z.string(),
});
export type WebSource = z.infer<typeof webSourceSchema>;

/** What an answer rests on. */
export const sourcesAttachmentSchema = z.object({
  type: z.literal('sources'),
  links: z.array(webSourceSchema),
  /** Ids and not words, so that the chat keeps nothing of an inbox once it is disconnected. */
  inboxIds: z.array(idSchema),
});
export type SourcesAttachment = z.infer<typeof sourcesAttachmentSchema>;
