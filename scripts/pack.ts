import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import manifest from '../package.json';
import { PATHS } from '../server/src/platform/paths';
import { SERVER_BUNDLE } from './bundling';

const outdir = join(PATHS.root, dirname(manifest.bin['ai-money-assistant']));

await rm(outdir, { recursive: true, force: true });
await build({
  ...SERVER_BUNDLE,
  entryPoints: [join(PATHS.root, 'scripts/cli.ts')],
  outdir,
  splitting: true,
  // The source stays in memory for as long as the server runs. Names are kept for stack traces.
  minifyWhitespace: true,
  legalComments: 'linked',
});
