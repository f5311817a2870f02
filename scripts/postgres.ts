import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports';

export interface Cluster {
  url: string;
  /** Kills it without a checkpoint, as a power cut would, and lets it recover. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

const run = promisify(execFile);
const output = async (command: string, ...args: string[]): Promise<string> =>
  (await run(command, args)).stdout.trim();

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function owner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = await Promise.all([
    output('id', '-u', 'postgres'),
    output('id', '-g', 'postgres'),
  ]);
  return { uid: Number(uid), gid: Number(gid) };
}

/** A throwaway PostgreSQL on loopback, from the programs in `PG_BIN` or where `pg_config` says. */
export async function startCluster(settings: Record<string, string> = {}): Promise<Cluster> {
  const bin =
    process.env.PG_BIN ??
    (await output('pg_config', '--bindir').catch(() => {
      throw new Error('This needs PostgreSQL. Install it, or set PG_BIN to its programs’ folder.');
    }));
  const [folder, port, user] = await Promise.all([
    mkdtemp(join(tmpdir(), 'ama-pg-')),
    freePort(),
    owner(),
  ]);
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]): Promise<unknown> =>
    run(join(bin, name), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    max_connections: 200,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = (): Promise<unknown> =>
    tool('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', `${options} -k ${folder}`);
  const kill = (): Promise<unknown> => tool('pg_ctl', 'stop', '-w', '-m', 'immediate');

  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: async () => void (await kill().then(start)),
    stop: () => kill().then(() => rm(folder, { recursive: true })),
  };
}
