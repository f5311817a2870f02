import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { randomBytes } from 'node:crypto';
import type { z } from 'zod';
import type { Html } from './html';
import type { State } from './state';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Sandbox {
  /** Its own address, known once it listens. */
  url: string;
  /** The wallet's server, where webhooks go. */
  serverUrl: string;
  state: State;
  /** The clock that the wallet's server shares. It only moves forward. */
  clock: { now(): Date; advance(ms: number): Promise<void> };
  /** Every webhook goes through this, which is where faults are injected. */
  fetch: typeof fetch;
}

/** One piece of the outside world. */
export interface Part {
  /** Heads its panel on the page. The panel's anchor is `#id`. */
  title: string;
  id: string;
  routes?(app: App, sandbox: Sandbox): void | Promise<void>;
  /** Does what the passing of time does. It runs twice a second, and after the clock is moved. */
  tick?(sandbox: Sandbox): void | Promise<void>;
  panel?(sandbox: Sandbox): Html | Promise<Html>;
  /** The settings that point the wallet's server at this part. */
  serverEnv?(sandbox: Sandbox): Record<string, string>;
}

/** A secret that is made once and kept with the sandbox's state. */
export function secretOf({ state }: Sandbox, name: string): string {
  const secrets = state.of<Record<string, string>>('secrets', () => ({}));
  return (secrets[name] ??= randomBytes(32).toString('base64url'));
}

/** `POST /control{path}`. A form on the page is sent back there; JSON gets the handler's answer. */
export function control<Body extends z.ZodType>(
  app: App,
  path: string,
  body: Body,
  handle: (body: z.output<Body>) => unknown,
): void {
  app.post(`/control${path}`, async (request, reply) => {
    const answer = await handle(body.parse(request.body ?? {}));
    const isForm = request.headers['content-type']?.includes('urlencoded');
    return isForm ? reply.redirect(`/#${path.split('/')[1]}`, 303) : (answer ?? {});
  });
}
