import { eq } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { outboundSends, type SendRow } from './outbound.tables';

/** Returns nothing to the one caller who may send, and the earlier attempt to any other. */
export async function claimSend(
  db: Db,
  cardId: string,
  startedAt: Date,
): Promise<SendRow | undefined> {
  const claimed = await db
    .insert(outboundSends)
    .values({ cardId, startedAt, isSent: false })
    .onConflictDoNothing()
    .returning();
  if (claimed.length > 0) return undefined;
  return only(await db.select().from(outboundSends).where(eq(outboundSends.cardId, cardId)));
}

export async function markSent(db: Db, cardId: string): Promise<void> {
  await db.update(outboundSends).set({ isSent: true }).where(eq(outboundSends.cardId, cardId));
}
