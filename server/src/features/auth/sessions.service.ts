import { DAY_MS, Refusal } from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { lockWallet } from '../../ledger/balances';
import { addMs } from '../../platform/clock';
import { transact, type Db } from '../../platform/db';
import type { Platform, Session } from '../../platform/platform';
import { randomToken, sha256 } from '../../platform/secrets';
import type { SessionRow } from './auth.tables';
import {
  deleteSessions,
  findSession,
  findSessionByToken,
  insertSession,
  listSessions,
  updateSession,
} from './sessions.repository';

export type { SessionRow };

/** Counted from the last day on which the session was used. */
const SESSION_TTL_MS = 30 * DAY_MS;

const hashOf = (token: string): string => sha256(token).toString('base64url');

export async function openSession(
  { clock }: Platform,
  db: Db,
  grant: Pick<SessionRow, 'userId' | 'isRestricted' | 'canEnrol'>,
): Promise<{ token: string; session: Session }> {
  const token = randomToken();
  const session = { ...grant, id: uuid(), expiresAt: addMs(clock.now(), SESSION_TTL_MS) };
  await insertSession(db, { ...session, tokenHash: hashOf(token), deviceId: null });
  return { token, session };
}

export async function resumeSession({ db, clock }: Platform, token: string): Promise<SessionRow> {
  const now = clock.now();
  const session = await findSessionByToken(db, hashOf(token));
  if (!session || session.expiresAt <= now) throw new Refusal('unauthenticated');
  const expiresAt = addMs(now, SESSION_TTL_MS);
  if (addMs(session.expiresAt, DAY_MS) > expiresAt) return session;
  await updateSession(db, session.id, { expiresAt });
  return { ...session, expiresAt };
}

export async function resumeFullSession(platform: Platform, token: string): Promise<Session> {
  const session = await resumeSession(platform, token);
  if (session.isRestricted) throw new Refusal('session_restricted');
  return session;
}

export async function getSession(db: Db, id: string): Promise<SessionRow> {
  const session = await findSession(db, id);
  if (!session) throw new Refusal('unauthenticated');
  return session;
}

/**
 * Runs a change of access under the lock that approvals take, with the session as it is by then.
 * So a member's changes and payments happen one after another, and a revoked session does nothing.
 */
export const asSession = <Result>(
  { db }: Platform,
  { id, userId }: Session,
  work: (tx: Db, session: SessionRow) => Promise<Result>,
): Promise<Result> =>
  transact(db, async (tx) => {
    await lockWallet(tx, userId);
    return work(tx, await getSession(tx, id));
  });

export const bindSession = (db: Db, id: string, deviceId: string): Promise<void> =>
  updateSession(db, id, { deviceId, isRestricted: false });

export const letSessionEnrol = (db: Db, id: string): Promise<void> =>
  updateSession(db, id, { canEnrol: true });

/** Ends the chosen sessions of a member, and closes their sockets on every server. */
export async function endSessions(
  { realtime }: Platform,
  db: Db,
  userId: string,
  isChosen: (session: SessionRow) => boolean,
): Promise<void> {
  const ids = (await listSessions(db, userId)).filter(isChosen).map(({ id }) => id);
  if (ids.length === 0) return;
  await deleteSessions(db, userId, ids);
  realtime.signOut(db, userId, ids);
}

export const signOut = (platform: Platform, { id, userId }: Session): Promise<void> =>
  endSessions(platform, platform.db, userId, (session) => session.id === id);
