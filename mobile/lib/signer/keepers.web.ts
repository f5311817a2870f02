import { browserPasscode } from './browserPasscode';
import type { Keepers } from './types';
import { webauthn } from './webauthn';

export const keepers: Keepers = { face: webauthn, passcode: browserPasscode };

export const UNSUPPORTED_REASON = 'insecure_browser';
