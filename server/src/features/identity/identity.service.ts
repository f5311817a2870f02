import {
  Refusal,
  type IdentityDetails,
  type IdentityPhoto,
  type IdentityState,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { lockWallet } from '../../ledger/balances';
import type { Db } from '../../platform/db';
import { getMember, type Member } from '../../platform/members';
import type { Platform, Session } from '../../platform/platform';
import { asSession, endSessions, getSession, letSessionEnrol } from '../auth/sessions.service';
import { throttle } from '../auth/throttle.service';
import { markVerified } from '../profile/handles.service';
import { updateMember } from '../profile/members.repository';
import { rejectedNotice, SANDBOX_REASON, TRY_AGAIN_LINK, VERIFIED } from './identity.notices';
import {
  decidePendingCheck,
  findCheck,
  findFirstVerifiedCheck,
  findLatestSignUpCheck,
  findSealedPhoto,
  insertCheck,
} from './identity.repository';
import type { CheckRow } from './identity.tables';

export type Submission = IdentityDetails & Record<IdentityPhoto, Buffer>;

export interface Verdict {
  isApproved: boolean;
  /** The member reads it if they are rejected. */
  reason: string;
}

const sealPurpose = (checkId: string, which: IdentityPhoto): string => `${which} ${checkId}`;

export async function fileCheck(
  { clock, secrets }: Platform,
  tx: Db,
  check: Pick<CheckRow, 'id' | 'userId' | 'purpose'>,
  { legalName, birthDate, idPhoto, selfie }: Submission,
): Promise<void> {
  await insertCheck(
    tx,
    { ...check, legalName, birthDate, status: 'pending', createdAt: clock.now() },
    {
      idPhoto: secrets.seal(sealPurpose(check.id, 'idPhoto'), idPhoto),
      selfie: secrets.seal(sealPurpose(check.id, 'selfie'), selfie),
    },
  );
}

export async function closeCheck(
  { clock }: Platform,
  tx: Db,
  which: Pick<CheckRow, 'id' | 'purpose'>,
  { isApproved, reason }: Verdict,
): Promise<CheckRow> {
  const check = await decidePendingCheck(tx, which, {
    status: isApproved ? 'verified' : 'rejected',
    reason: isApproved ? null : reason,
    decidedAt: clock.now(),
  });
  if (!check) throw new Refusal('review_closed');
  return check;
}

/** Whether the member has yet to send a check, or was rejected and may send another. */
export async function isIdentityWanted(db: Db, { id, kycStatus }: Member): Promise<boolean> {
  if (kycStatus !== 'pending') return kycStatus === 'rejected';
  return (await findLatestSignUpCheck(db, id)) === undefined;
}

async function settleSignUp(
  platform: Platform,
  tx: Db,
  id: string,
  verdict: Verdict,
): Promise<string> {
  const { userId, legalName } = await closeCheck(platform, tx, { id, purpose: 'signUp' }, verdict);
  await lockWallet(tx, userId);
  const member = await getMember(tx, userId);
  if (member.deletedAt || member.kycStatus === 'verified') throw new Refusal('review_closed');
  if (verdict.isApproved) await markVerified(tx, userId, legalName);
  else await updateMember(tx, userId, { kycStatus: 'rejected' });
  platform.realtime.changed(tx, userId, 'me');
  return userId;
}

/** An operator's decision on a sign-up, which the member hears of in the chat. */
export async function decideIdentity(
  platform: Platform,
  tx: Db,
  id: string,
  verdict: Verdict,
): Promise<void> {
  const userId = await settleSignUp(platform, tx, id, verdict);
  const notice = verdict.isApproved
    ? { phrase: VERIFIED }
    : { phrase: rejectedNotice(verdict.reason), link: TRY_AGAIN_LINK };
  await platform.events.emit(tx, 'announce', { userId, ...notice });
}

export async function submitIdentity(
  platform: Platform,
  session: Session,
  submission: Submission,
): Promise<void> {
  const { config, events } = platform;
  const { sandboxStatus = config.SANDBOX_IDENTITY } = submission;
  const status = config.APP_MODE === 'sandbox' ? sandboxStatus : 'pending';
  await throttle(platform, 'identityCheck', session.userId);

  await asSession(platform, session, async (tx, { userId }) => {
    const member = await getMember(tx, userId);
    if (!(await isIdentityWanted(tx, member))) throw new Refusal('identity_already_submitted');
    const id = uuid();
    await fileCheck(platform, tx, { id, userId, purpose: 'signUp' }, submission);
    await updateMember(tx, userId, { kycStatus: 'pending' });
    // The right to enrol passes to this session alone: an earlier check may have been a stranger's.
    await endSessions(platform, tx, userId, (other) => !other.deviceId && other.id !== session.id);
    await letSessionEnrol(tx, session.id);

    if (status === 'pending') {
      await events.emit(tx, 'case.opened', {
        kind: 'identity',
        refId: id,
        userId,
        reason: 'signUp',
      });
    } else {
      const reason = SANDBOX_REASON[member.language];
      await settleSignUp(platform, tx, id, { isApproved: status === 'verified', reason });
    }
  });
}

/** A session that began a sign-up again is not shown the rejected check of whoever came before. */
export async function describeIdentity({ db }: Platform, session: Session): Promise<IdentityState> {
  const { userId, deviceId, canEnrol } = await getSession(db, session.id);
  const check = deviceId || canEnrol ? await findLatestSignUpCheck(db, userId) : undefined;
  if (!check) return { check: null };
  const { status, legalName, birthDate, reason, createdAt } = check;
  return { check: { status, legalName, birthDate, reason, createdAt: createdAt.toISOString() } };
}

/** Takes a sign-up check that is still waiting off the operators' queue. */
export async function withdrawSignUp({ events }: Platform, tx: Db, userId: string): Promise<void> {
  const check = await findLatestSignUpCheck(tx, userId);
  if (check?.status !== 'pending') return;
  await events.emit(tx, 'case.withdrawn', { kind: 'identity', refId: check.id });
}

/** An account that was never verified takes the identity that the operator accepted for recovery. */
export async function adoptRecoveredIdentity(
  platform: Platform,
  tx: Db,
  id: string,
): Promise<void> {
  const { check } = await getIdentityCheck(tx, id);
  if ((await getMember(tx, check.userId)).kycStatus === 'verified') return;
  await withdrawSignUp(platform, tx, check.userId);
  await markVerified(tx, check.userId, check.legalName);
}

/** For a recovery, `first` is the check that the operator matches it against. */
export async function getIdentityCheck(
  db: Db,
  id: string,
): Promise<{ check: CheckRow; first: CheckRow | null }> {
  const check = await findCheck(db, id);
  if (!check) throw new Refusal('not_found');
  if (check.purpose === 'signUp') return { check, first: null };
  const verified = await findFirstVerifiedCheck(db, check.userId);
  const first = verified?.id === id ? undefined : verified;
  return { check, first: first ?? (await findLatestSignUpCheck(db, check.userId)) ?? null };
}

/** A JPEG, for compliance operators only. */
export async function readIdentityPhoto(
  { db, secrets }: Platform,
  checkId: string,
  which: IdentityPhoto,
): Promise<Buffer> {
  const sealed = await findSealedPhoto(db, checkId, which);
  if (!sealed) throw new Refusal('not_found');
  return secrets.open(sealPurpose(checkId.toLowerCase(), which), sealed);
}
