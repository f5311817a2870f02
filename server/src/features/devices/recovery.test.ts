import { DAY_MS, MINUTE_MS, type Card, type SessionState } from '@ama/contract';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { approveWith, cardToAna, NEW_PHONE, payWith, phoneOwner } from '../../../test/devices';
import { Handset, identityForm, newKey, type HeldKey } from '../../../test/handset';
import { orderRequest } from '../../../test/shopping';
import { startWorld } from '../../../test/world';
import { releaseCard } from '../../cards';
import { transact } from '../../platform/db';
import { getIdentityCheck } from '../identity/identity.service';
import { decideRecovery } from './recovery.service';

const world = await startWorld();
afterAll(() => world.close());

const statusOf = async (handset: Handset, { id }: Card) => {
  const card = await handset.ok<Card>('GET', `/cards/${id}`);
  return card.stage ?? card.status;
};

const unfreeze = async (handset: Handset, key: HeldKey) =>
  handset.outcome('POST', '/me/unfreeze', await handset.sign(key, { purpose: 'unfreeze' }));

/** A payment that is approved, and then frozen by SMS code before the bank is asked. */
async function freezeMidPayment(owner: Handset, key: HeldKey) {
  const card = await cardToAna(owner);
  vi.spyOn(world.deps.cardRules, 'screen').mockResolvedValueOnce('listedName');
  await approveWith(owner, key, card);
  const borrowed = await Handset.signIn(world.url, owner.phone);
  await borrowed.ok('POST', '/me/freeze');
  await releaseCard(world.deps, world.deps.db, card.id);
  await world.advance(MINUTE_MS);
  return { card, borrowed };
}

async function askRecovery(phone: string) {
  const handset = await Handset.signIn(world.url, phone);
  const key = newKey('biometric');
  const newDevice = JSON.stringify({ device: NEW_PHONE, keys: [key.offered] });
  const form = await identityForm({ newDevice, sandboxStatus: 'verified' });
  const { request } = await handset.ok<SessionState>('POST', '/devices/recovery', form);
  return { handset, key, id: request!.id };
}

const decide = (id: string, isApproved: boolean) =>
  transact(world.deps.db, (tx) =>
    decideRecovery(world.deps, tx, id, { isApproved, reason: 'Another face.' }),
  );

describe('a freeze', () => {
  it('stops approvals and unsent payouts until an enrolled key lifts it', async () => {
    const { owner, face } = await phoneOwner(world);
    const { card, borrowed } = await freezeMidPayment(owner, face);
    expect(await statusOf(owner, card)).toBe('frozen');
    expect(await payWith(owner, face)).toBe('account_frozen');
    expect(await unfreeze(owner, newKey('biometric'))).toBe('invalid_proof');

    expect(await unfreeze(owner, face)).toBe('ok');
    await world.advance(MINUTE_MS);
    expect(await statusOf(owner, card)).toBe('completed');
    expect(await borrowed.outcome('POST', '/me/freeze')).toBe('unauthenticated');
  });

  it('lets money in', async () => {
    const [payer, payee] = [await world.member(), await world.member()];
    await payee.ok('POST', '/me/freeze');
    const { id } = await payer.ok('POST', '/recipients', { to: `@${payee.user.handle}` });
    await payer.approve(await payer.prepare({ kind: 'send', recipientId: id, amount: '5' }));
    expect(await payee.balance()).toBe('105.000000');
  });
});

describe('recovery', () => {
  it('waits for an operator even in sandbox mode, who sees the first check beside it', async () => {
    const owner = await Handset.signUp(world.url, newKey('biometric'));
    const { handset, id } = await askRecovery(owner.phone);
    await world.advance(2 * DAY_MS);
    expect(await handset.state()).toMatchObject({
      step: 'confirm',
      request: { status: 'inReview' },
    });
    expect(await getIdentityCheck(world.deps.db, id)).toMatchObject({
      check: { purpose: 'recovery' },
      first: { purpose: 'signUp', status: 'verified' },
    });

    await decide(id, false);
    await world.advance(2 * DAY_MS);
    expect((await handset.state()).request).toMatchObject({
      status: 'rejected',
      reason: 'Another face.',
    });
    await expect(decide(id, true)).rejects.toThrow('review_closed');
  });

  it('after 24 more hours revokes the old keys, sessions and cards, and refunds what was held', async () => {
    const { owner, face } = await phoneOwner(world);
    const held = await freezeMidPayment(owner, face);
    const rival = await askRecovery(owner.phone);
    const { handset, key, id } = await askRecovery(owner.phone);
    await decide(id, true);
    await world.advance(DAY_MS - MINUTE_MS);
    expect(await handset.outcome('GET', '/me')).toBe('session_restricted');
    const open = await cardToAna(owner);

    await world.advance(MINUTE_MS);
    expect(await owner.outcome('GET', '/me')).toBe('unauthenticated');
    await expect(decide(rival.id, true)).rejects.toThrow('review_closed');
    expect(await statusOf(handset, open)).toBe('withdrawn');
    expect(await statusOf(handset, held.card)).toBe('failed');
    expect([await payWith(handset, face), await payWith(handset, key)]).toEqual([
      'invalid_proof',
      'ok',
    ]);
    await world.advance(MINUTE_MS);
    expect(await world.audit()).toEqual([]);
  });

  it('does not pay a shop for an order that was frozen while the shop was being asked', async () => {
    const { owner, face } = await phoneOwner(world);
    const { handset, id } = await askRecovery(owner.phone);
    await decide(id, true);
    await world.advance(DAY_MS - MINUTE_MS);
    const card = await owner.ok<Card>('POST', '/cards', orderRequest('nopal-mug-2.white'));
    world.network.toProviders = async (...request) => {
      if ((await statusOf(owner, card)) === 'sending') await owner.ok('POST', '/me/freeze');
      return fetch(...request);
    };
    await approveWith(owner, face, card);
    await world.idle();
    world.network.toProviders = fetch;
    expect(await statusOf(owner, card)).toBe('frozen');

    await world.advance(MINUTE_MS);
    await world.advance(MINUTE_MS);
    expect(await handset.ok('GET', `/cards/${card.id}`)).toMatchObject({
      status: 'failed',
      failureCode: 'cancelled_by_recovery',
    });
  });

  it.each(['before', 'after'])(
    'is cancelled by an old device %s the operator decides',
    async (when) => {
      const { owner, passcode } = await phoneOwner(world);
      const { handset, id } = await askRecovery(owner.phone);
      if (when === 'after') await decide(id, true);
      expect(await owner.ok('GET', '/devices')).toMatchObject({
        changes: [{ id, kind: 'recovery' }],
      });

      const signed = await owner.sign(passcode, { purpose: 'cancelChange', changeId: id });
      await owner.ok('POST', `/devices/changes/${id}/cancel`, signed);
      await expect(decide(id, true)).rejects.toThrow('review_closed');
      await world.advance(DAY_MS);
      expect(await handset.outcome('GET', '/me')).toBe('session_restricted');
      expect(await owner.outcome('GET', '/me')).toBe('ok');
    },
  );

  it('lets in a device that signed out while it waited', async () => {
    const { owner } = await phoneOwner(world);
    const { handset, key, id } = await askRecovery(owner.phone);
    await handset.ok('POST', '/auth/sign-out');
    await decide(id, true);
    await world.advance(DAY_MS);
    const again = await Handset.signIn(world.url, owner.phone);
    await again.ok('POST', '/auth/confirm', await again.sign(key, { purpose: 'signIn' }));
    expect(await payWith(again, key)).toBe('ok');
  });

  it.each([null, '{', '{"keys":[]}'])('refuses a new device given as %s', async (newDevice) => {
    const handset = await Handset.signIn(world.url, (await phoneOwner(world)).owner.phone);
    const form = await identityForm({ newDevice });
    expect(await handset.outcome('POST', '/devices/recovery', form)).toBe('invalid_request');
  });
});
