import { Refusal, type Operator, type OperatorRole } from '@ama/contract';
import type { FastifyRequest } from 'fastify';
import type { Platform } from '../../platform/platform';
import { operatorOfSession } from './sign-in.service';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the guards of the console's routes. */
    operator: Operator;
  }
}

export const OPERATOR = { access: 'operator' };
export const COMPLIANCE = { access: 'compliance' };
export const STOREKEEPER = { access: 'store' };

export const SESSION_COOKIE = 'console_session';

export const tokenOf = ({ cookies }: FastifyRequest): string => cookies[SESSION_COOKIE] ?? '';

/** SameSite lets a sibling subdomain's page send the cookie, and the members' app is on one. */
export function requireSameOrigin({ headers: { origin }, host }: FastifyRequest): void {
  if (origin && origin.replace(/^https?:\/\//, '') !== host) throw new Refusal('forbidden');
}

/** Admits an operator of this role, or of any role if none is given. */
export const admitOperator =
  (role?: OperatorRole) =>
  async (platform: Platform, request: FastifyRequest): Promise<void> => {
    requireSameOrigin(request);
    request.operator = await operatorOfSession(platform, tokenOf(request));
    if (role && request.operator.role !== role) throw new Refusal('forbidden');
  };
