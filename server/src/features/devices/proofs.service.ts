import { PASSCODE_TRIES, Refusal, type Proof } from '@ama/contract';
import { lockWallet } from '../../ledger/balances';
import { transact, type Db } from '../../platform/db';
import type { DeviceKey } from '../../platform/members.tables';
import type { Platform } from '../../platform/platform';
import { clearPasscodeTries, countPasscodeTry, findKey, revokeKeys } from './keys.repository';
import { notify, PASSCODE_REVOKED } from './notices';
import { passcodeMatches } from './passcodes';
import { signatureMatches } from './signatures';

export { signatureMatches };

export async function getLiveKey(db: Db, userId: string, keyId: string): Promise<DeviceKey> {
  const key = await findKey(db, keyId);
  if (key?.userId !== userId || key.revokedAt) throw new Refusal('invalid_proof');
  return key;
}

async function checkPasscode(platform: Platform, key: DeviceKey, passcode: string): Promise<void> {
  const { db, clock, secrets } = platform;
  // Counted before it is judged, so that simultaneous guesses get no extra tries.
  const triesLeft = PASSCODE_TRIES - (await countPasscodeTry(db, key.id));
  if (triesLeft < 0) throw new Refusal('too_many_attempts');
  const isRight = await passcodeMatches(secrets, key.id, passcode, key.passcodeHash);
  if (isRight) return clearPasscodeTries(db, key.id);
  if (triesLeft > 0) throw new Refusal('wrong_passcode', { triesLeft: String(triesLeft) });

  await transact(db, async (tx) => {
    await lockWallet(tx, key.userId);
    await revokeKeys(tx, [key], clock.now());
    await notify(platform, tx, key.userId, PASSCODE_REVOKED);
  });
  throw new Refusal('passcode_revoked');
}

/** Throws unless `key` signed `payload`. Only the key's holder can use up its passcode's tries. */
export async function checkProof(
  platform: Platform,
  key: DeviceKey,
  payload: object,
  proof: Proof,
): Promise<void> {
  if (!signatureMatches(key, payload, proof)) throw new Refusal('invalid_proof');
  if (key.method === 'browserPasscode') await checkPasscode(platform, key, proof.passcode ?? '');
}
