import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { MINUTE_MS } from '../limits';

export const CONNECTION_KINDS = ['messaging', 'email', 'calendar'] as const;
export const connectionKindSchema = z.enum(CONNECTION_KINDS);
export type ConnectionKind = z.infer<typeof connectionKindSchema>;

export const CONNECTION_STATUSES = ['pairing', 'active', 'revoked'] as const;
export const CONNECTION_PROBLEMS = ['accessRevoked', 'unreachable', 'alreadyLinked'] as const;
export type ConnectionProblem = (typeof CONNECTION_PROBLEMS)[number];

export const PAIRING_CODE_CHARS = 8;
export const PAIRING_TTL_MS = 10 * MINUTE_MS;

export const connectionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: connectionKindSchema,
  status: z.enum(CONNECTION_STATUSES),
  /** The linked e-mail address or Matrix id. */
  account: z.string().nullable(),
  pairingCode: z.string().nullable(),
  pairingExpiresAt: instantSchema.nullable(),
  problem: z.enum(CONNECTION_PROBLEMS).nullable(),
  linkedAt: instantSchema.nullable(),
});
export type Connection = z.infer<typeof connectionSchema>;

export const connectionListSchema = z.object({
  /** At most one of each kind; none for a kind that was never linked. */
  items: z.array(connectionSchema),
  /** The kinds that this server has a provider for. */
  offered: z.array(connectionKindSchema),
  /** The account that a pairing code is sent to. */
  assistantAccount: z.string().nullable(),
});
export type ConnectionList = z.infer<typeof connectionListSchema>;

export const linkRequestSchema = z.object({
  /** The phone app's own address for the consent screen to come back to. A browser sends none. */
  returnTo: z.string().max(200).optional(),
  /** The device's IANA zone, in which "tomorrow at three" is meant. */
  timeZone: z.string().max(60).optional(),
});

export const linkStartedSchema = z.object({
  connection: connectionSchema,
  /** The provider's consent screen; null for messaging, which pairs by code. */
  consentUrl: z.string().nullable(),
});
export type LinkStarted = z.infer<typeof linkStartedSchema>;

/** What the provider's consent screen sent back, which only the member who asked can redeem. */
export const consentSchema = z.object({
  state: z.string().max(200),
  code: z.string().max(4000).optional(),
  error: z.string().max(200).optional(),
  iss: z.string().max(400).optional(),
});
export type Consent = z.infer<typeof consentSchema>;
