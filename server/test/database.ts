import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pg from 'pg';
import type { Database } from '../src/platform/database';
import { migrateEmbedded } from '../src/platform/database.embedded';
import { openPostgres } from '../src/platform/database.postgres';
import type { Logger } from '../src/platform/logger';
import { PATHS } from '../src/platform/paths';

export type TestDatabase = Database & { url?: string };

/** Creating a cluster takes seconds and loading one does not, so an empty one is kept. */
const EMPTY_CLUSTER = join(PATHS.root, 'node_modules/.cache/empty-pglite.tar');

export async function keepEmptyCluster(): Promise<void> {
  if (existsSync(EMPTY_CLUSTER)) return;
  const client = await PGlite.create();
  const dump = await client.dumpDataDir('none');
  await client.close();
  const partial = `${EMPTY_CLUSTER}.${randomUUID()}`;
  await mkdir(dirname(partial), { recursive: true });
  await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
  await rename(partial, EMPTY_CLUSTER);
}

async function emptyCluster(): Promise<Blob> {
  await keepEmptyCluster();
  return new Blob([await readFile(EMPTY_CLUSTER)]);
}

/** Makes an empty database on a PostgreSQL server, and returns its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** A migrated, empty database: on `TEST_DATABASE_URL`'s server if that is set, else in memory. */
export async function openTestDatabase(
  log: Logger,
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  if (!serverUrl)
    return migrateEmbedded(await PGlite.create({ loadDataDir: await emptyCluster() }));
  const url = await createDatabase(serverUrl);
  return { ...(await openPostgres(url, 10, log)), url };
}
