import { CLOSE_SIGNED_OUT, DAY_MS, type Recipient, type SessionState } from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { TestSocket } from '../../../test/client';
import { NEW_PHONE } from '../../../test/devices';
import { Handset, identityForm, newKey } from '../../../test/handset';
import { link } from '../../../test/inboxes/linking';
import { routesOf } from '../../../test/routes';
import { startWorld } from '../../../test/world';
import { transact } from '../../platform/db';
import { decideRecovery } from '../devices/recovery.service';
import { findLatestSignUpCheck } from '../identity/identity.repository';
import { decideIdentity } from '../identity/identity.service';

const world = await startWorld();
afterAll(() => world.close());
const routes = await routesOf(world.url);

/** Someone who stopped before setting up approval, having sent a check with this result or none. */
async function keyless(sandboxStatus?: string) {
  const owner = await Handset.signIn(world.url);
  await owner.ok('PATCH', '/me', { city: 'Secretville' });
  const details = { legalName: 'Inés Secreta', sandboxStatus: sandboxStatus ?? null };
  if (sandboxStatus) await owner.ok('POST', '/identity', await identityForm(details));
  return owner;
}

describe('an account with an identity and no key', () => {
  it.each(['verified', 'pending'])('gives an SMS code nothing while %s', async (status) => {
    const owner = await keyless(status);
    const thief = await Handset.signIn(world.url, owner.phone);
    for (const { name, method, path } of routes.filter(({ access }) => access === 'member')) {
      const url = path.replace(/\{\w+\}/g, randomUUID());
      expect(await thief.outcome(method, url), name).toBe('session_restricted');
    }
    expect(await thief.state()).toMatchObject({ step: 'confirm', keyIds: [], request: null });
    const socket = await TestSocket.open(world.url, thief.token);
    await socket.ask({ type: 'message', text: 'balance' });
    const refusal = { type: 'error', code: 'session_restricted' };
    expect(socket.frames).toMatchObject([refusal, refusal]);

    expect(await owner.outcome('POST', '/devices/keys', newKey('biometric').offered)).toBe('ok');
  });

  it('keeps that session out after the check is rejected', async () => {
    const thief = await Handset.signIn(world.url, (await keyless('pending')).phone);
    const check = await findLatestSignUpCheck(world.deps.db, (await thief.state()).userId);
    await transact(world.deps.db, (tx) =>
      decideIdentity(world.deps, tx, check!.id, { isApproved: false, reason: 'Blurred.' }),
    );
    expect((await thief.state()).step).toBe('confirm');
    expect(await thief.outcome('GET', '/identity')).toBe('session_restricted');
  });

  it('comes back to its owner by recovery, with what others sent', async () => {
    const lost = await keyless('verified');
    const friend = await world.member();
    const { id: recipientId } = await friend.ok<Recipient>('POST', '/recipients', {
      to: lost.phone,
    });
    await friend.approve(await friend.prepare({ kind: 'send', recipientId, amount: '25' }));
    await lost.ok('POST', '/auth/sign-out');

    const owner = await Handset.signIn(world.url, lost.phone);
    const newDevice = JSON.stringify({ device: NEW_PHONE, keys: [newKey('biometric').offered] });
    const form = await identityForm({ newDevice });
    const { request } = await owner.ok<SessionState>('POST', '/devices/recovery', form);
    await transact(world.deps.db, (tx) =>
      decideRecovery(world.deps, tx, request!.id, { isApproved: true, reason: 'Matches' }),
    );
    await world.advance(DAY_MS);
    expect((await owner.state()).step).toBe('ready');
    expect(await owner.ok('GET', '/wallet')).toMatchObject({
      balanceUsd: expect.stringMatching(/^25\./),
    });
  });
});

describe('an account that nobody has claimed', () => {
  async function everythingReadBy(handset: Handset) {
    const lists = routes.filter(
      ({ access, method, path }) =>
        ['member', 'session'].includes(access) && method === 'GET' && !path.includes('{'),
    );
    const read = await Promise.all(lists.map(({ path }) => handset.call('GET', path)));
    return JSON.stringify(read);
  }

  it.each([undefined, 'rejected'])('begins again, with the check %s', async (status) => {
    const first = await keyless(status);
    const socket = await TestSocket.open(world.url, first.token);
    await socket.ask({ type: 'message', text: 'My secret plan' });
    const mailbox = await link(world, first, 'email');
    await mailbox.receive({ from: 'bank@example.com', subject: 'Secret bill', text: 'Due today' });
    const secrets = new RegExp(`secret|1990-04-17|${mailbox.account}`, 'i');
    expect(await everythingReadBy(first)).toMatch(/Secretville/);
    expect(await everythingReadBy(first)).toMatch(/My secret plan/);
    expect(await everythingReadBy(first)).toContain(mailbox.account);

    const second = await Handset.signIn(world.url, first.phone);
    expect(await everythingReadBy(second)).not.toMatch(secrets);
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await first.outcome('GET', '/me')).toBe('unauthenticated');

    expect((await second.state()).step).toBe('residence');
    await second.ok('POST', '/identity', await identityForm());
    await second.ok('POST', '/devices/keys', newKey('biometric').offered);
    expect((await second.state()).step).toBe('ready');
  });
});
