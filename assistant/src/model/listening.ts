import { once } from 'node:events';
import { connect } from 'node:net';
import { urlToHttpOptions } from 'node:url';

const CONNECT_TIMEOUT_MS = 1000;

export async function isListening(url: string): Promise<boolean> {
  const { hostname, port, protocol } = urlToHttpOptions(new URL(url));
  const socket = connect(Number(port ?? (protocol === 'https:' ? 443 : 80)), hostname ?? undefined);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
