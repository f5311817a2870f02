import type { StoredProof } from '@ama/contract';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { challenges, type ChallengeRow } from './auth.tables';

const isUnspent = isNull(challenges.proof);

export async function insertChallenge(db: Db, challenge: ChallengeRow): Promise<void> {
  await db.insert(challenges).values(challenge);
}

export async function findUnspentChallenge(
  db: Db,
  sessionId: string,
  nonce: string,
): Promise<ChallengeRow | undefined> {
  const [challenge] = await db
    .select()
    .from(challenges)
    .where(and(eq(challenges.nonce, nonce), eq(challenges.sessionId, sessionId), isUnspent));
  return challenge;
}

export async function spendChallenge(db: Db, nonce: string, proof: StoredProof): Promise<boolean> {
  const spent = await db
    .update(challenges)
    .set({ proof })
    .where(and(eq(challenges.nonce, nonce), isUnspent))
    .returning({ nonce: challenges.nonce });
  return spent.length > 0;
}

export async function deleteExpiredChallenges(db: Db, now: Date): Promise<void> {
  await db.delete(challenges).where(and(isUnspent, lte(challenges.expiresAt, now)));
}
