import * as z from 'zod';
import { idSchema, instantSchema } from '../common';

export const communityPostSchema = z.object({
  id: idSchema,
  market: z.enum(['stock', 'item']),
  symbolOrItem: z.string(),
  side: z.enum(['buy', 'sell']),
  /** The start of the hour. The exact time is never stored. */
  createdAt: instantSchema,
});
export type CommunityPost = z.infer<typeof communityPostSchema>;

export const sharingSchema = z.object({ isSharing: z.boolean() });
export type Sharing = z.infer<typeof sharingSchema>;
