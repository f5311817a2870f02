import { LOCAL_MODEL_URL } from '@ama/assistant';
import { readConfig, type Env } from '../server/src/config';
import { startServer, type RunningServer } from '../server/src/main';
import { freePort } from './ports';

export interface Launched {
  addresses: Record<string, string>;
  stop(): Promise<void>;
}

const DEFAULT_PORT = 4100;

async function launchLive(env: Env): Promise<Launched> {
  const config = readConfig(env);
  const { stop } = await startServer(config);
  return { addresses: { App: config.PUBLIC_URL }, stop };
}

async function launchWithSandbox(env: Env, sandboxHostname: string): Promise<Launched> {
  const { startSandbox } = await import('@ama/sandbox');
  const port = Number(env.PORT || DEFAULT_PORT);
  const appUrl = env.PUBLIC_URL || `http://localhost:${port}`;
  const dataDir = env.DATA_DIR || '.data';
  let server: RunningServer | undefined = undefined;

  const sandbox = await startSandbox({
    serverUrl: `http://127.0.0.1:${port}`,
    host: env.HOST || undefined,
    hostname: sandboxHostname,
    port: await freePort(port + 1),
    dataDir,
    onClockMoved: async () => server?.catchUpWithClock(),
  });
  const defaults = { PUBLIC_URL: appUrl, LOG_LEVEL: 'warn', MODEL_URL: LOCAL_MODEL_URL };
  const config = readConfig({ ...defaults, ...sandbox.serverEnv, ...env, PORT: `${port}` });
  server = await startServer(config, { clock: sandbox.clock });
  sandbox.keepTicking();

  return {
    addresses: { App: appUrl, Console: `${appUrl}/console`, Sandbox: sandbox.url },
    async stop() {
      await server.stop();
      await sandbox.stop();
    },
  };
}

export function fail(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

/** Starts the product in the mode that `env` names, and drains it when the process is told to end. */
export async function launch(env: Env, sandboxHostname = 'localhost'): Promise<void> {
  const isLive = env.APP_MODE === 'live';
  const starting = isLive ? launchLive(env) : launchWithSandbox(env, sandboxHostname);
  const { addresses, stop } = await starting.catch(fail);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0), fail)));
  }
  console.log(`\nAi Money Assistant is running${isLive ? '' : ' with play money'}.`);
  for (const [name, url] of Object.entries(addresses)) console.log(`  ${name.padEnd(8)} ${url}`);
}
