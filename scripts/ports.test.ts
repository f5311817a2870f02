import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from './ports';

async function listenOn(port) {
  const server = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('a port can be listened on, and lies below those that the system hands out', async () => {
  const port = await freePort();
  expect(port).toBeLessThan(32_768);
  expect(await listenOn(port)).toBe(port);
});

test('a port is given once, even before anything listens on it', async () => {
  const port = await freePort();
  expect(await freePort(port)).not.toBe(port);
});

test('a preferred port that is in use is passed over', async () => {
  const busy = await listenOn(0);
  expect(await freePort(busy)).not.toBe(busy);
});
