import {
  canonicalForm,
  MINUTE_MS,
  Refusal,
  type Challenge,
  type Intent,
  type Signed,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { addMs } from '../../platform/clock';
import type { Db } from '../../platform/db';
import type { DeviceKey } from '../../platform/members.tables';
import type { Platform, Session } from '../../platform/platform';
import { checkProof, getLiveKey } from '../devices/proofs.service';
import type { ChallengeRow } from './auth.tables';
import { findUnspentChallenge, insertChallenge, spendChallenge } from './challenges.repository';
import { asSession, bindSession, type SessionRow } from './sessions.service';
import { throttle } from './throttle.service';

const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

const viewChallenge = ({ userId, nonce, expiresAt }: ChallengeRow): Challenge => ({
  userId,
  nonce,
  expiresAt: expiresAt.toISOString(),
});

export async function issueChallenge(
  platform: Platform,
  { id: sessionId, userId }: Session,
  intent: Intent,
): Promise<Challenge> {
  await throttle(platform, 'challenge', sessionId);
  const expiresAt = addMs(platform.clock.now(), CHALLENGE_TTL_MS);
  const challenge = { nonce: randomUUID(), userId, sessionId, intent, proof: null, expiresAt };
  await insertChallenge(platform.db, challenge);
  return viewChallenge(challenge);
}

/** Does `work` once, and only if a live key of the member's signed exactly this intent. */
export async function whenSigned<Result>(
  platform: Platform,
  session: Session,
  { intent, nonce, proof }: Signed & { intent: Intent },
  work: (tx: Db, key: DeviceKey, session: SessionRow) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = platform;
  const challenge = await findUnspentChallenge(db, session.id, nonce);
  const isCurrent = challenge && challenge.expiresAt > clock.now();
  if (!isCurrent || canonicalForm(challenge.intent) !== canonicalForm(intent)) {
    throw new Refusal('invalid_proof');
  }
  const { keyId, signature, webauthn } = proof;
  const payload = { ...intent, ...viewChallenge(challenge) };
  // Outside the transaction, so that a wrong passcode stays counted.
  await checkProof(platform, await getLiveKey(db, session.userId, keyId), payload, proof);

  return asSession(platform, session, async (tx, current) => {
    const key = await getLiveKey(tx, session.userId, keyId);
    const isFirstUse = await spendChallenge(tx, nonce, { keyId, signature, webauthn });
    if (!isFirstUse) throw new Refusal('invalid_proof');
    return work(tx, key, current);
  });
}

/** An enrolled device turns its restricted session into a full one, with no wait. */
export const confirmSession = (
  platform: Platform,
  session: Session,
  signed: Signed,
): Promise<void> =>
  whenSigned(platform, session, { ...signed, intent: { purpose: 'signIn' } }, (tx, key) =>
    bindSession(tx, session.id, key.deviceId),
  );
