import type { Connection } from '@ama/contract';
import type { ConnectionRow } from './connections.tables';

export const viewConnection = (row: ConnectionRow): Connection => ({
  id: row.id,
  userId: row.userId,
  kind: row.kind,
  status: row.status,
  account: row.account,
  pairingCode: row.pairingCode,
  pairingExpiresAt: row.pairingExpiresAt?.toISOString() ?? null,
  problem: row.problem,
  linkedAt: row.linkedAt?.toISOString() ?? null,
});
