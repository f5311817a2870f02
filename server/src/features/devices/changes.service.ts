import {
  DEVICE_WAIT_MS,
  isFaceMethod,
  type ChangeKind,
  type DeviceChange,
  type Outcome,
} from '@ama/contract';
import { withdrawCards, type Deps } from '../../cards';
import { lockWallet } from '../../ledger/balances';
import { addMs } from '../../platform/clock';
import { transact, type Db } from '../../platform/db';
import type { DeviceKey } from '../../platform/members.tables';
import type { Platform } from '../../platform/platform';
import { bindSession } from '../auth/sessions.service';
import { adoptRecoveredIdentity } from '../identity/identity.service';
import { findChange, findDueChanges, updateChange } from './changes.repository';
import { insertDevice } from './devices.repository';
import type { ChangeRow } from './devices.tables';
import { unfreezeAfterRecovery } from './freeze.service';
import { insertKeys, isLive, listKeys, revokeKeys } from './keys.repository';
import { APPLIED, notify, waitingNotice } from './notices';
import { revokeAllAccess, revokeDevices, wouldLockOut } from './revoking.service';

const SWEEP_BATCH = 100;

export const viewChange = (change: ChangeRow): DeviceChange => ({
  id: change.id,
  kind: change.kind,
  status: change.status,
  deviceId: change.deviceId,
  deviceName: change.deviceName,
  effectiveAt: change.effectiveAt?.toISOString() ?? null,
  createdAt: change.createdAt.toISOString(),
});

/** A device has one key of each method, so a new one replaces the old. */
export async function addKeys(
  { clock }: Platform,
  tx: Db,
  { userId, deviceId, keys }: Pick<ChangeRow, 'userId' | 'deviceId' | 'keys'>,
): Promise<void> {
  const createdAt = clock.now();
  const replaced = (await listKeys(tx, userId)).filter(
    (old) => old.deviceId === deviceId && keys.some(({ method }) => method === old.method),
  );
  if (replaced.length > 0) await revokeKeys(tx, replaced, createdAt);
  await insertKeys(
    tx,
    keys.map((key) => ({ ...key, userId, deviceId, createdAt })),
  );
}

async function addDevice(deps: Deps, tx: Db, change: ChangeRow): Promise<void> {
  const { userId, deviceId: id, deviceName: name, platform, sessionId } = change;
  await insertDevice(tx, { id, userId, name, platform, createdAt: deps.clock.now() });
  await addKeys(deps, tx, change);
  if (sessionId) await bindSession(tx, sessionId, id);
}

async function recover(deps: Deps, tx: Db, change: ChangeRow): Promise<void> {
  const { id, userId } = change;
  // The asking session may belong to an old device that lost its key; this frees it from that one.
  if (change.sessionId) await bindSession(tx, change.sessionId, change.deviceId);
  await revokeAllAccess(deps, tx, userId, change.sessionId);
  await withdrawCards(deps, tx, userId);
  await unfreezeAfterRecovery(deps, tx, userId);
  await adoptRecoveredIdentity(deps, tx, id);
  await addDevice(deps, tx, change);
}

const EFFECTS: Record<ChangeKind, (deps: Deps, tx: Db, change: ChangeRow) => Promise<void>> = {
  addDevice,
  addKey: addKeys,
  revokeDevice: (deps, tx, { userId, deviceId }) => revokeDevices(deps, tx, userId, [deviceId]),
  recovery: recover,
};

async function applyChange(deps: Deps, tx: Db, change: ChangeRow): Promise<Outcome> {
  await updateChange(tx, change.id, { status: 'applied' });
  await EFFECTS[change.kind](deps, tx, change);
  await notify(deps, tx, change.userId, APPLIED[change.kind]);
  return { effectiveAt: null };
}

/** Gives every enrolled device 24 hours to hear of the change and cancel it. */
export async function startWait(platform: Platform, tx: Db, change: ChangeRow): Promise<Outcome> {
  const effectiveAt = addMs(platform.clock.now(), DEVICE_WAIT_MS);
  await updateChange(tx, change.id, { status: 'waiting', effectiveAt });
  await notify(platform, tx, change.userId, waitingNotice(change.kind, effectiveAt));
  return { effectiveAt: effectiveAt.toISOString() };
}

/** A passcode can be watched and a phone then snatched, so it yields to a face where there is one. */
export async function carryOutChange(
  deps: Deps,
  tx: Db,
  change: ChangeRow,
  signer: DeviceKey,
): Promise<Outcome> {
  await updateChange(tx, change.id, { signingDeviceId: signer.deviceId });
  const keys = await listKeys(tx, change.userId);
  const hasFaceKey = keys.some((key) => isLive(key) && isFaceMethod(key.method));
  const mustWait = hasFaceKey && !isFaceMethod(signer.method);
  return (mustWait ? startWait : applyChange)(deps, tx, change);
}

async function endWait(deps: Deps, tx: Db, { id, userId }: ChangeRow): Promise<void> {
  await lockWallet(tx, userId);
  const change = await findChange(tx, id);
  if (change?.status !== 'waiting') return;
  const wouldLeaveNone =
    change.kind === 'revokeDevice' && (await wouldLockOut(tx, userId, change.deviceId));
  if (wouldLeaveNone) await updateChange(tx, id, { status: 'cancelled' });
  else await applyChange(deps, tx, change);
}

export async function applyDueChanges(deps: Deps): Promise<void> {
  for (const change of await findDueChanges(deps.db, deps.clock.now(), SWEEP_BATCH)) {
    await transact(deps.db, (tx) => endWait(deps, tx, change)).catch((err: unknown) =>
      deps.log.error({ err, changeId: change.id }, 'device change not applied'),
    );
  }
}
