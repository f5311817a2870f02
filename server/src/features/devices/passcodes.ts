import { scrypt } from 'node:crypto';
import type { Secrets } from '../../platform/secrets';

/** One of OWASP's settings, chosen for its small memory: 16 MiB. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const HASH_BYTES = 32;

/** Salted by the key's id and keyed by the server's secret, so a stolen table cannot be searched. */
export function hashPasscode(secrets: Secrets, keyId: string, passcode: string): Promise<string> {
  const keyed = secrets.stamp('passcode', passcode.normalize('NFKC'));
  return new Promise((resolve, reject) => {
    scrypt(keyed, keyId, HASH_BYTES, COST, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('base64url')),
    );
  });
}
