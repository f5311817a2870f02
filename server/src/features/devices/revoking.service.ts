import type { Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { endSessions } from '../auth/sessions.service';
import { listOpenChanges, updateChange } from './changes.repository';
import { listLiveDevices, markDevicesRevoked } from './devices.repository';
import type { ChangeRow } from './devices.tables';
import { isLive, listKeys, revokeKeys } from './keys.repository';

/** Cancels the chosen changes of a member that are still open, and says how many there were. */
export async function cancelChanges(
  { events, realtime }: Platform,
  tx: Db,
  userId: string,
  isChosen: (change: ChangeRow) => boolean,
): Promise<number> {
  const chosen = (await listOpenChanges(tx, userId)).filter(isChosen);
  for (const { id, status } of chosen) {
    await updateChange(tx, id, { status: 'cancelled' });
    if (status === 'inReview') {
      await events.emit(tx, 'case.withdrawn', { kind: 'recovery', refId: id });
    }
  }
  if (chosen.length > 0) realtime.changed(tx, userId, 'devices');
  return chosen.length;
}

export const wouldLockOut = async (db: Db, userId: string, deviceId: string): Promise<boolean> =>
  !(await listKeys(db, userId)).some((key) => isLive(key) && key.deviceId !== deviceId);

/** A revoked device loses its keys, its sessions, and whatever change it had set going. */
export async function revokeDevices(
  platform: Platform,
  tx: Db,
  userId: string,
  deviceIds: string[],
): Promise<void> {
  const now = platform.clock.now();
  const isRevoked = (id: string | null): boolean => id !== null && deviceIds.includes(id);
  const keys = (await listKeys(tx, userId)).filter((key) => isRevoked(key.deviceId));
  await markDevicesRevoked(tx, deviceIds, now);
  await revokeKeys(tx, keys, now);
  await endSessions(platform, tx, userId, (session) => isRevoked(session.deviceId));
  await cancelChanges(
    platform,
    tx,
    userId,
    (change) => isRevoked(change.deviceId) || isRevoked(change.signingDeviceId),
  );
}

/** Leaves the account with no device, no pending change and no session but `keptSessionId`. */
export async function revokeAllAccess(
  platform: Platform,
  tx: Db,
  userId: string,
  keptSessionId: string | null,
): Promise<void> {
  const deviceIds = (await listLiveDevices(tx, userId)).map(({ id }) => id);
  await revokeDevices(platform, tx, userId, deviceIds);
  await cancelChanges(platform, tx, userId, () => true);
  await endSessions(platform, tx, userId, ({ id }) => id !== keptSessionId);
}
