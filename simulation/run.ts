import { build } from 'esbuild';
import { fork } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { SERVER_BUNDLE } from '../scripts/bundling';
import { PATHS } from '../server/src/platform/paths';
import { keepEmptyCluster } from '../server/test/database';
import type { Report } from './simulate';

export interface Runner {
  /** Runs a seed in a process of its own, so that nothing before it can change what it does. */
  run(seed: number, steps: number): Promise<Report>;
  close(): void;
}

/** Bundles the simulation: a module loaded from disk in mid-run would let the disk decide a race. */
export async function openRunner(): Promise<Runner> {
  // Made here, since making it would draw on a seed's random numbers.
  await keepEmptyCluster();
  const folder = join(PATHS.root, `node_modules/.cache/simulation-${process.pid}`);
  const outfile = join(folder, 'seed.mjs');
  await build({
    ...SERVER_BUNDLE,
    entryPoints: [join(PATHS.root, 'simulation/seed.process.ts')],
    outfile,
    sourcemap: true,
    sourcesContent: false,
  });

  return {
    run: (seed, steps) =>
      new Promise((resolve, reject) => {
        fork(outfile, [`${seed}`, `${steps}`], { execArgv: ['--enable-source-maps'] })
          .once('message', (report) => resolve(report as Report))
          .once('close', (code) => reject(new Error(`Seed ${seed} crashed, with code ${code}`)));
      }),
    close: () => rmSync(folder, { recursive: true }),
  };
}
