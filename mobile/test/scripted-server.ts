import type { ServerFrame } from '@ama/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';

/** What the server does about a frame: events to replay in order, or `drop` to cut the socket. */
type Script = (frame) => (ServerFrame | 'drop')[];

/** A stand-in for the wallet's server: canned REST answers, and a socket that replays a script. */
export async function startScriptedServer() {
  const rest: Record<string, (query: URLSearchParams) => object> = {};
  const scripts: Record<string, Script> = {
    auth: () => [{ type: 'ready', serverTime: new Date().toISOString() }],
  };
  const frames = [];
  const calls = [];

  const http = createServer(({ method, url, headers }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    calls.push({ method, url, headers });
    const answer = rest[`${method} ${pathname}`]?.(searchParams) ?? problem(404, 'not_found');
    if (answer.isLost) return response.destroy();
    response.writeHead(answer.code ? answer.status : 200, {
      'content-type': 'application/json',
      connection: 'close',
    });
    response.end(JSON.stringify(answer));
  });

  const sockets = new WebSocketServer({ server: http, path: '/ws' });
  sockets.on('connection', (socket) =>
    socket.on('message', (data) => {
      const frame = JSON.parse(data.toString());
      frames.push(frame);
      for (const event of scripts[frame.type]?.(frame) ?? []) {
        if (event === 'drop') socket.close();
        else socket.send(JSON.stringify(event));
      }
    }),
  );
  await once(http.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${http.address().port}`,
    rest,
    scripts,
    calls,
    framesOf: (type: string) => frames.filter((frame) => frame.type === type),
    push: (frame: ServerFrame) =>
      sockets.clients.forEach((socket) => socket.send(JSON.stringify(frame))),
    closeSockets: (code?: number) => sockets.clients.forEach((socket) => socket.close(code)),
    async stop() {
      sockets.clients.forEach((socket) => socket.terminate());
      http.closeAllConnections();
      await once(http.close(), 'close');
    },
  };
}

export const problem = (status: number, code: string, params?: object) => ({
  type: 'about:blank',
  title: code,
  status,
  code,
  params,
});

export const LOST_ANSWER = { isLost: true };
