import { canonicalForm } from '@ama/contract';
import { generateKeyPairSync, sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { newKeyPair, signPayload } from '../../../test/client';
import { sha256 } from '../../platform/secrets';
import { isP256Key, signatureMatches } from './signatures';

const { publicKey, privateKey } = newKeyPair();
const payload = { totalUsd: '50.13', counterparty: { name: 'Ána' } };
const keyId = 'any';

it('takes only P-256 keys', () => {
  const spki = { type: 'spki', format: 'der' } as const;
  const others = [
    generateKeyPairSync('ec', { namedCurve: 'secp256k1' }),
    generateKeyPairSync('ed25519'),
  ].map((pair) => pair.publicKey.export(spki).toString('base64url'));
  expect([publicKey, ...others, 'AAAA', ''].map(isP256Key)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

describe('a plain signature', () => {
  const key = { method: 'biometric', publicKey, origin: null } as const;
  const proof = { keyId, signature: signPayload(privateKey, payload) };

  it('covers the payload in any order of fields, and nothing else', () => {
    const reordered = { counterparty: { name: 'Ána' }, totalUsd: '50.13' };
    expect(signatureMatches(key, reordered, proof)).toBe(true);
    expect(signatureMatches(key, { ...payload, totalUsd: '50.14' }, proof)).toBe(false);
  });

  it.each(['', 'AAAA', 'MAA'])('is not matched by the bytes "%s"', (signature) => {
    expect(signatureMatches(key, payload, { keyId, signature })).toBe(false);
  });
});

describe('a WebAuthn assertion', () => {
  const origin = 'https://wallet.example';
  const key = { method: 'webauthn', publicKey, origin } as const;
  const challengeFor = (signed: object) => sha256(canonicalForm(signed)).toString('base64url');

  function assertion({ host = 'wallet.example', flags = 0b101, ...clientData } = {}) {
    const told = { type: 'webauthn.get', challenge: challengeFor(payload), origin, ...clientData };
    const json = Buffer.from(JSON.stringify(told));
    const data = Buffer.concat([sha256(host), Buffer.from([flags, 0, 0, 0, 1])]);
    const signature = sign('sha256', Buffer.concat([data, sha256(json)]), privateKey);
    const webauthn = {
      authenticatorData: data.toString('base64url'),
      clientDataJSON: json.toString('base64url'),
    };
    return { keyId, signature: signature.toString('base64url'), webauthn };
  }

  it('counts when its challenge is the hash of the payload', () => {
    expect(signatureMatches(key, payload, assertion())).toBe(true);
  });

  it.each([
    ['other terms', { challenge: challengeFor({ totalUsd: '1' }) }],
    ['a touch with no face', { flags: 0b001 }],
    ['another page', { origin: 'https://wallet.example:8443' }],
    ['another host', { host: 'example' }],
    ['a frame in another site', { crossOrigin: true }],
    ['a registration', { type: 'webauthn.create' }],
  ])('does not count for %s', (_, change) => {
    expect(signatureMatches(key, payload, assertion(change))).toBe(false);
  });

  it('cannot be replaced by a plain signature, or by data that is not JSON', () => {
    const plain = { keyId, signature: signPayload(privateKey, payload) };
    const webauthn = { authenticatorData: '', clientDataJSON: 'AAAA' };
    expect(signatureMatches(key, payload, plain)).toBe(false);
    expect(signatureMatches(key, payload, { ...plain, webauthn })).toBe(false);
  });
});
