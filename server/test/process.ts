import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Env } from '../src/config';
import { PATHS } from '../src/platform/paths';

export interface Product {
  child: ChildProcess;
  output(): string;
  /** Resolves to the exit code. */
  end(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a script in a process of its own, and waits until it prints `readyText`. */
export async function startProcess(script: string, env: Env, readyText: string): Promise<Product> {
  const loader = script.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, script], {
    cwd: PATHS.root,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    const collect = (chunk: Buffer): void => {
      output += chunk.toString();
      if (output.includes(readyText)) resolve();
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    void closed.then(() => reject(new Error(`${script} ended before it was ready:\n${output}`)));
  });
  return {
    child,
    output: () => output,
    async end(signal) {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** The product from its source, or from another entry point, with no language model. */
export const startProduct = (env: Env, script = 'scripts/cli.ts'): Promise<Product> =>
  startProcess(script, { MODEL_URL: 'http://127.0.0.1:1', ...env }, 'App  ');
