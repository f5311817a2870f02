import {
  CLOSE_SIGNED_OUT,
  DAY_MS,
  MINUTE_MS,
  type DeviceList,
  type SessionState,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { TestSocket } from '../../../test/client';
import { addPhone, cardToAna, NEW_PHONE, payWith, phoneOwner } from '../../../test/devices';
import { Handset, newKey, prove, type HeldKey } from '../../../test/handset';
import { startWorld } from '../../../test/world';

const world = await startWorld();
afterAll(() => world.close());

const listOf = (handset: Handset) => handset.ok<DeviceList>('GET', '/devices');
const ownIdOf = async (handset: Handset) =>
  (await listOf(handset)).devices.find((device) => device.isCurrent)!.id;

const revoke = async (handset: Handset, key: HeldKey, deviceId: string) =>
  handset.outcome(
    'POST',
    `/devices/${deviceId}/revoke`,
    await handset.sign(key, { purpose: 'revokeDevice', deviceId }),
  );

const cancel = async (handset: Handset, key: HeldKey, changeId: string) =>
  handset.outcome(
    'POST',
    `/devices/changes/${changeId}/cancel`,
    await handset.sign(key, { purpose: 'cancelChange', changeId }),
  );

describe('with only the victim’s SMS code', () => {
  it('every route is refused but those that sign in, ask or freeze', async () => {
    const { owner } = await phoneOwner(world);
    const thief = await Handset.signIn(world.url, owner.phone);
    const admitted = [];
    for (const [path, methods] of Object.entries(world.app.swagger().paths!)) {
      for (const [method, { 'x-access': access }] of Object.entries(methods)) {
        const route = `${method.toUpperCase()} ${path}`;
        if (access === 'session') admitted.push(route);
        if (access !== 'member') continue;
        const url = path.replace(/\{\w+\}/g, randomUUID());
        expect(await thief.outcome(method.toUpperCase(), url), route).toBe('session_restricted');
      }
    }
    expect(admitted.sort()).toEqual([
      'GET /auth/session',
      'POST /auth/challenges',
      'POST /auth/confirm',
      'POST /auth/sign-out',
      'POST /devices/recovery',
      'POST /devices/requests',
      'POST /me/freeze',
    ]);
    expect(Object.keys(await thief.state())).toEqual(['userId', 'step', 'keyIds', 'request']);
  });

  it('the socket hears nothing and approves nothing, even with a good signature', async () => {
    const { owner, face } = await phoneOwner(world);
    const thief = await Handset.signIn(world.url, owner.phone);
    const socket = await TestSocket.open(world.url, thief.token);
    const card = await cardToAna(owner);
    await socket.ask({ type: 'card.approve', cardId: card.id, proof: prove(face, card.terms!) });
    await socket.ask({ type: 'message', text: 'balance' });
    expect(socket.frames.map((frame) => frame.code)).toEqual(Array(3).fill('session_restricted'));
    expect(await owner.ok('GET', '/wallet')).toMatchObject({ balanceUsd: '100.000000' });
  });

  it('a key that was only offered cannot sign in', async () => {
    const { owner } = await phoneOwner(world);
    const thief = await Handset.signIn(world.url, owner.phone);
    const key = newKey('biometric');
    await thief.ok('POST', '/devices/requests', { device: NEW_PHONE, keys: [key.offered] });
    await world.advance(2 * DAY_MS);
    const signed = await thief.sign(key, { purpose: 'signIn' });
    expect(await thief.outcome('POST', '/auth/confirm', signed)).toBe('invalid_proof');
  });
});

describe('a new device', () => {
  it('is let in at once by a face, and the old one is told', async () => {
    const { owner, face } = await phoneOwner(world);
    const socket = await TestSocket.open(world.url, owner.token);
    const notice = socket.next((frame) => frame.type === 'reply');
    const { second, key, effectiveAt } = await addPhone(owner, face);
    expect(effectiveAt).toBeNull();
    expect((await notice).message.text).toContain('dispositivo nuevo');
    expect(await payWith(second, key)).toBe('ok');
    expect((await listOf(second)).devices).toMatchObject([
      { isCurrent: false },
      { name: 'New phone', methods: ['biometric'], isCurrent: true },
    ]);
  });

  it('waits 24 hours if a passcode signed where a face could have', async () => {
    const { owner, passcode } = await phoneOwner(world);
    const { second } = await addPhone(owner, passcode);
    expect((await listOf(owner)).changes).toMatchObject([{ kind: 'addDevice', status: 'waiting' }]);
    await world.advance(DAY_MS - 1);
    expect(await second.outcome('GET', '/me')).toBe('session_restricted');
    await world.advance(1);
    expect((await second.state()).step).toBe('ready');
  });

  it('does not wait on an account that has only a passcode', async () => {
    const passcode = newKey('passcode');
    const owner = await Handset.demo(world.url, '0', passcode);
    expect((await addPhone(owner, passcode)).effectiveAt).toBeNull();
  });

  it('can be cancelled while it waits, by its own member only', async () => {
    const { owner, face, passcode } = await phoneOwner(world);
    const stranger = await phoneOwner(world);
    const { second, changeId } = await addPhone(owner, passcode);
    expect(await cancel(stranger.owner, stranger.face, changeId)).toBe('change_not_pending');
    expect(await cancel(owner, face, changeId)).toBe('ok');
    await world.advance(DAY_MS);
    expect(await second.state()).toMatchObject({
      step: 'confirm',
      request: { status: 'cancelled' },
    });
  });

  it('has a code that works for ten minutes, on its own account, and cannot be guessed', async () => {
    const { owner } = await phoneOwner(world);
    const stranger = await phoneOwner(world);
    const second = await Handset.signIn(world.url, owner.phone);
    const asking = { device: NEW_PHONE, keys: [newKey('passcode').offered] };
    const { code } = (await second.ok<SessionState>('POST', '/devices/requests', asking)).request!;
    const lookUp = (handset: Handset, typed = code) =>
      handset.outcome('POST', '/devices/look-up', { code: typed });

    expect(await lookUp(owner, code!.replace(/^\d{4}/, '$&-'))).toBe('ok');
    expect(await lookUp(stranger.owner)).toBe('device_code_unknown');
    await world.sandbox.clock.advance(10 * MINUTE_MS);
    expect(await lookUp(owner)).toBe('device_code_unknown');
    for (let tries = 2; tries < 10; tries += 1) await lookUp(owner);
    expect(await lookUp(owner)).toBe('too_many_attempts');
  });
});

describe('revoking a device', () => {
  it('closes its socket, ends its session and voids its key', async () => {
    const { owner, face } = await phoneOwner(world);
    const { second, key, deviceId } = await addPhone(owner, face);
    const socket = await TestSocket.open(world.url, second.token);
    expect(await revoke(owner, face, deviceId)).toBe('ok');
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await second.outcome('GET', '/me')).toBe('unauthenticated');
    expect(await payWith(owner, key)).toBe('invalid_proof');
  });

  it('drops what a thief with its passcode had set going', async () => {
    const { owner: stolen, face, passcode } = await phoneOwner(world);
    const spare = await addPhone(stolen, face);
    const thief = await addPhone(stolen, passcode);
    await revoke(stolen, passcode, spare.deviceId);

    expect(await revoke(spare.second, spare.key, await ownIdOf(stolen))).toBe('ok');
    await world.advance(DAY_MS);
    expect(await listOf(spare.second)).toMatchObject({
      devices: [{ id: spare.deviceId }],
      changes: [],
    });
    expect(await thief.second.outcome('GET', '/me')).toBe('session_restricted');
  });

  it('never leaves none, even when two revoke each other at once', async () => {
    const { owner, face } = await phoneOwner(world);
    const ownId = await ownIdOf(owner);
    expect(await revoke(owner, face, ownId)).toBe('last_device');
    const { second, key, deviceId } = await addPhone(owner, face);
    const first = await owner.sign(face, { purpose: 'revokeDevice', deviceId });
    const other = await second.sign(key, { purpose: 'revokeDevice', deviceId: ownId });
    const answers = await Promise.all([
      owner.outcome('POST', `/devices/${deviceId}/revoke`, first),
      second.outcome('POST', `/devices/${ownId}/revoke`, other),
    ]);
    expect(answers.filter((answer) => answer === 'ok')).toHaveLength(1);
  });

  it('does not reach another member’s', async () => {
    const [mine, theirs] = [await phoneOwner(world), await phoneOwner(world)];
    await addPhone(mine.owner, mine.face);
    expect(await revoke(mine.owner, mine.face, await ownIdOf(theirs.owner))).toBe('not_found');
  });
});
