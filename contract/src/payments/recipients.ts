import * as z from 'zod';
import { idSchema, instantSchema, lineSchema } from '../common';
import { countrySchema } from '../countries';
import { amountSchema, currencySchema } from '../money';
import { figuresSchema } from '../pricing';
import { PAYEE_MAX_CHARS } from './accounts/fields';
import { arrivalSchema, payoutRailSchema } from './rails';

export const RECIPIENT_TYPES = ['member', 'bank', 'phone'] as const;

export const recipientSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** What the member calls them. */
  name: z.string(),
  /** Whose account it is, by the rail's directory or the member's identity. Cards show this. */
  holderName: z.string(),
  type: z.enum(RECIPIENT_TYPES),
  country: countrySchema,
  accountRef: z.string(),
  currency: currencySchema,
  rail: payoutRailSchema.nullable(),
  institution: z.string().nullable(),
  /** Listed among the member's contacts, and payable by name in chat. */
  isSaved: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const recipientNameSchema = lineSchema(60);

export const newRecipientSchema = z.object({
  /** A handle, phone or account, as typed. */
  to: z.string().min(1, 'payee_unreadable').max(PAYEE_MAX_CHARS, 'payee_unreadable'),
  rail: payoutRailSchema.optional(),
  name: recipientNameSchema.optional(),
  isSaved: z.boolean().default(true),
});
export type NewRecipient = z.infer<typeof newRecipientSchema>;

/** Naming a recipient also saves them. */
export const recipientEditSchema = z.object({ name: recipientNameSchema });

export const quoteRequestSchema = z.object({
  recipientId: idSchema,
  amount: amountSchema,
  currency: currencySchema.default('USD'),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

/** What a send would cost now. It commits nobody: only a card's terms are signed. */
export const sendQuoteSchema = figuresSchema.extend({
  arrival: arrivalSchema,
  expiresAt: instantSchema,
});
export type SendQuote = z.infer<typeof sendQuoteSchema>;
