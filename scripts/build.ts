import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PATHS } from '../server/src/platform/paths';
import { fingerprintOf } from './fingerprint';

interface Target {
  name: string;
  workspace: string;
  command: string;
}

const STAGING = 'dist-next';
const TARGETS: Target[] = [
  {
    name: 'the app',
    workspace: 'mobile',
    command: `expo export --platform web --output-dir ${STAGING}`,
  },
  {
    name: 'the console',
    workspace: 'console',
    command: `vite build --outDir ${STAGING} --logLevel warn`,
  },
];

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

function buildIfChanged(target: Target): void {
  const folder = join(PATHS.root, target.workspace);
  const [staging, dist] = [join(folder, STAGING), join(folder, 'dist')];
  const stamp = join(dist, '.fingerprint');
  const fingerprint = fingerprintOf(PATHS.root, target.workspace);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log(`Building ${target.name}…`);
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(target.command, { cwd: folder, env, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);

  const built = readdirSync(staging, { recursive: true, encoding: 'utf8' });
  for (const file of built.map((name) => join(staging, name))) {
    if (!COMPRESSIBLE.test(file)) continue;
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  // Laid over the last build, whose chunks an open tab may still ask for.
  cpSync(staging, dist, { recursive: true });
  rmSync(staging, { recursive: true });
  writeFileSync(stamp, fingerprint);
}

TARGETS.forEach(buildIfChanged);
