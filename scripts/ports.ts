import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** `preferred` if nothing listens there, and otherwise a port that the system picks. */
export async function freePort(preferred = 0): Promise<number> {
  const probe = createServer().listen(preferred, '127.0.0.1');
  try {
    await once(probe, 'listening');
    return (probe.address() as AddressInfo).port;
  } catch (error) {
    if (preferred === 0) throw error;
    return await freePort();
  } finally {
    await new Promise((resolve) => probe.close(resolve));
  }
}
