import { scrypt } from 'node:crypto';
import { isSameSecret, type Secrets } from '../../platform/secrets';

/**
 * scrypt's N, r and p: OWASP's setting of 32 MiB. glibc gives a block of that size back to the
 * system, where each thread would keep a smaller one for good.
 */
const COST = '32768,8,3';
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;
const HASH_BYTES = 32;

/**
 * Salted by the key's id and keyed by the server's secret, so a stolen table cannot be searched.
 * The result begins with its cost, by which it is later checked.
 */
export function hashPasscode(
  secrets: Secrets,
  keyId: string,
  passcode: string,
  cost = COST,
): Promise<string> {
  const [N, r, p] = cost.split(',').map(Number);
  const keyed = secrets.stamp('passcode', passcode.normalize('NFKC'));
  return new Promise((resolve, reject) => {
    scrypt(keyed, keyId, HASH_BYTES, { N, r, p, maxmem: MAX_MEMORY_BYTES }, (error, hash) =>
      error ? reject(error) : resolve(`${cost}:${hash.toString('base64url')}`),
    );
  });
}

/** Takes as long with no stored hash, so that the time does not tell whether there is one. */
export async function passcodeMatches(
  secrets: Secrets,
  keyId: string,
  passcode: string,
  stored?: string | null,
): Promise<boolean> {
  const hash = await hashPasscode(secrets, keyId, passcode, stored?.split(':')[0]);
  return isSameSecret(hash, stored ?? '');
}
