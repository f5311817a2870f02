import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { errorCodeSchema, errorParamsSchema } from '../errors';
import { CARD_KINDS, cardRequestSchema, termsSchema } from './kinds';
import { counterpartySchema, originSchema } from './terms';

export const CARD_STATUSES = [
  'draft',
  'awaitingApproval',
  'approved',
  'executing',
  'completed',
  'failed',
  'withdrawn',
  'expired',
] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

/** Where an `executing` card stands. */
export const CARD_STAGES = [
  'sending',
  'underReview',
  'frozen',
  'delayed',
  'pendingUntilOpen',
  'awaitingPayment',
] as const;
export type CardStage = (typeof CARD_STAGES)[number];

export const cardWarningSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('firstPayment') }),
  z.object({ code: z.literal('repeatPayment') }),
  originSchema.extend({ code: z.literal('borrowedDetails') }),
]);
export type CardWarning = z.infer<typeof cardWarningSchema>;

export const cardSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(CARD_KINDS),
  status: z.enum(CARD_STATUSES),
  /** Rises with every change, so that a late event never undoes a newer one. */
  revision: z.number().int(),
  payload: cardRequestSchema,
  /** Known even while a `draft` card waits for its amount. */
  counterparty: counterpartySchema,
  terms: termsSchema.nullable(),
  quoteId: idSchema.nullable(),
  /** Why the card cannot be approved yet, with the figures that its wording needs. */
  blockedBy: errorCodeSchema.nullable(),
  blockedParams: errorParamsSchema.nullable(),
  warnings: z.array(cardWarningSchema),
  stage: z.enum(CARD_STAGES).nullable(),
  failureCode: errorCodeSchema.nullable(),
  railRef: z.string().nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type Card = z.infer<typeof cardSchema>;

/** Fields of the card's `payload` to replace; `null` clears one. */
export const cardEditSchema = z.record(z.string().max(40), z.unknown());
export type CardEdit = z.infer<typeof cardEditSchema>;

export const OPEN_STATUSES = ['draft', 'awaitingApproval'] as const;

export const isOpen = ({ status }: { status: CardStatus }): boolean =>
  OPEN_STATUSES.some((open) => open === status);
