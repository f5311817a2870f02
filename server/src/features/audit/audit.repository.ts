import { desc } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { audits, type Audit } from './audit.tables';

export const findLatestAudit = async (db: Db): Promise<Audit | undefined> =>
  (await db.select().from(audits).orderBy(desc(audits.ranAt)).limit(1))[0];

export async function saveAudit(db: Db, audit: Audit): Promise<void> {
  await db.insert(audits).values(audit).onConflictDoUpdate({ target: audits.ranAt, set: audit });
}
