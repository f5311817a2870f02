import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PATHS } from '../server/src/platform/paths';
import { fingerprintOf } from './fingerprint';

interface Target {
  name: string;
  /** The first holds the result, in `dist`. */
  folders: [string, ...string[]];
  build(folder: string): void;
}

const STAGING = 'dist-next';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

function run(command: string, cwd: string): void {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(command, { cwd, env, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

function buildSite(command: string, folder: string): void {
  run(command, folder);
  const staging = join(folder, STAGING);
  const built = readdirSync(staging, { recursive: true, encoding: 'utf8' });
  for (const file of built.map((name) => join(staging, name))) {
    if (!COMPRESSIBLE.test(file)) continue;
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  // Laid over the last build, whose chunks an open tab may still ask for.
  cpSync(staging, join(folder, 'dist'), { recursive: true });
  rmSync(staging, { recursive: true });
}

const TARGETS: Target[] = [
  {
    name: 'the app',
    folders: ['mobile'],
    build: (folder) => buildSite(`expo export --platform web --output-dir ${STAGING}`, folder),
  },
  {
    name: 'the console',
    folders: ['console'],
    build: (folder) => buildSite(`vite build --outDir ${STAGING} --logLevel warn`, folder),
  },
  {
    name: 'the server',
    folders: ['server', 'assistant', 'sandbox', 'scripts'],
    build: () => run('tsx scripts/pack.ts', PATHS.root),
  },
];

for (const { name, folders, build } of TARGETS) {
  const folder = join(PATHS.root, folders[0]);
  const stamp = join(folder, 'dist/.fingerprint');
  const fingerprint = fingerprintOf(PATHS.root, ...folders);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;
  console.log(`Building ${name}…`);
  build(folder);
  writeFileSync(stamp, fingerprint);
}
