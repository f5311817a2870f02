import type { Db } from './db';
import type { Logger } from './logger';

export interface Database {
  db: Db;
  /** Plain SQL, which may hold several statements when it has no values. The job queue uses it. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs start-up work that changes the schema, on one server at a time. */
  exclusively(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseSettings {
  DATABASE_URL?: string;
  DATABASE_POOL: number;
  DATA_DIR: string;
}

/** Opens and migrates PostgreSQL if there is an address, and otherwise the embedded database. */
export async function openDatabase(settings: DatabaseSettings, log: Logger): Promise<Database> {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./database.postgres');
    return openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL, log);
  }
  const { openEmbedded } = await import('./database.embedded');
  return openEmbedded(settings.DATA_DIR);
}
