import { DAY_MS, Refusal, SECOND_MS, type Token } from '@ama/contract';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../../platform/http';
import type { Platform } from '../../platform/platform';

/** Admits a restricted session too. Such a route must reveal nothing about the member. */
export const ANY_SESSION = { access: 'session' };

const COOKIE = 'session';
/** The longest that browsers allow. The session's own expiry is what counts. */
const COOKIE_MS = 400 * DAY_MS;

/** `SameSite` ignores ports and subdomains, so a cookie also needs the page to be our own. */
function isOwnPage({ config }: Platform, { headers, host, method }: Caller): boolean {
  if (headers.origin === undefined) return method === 'GET' && headers.upgrade === undefined;
  if (headers.origin === new URL(config.PUBLIC_URL).origin) return true;
  return config.APP_MODE === 'sandbox' && headers.origin === `http://${host}`;
}

/** The request's bearer token, or else a browser's cookie. */
export function tokenOf(platform: Platform, request: Caller): string {
  const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (bearer) return bearer;
  const cookie = request.cookies[COOKIE];
  if (!cookie) throw new Refusal('unauthenticated');
  if (!isOwnPage(platform, request)) throw new Refusal('forbidden');
  return cookie;
}

export function handOverToken({ config }: Platform, reply: FastifyReply, token: string): Token {
  void reply.header('cache-control', 'no-store').setCookie(COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
    maxAge: COOKIE_MS / SECOND_MS,
  });
  return { token };
}

export const clearCookie = (reply: FastifyReply): FastifyReply =>
  reply.clearCookie(COOKIE, { path: '/' });
