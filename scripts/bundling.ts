import type { BuildOptions } from 'esbuild';
import manifest from '../package.json';

/** For a bundle that holds the server. It must lie three folders deep, where `PATHS` expects. */
export const SERVER_BUNDLE = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These carry native code or WebAssembly. All else is bundled, at the lockfile's versions.
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS packages require Node's own modules.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
} satisfies BuildOptions;
