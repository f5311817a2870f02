import { and, asc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { deviceKeys, type DeviceKey } from '../../platform/members.tables';

export const isLive = (key: DeviceKey): boolean => key.revokedAt === null;

/** Every key that the member ever had, oldest first. */
export const listKeys = (db: Db, userId: string): Promise<DeviceKey[]> =>
  db
    .select()
    .from(deviceKeys)
    .where(eq(deviceKeys.userId, userId))
    .orderBy(asc(deviceKeys.createdAt));

export async function findKey(db: Db, id: string): Promise<DeviceKey | undefined> {
  const [key] = await db.select().from(deviceKeys).where(eq(deviceKeys.id, id));
  return key;
}

/** An id that is taken stays with its first key. */
export async function insertKeys(db: Db, keys: (typeof deviceKeys.$inferInsert)[]): Promise<void> {
  await db.insert(deviceKeys).values(keys).onConflictDoNothing();
}

export async function revokeKeys(db: Db, keys: DeviceKey[], revokedAt: Date): Promise<void> {
  const ids = keys.map(({ id }) => id);
  await db
    .update(deviceKeys)
    .set({ revokedAt })
    .where(and(inArray(deviceKeys.id, ids), isNull(deviceKeys.revokedAt)));
}

/** Returns the number of this try. */
export async function countPasscodeTry(db: Db, id: string): Promise<number> {
  const counted = await db
    .update(deviceKeys)
    .set({ tries: sql`${deviceKeys.tries} + 1` })
    .where(eq(deviceKeys.id, id))
    .returning({ tries: deviceKeys.tries });
  return only(counted).tries;
}

export async function clearPasscodeTries(db: Db, id: string): Promise<void> {
  await db.update(deviceKeys).set({ tries: 0 }).where(eq(deviceKeys.id, id));
}
