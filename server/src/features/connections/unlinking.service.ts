import { CONNECTION_KINDS, Refusal, type Connection, type ConnectionKind } from '@ama/contract';
import { withdrawCards } from '../../cards';
import { afterCommit, transact, type Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { deleteConnections, lockConnection, updateConnection } from './connections.repository';
import type { ConnectionRow } from './connections.tables';
import { viewConnection } from './connections.view';
import { findOpenDrafts } from './open-drafts';
import { markRoomsLeaving } from './rooms.repository';
import { openGrant } from './sealing';
import { revokeGrant } from './tokens.service';

/** Everything that a connection knows, forgotten. */
export const BLANK_CONNECTION = {
  account: null,
  pairingCode: null,
  pairingExpiresAt: null,
  consentState: null,
  returnTo: null,
  sealed: null,
  cursor: null,
  problem: null,
  syncDueAt: null,
  linkedAt: null,
} satisfies Partial<ConnectionRow>;

/** `row` must be locked. A sync under way needs the same lock to store anything, and finds it revoked. */
export async function revoke(deps: Platform, tx: Db, row: ConnectionRow): Promise<ConnectionRow> {
  const revoked = { ...BLANK_CONNECTION, status: 'revoked' } as const;
  await updateConnection(tx, row.id, row.status, revoked);
  deps.realtime.changed(tx, row.userId, 'connections', 'alerts');
  if (row.status !== 'active') return { ...row, ...revoked };

  const drafts = await findOpenDrafts(deps, tx, row.userId, row.kind);
  await withdrawCards(
    deps,
    tx,
    row.userId,
    drafts.map(({ id }) => id),
  );
  await deps.events.emit(tx, 'connection.revoked', { userId: row.userId, connectionId: row.id });
  if (row.kind === 'messaging') {
    await markRoomsLeaving(tx, row.account ?? '', deps.clock.now());
  } else {
    afterCommit(tx, () =>
      deps.tasks.soon(() => revokeGrant(deps, row, openGrant(deps.secrets, row))),
    );
  }
  return { ...row, ...revoked };
}

export const disconnect = (
  deps: Platform,
  userId: string,
  kind: ConnectionKind,
): Promise<Connection> =>
  transact(deps.db, async (tx) => {
    const row = await lockConnection(tx, userId, kind);
    if (!row) throw new Refusal('not_connected');
    return viewConnection(await revoke(deps, tx, row));
  });

export async function eraseConnections(deps: Platform, tx: Db, userId: string): Promise<void> {
  for (const kind of CONNECTION_KINDS) {
    const row = await lockConnection(tx, userId, kind);
    if (row) await revoke(deps, tx, row);
  }
  await deleteConnections(tx, userId);
}
