import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

const HOST = '127.0.0.1';
const TRIES = 20;

/** Above these, the system may give a port to any other socket before its server starts. */
const QUIET = { first: 20_000, count: 12_768 };

/** Not from `crypto`, which the simulation seeds: a busy port would change the rest of its run. */
const quietPort = (): number => QUIET.first + Math.floor(Math.random() * QUIET.count);

/** The UDP port of the same number marks the claim for every process, until this one ends. */
async function claim(port: number): Promise<number> {
  const mark = createSocket('udp4').unref();
  const probe = createServer();
  try {
    await once(mark.bind(port, HOST), 'listening');
    await once(probe.listen(port, HOST), 'listening');
  } catch (error) {
    mark.close();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}

/** A port for a server that starts later or restarts: `preferred` if it is free, or else another. */
export async function freePort(preferred = quietPort()): Promise<number> {
  for (let tries = 1; ; tries++) {
    try {
      return await claim(tries === 1 ? preferred : quietPort());
    } catch (error) {
      if (tries === TRIES) throw error;
    }
  }
}
