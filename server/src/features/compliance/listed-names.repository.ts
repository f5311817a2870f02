import type { PageQuery } from '@ama/contract';
import { desc, eq, lt } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { listedNames, type ListedNameRow } from './compliance.tables';

export async function insertListedName(db: Db, id: string, name: string): Promise<void> {
  await db.insert(listedNames).values({ id, name }).onConflictDoNothing();
}

export const deleteListedName = async (db: Db, id: string): Promise<ListedNameRow | undefined> =>
  (await db.delete(listedNames).where(eq(listedNames.id, id)).returning())[0];

export const findListedNames = (db: Db, { before, limit }: PageQuery): Promise<ListedNameRow[]> =>
  db
    .select()
    .from(listedNames)
    .where(before ? lt(listedNames.seq, before) : undefined)
    .orderBy(desc(listedNames.seq))
    .limit(limit + 1);

export const findEveryListedName = (db: Db): Promise<ListedNameRow[]> =>
  db.select().from(listedNames);
