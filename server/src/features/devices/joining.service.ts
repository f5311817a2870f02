import {
  DEVICE_CODE_DIGITS,
  MINUTE_MS,
  Refusal,
  type AskingDevice,
  type NewDevice,
  type Outcome,
  type SessionState,
  type Signed,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import type { Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import type { Db } from '../../platform/db';
import type { Platform, Session } from '../../platform/platform';
import { whenSigned } from '../auth/challenges.service';
import { randomDigits } from '../auth/digits';
import { asSession } from '../auth/sessions.service';
import { throttle } from '../auth/throttle.service';
import { findLatestRequest, insertChange, listOpenChanges } from './changes.repository';
import { carryOutChange, viewChange } from './changes.service';
import { listLiveDevices } from './devices.repository';
import type { ChangeRow } from './devices.tables';
import { draftKey } from './drafts.service';
import { isLive, listKeys } from './keys.repository';
import { cancelChanges } from './revoking.service';

const CODE_TTL_MS = 10 * MINUTE_MS;
const MOST_DEVICES = 10;

export interface JoinRequest extends NewDevice {
  pageOrigin: string | undefined;
}

const hasLapsed = ({ clock }: Platform, { status, createdAt }: ChangeRow): boolean =>
  status === 'awaitingCode' && addMs(createdAt, CODE_TTL_MS) <= clock.now();

/** Files a session's one request to be let in, replacing any earlier one, and then runs `andThen`. */
export async function fileRequest(
  platform: Platform,
  session: Session,
  { device, keys, pageOrigin }: JoinRequest,
  opening: Pick<ChangeRow, 'kind' | 'status' | 'code'>,
  andThen?: (tx: Db, change: ChangeRow) => Promise<void>,
): Promise<void> {
  await throttle(platform, 'joinRequest', session.id);
  const drafts = await Promise.all(keys.map((key) => draftKey(platform, key, pageOrigin)));
  await asSession(platform, session, async (tx, { id: sessionId, userId, deviceId }) => {
    if ((await listKeys(tx, userId)).some((key) => isLive(key) && key.deviceId === deviceId)) {
      throw new Refusal('device_already_enrolled');
    }
    const isReplaced = (old: ChangeRow): boolean =>
      old.sessionId === sessionId || hasLapsed(platform, old);
    await cancelChanges(platform, tx, userId, isReplaced);
    const change = await insertChange(tx, {
      ...opening,
      id: uuid(),
      userId,
      sessionId,
      deviceId: uuid(),
      deviceName: device.name,
      platform: device.platform,
      keys: drafts,
      createdAt: platform.clock.now(),
    });
    await andThen?.(tx, change);
  });
}

/** The new device then shows a code, which its owner types on an old one. */
export function askToJoin(
  platform: Platform,
  session: Session,
  request: JoinRequest,
): Promise<void> {
  const code = randomDigits(DEVICE_CODE_DIGITS);
  return fileRequest(platform, session, request, {
    kind: 'addDevice',
    status: 'awaitingCode',
    code,
  });
}

export async function ownRequestOf(
  platform: Platform,
  session: Session,
): Promise<SessionState['request']> {
  const change = await findLatestRequest(platform.db, session.id);
  if (!change || change.status === 'applied' || hasLapsed(platform, change)) return null;
  return { ...viewChange(change), code: change.code, reason: change.reason };
}

async function getAsking(
  platform: Platform,
  db: Db,
  userId: string,
  isChosen: (change: ChangeRow) => boolean,
): Promise<ChangeRow> {
  const change = (await listOpenChanges(db, userId)).find(
    (open) => open.status === 'awaitingCode' && !hasLapsed(platform, open) && isChosen(open),
  );
  if (!change) throw new Refusal('device_code_unknown');
  return change;
}

const publicKeysOf = ({ keys }: ChangeRow): string[] => keys.map((key) => key.publicKey);

export async function findAskingDevice(
  platform: Platform,
  { id, userId }: Session,
  code: string,
): Promise<AskingDevice> {
  await throttle(platform, 'deviceCode', id);
  const change = await getAsking(platform, platform.db, userId, (open) => open.code === code);
  return {
    changeId: change.id,
    name: change.deviceName,
    platform: change.platform,
    publicKeys: publicKeysOf(change),
  };
}

export async function approveDevice(
  deps: Deps,
  session: Session,
  changeId: string,
  signed: Signed,
): Promise<Outcome> {
  const read = (db: Db): Promise<ChangeRow> =>
    getAsking(deps, db, session.userId, ({ id }) => id === changeId);
  const publicKeys = publicKeysOf(await read(deps.db));
  const intent = { purpose: 'addDevice', changeId, publicKeys } as const;
  return whenSigned(deps, session, { ...signed, intent }, async (tx, signer) => {
    const devices = await listLiveDevices(tx, session.userId);
    if (devices.length >= MOST_DEVICES) throw new Refusal('too_many_devices');
    return carryOutChange(deps, tx, await read(tx), signer);
  });
}
