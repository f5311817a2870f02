import { Refusal } from '@ama/contract';
import { isRunningInExpoGo } from 'expo';
import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { t } from 'i18next';
import { openKeychain } from './keychain';
import type { Attempt, Keeper, Keepers } from './types';

const faceKeys = openKeychain('biometric');
const passcodeKeys = openKeychain('passcode');

/** SecureStore gives one error code for every way that a prompt ends; only its text differs. */
function readPromptError(error: unknown): Attempt {
  const text = String(error);
  if (/lockout|hardware|no biometrics/i.test(text)) return { outcome: 'unavailable' };
  return { outcome: /cancel/i.test(text) ? 'cancelled' : 'failed' };
}

const face: Keeper = {
  ...faceKeys,
  method: 'biometric',
  isSupported: async () => !isRunningInExpoGo() && canUseBiometricAuthentication(),

  // Android prompts on writing too.
  create: (keyId) => faceKeys.create(keyId, t('signer.setUpFace')).catch(() => null),

  async sign(keyId, message, reason) {
    // iOS reports a lockout here, and not by the prompt's error.
    if (!canUseBiometricAuthentication()) return { outcome: 'unavailable' };
    return faceKeys.sign(keyId, message, reason).catch(readPromptError);
  },
};

const hasScreenLock = async (): Promise<boolean> =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

async function unlock(promptMessage: string): Promise<boolean> {
  if (!(await hasScreenLock())) throw new Refusal('no_screen_lock');
  const result = await LocalAuthentication.authenticateAsync({ promptMessage });
  if (result.success || result.error.endsWith('_cancel')) return result.success;
  throw new Refusal('invalid_proof');
}

const passcode: Keeper = {
  ...passcodeKeys,
  method: 'passcode',
  isSupported: hasScreenLock,

  async create(keyId) {
    const prompt = t('signer.setUpPasscode');
    return (await unlock(prompt)) ? passcodeKeys.create(keyId, prompt) : null;
  },

  sign: async (keyId, message, reason) =>
    (await unlock(reason)) ? passcodeKeys.sign(keyId, message, reason) : { outcome: 'cancelled' },
};

export const keepers: Keepers = { face, passcode };

/** Why a device with no supported role cannot approve. */
export const UNSUPPORTED_REASON = 'no_screen_lock';
