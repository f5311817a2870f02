import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { freePort } from '../scripts/ports';
import { startProcess } from '../server/test/process';

export interface Product {
  url: string;
  sandboxUrl: string;
  dataDir: string;
  /** Presses one of the sandbox's controls, such as `/clock/advance`. */
  control<Answer = unknown>(path: string, body?: object): Promise<Answer>;
  stop(): Promise<void>;
}

/** Runs what `npm start` runs, on a free port and an empty folder, with no language model. */
export async function startProduct(): Promise<Product> {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const dataDir = await mkdtemp(join(tmpdir(), 'wallet-e2e-'));
  const env = { PORT: `${port}`, DATA_DIR: dataDir, MODEL_URL: `${url}/no-model` };
  const running = await startProcess(manifest.bin['ai-money-assistant'], env, 'Sandbox  http');
  const sandboxUrl = /Sandbox +(http\S+)/.exec(running.output())?.[1] ?? '';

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
      await running.end('SIGTERM');
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
