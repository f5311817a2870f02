import { Secret, TOTP } from 'otpauth';

/** RFC 6238 with the defaults that every authenticator app takes: SHA-1, six digits, 30 seconds. */
export const authenticatorFor = (email: string, secret: Uint8Array): TOTP =>
  new TOTP({
    issuer: 'Ai Money Assistant',
    label: email,
    secret: new Secret({ buffer: Uint8Array.from(secret).buffer }),
  });

/** The time step that a code belongs to, allowing one step of drift either way; else null. */
export function stepOfCode(authenticator: TOTP, code: string, now: Date): number | null {
  if (!/^\d{6}$/.test(code)) return null;
  const timestamp = now.getTime();
  const drift = authenticator.validate({ token: code, timestamp, window: 1 });
  return drift === null ? null : authenticator.counter({ timestamp }) + drift;
}
