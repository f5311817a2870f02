import { CONSOLE_API, Refusal } from '@ama/contract';
import type { Config } from '../../config';
import { PUBLIC, type Api } from '../../platform/http';
import { PATHS } from '../../platform/paths';

/** Cookies ignore ports, so only a host name of its own keeps the console's from the app. */
function keepOnOwnOrigin(app: Api, consoleUrl: URL, appUrl: URL): void {
  if (consoleUrl.hostname === appUrl.hostname) {
    throw new Error('Cannot start: CONSOLE_URL needs a host name other than that of PUBLIC_URL');
  }
  app.addHook('onRequest', async ({ host, url, routeOptions }, reply) => {
    const isConsoleHost = host === consoleUrl.host;
    if (isConsoleHost && url === '/') return reply.redirect('/console/');
    const isConsoleRoute = routeOptions.url?.startsWith('/console') ?? false;
    if (isConsoleRoute !== isConsoleHost) throw new Refusal('not_found');
  });
}

export function serveConsole(app: Api, { CONSOLE_URL, PUBLIC_URL }: Config): void {
  if (CONSOLE_URL) keepOnOwnOrigin(app, new URL(CONSOLE_URL), new URL(PUBLIC_URL));

  const options = { config: PUBLIC, schema: { hide: true } };
  app.get('/console', options, (_request, reply) => reply.redirect('/console/'));
  app.get('/console/*', options, ({ url }, reply) => {
    if (url.startsWith(CONSOLE_API)) throw new Refusal('not_found');
    const asset = /^\/console\/(assets\/[\w-]+\.\w+)$/.exec(url)?.[1];
    return reply.sendFile(asset ?? 'index.html', PATHS.console);
  });
}
