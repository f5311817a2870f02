import { LIMITS, problemSchema } from '@ama/contract';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Platform, Session } from './platform';
import { toProblem, toRefusal } from './problems';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `public`, or the name of the guard that admits callers. A route without one cannot start. */
    access?: string;
  }
  interface FastifyRequest {
    /** Set by the guards of members' routes. */
    session: Session;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What tells who sent a request or opened a socket. */
export type Caller = Pick<FastifyRequest, 'headers' | 'cookies' | 'host' | 'method'>;

/** Admits a request, or throws a `Refusal`. */
export type Guard = (request: FastifyRequest) => Promise<void>;

export const PUBLIC = { access: 'public' };
export const MEMBER = { access: 'member' };

function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const detail = hasZodFastifySchemaValidationErrors(error) ? error.message : undefined;
  const problem = toProblem(toRefusal(request.log, error), detail);
  void reply.status(problem.status).type('application/problem+json').send(problem);
}

export async function createApi({ config, log }: Platform): Promise<Api> {
  const app: Api = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own request lines hold the URL, and with it receipt links and search words.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendProblem,
    forceCloseConnections: 'idle',
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);

  const isSecure = config.PUBLIC_URL.startsWith('https:');
  await app.register(helmet, {
    strictTransportSecurity: isSecure,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: isSecure ? [] : null,
      },
    },
  });
  await app.register(cookie);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.imageBytes, files: 2, fields: 10, fieldSize: 1024 },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ai Money Assistant', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, route, ...rest }) {
      const { access } = route.config ?? {};
      const described = {
        ...schema,
        response: { ...(schema.response as object), default: problemSchema },
        security: access === 'public' ? [] : [{ session: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ schema: described, route, ...rest });
    },
  });
  return app;
}

/** Access is denied by default: each route added from here on must name its guard. */
export function enforceGuards(app: Api, guards: Record<string, Guard>): void {
  app.addHook('onRoute', ({ config, url }) => {
    const access = config?.access ?? '';
    if (access !== 'public' && !guards[access]) throw new Error(`${url} names no known guard`);
  });
  app.addHook('onRequest', async (request, reply) => {
    const guard = guards[request.routeOptions.config.access ?? 'public'];
    if (!guard) return;
    void reply.header('cache-control', 'no-store');
    await guard(request);
  });
}
