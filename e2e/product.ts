import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { freePort } from '../scripts/ports';

export interface Product {
  url: string;
  sandboxUrl: string;
  dataDir: string;
  /** Presses one of the sandbox's controls, such as `/clock/advance`. */
  control<Answer = unknown>(path: string, body?: object): Promise<Answer>;
  stop(): Promise<void>;
}

async function sandboxUrlIn(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = /^\s*Sandbox\s+(http\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The product ended before it was ready');
}

/** Runs what `npm start` runs, on a free port and an empty folder, with no language model. */
export async function startProduct(): Promise<Product> {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const dataDir = await mkdtemp(join(tmpdir(), 'wallet-e2e-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/start.ts'], {
    cwd: join(import.meta.dirname, '..'),
    env: {
      PATH: process.env.PATH,
      PORT: `${port}`,
      DATA_DIR: dataDir,
      MODEL_URL: `${url}/no-model`,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const sandboxUrl = await sandboxUrlIn(child.stdout);
  child.stdout.pipe(process.stdout);

  return {
    url,
    sandboxUrl,
    dataDir,
    async control<Answer>(path: string, body = {}) {
      const response = await fetch(`${sandboxUrl}/control${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
      return (await response.json()) as Answer;
    },
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
