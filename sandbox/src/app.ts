import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyError } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { clockPart } from './clock.part';
import { inboxesPart } from './inboxes/inboxes.part';
import { payoutsPart } from './payouts/payouts.part';
import { ratesPart } from './rates.part';
import { reservesPart } from './reserves.part';
import { html } from './shell/html';
import { page } from './shell/page';
import { secretOf, type App, type Part, type Sandbox } from './shell/part';
import { partnerEnv } from './shell/partner';
import { openState } from './shell/state';
import { shopsPart } from './shops/shops.part';
import { smsPart } from './sms/sms.part';
import { stocksPart } from './stocks/stocks.part';
import { topupsPart } from './topups/topups.part';

const PARTS: Part[] = [
  topupsPart,
  payoutsPart,
  shopsPart,
  stocksPart,
  inboxesPart,
  smsPart,
  ratesPart,
  reservesPart,
  clockPart,
];

const TICK_MS = 500;

export interface SandboxOptions {
  serverUrl: string;
  host?: string;
  /** The name by which browsers and the server reach it. */
  hostname?: string;
  port?: number;
  /** Its whole address, where that is not its host name and port. */
  url?: string;
  dataDir?: string;
  /** Stops the clock at this time, so that it moves only when told to. */
  stoppedAt?: Date;
  fetch?: typeof fetch;
  onClockMoved?(): Promise<void>;
}

export interface RunningSandbox extends Sandbox {
  app: App;
  /** Everything that the wallet's server needs to run against this sandbox. */
  serverEnv: Record<string, string>;
  tick(): Promise<void>;
  /** Until this is called, nothing happens by itself. */
  keepTicking(): void;
  stop(): Promise<void>;
}

async function renderPage(sandbox: Sandbox): Promise<string> {
  const shown = PARTS.filter((part) => part.panel);
  const panels = await Promise.all(shown.map(async (part) => part.panel?.(sandbox)));
  return page(
    'Sandbox',
    html`<p class="quiet">Play the banks, shops and inboxes. None of this money is real.</p>
      <nav>${shown.map(({ id, title }) => html`<a href="#${id}">${title}</a>`)}</nav>
      ${shown.map(
        ({ id, title }, at) =>
          html`<section id="${id}">
            <h2>${title}</h2>
            ${panels[at]}
          </section>`,
      )}`,
  );
}

async function buildApp(sandbox: Sandbox): Promise<App> {
  const app = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error: FastifyError, _request, reply) =>
    error instanceof z.ZodError
      ? reply.status(400).send({ message: z.prettifyError(error) })
      : reply.status(error.statusCode ?? 500).send({ message: error.message }),
  );
  await app.register(formbody);
  await app.register(helmet, {
    strictTransportSecurity: false,
    // Its consent screen posts a form that ends at the wallet's origin.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, formAction: ['*'] } },
  });
  // Saved before the answer leaves, so that nothing acknowledged is forgotten.
  app.addHook('onSend', async ({ method }) => void (method === 'GET' || sandbox.state.save()));
  app.get('/', async (_request, reply) => reply.type('text/html').send(await renderPage(sandbox)));
  for (const part of PARTS) await part.routes?.(app, sandbox);
  return app;
}

export async function startSandbox(options: SandboxOptions): Promise<RunningSandbox> {
  const { serverUrl, host = '127.0.0.1', hostname = host, port = 0, stoppedAt } = options;
  const state = openState(options.dataDir);
  const time = state.of('clock', () => ({ aheadMs: 0 }));

  let lastTick = Promise.resolve();
  async function tickParts(): Promise<void> {
    for (const part of PARTS) await part.tick?.(sandbox);
    state.save();
  }
  const tick = (): Promise<void> => (lastTick = lastTick.then(tickParts, tickParts));

  const sandbox: Sandbox = {
    url: '',
    serverUrl,
    state,
    fetch: options.fetch ?? fetch,
    clock: {
      now: () => new Date((stoppedAt?.getTime() ?? Date.now()) + time.aheadMs),
      async advance(ms) {
        time.aheadMs += ms;
        await tick();
        await options.onClockMoved?.();
      },
    },
  };

  const app = await buildApp(sandbox);
  await app.listen({ host, port });
  sandbox.url = options.url ?? `http://${hostname}:${(app.server.address() as AddressInfo).port}`;
  const serverEnv = Object.assign(
    { SANDBOX_URL: sandbox.url, APP_SECRET: secretOf(sandbox, 'app'), ...partnerEnv(sandbox) },
    ...PARTS.map((part) => part.serverEnv?.(sandbox)),
  ) as Record<string, string>;
  state.save();
  let timer: NodeJS.Timeout | undefined;

  return Object.assign(sandbox, {
    app,
    serverEnv,
    tick,
    keepTicking() {
      timer = setInterval(() => tick().catch(console.error), TICK_MS);
    },
    async stop() {
      clearInterval(timer);
      await app.close();
    },
  });
}
