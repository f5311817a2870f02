import { DAY_MS, MINUTE_MS, type EnrolledKey } from '@ama/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { approveWith, cardToAna, payWith, phoneOwner } from '../../../test/devices';
import { Handset, identityForm, newKey, type HeldKey } from '../../../test/handset';
import { startWorld } from '../../../test/world';
import { findCard } from '../../cards';
import { findKey } from './keys.repository';

const world = await startWorld();
afterAll(() => world.close());

const enrol = (handset: Handset, key: HeldKey, extra = {}) =>
  handset.outcome('POST', '/devices/keys', { ...key.offered, ...extra });

const signAdding = (handset: Handset, signer: HeldKey, { offered }: HeldKey) =>
  handset.sign(signer, { purpose: 'addKey', publicKey: offered.publicKey, method: offered.method });

describe('enrolling without a signature', () => {
  it('works once for each method, even when tried at once', async () => {
    const handset = await Handset.demo(world.url, '0');
    const answers = await Promise.all([1, 2, 3].map(() => enrol(handset, newKey('biometric'))));
    expect(answers.sort()).toEqual(['key_needs_signature', 'key_needs_signature', 'ok']);
    expect(await enrol(handset, newKey('passcode'))).toBe('ok');
  });

  it('ends soon after the first key, so a stolen token cannot add a method later', async () => {
    const { owner } = await phoneOwner(world);
    await world.sandbox.clock.advance(15 * MINUTE_MS);
    expect(await enrol(owner, newKey('webauthn'))).toBe('key_needs_signature');
  });

  it('is only for the session that submitted the identity', async () => {
    const first = await Handset.signIn(world.url);
    expect(await enrol(first, newKey('biometric'))).toBe('key_needs_signature');
    await first.ok('POST', '/identity', await identityForm());
    const second = await Handset.signIn(world.url, first.phone);
    expect(await enrol(second, newKey('biometric'))).toBe('session_restricted');

    expect(await enrol(first, newKey('biometric'))).toBe('ok');
    expect(await second.outcome('GET', '/me')).toBe('unauthenticated');
  });

  it('refuses a key that is not one, or whose id is taken', async () => {
    const { face } = await phoneOwner(world);
    const handset = await Handset.demo(world.url, '0');
    expect(await enrol(handset, newKey('biometric'), { publicKey: 'AAAA' })).toBe('invalid_key');
    expect(await enrol(handset, newKey('biometric'), { id: face.offered.id })).toBe('invalid_key');
    expect(await enrol(handset, newKey('browserPasscode'))).toBe('invalid_request');
    expect(await enrol(handset, newKey('browserPasscode', '123'))).toBe('passcode_too_short');
  });
});

describe('enrolling with a signature', () => {
  it('replaces a voided face key after 24 hours, while the passcode goes on paying', async () => {
    const { owner, face, passcode } = await phoneOwner(world);
    const fresh = newKey('biometric');
    const signed = await signAdding(owner, passcode, fresh);
    const added = await owner.ok<EnrolledKey>('POST', '/devices/keys', {
      ...fresh.offered,
      signed,
    });
    expect(Date.parse(added.effectiveAt!) - world.deps.clock.now().getTime()).toBe(DAY_MS);
    expect([await payWith(owner, fresh), await payWith(owner, passcode)]).toEqual([
      'invalid_proof',
      'ok',
    ]);

    await world.advance(DAY_MS);
    expect([await payWith(owner, fresh), await payWith(owner, face)]).toEqual([
      'ok',
      'invalid_proof',
    ]);
  });

  it('adds a first face key at once', async () => {
    const [passcode, face] = [newKey('passcode'), newKey('biometric')];
    const owner = await Handset.demo(world.url, '100', passcode);
    await enrol(owner, face, { signed: await signAdding(owner, passcode, face) });
    expect(await payWith(owner, face)).toBe('ok');
  });

  it('refuses a key other than the one that was signed', async () => {
    const { owner, face } = await phoneOwner(world);
    const signed = await signAdding(owner, face, newKey('passcode'));
    expect(await enrol(owner, newKey('passcode'), { signed })).toBe('invalid_proof');
  });
});

describe('a browser’s passcode', () => {
  const PASSCODE = 'violet-481516';
  const typing = (key: HeldKey, passcode?: string) => ({
    ...key,
    offered: { ...key.offered, passcode },
  });

  async function browser() {
    const key = newKey('browserPasscode', PASSCODE);
    const owner = await Handset.demo(world.url, '100', key);
    return { key, owner, card: await cardToAna(owner) };
  }

  it('is needed with the key, is forgiven its misses, and is stored nowhere', async () => {
    const { key, owner, card } = await browser();
    expect(await approveWith(owner, typing(key), card)).toBe('wrong_passcode');
    expect(await approveWith(owner, key, card)).toBe('ok');

    const stored = await findKey(world.deps.db, key.offered.id);
    const { proof } = (await findCard(world.deps.db, card.id))!;
    expect(stored?.tries).toBe(0);
    expect(JSON.stringify([stored, proof])).not.toContain(PASSCODE);
  });

  it('costs no try without the key', async () => {
    const { key, owner, card } = await browser();
    const forged = { ...key, privateKey: newKey('passcode').privateKey };
    expect(await approveWith(owner, forged, card)).toBe('invalid_proof');
    expect((await findKey(world.deps.db, key.offered.id))?.tries).toBe(0);
  });

  it('is revoked by five misses, however many arrive at once, and SMS is still not enough', async () => {
    const { key, owner, card } = await browser();
    const guesses = Array.from({ length: 9 }, (_, at) => typing(key, `guess-${at}`));
    const answers = await Promise.all(guesses.map((guess) => approveWith(owner, guess, card)));
    expect(answers.filter((code) => code.includes('passcode')).sort()).toEqual([
      'passcode_revoked',
      ...Array(4).fill('wrong_passcode'),
    ]);
    expect(await approveWith(owner, key, card)).toBe('invalid_proof');
    expect(await enrol(owner, newKey('passcode'))).toBe('key_needs_signature');
    expect((await owner.state()).step).toBe('confirm');

    const again = await Handset.signIn(world.url, owner.phone);
    expect(await again.outcome('GET', '/wallet')).toBe('session_restricted');
  });
});
