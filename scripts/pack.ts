import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import manifest from '../package.json';
import { PATHS } from '../server/src/platform/paths';

const outdir = join(PATHS.root, dirname(manifest.bin['ai-money-assistant']));

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: [join(PATHS.root, 'scripts/cli.ts')],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The source stays in memory for as long as the server runs. Names are kept for stack traces.
  minifyWhitespace: true,
  legalComments: 'linked',
  // These carry native code or WebAssembly. All else is bundled, at the lockfile's versions.
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS packages require Node's own modules.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
