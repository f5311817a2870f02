import type { ConnectionKind, ConnectionProblem } from '@ama/contract';
import { and, asc, eq, gt, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { connections, type ConnectionRow } from './connections.tables';

type Change = Partial<ConnectionRow>;

const isActive = eq(connections.status, 'active');
const isMessaging = eq(connections.kind, 'messaging');

const findOne = async (
  db: Db,
  ...conditions: (SQL | undefined)[]
): Promise<ConnectionRow | undefined> =>
  (
    await db
      .select()
      .from(connections)
      .where(and(...conditions))
      .limit(1)
  )[0];

const updateOne = async (
  db: Db,
  change: Change,
  ...conditions: SQL[]
): Promise<ConnectionRow | undefined> =>
  (
    await db
      .update(connections)
      .set(change)
      .where(and(...conditions))
      .returning()
  )[0];

export const findConnections = (db: Db, userId: string): Promise<ConnectionRow[]> =>
  db.select().from(connections).where(eq(connections.userId, userId));

export const findActiveConnection = (
  db: Db,
  userId: string,
  kind: ConnectionKind,
): Promise<ConnectionRow | undefined> =>
  findOne(db, eq(connections.userId, userId), eq(connections.kind, kind), isActive);

export const findByChatAccount = (db: Db, account: string): Promise<ConnectionRow | undefined> =>
  findOne(db, isMessaging, eq(connections.account, account));

export const findByConsentState = (db: Db, state: string): Promise<ConnectionRow | undefined> =>
  findOne(db, eq(connections.consentState, state));

export const findByPairingCode = (
  db: Db,
  code: string,
  now: Date,
): Promise<ConnectionRow | undefined> =>
  findOne(db, eq(connections.pairingCode, code), gt(connections.pairingExpiresAt, now));

export const isAnyoneMessaging = async (db: Db, now: Date): Promise<boolean> =>
  !!(await findOne(db, isMessaging, or(isActive, gt(connections.pairingExpiresAt, now))));

export async function lockConnection(
  db: Db,
  userId: string,
  kind: ConnectionKind,
): Promise<ConnectionRow | undefined> {
  const isTheirs = and(eq(connections.userId, userId), eq(connections.kind, kind));
  return (await db.select().from(connections).where(isTheirs).for('update'))[0];
}

export const replaceConnection = async (
  db: Db,
  row: typeof connections.$inferInsert,
): Promise<ConnectionRow> =>
  only(
    await db
      .insert(connections)
      .values(row)
      .onConflictDoUpdate({ target: [connections.userId, connections.kind], set: row })
      .returning(),
  );

/** Returns nothing if the connection has left `status`. Otherwise it stays locked until commit. */
export const updateConnection = (
  db: Db,
  id: string,
  status: ConnectionRow['status'],
  change: Change,
): Promise<ConnectionRow | undefined> =>
  updateOne(db, change, eq(connections.id, id), eq(connections.status, status));

/** Takes a consent's state out of use, for the one member who asked for it. */
export const claimConsent = (
  db: Db,
  userId: string,
  state: string,
  now: Date,
): Promise<ConnectionRow | undefined> =>
  updateOne(
    db,
    { consentState: null, pairingExpiresAt: null },
    eq(connections.userId, userId),
    eq(connections.consentState, state),
    gt(connections.pairingExpiresAt, now),
  );

/** Leases the connections that have waited longest for a sync. */
export function claimDueConnections(
  db: Db,
  now: Date,
  leaseUntil: Date,
  limit: number,
): Promise<ConnectionRow[]> {
  const due = db
    .select({ id: connections.id })
    .from(connections)
    .where(lte(connections.syncDueAt, now))
    .orderBy(asc(connections.syncDueAt))
    .limit(limit)
    .for('update', { skipLocked: true });
  return db
    .update(connections)
    .set({ syncDueAt: leaseUntil })
    .where(inArray(connections.id, due))
    .returning();
}

/** Returns the members whose messaging connection this changed. */
export const setMessagingProblem = (
  db: Db,
  problem: ConnectionProblem | null,
): Promise<{ userId: string }[]> =>
  db
    .update(connections)
    .set({ problem })
    .where(and(isMessaging, sql`${connections.status} <> 'revoked'`))
    .returning({ userId: connections.userId });

export async function deleteConnections(db: Db, userId: string): Promise<void> {
  await db.delete(connections).where(eq(connections.userId, userId));
}
