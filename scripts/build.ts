import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PATHS } from '../server/src/platform/paths';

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

const NOT_SOURCE = /^(node_modules|dist.*|ios|android|\..*|.*\.test\.tsx?|.*-env\.d\.ts)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

function filesUnder(folder: string, skipped = NOT_SOURCE): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skipped.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skipped) : [path];
    });
}

function fingerprintOf({ workspace }: Target): string {
  const hash = createHash('sha256').update(readFileSync(join(PATHS.root, 'package-lock.json')));
  for (const file of [workspace, 'contract'].flatMap((part) =>
    filesUnder(join(PATHS.root, part)),
  )) {
    hash.update(relative(PATHS.root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function buildIfChanged(target: Target): void {
  const folder = join(PATHS.root, target.workspace);
  const [staging, dist] = [join(folder, STAGING), join(folder, 'dist')];
  const stamp = join(dist, '.fingerprint');
  const fingerprint = fingerprintOf(target);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log(`Building ${target.name}…`);
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(target.command, { cwd: folder, env, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);

  for (const file of filesUnder(staging, /^$/).filter((path) => COMPRESSIBLE.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  // Laid over the last build, whose chunks an open tab may still ask for.
  cpSync(staging, dist, { recursive: true });
  rmSync(staging, { recursive: true });
  writeFileSync(stamp, fingerprint);
}

TARGETS.forEach(buildIfChanged);
