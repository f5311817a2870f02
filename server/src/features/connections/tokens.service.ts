import type { Platform } from '../../platform/platform';
import { InboxFault, type Access } from '../../providers/inboxes/fault';
import { updateConnection } from './connections.repository';
import type { ConnectionRow } from './connections.tables';
import { requireProvider } from './providers';
import { openGrant, seal, toGrant, type Grant } from './sealing';

/** Tells the provider to forget a grant. Our copy is gone either way, so a failure is only logged. */
export async function revokeGrant(
  deps: Platform,
  { id, kind }: ConnectionRow,
  grant: Grant,
): Promise<void> {
  if (kind === 'messaging') return;
  await requireProvider(deps, kind)
    .oauth.revoke(grant.refreshToken ?? grant.accessToken)
    .catch(() => deps.log.warn({ connectionId: id }, 'the provider did not confirm a revocation'));
}

async function renew(deps: Platform, row: ConnectionRow, refreshToken: string): Promise<Grant> {
  if (row.kind === 'messaging') throw new Error('Messaging has no token of its own');
  const tokens = await requireProvider(deps, row.kind).oauth.refresh(refreshToken);
  const grant = toGrant(
    { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken },
    deps.clock.now(),
  );
  const sealed = seal(deps.secrets, row.id, grant);
  if (await updateConnection(deps.db, row.id, 'active', { sealed })) return grant;
  await revokeGrant(deps, row, grant);
  throw new InboxFault('unauthorized');
}

/** Calls the provider with the member's token, renewing it if it is old or is refused. */
export async function withAccess<Result>(
  deps: Platform,
  row: ConnectionRow,
  call: (access: Access) => Promise<Result>,
): Promise<Result> {
  const callWith = ({ accessToken }: Grant): Promise<Result> =>
    call({ account: row.account ?? '', accessToken });
  const grant = openGrant(deps.secrets, row);
  if (!grant.refreshToken) return callWith(grant);
  if (deps.clock.now().getTime() < grant.renewAtMs) {
    try {
      return await callWith(grant);
    } catch (error) {
      if (!(error instanceof InboxFault) || error.reason !== 'unauthorized') throw error;
    }
  }
  return callWith(await renew(deps, row, grant.refreshToken));
}
