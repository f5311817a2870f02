import { LIMITS } from '@ama/contract';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { Connection, type SocketHandlers } from './connection';
import type { Api } from './http';
import type { Platform } from './platform';
import { CLOSE_RECONNECT } from './realtime';

/** A frame a little too large is refused by name; past this the connection is dropped unread. */
const MAX_READ_BYTES = 4 * LIMITS.frameBytes;

/** Upgrades skip Fastify, whose request and reply would stay in memory as long as each socket. */
export function serveSocket(app: Api, platform: Platform, handlers: SocketHandlers): void {
  const server = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: MAX_READ_BYTES });
  app.server.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    const { headers } = request;
    const cookies = app.parseCookie(headers.cookie ?? '');
    const caller = { headers, cookies, host: headers.host ?? '', method: 'GET' };
    server.handleUpgrade(request, stream, head, (socket) =>
      new Connection(platform, handlers, socket, caller).listen(),
    );
  });
  app.addHook('preClose', async () => {
    server.close();
    await platform.tasks.idle();
    for (const socket of server.clients) socket.close(CLOSE_RECONNECT);
  });
}
