import type { IdentityPhoto } from '@ama/contract';
import { and, asc, desc, eq } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { identityChecks, identityPhotos, type CheckRow } from './identity.tables';

export async function insertCheck(
  db: Db,
  check: typeof identityChecks.$inferInsert,
  sealedPhotos: Record<IdentityPhoto, Buffer>,
): Promise<void> {
  await db.insert(identityChecks).values(check);
  await db.insert(identityPhotos).values({ checkId: check.id, ...sealedPhotos });
}

export async function findCheck(db: Db, id: string): Promise<CheckRow | undefined> {
  const [check] = await db.select().from(identityChecks).where(eq(identityChecks.id, id));
  return check;
}

export async function findLatestSignUpCheck(db: Db, userId: string): Promise<CheckRow | undefined> {
  const [check] = await db
    .select()
    .from(identityChecks)
    .where(and(eq(identityChecks.userId, userId), eq(identityChecks.purpose, 'signUp')))
    .orderBy(desc(identityChecks.seq))
    .limit(1);
  return check;
}

export async function findFirstVerifiedCheck(
  db: Db,
  userId: string,
): Promise<CheckRow | undefined> {
  const [check] = await db
    .select()
    .from(identityChecks)
    .where(and(eq(identityChecks.userId, userId), eq(identityChecks.status, 'verified')))
    .orderBy(asc(identityChecks.seq))
    .limit(1);
  return check;
}

export async function decidePendingCheck(
  db: Db,
  { id, purpose }: Pick<CheckRow, 'id' | 'purpose'>,
  decision: Pick<CheckRow, 'status' | 'reason' | 'decidedAt'>,
): Promise<CheckRow | undefined> {
  const isPending = and(eq(identityChecks.purpose, purpose), eq(identityChecks.status, 'pending'));
  const [check] = await db
    .update(identityChecks)
    .set(decision)
    .where(and(eq(identityChecks.id, id), isPending))
    .returning();
  return check;
}

export async function findSealedPhoto(
  db: Db,
  checkId: string,
  which: IdentityPhoto,
): Promise<Buffer | undefined> {
  const [row] = await db
    .select({ sealed: identityPhotos[which] })
    .from(identityPhotos)
    .where(eq(identityPhotos.checkId, checkId));
  return row?.sealed;
}
