import { CLOSE_SIGNED_OUT, DAY_MS, LIMITS } from '@ama/contract';
import { afterAll, expect, it } from 'vitest';
import { TestSocket } from '../../test/client';
import { startWorld } from '../../test/world';

const world = await startWorld();
afterAll(() => world.close());

const isError = (frame) => frame.type === 'error';

it('closes a socket that speaks before signing in, or with a wrong token', async () => {
  const stranger = await TestSocket.open(world.url);
  expect(await stranger.ask({ type: 'message', text: 'saldo' })).toMatchObject({
    code: 'unauthenticated',
  });
  const guesser = await TestSocket.open(world.url, 'guess');
  expect([await stranger.closed, await guesser.closed]).toEqual([
    CLOSE_SIGNED_OUT,
    CLOSE_SIGNED_OUT,
  ]);
});

it.each([
  ['{', 'invalid_request'],
  ['null', 'invalid_request'],
  ['{"type":"card.approve","requestId":"a","cardId":"1"}', 'invalid_request'],
  [JSON.stringify({ type: 'message', requestId: 'a', text: 'a'.repeat(4001) }), 'message_too_long'],
  ['a'.repeat(LIMITS.frameBytes + 1), 'frame_too_large'],
])('names what is wrong with frame %# and stays open', async (frame, code) => {
  const member = await world.member();
  const socket = await member.socket();
  socket.ws.send(frame);
  expect(await socket.next(isError)).toMatchObject({ code });
  expect(await socket.ask({ type: 'message', text: 'balance' })).toMatchObject({ type: 'reply' });
});

it('drops a frame far past the limit without reading it', async () => {
  const socket = await (await world.member()).socket();
  socket.ws.send('a'.repeat(20 * LIMITS.frameBytes));
  expect(await socket.closed).toBe(1009);
});

it('signs out an open socket whose session has run out', async () => {
  const socket = await (await world.member()).socket();
  await world.sandbox.clock.advance(31 * DAY_MS);
  expect(await socket.ask({ type: 'message', text: 'balance' })).toMatchObject({
    code: 'unauthenticated',
  });
});
