import * as z from 'zod';
import type { Card } from './cards/card';
import type { ChatMessage } from './chat';
import { idSchema, requestIdSchema } from './common';
import type { Alert } from './connections/alerts';
import type { ErrorCode, ErrorParams } from './errors';
import { languageSchema } from './language';
import { LIMITS } from './limits';
import { proofSchema } from './signing';
import type { Topup } from './topups/topup';

export const clientFrameSchema = z.discriminatedUnion('type', [
  // A browser leaves the token out: its cookie stands in.
  z.object({ type: z.literal('auth'), token: z.string().max(200).optional() }),
  z.object({
    type: z.literal('message'),
    requestId: requestIdSchema,
    text: z.string().max(LIMITS.messageChars, 'message_too_long').trim().min(1),
    /** The app's language, for messages such as "50" that have none of their own. */
    language: languageSchema.optional(),
  }),
  z.object({
    type: z.literal('card.approve'),
    requestId: requestIdSchema,
    cardId: idSchema,
    proof: z.custom().pipe(proofSchema.nullable().catch(null)).default(null),
  }),
  z.object({ type: z.literal('card.decline'), requestId: requestIdSchema, cardId: idSchema }),
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

/** The first segment of each app query key that the server can declare stale. */
export type Topic =
  | 'me'
  | 'wallet'
  | 'activity'
  | 'devices'
  | 'recipients'
  | 'orders'
  | 'holdings'
  | 'connections'
  | 'alerts';

export type ServerFrame =
  | { type: 'ready'; serverTime: string }
  | { type: 'clock'; serverTime: string }
  | {
      type: 'reply';
      /** Null when the assistant speaks first. */
      requestId: string | null;
      message: ChatMessage;
      /** The member's message as stored. */
      asked?: ChatMessage;
      card?: Card;
    }
  | { type: 'reply.step'; requestId: string; step: string }
  | { type: 'reply.delta'; requestId: string; text: string }
  | { type: 'card.updated'; card: Card; requestId?: string }
  | { type: 'topup.updated'; topup: Topup }
  | { type: 'alert'; alert: Alert }
  | { type: 'changed'; topics: Topic[] }
  | { type: 'error'; requestId: string | null; code: ErrorCode; params?: ErrorParams };

/** The close code that means "sign in again", as opposed to "reconnect". */
export const CLOSE_SIGNED_OUT = 4401;
