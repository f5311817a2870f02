import { canonicalForm, type Proof } from '@ama/contract';
import { p256 } from '@noble/curves/nist.js';
import { createPrivateKey, randomBytes } from 'node:crypto';
import { keyPairOf, TestMember, type DemoOptions } from '../server/test/client';

export interface Signer {
  member: TestMember;
  sign(payload: object): Proof;
}

const encode = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64url');

/** A member whose key and signatures (RFC 6979) are the same in every run, as OpenSSL's are not. */
export async function createSigner(url: string, person: DemoOptions): Promise<Signer> {
  const secret = p256.utils.randomSecretKey(randomBytes(48));
  const point = p256.getPublicKey(secret, false);
  const [d, x, y] = [secret, point.subarray(1, 33), point.subarray(33)].map(encode);
  const key = createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
  const member = await TestMember.create(url, person, keyPairOf(key));
  return {
    member,
    sign: (payload) => ({
      keyId: member.key.keyId,
      signature: encode(p256.sign(Buffer.from(canonicalForm(payload)), secret, { format: 'der' })),
    }),
  };
}
