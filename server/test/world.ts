import type { LanguageModel } from '@ama/assistant';
import { startSandbox, type RunningSandbox } from '@ama/sandbox';
import { freePort } from '../../scripts/ports';
import { AUDIT_CHECKS, buildApp, createDeps, startFeatures, SWEEPS } from '../src/app';
import type { Deps } from '../src/cards';
import { readConfig, type Env } from '../src/config';
import { runAudit } from '../src/features/audit/audit.service';
import type { Api } from '../src/platform/http';
import { createLogger, type Logger } from '../src/platform/logger';
import { call, TestMember, type DemoOptions } from './client';
import { openTestDatabase } from './database';

/** A Wednesday, with the New York market open. */
export const WORLD_BEGINS = new Date('2027-01-06T15:00:00Z');

export interface WorldOptions {
  env?: Env;
  model?: LanguageModel;
  log?: Logger;
  /** Also runs the features' start-up steps, which seed the sandbox's demo data. */
  isSeeded?: boolean;
  /** A PostgreSQL server to use in place of `TEST_DATABASE_URL`'s. */
  postgresUrl?: string;
  /** What the two call each other and themselves, for whoever carries their calls without sockets. */
  addresses?: { server: string; sandbox: string };
}

/** The real server and the sandbox on loopback, with a clock that moves only when told to. */
export interface World {
  url: string;
  app: Api;
  deps: Deps;
  sandbox: RunningSandbox;
  /** Replace either to lose, repeat or alter calls: ours to providers, and their webhooks to us. */
  network: { toProviders: typeof fetch; toServer: typeof fetch };
  member(options?: DemoOptions): Promise<TestMember>;
  /** Presses one of the sandbox page's buttons, and waits for what it sets off. */
  control<Body>(path: string, body?: object): Promise<Body>;
  /** Waits for background tasks, with no tick or sweep. */
  idle(): Promise<void>;
  /** Moves the clock, lets the sandbox tick, and runs every sweep but the daily audit. */
  advance(ms: number): Promise<void>;
  /** The faults that a full audit finds. */
  audit(): Promise<string[]>;
  /** Replaces the server with a new one on the same database and port. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const { model, log = createLogger(process.env.LOG_LEVEL ?? 'error') } = options;
  const port = await freePort();
  const url = options.addresses?.server ?? `http://localhost:${port}`;
  const network = { toProviders: fetch, toServer: fetch };
  const database = await openTestDatabase(log, options.postgresUrl);
  const sandbox = await startSandbox({
    serverUrl: url,
    url: options.addresses?.sandbox,
    stoppedAt: WORLD_BEGINS,
    fetch: (...args) => network.toServer(...args),
  });
  const config = readConfig({
    ...sandbox.serverEnv,
    ...{ PUBLIC_URL: url, DATABASE_URL: database.url },
    ...options.env,
  });

  async function startServer(): Promise<Pick<World, 'app' | 'deps'>> {
    const deps = await createDeps(config, database, {
      ...{ model, log, clock: sandbox.clock, hasTimers: false },
      fetch: (...args) => network.toProviders(...args),
    });
    const app = await buildApp(deps);
    await app.listen({ host: '127.0.0.1', port });
    if (options.isSeeded) await startFeatures(deps);
    return { app, deps };
  }

  async function stopServer(): Promise<void> {
    await world.app.close();
    await world.deps.tasks.stop();
    await world.deps.realtime.close();
  }

  const world: World = {
    ...(await startServer()),
    ...{ url, sandbox, network },
    member: (demo) => TestMember.create(url, demo),
    async control<Body>(path: string, body: object = {}) {
      const answer = await call<Body>(`${sandbox.url}/control${path}`, 'POST', { body });
      if (answer.status >= 400) throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
      await world.idle();
      return answer.body;
    },
    idle: () => world.deps.tasks.idle(),
    async advance(ms) {
      await world.idle();
      await sandbox.clock.advance(ms);
      for (const sweep of SWEEPS.filter(({ name }) => name !== 'audit')) {
        await world.idle();
        await sweep.run(world.deps).catch((err: unknown) => log.error({ err, job: sweep.name }));
      }
      await world.idle();
    },
    async audit() {
      const { checks } = await runAudit(world.deps, AUDIT_CHECKS);
      return checks.flatMap(({ name, faults }) => faults.map((fault) => `${name}: ${fault}`));
    },
    async restart() {
      await stopServer();
      Object.assign(world, await startServer());
    },
    async close() {
      await stopServer();
      await sandbox.stop();
      await database.close();
    },
  };
  return world;
}
