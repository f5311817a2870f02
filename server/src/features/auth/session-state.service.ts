import type { SessionState, SessionStep } from '@ama/contract';
import type { Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import type { DeviceKey } from '../../platform/members.tables';
import type { Platform, Session } from '../../platform/platform';
import { ownRequestOf } from '../devices/joining.service';
import { isLive, listKeys } from '../devices/keys.repository';
import { isIdentityWanted } from '../identity/identity.service';
import { getSession, type SessionRow } from './sessions.service';

async function stepOf(db: Db, session: SessionRow, keys: DeviceKey[]): Promise<SessionStep> {
  if (keys.some((key) => isLive(key) && key.deviceId === session.deviceId)) return 'ready';
  if (keys.length > 0 || session.isRestricted) return 'confirm';
  const member = await getMember(db, session.userId);
  if (member.city === '') return 'residence';
  if (await isIdentityWanted(db, member)) return 'identity';
  return session.canEnrol ? 'approval' : 'confirm';
}

export async function describeSession(
  platform: Platform,
  { id, userId }: Session,
): Promise<SessionState> {
  const session = await getSession(platform.db, id);
  const keys = await listKeys(platform.db, userId);
  const step = await stepOf(platform.db, session, keys);
  return {
    userId,
    step,
    keyIds: keys.filter(isLive).map((key) => key.id),
    request: step === 'confirm' ? await ownRequestOf(platform, session) : null,
  };
}
