import { MINUTE_MS } from '@ama/contract';
import { addMs } from '../../platform/clock';
import { transact, type Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { InboxFault, type Access } from '../../providers/inboxes/fault';
import { claimDueConnections, updateConnection } from './connections.repository';
import type { ConnectionRow } from './connections.tables';
import { withAccess } from './tokens.service';

/** Fetches from the provider, and returns how to store what it fetched. */
export type AccountReader = (
  connection: ConnectionRow,
  access: Access,
) => Promise<{ cursor?: string; store(tx: Db): Promise<void> }>;

/** In the sandbox, a delivery shows at once. */
const SYNC_EVERY_MS = { sandbox: 1, live: 2 * MINUTE_MS };
const LEASE_MS = 2 * MINUTE_MS;
const BATCH = 20;

/** Runs `work` only if the connection is still active, and keeps it so until that commits. */
export const whileActive = (
  deps: Platform,
  row: ConnectionRow,
  change: Partial<ConnectionRow>,
  work?: (tx: Db) => Promise<void>,
): Promise<void> =>
  transact(deps.db, async (tx) => {
    const current = await updateConnection(tx, row.id, 'active', { status: 'active', ...change });
    if (!current) return;
    if (current.problem !== row.problem) deps.realtime.changed(tx, row.userId, 'connections');
    await work?.(tx);
  });

async function syncAccount(deps: Platform, row: ConnectionRow, read: AccountReader): Promise<void> {
  const nextAt = (): Date => addMs(deps.clock.now(), SYNC_EVERY_MS[deps.config.APP_MODE]);
  try {
    const { cursor, store } = await withAccess(deps, row, (access) => read(row, access));
    await whileActive(deps, row, { cursor, problem: null, syncDueAt: nextAt() }, store);
  } catch (err) {
    const isFault = err instanceof InboxFault;
    if (!isFault) deps.log.error({ err, connectionId: row.id }, 'sync failed');
    const problem = isFault && err.reason === 'unauthorized' ? 'accessRevoked' : 'unreachable';
    await whileActive(deps, row, { problem, syncDueAt: nextAt() });
  }
}

/** Syncs each mailbox and calendar whose turn has come. One that fails holds up no other. */
export async function syncAccounts(deps: Platform, read: AccountReader): Promise<void> {
  const startedAt = deps.clock.now();
  let due: ConnectionRow[];
  do {
    due = await claimDueConnections(deps.db, startedAt, addMs(deps.clock.now(), LEASE_MS), BATCH);
    await Promise.all(due.map((row) => syncAccount(deps, row, read)));
  } while (due.length === BATCH);
}
