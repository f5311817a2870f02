import { and, asc, eq, inArray, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { devices, type DeviceRow } from './devices.tables';

export const listLiveDevices = (db: Db, userId: string): Promise<DeviceRow[]> =>
  db
    .select()
    .from(devices)
    .where(and(eq(devices.userId, userId), isNull(devices.revokedAt)))
    .orderBy(asc(devices.createdAt), asc(devices.id));

export async function insertDevice(db: Db, device: typeof devices.$inferInsert): Promise<void> {
  await db.insert(devices).values(device);
}

export async function markDevicesRevoked(db: Db, ids: string[], revokedAt: Date): Promise<void> {
  await db.update(devices).set({ revokedAt }).where(inArray(devices.id, ids));
}
