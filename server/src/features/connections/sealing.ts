import { z } from 'zod';
import type { Secrets } from '../../platform/secrets';
import type { PendingConsent, Tokens } from '../../providers/inboxes/oauth.client';
import type { ConnectionRow } from './connections.tables';

const grantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  renewAtMs: z.number(),
});
export type Grant = z.infer<typeof grantSchema>;

const pendingSchema = z.object({
  state: z.string(),
  verifier: z.string(),
  redirectUri: z.string(),
});

/** Each connection has a key of its own, so a value copied to another row does not open. */
const purposeOf = (connectionId: string): string => `connection:${connectionId}`;

export const seal = (
  secrets: Secrets,
  connectionId: string,
  value: Grant | PendingConsent,
): Buffer => secrets.seal(purposeOf(connectionId), Buffer.from(JSON.stringify(value)));

const open = (secrets: Secrets, { id, sealed }: ConnectionRow): unknown =>
  sealed && JSON.parse(secrets.open(purposeOf(id), sealed).toString());

export const openGrant = (secrets: Secrets, row: ConnectionRow): Grant =>
  grantSchema.parse(open(secrets, row));

export const openPendingConsent = (secrets: Secrets, row: ConnectionRow): PendingConsent =>
  pendingSchema.parse(open(secrets, row));

/** A token is renewed at half its life, so that a sync nearly always does it before a send must. */
export const toGrant = ({ accessToken, refreshToken, ttlMs }: Tokens, now: Date): Grant => ({
  accessToken,
  refreshToken,
  renewAtMs: now.getTime() + ttlMs / 2,
});
