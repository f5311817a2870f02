import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { memo } from '../../platform/memo';
import { sessions, type SessionRow } from './auth.tables';

const sessionByToken = memo((db: Db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token'),
);

export async function findSessionByToken(
  db: Db,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  const [session] = await sessionByToken(db).execute({ tokenHash });
  return session;
}

export async function findSession(db: Db, id: string): Promise<SessionRow | undefined> {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, id));
  return session;
}

export const listSessions = (db: Db, userId: string): Promise<SessionRow[]> =>
  db.select().from(sessions).where(eq(sessions.userId, userId));

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function updateSession(
  db: Db,
  id: string,
  change: Partial<SessionRow>,
): Promise<void> {
  await db.update(sessions).set(change).where(eq(sessions.id, id));
}

export async function deleteSessions(db: Db, userId: string, ids: string[]): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), inArray(sessions.id, ids)));
}

export async function deleteExpiredSessions(db: Db, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
