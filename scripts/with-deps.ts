import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RunningSandbox } from '@ama/sandbox';
import { createDeps } from '../server/src/app';
import type { Deps } from '../server/src/cards';
import { readConfig } from '../server/src/config';
import { openDatabase } from '../server/src/platform/database';
import { createLogger } from '../server/src/platform/logger';

const NOWHERE = 'http://localhost:1';

/** A sandbox on a copy of the saved state, since a running one may be writing the original. */
async function startSandboxCopy(dataDir: string): Promise<RunningSandbox> {
  const { startSandbox } = await import('@ama/sandbox');
  const copyDir = await mkdtemp(join(tmpdir(), 'ama-sandbox-'));
  await copyFile(join(dataDir, 'sandbox.json'), join(copyDir, 'sandbox.json')).catch(() => {
    throw new Error(`${dataDir} holds no wallet yet. Start one first, or set DATA_DIR.`);
  });
  const sandbox = await startSandbox({ serverUrl: NOWHERE, dataDir: copyDir });
  return { ...sandbox, stop: () => sandbox.stop().then(() => rm(copyDir, { recursive: true })) };
}

/** Runs a one-off command on the data and providers that `npm start` would use. */
export async function withDeps<Result>(work: (deps: Deps) => Promise<Result>): Promise<Result> {
  const { env } = process;
  const sandbox =
    env.APP_MODE === 'live' ? undefined : await startSandboxCopy(env.DATA_DIR || '.data');
  const config = readConfig({
    ...(sandbox && { PUBLIC_URL: NOWHERE, ...sandbox.serverEnv }),
    ...env,
  });
  const log = createLogger('warn');
  const database = await openDatabase(config, log);
  const deps = await createDeps(config, database, { log, clock: sandbox?.clock });
  try {
    return await work(deps);
  } finally {
    await deps.tasks.stop();
    await deps.realtime.close();
    await database.close();
    await sandbox?.stop();
  }
}
