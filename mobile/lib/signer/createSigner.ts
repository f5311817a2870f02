import { canonicalForm, MINUTE_MS, Refusal, type Proof } from '@ama/contract';
import { randomUUID } from 'expo-crypto';
import type { Attempt, Keeper, Keepers, KeyRole, Signer } from './types';

const FACE_TRIES = 3;
// Long enough to retype a wrong passcode, or to approve again after a quote is refreshed.
const FALLBACK_MS = 2 * MINUTE_MS;
const ROLES: KeyRole[] = ['face', 'passcode'];

async function findHeld(keeper: Keeper, keyIds: string[]): Promise<string | undefined> {
  const held = await Promise.all(keyIds.map((keyId) => keeper.holds(keyId)));
  return keyIds.find((_, index) => held[index]);
}

async function rolesWhere(isTrue: (role: KeyRole) => Promise<boolean>): Promise<KeyRole[]> {
  const answers = await Promise.all(ROLES.map(isTrue));
  return ROLES.filter((_, index) => answers[index]);
}

function proofFrom(attempt: Attempt): Proof | null {
  if (attempt.outcome === 'signed') return attempt.proof;
  if (attempt.outcome === 'cancelled') return null;
  throw new Refusal(attempt.outcome === 'failed' ? 'face_not_recognised' : 'no_device_key');
}

/** Face first; the passcode after three failed prompts, or when the face key cannot be used. */
export function createSigner(keepers: Keepers): Signer {
  let failures = 0;
  let fallbackUntilMs = 0;

  function needsFallback({ outcome }: Attempt): boolean {
    if (outcome === 'signed') failures = 0;
    if (outcome !== 'failed') return outcome === 'unavailable';
    failures = (failures + 1) % FACE_TRIES;
    if (failures === 0) fallbackUntilMs = Date.now() + FALLBACK_MS;
    return failures === 0;
  }

  return {
    supportedRoles: () => rolesWhere((role) => keepers[role].isSupported()),

    heldRoles: (keyIds) => rolesWhere(async (role) => !!(await findHeld(keepers[role], keyIds))),

    async createKey(role) {
      const id = randomUUID();
      const key = await keepers[role].create(id);
      return key && { id, method: keepers[role].method, ...key };
    },

    async sign({ payload, reason, keyIds }) {
      const message = new TextEncoder().encode(canonicalForm(payload));
      const faceId = await findHeld(keepers.face, keyIds);
      const passcodeId = await findHeld(keepers.passcode, keyIds);
      if (faceId && (!passcodeId || Date.now() >= fallbackUntilMs)) {
        const attempt = await keepers.face.sign(faceId, message, reason);
        if (!needsFallback(attempt) || !passcodeId) return proofFrom(attempt);
      }
      if (!passcodeId) throw new Refusal('no_device_key');
      return proofFrom(await keepers.passcode.sign(passcodeId, message, reason));
    },

    async forget(keyIds) {
      await Promise.all(ROLES.flatMap((role) => keyIds.map((id) => keepers[role].forget(id))));
    },
  };
}
