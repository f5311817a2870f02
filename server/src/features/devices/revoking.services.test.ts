import { CLOSE_SIGNED_OUT } from '@ama/contract';
import { afterAll, expect, it } from 'vitest';
import { call, TestSocket } from '../../../test/client';
import { addPhone, phoneOwner } from '../../../test/devices';
import { startWorld } from '../../../test/world';
import { buildApp, createDeps } from '../../app';

const world = await startWorld();
const { config, db, clock, log } = world.deps;
const otherDeps = await createDeps(config, { db }, { clock, log, hasTimers: false });
const other = await buildApp(otherDeps);
const otherUrl = await other.listen({ host: '127.0.0.1', port: 0 });
afterAll(async () => {
  await other.close();
  await otherDeps.realtime.close();
  await world.close();
});

it('closes a revoked device’s socket on another server, and leaves the owner’s open', async () => {
  const { owner, face } = await phoneOwner(world);
  const { second, deviceId } = await addPhone(owner, face);
  const revoked = await TestSocket.open(otherUrl, second.token);
  const kept = await TestSocket.open(otherUrl, owner.token);
  const notice = kept.next((frame) => frame.type === 'changed');

  const signed = await owner.sign(face, { purpose: 'revokeDevice', deviceId });
  await owner.ok('POST', `/devices/${deviceId}/revoke`, signed);
  expect(await revoked.closed).toBe(CLOSE_SIGNED_OUT);
  expect((await call(`${otherUrl}/me`, 'GET', { token: second.token })).status).toBe(401);
  await notice;
  expect(kept.ws.readyState).toBe(kept.ws.OPEN);
});
