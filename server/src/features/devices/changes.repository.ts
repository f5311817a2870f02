import { and, asc, desc, eq, inArray, lte } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { deviceChanges, type ChangeRow, type NewChange } from './devices.tables';

export const insertChange = async (db: Db, change: NewChange): Promise<ChangeRow> =>
  only(await db.insert(deviceChanges).values(change).returning());

export const updateChange = async (
  db: Db,
  id: string,
  edit: Partial<NewChange>,
): Promise<ChangeRow> =>
  only(await db.update(deviceChanges).set(edit).where(eq(deviceChanges.id, id)).returning());

export async function findChange(db: Db, id: string): Promise<ChangeRow | undefined> {
  const [change] = await db.select().from(deviceChanges).where(eq(deviceChanges.id, id));
  return change;
}

export const listOpenChanges = (db: Db, userId: string): Promise<ChangeRow[]> =>
  db
    .select()
    .from(deviceChanges)
    .where(
      and(
        eq(deviceChanges.userId, userId),
        inArray(deviceChanges.status, ['awaitingCode', 'inReview', 'waiting']),
      ),
    )
    .orderBy(asc(deviceChanges.seq));

export async function findLatestRequest(db: Db, sessionId: string): Promise<ChangeRow | undefined> {
  const [change] = await db
    .select()
    .from(deviceChanges)
    .where(eq(deviceChanges.sessionId, sessionId))
    .orderBy(desc(deviceChanges.seq))
    .limit(1);
  return change;
}

export const findDueChanges = (db: Db, now: Date, limit: number): Promise<ChangeRow[]> =>
  db
    .select()
    .from(deviceChanges)
    .where(and(eq(deviceChanges.status, 'waiting'), lte(deviceChanges.effectiveAt, now)))
    .orderBy(asc(deviceChanges.effectiveAt), asc(deviceChanges.seq))
    .limit(limit);
