import { startSandbox, type RunningSandbox } from '@ama/sandbox';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../scripts/ports';
import { readConfig } from '../src/config';
import { startServer, type RunningServer } from '../src/main';
import { WORLD_BEGINS } from './world';

/** One folder for each release: its database, its sandbox's state, and what a member saw in them. */
export const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

export interface Remembered {
  token: string;
  keyId: string;
  privateKeyPem: string;
  /** Approved, debited and not yet paid out. */
  runningCardId: string;
  answers: Record<string, unknown>;
}

/** The product on a data folder, at the time when the kept ones were made. */
export async function openDataFolder(
  dataDir: string,
): Promise<RunningServer & { url: string; sandbox: RunningSandbox }> {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const sandbox = await startSandbox({ serverUrl: url, dataDir, stoppedAt: WORLD_BEGINS });
  const env = { PORT: `${port}`, PUBLIC_URL: url, DATA_DIR: dataDir, LOG_LEVEL: 'error' };
  const server = await startServer(readConfig({ ...sandbox.serverEnv, ...env }), {
    clock: sandbox.clock,
  });
  return { ...server, url, sandbox, stop: () => server.stop().then(sandbox.stop) };
}
