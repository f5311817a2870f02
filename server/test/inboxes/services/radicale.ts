import { randomUUID } from 'node:crypto';
import {
  createServer,
  request as forward,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { join } from 'node:path';
import { freePort } from '../../../../scripts/ports';
import { call } from '../../client';
import type { Rig } from '../rig';
import type { Host } from './host';

/** Radicale knows no OAuth. As in its manual, a proxy signs the user in and names them in a header. */
export async function startRadicale(
  host: Host,
  userInfoUrl: string,
): Promise<Pick<Rig, 'putEvent'> & { calDavUrl: string }> {
  const [port, proxyPort] = [await freePort(), await freePort()];
  await host.run(port, '/usr/bin/radicale', [
    ...['--config', '', '--server-hosts', `127.0.0.1:${port}`, '--auth-type', 'http_x_remote_user'],
    ...['--rights-type', 'owner_only', '--storage-filesystem-folder', join(host.dir, 'calendars')],
  ]);

  const as = (address: string, method: string, path: string, body?: string): Promise<Response> =>
    fetch(`http://127.0.0.1:${port}/${address}/main/${path}`, {
      method,
      body,
      headers: { 'x-remote-user': address },
    });

  async function proxy(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const token = request.headers.authorization?.replace('Bearer ', '');
    const { email } = (await call<{ email?: string }>(userInfoUrl, 'GET', { token })).body;
    if (!email) return void response.writeHead(401).end();
    await as(email, 'MKCALENDAR', '');
    const { method, url: path } = request;
    const headers = { ...request.headers, 'x-remote-user': email };
    request.pipe(
      forward({ host: '127.0.0.1', port, method, path, headers }, (answer) =>
        answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers)),
      ),
    );
  }
  await host.listen(
    proxyPort,
    createServer((request, response) => void proxy(request, response)),
  );

  return {
    calDavUrl: `http://127.0.0.1:${proxyPort}`,
    async putEvent(address, source) {
      await as(address, 'MKCALENDAR', '');
      const { ok, status } = await as(address, 'PUT', `${randomUUID()}.ics`, source);
      if (!ok) throw new Error(`Radicale answered ${status}`);
    },
  };
}
