import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { signInCodes, type SignInCode } from './auth.tables';

export async function replaceCode(db: Db, code: SignInCode): Promise<void> {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.phone, set: code });
}

/** Counts a try before it is judged, so that simultaneous guesses get no extra ones. */
export async function countTry(db: Db, phone: string, now: Date): Promise<SignInCode | undefined> {
  const [code] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(eq(signInCodes.phone, phone), gt(signInCodes.expiresAt, now)))
    .returning();
  return code;
}

export async function spendCode(db: Db, { phone, codeStamp }: SignInCode): Promise<boolean> {
  const spent = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.phone, phone), eq(signInCodes.codeStamp, codeStamp)))
    .returning({ phone: signInCodes.phone });
  return spent.length > 0;
}

export async function deleteExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
