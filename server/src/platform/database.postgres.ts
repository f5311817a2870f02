import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database } from './database';
import type { Logger } from './logger';
import { PATHS } from './paths';

const SCHEMA_LOCK = 7_000_001;
const CONNECT_TIMEOUT_MS = 10_000;

export async function openPostgres(url: string, poolSize: number, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection holds its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 0,
  });
  // A restarting database fails every connection, idle or lent. The pool replaces them.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'connection lost')));

  async function exclusively(work: () => Promise<void>): Promise<void> {
    const holder = await pool.connect();
    try {
      await holder.query('select pg_advisory_lock($1)', [SCHEMA_LOCK]);
      await work();
    } finally {
      // Ending the connection gives up the lock.
      holder.release(true);
    }
  }

  const db = drizzle(pool, { casing: 'snake_case' });
  await exclusively(() => migrate(db, { migrationsFolder: PATHS.migrations }));

  return {
    db,
    exclusively,
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  };
}
