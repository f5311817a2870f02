import { DAY_MS, HOUR_MS, LIMITS, Refusal } from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { takeTry } from '../../platform/throttle';

const ALLOWANCES = {
  signInCode: { max: LIMITS.codesPerHour, windowMs: HOUR_MS },
  challenge: { max: 60, windowMs: HOUR_MS },
  identityCheck: { max: 10, windowMs: DAY_MS },
  joinRequest: { max: 10, windowMs: DAY_MS },
  deviceCode: { max: 10, windowMs: HOUR_MS },
};

export async function throttle(
  platform: Platform,
  action: keyof typeof ALLOWANCES,
  subject: string,
): Promise<void> {
  if (await takeTry(platform, `${action}:${subject}`, ALLOWANCES[action])) return;
  throw new Refusal(action === 'signInCode' ? 'too_many_codes' : 'too_many_attempts');
}
