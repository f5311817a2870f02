import {
  MINUTE_MS,
  Refusal,
  type DeviceLabel,
  type DeviceList,
  type EnrolKey,
  type EnrolledKey,
  type Outcome,
  type Signed,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import type { Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import type { Db } from '../../platform/db';
import type { DeviceKey } from '../../platform/members.tables';
import type { Session } from '../../platform/platform';
import { whenSigned } from '../auth/challenges.service';
import { asSession, bindSession, endSessions, getSession } from '../auth/sessions.service';
import { insertChange, listOpenChanges } from './changes.repository';
import { addKeys, carryOutChange, viewChange } from './changes.service';
import { insertDevice, listLiveDevices } from './devices.repository';
import type { ChangeRow, KeyDraft } from './devices.tables';
import { draftKey } from './drafts.service';
import { isLive, listKeys } from './keys.repository';
import { cancelChanges, wouldLockOut } from './revoking.service';

/** After its first key, a session has this long to add the rest, lest a stolen token add one. */
const SET_UP_MS = 15 * MINUTE_MS;

export async function listDevices({ db }: Deps, { id, userId }: Session): Promise<DeviceList> {
  const { deviceId } = await getSession(db, id);
  const keys = (await listKeys(db, userId)).filter(isLive);
  const changes = await listOpenChanges(db, userId);
  return {
    devices: (await listLiveDevices(db, userId)).map((device) => ({
      id: device.id,
      name: device.name,
      platform: device.platform,
      methods: keys.filter((key) => key.deviceId === device.id).map((key) => key.method),
      isCurrent: device.id === deviceId,
      createdAt: device.createdAt.toISOString(),
    })),
    changes: changes.filter(({ status }) => status !== 'awaitingCode').map(viewChange),
  };
}

const enrolUnsigned = (
  deps: Deps,
  asking: Session,
  key: KeyDraft,
  label: DeviceLabel,
): Promise<Outcome> =>
  asSession(deps, asking, async (tx, session) => {
    const { userId } = session;
    const now = deps.clock.now();
    const isSettingUp = (await listKeys(tx, userId)).every(
      (old) =>
        isLive(old) &&
        old.deviceId === session.deviceId &&
        old.method !== key.method &&
        now < addMs(old.createdAt, SET_UP_MS),
    );
    if (!session.canEnrol || !isSettingUp) throw new Refusal('key_needs_signature');

    const deviceId = session.deviceId ?? uuid();
    if (!session.deviceId) {
      await insertDevice(tx, { ...label, id: deviceId, userId, createdAt: now });
      await bindSession(tx, session.id, deviceId);
      // From now on an SMS code is not enough, even one that was used a moment ago.
      await endSessions(deps, tx, userId, ({ id }) => id !== session.id);
    }
    await addKeys(deps, tx, { userId, deviceId, keys: [key] });
    return { effectiveAt: null };
  });

/** Changes a device that is already enrolled. It replaces a like change that is still waiting. */
async function changeDevice(
  deps: Deps,
  tx: Db,
  signer: DeviceKey,
  { kind, deviceId, keys }: Pick<ChangeRow, 'kind' | 'deviceId' | 'keys'>,
): Promise<Outcome> {
  const { userId } = signer;
  const devices = await listLiveDevices(tx, userId);
  const device = devices.find(({ id }) => id === deviceId);
  if (!device) throw new Refusal('not_found');
  if (kind === 'revokeDevice' && (await wouldLockOut(tx, userId, deviceId))) {
    throw new Refusal('last_device');
  }

  await cancelChanges(deps, tx, userId, (old) => old.kind === kind && old.deviceId === deviceId);
  const change = await insertChange(tx, {
    id: uuid(),
    userId,
    kind,
    status: 'waiting',
    deviceId,
    deviceName: device.name,
    platform: device.platform,
    keys,
    createdAt: deps.clock.now(),
  });
  return carryOutChange(deps, tx, change, signer);
}

export async function enrolKey(
  deps: Deps,
  session: Session,
  { device, signed, ...offered }: EnrolKey,
  pageOrigin: string | undefined,
): Promise<EnrolledKey> {
  const key = await draftKey(deps, offered, pageOrigin);
  const intent = { purpose: 'addKey', publicKey: key.publicKey, method: key.method } as const;
  const outcome = signed
    ? await whenSigned(deps, session, { ...signed, intent }, (tx, signer) =>
        changeDevice(deps, tx, signer, { kind: 'addKey', deviceId: signer.deviceId, keys: [key] }),
      )
    : await enrolUnsigned(deps, session, key, device);
  return { keyId: key.id, ...outcome };
}

export function revokeDevice(
  deps: Deps,
  session: Session,
  deviceId: string,
  signed: Signed,
): Promise<Outcome> {
  const intent = { purpose: 'revokeDevice', deviceId } as const;
  return whenSigned(deps, session, { ...signed, intent }, (tx, signer) =>
    changeDevice(deps, tx, signer, { kind: 'revokeDevice', deviceId, keys: [] }),
  );
}

/** Signed, or a thief holding an unlocked phone could block its owner's recovery for ever. */
export function cancelChange(
  deps: Deps,
  session: Session,
  changeId: string,
  signed: Signed,
): Promise<void> {
  const intent = { purpose: 'cancelChange', changeId } as const;
  return whenSigned(deps, session, { ...signed, intent }, async (tx) => {
    const count = await cancelChanges(deps, tx, session.userId, ({ id }) => id === changeId);
    if (count === 0) throw new Refusal('change_not_pending');
  });
}
