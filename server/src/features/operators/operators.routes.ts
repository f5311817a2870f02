import {
  CONSOLE_API,
  consoleModeSchema,
  logEntrySchema,
  operatorSchema,
  operatorSignInSchema,
  pageQuerySchema,
  pageSchema,
} from '@ama/contract';
import type { FastifyRequest } from 'fastify';
import { PUBLIC, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { demoSignIns } from './demo-operators';
import { listLog } from './log.service';
import {
  COMPLIANCE,
  OPERATOR,
  requireSameOrigin,
  SESSION_COOKIE,
  tokenOf,
} from './operators.guards';
import { signInOperator, signOutOperator } from './sign-in.service';

const LOOPBACK = /^(localhost|(::ffff:)?127\.0\.0\.1|\[?::1\]?)$/;

/** A sandbox opened to the local network may hold real ID photos, which neighbours must not see. */
const isFromThisMachine = ({ ip, hostname }: FastifyRequest): boolean =>
  LOOPBACK.test(ip) && LOOPBACK.test(hostname);

export function operatorRoutes(app: Api, platform: Platform): void {
  const { APP_MODE, CONSOLE_URL, PUBLIC_URL } = platform.config;
  const secure = (CONSOLE_URL ?? PUBLIC_URL).startsWith('https:');
  const cookie = { path: CONSOLE_API, httpOnly: true, sameSite: 'strict', secure } as const;

  app.get(
    `${CONSOLE_API}/mode`,
    { config: PUBLIC, schema: { response: { 200: consoleModeSchema } } },
    (request) => ({
      isSandbox: APP_MODE === 'sandbox',
      demoSignIns: isFromThisMachine(request) ? demoSignIns(platform) : [],
    }),
  );

  app.post(
    `${CONSOLE_API}/session`,
    { config: PUBLIC, schema: { body: operatorSignInSchema, response: { 200: operatorSchema } } },
    async (request, reply) => {
      requireSameOrigin(request);
      const { token, operator } = await signInOperator(platform, request.body, request.ip);
      return reply.setCookie(SESSION_COOKIE, token, cookie).send(operator);
    },
  );

  app.get(
    `${CONSOLE_API}/session`,
    { config: OPERATOR, schema: { response: { 200: operatorSchema } } },
    (request) => request.operator,
  );

  app.delete(`${CONSOLE_API}/session`, { config: OPERATOR }, async (request, reply) => {
    await signOutOperator(platform, tokenOf(request));
    return reply.clearCookie(SESSION_COOKIE, cookie).status(204).send();
  });

  app.get(
    `${CONSOLE_API}/log`,
    {
      config: COMPLIANCE,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(logEntrySchema) } },
    },
    (request) => listLog(platform, request.query),
  );
}
