import { Refusal } from '@ama/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from './http';
import { PATHS } from './paths';

/** Built files carry a hash of their content in their names. */
const HASHED = /[.-][\da-f]{32}\b/;

const isNavigation = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && (headers.accept?.includes('text/html') ?? false);

const sendApp = (reply: FastifyReply): FastifyReply =>
  reply.header('vary', 'accept').sendFile('index.html', PATHS.app);

/**
 * Serves the app's web export from the API's origin. The app's screens share names with members'
 * routes (`/orders`), so a browser's navigation gets the app and any other request gets the API.
 */
export async function serveApp(app: Api): Promise<void> {
  await app.register(fastifyStatic, { root: PATHS.app, serve: false, preCompressed: true });

  app.addHook('onRequest', async (request, reply) => {
    const isGuarded = request.routeOptions.config.access !== 'public';
    if (isGuarded && isNavigation(request)) return sendApp(reply);
  });

  app.get('/*', { config: { access: 'public' }, schema: { hide: true } }, (request, reply) => {
    if (isNavigation(request) || request.url === '/') return sendApp(reply);
    const path = request.url.replace(/\?.*/, '');
    const caching = HASHED.test(path) ? { maxAge: '1y', immutable: true } : {};
    return reply.sendFile(decodeURIComponent(path), caching);
  });

  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}
