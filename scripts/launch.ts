import { LOCAL_MODEL_URL } from '@ama/assistant';
import { readConfig, type Env } from '../server/src/config';
import { demoSignIns } from '../server/src/features/operators/demo-operators';
import { startServer, type RunningServer } from '../server/src/main';
import { freePort } from './ports';

export interface Launched {
  /** What to print: addresses, and the demo operators' sign-ins. */
  lines: [string, string][];
  stop(): Promise<void>;
}

const DEFAULT_PORT = 4100;

async function launchServerAlone(env: Env): Promise<Launched> {
  const config = readConfig(env);
  const { stop } = await startServer(config);
  return {
    lines: [
      ['App', config.PUBLIC_URL],
      ['Console', config.CONSOLE_URL ?? `${config.PUBLIC_URL}/console`],
    ],
    stop,
  };
}

async function launchWithSandbox(env: Env, hostname: string): Promise<Launched> {
  const { startSandbox } = await import('@ama/sandbox');
  const port = Number(env.PORT || DEFAULT_PORT);
  const appUrl = env.PUBLIC_URL || `http://localhost:${port}`;
  const dataDir = env.DATA_DIR || '.data';
  let server: RunningServer | undefined = undefined;

  const sandbox = await startSandbox({
    serverUrl: `http://127.0.0.1:${port}`,
    host: env.HOST || undefined,
    hostname,
    port: await freePort(port + 1),
    dataDir,
    onClockMoved: async () => server?.catchUpWithClock(),
  });
  // Links must open on a phone too, while a browser can approve only at localhost.
  const linkUrl = `http://${hostname}:${port}`;
  const defaults = { PUBLIC_URL: linkUrl, LOG_LEVEL: 'warn', MODEL_URL: LOCAL_MODEL_URL };
  const config = readConfig({ ...defaults, ...sandbox.serverEnv, ...env, PORT: `${port}` });
  server = await startServer(config, { clock: sandbox.clock });
  sandbox.keepTicking();
  const signIns = demoSignIns(server.deps).map(
    ({ role, email, password, code }): [string, string] => [
      '',
      `${role}: ${email}, password ${password}, code ${code}`,
    ],
  );

  return {
    lines: [
      ['App', appUrl],
      ['Console', `${appUrl}/console`],
      ...signIns,
      ['Sandbox', sandbox.url],
    ],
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
export async function launch(env: Env, hostname = 'localhost'): Promise<void> {
  const isLive = env.APP_MODE === 'live';
  const hasProviders = isLive || env.SANDBOX_URL;
  const starting = hasProviders ? launchServerAlone(env) : launchWithSandbox(env, hostname);
  const { lines, stop } = await starting.catch(fail);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0), fail)));
  }
  console.log(`\nAi Money Assistant is running${isLive ? '' : ' with play money'}.`);
  for (const [name, text] of lines) console.log(`  ${name.padEnd(8)} ${text}`);
}
