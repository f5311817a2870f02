import { lt, sql } from 'drizzle-orm';
import { addMs } from './clock';
import { only } from './db';
import type { Platform } from './platform';
import { throttles } from './throttle.tables';

/**
 * Counts one try under `key`, on every server alike, and says whether it is within `max` for the
 * window that the first try opened. Call it outside any transaction, so that a refusal counts too.
 */
export async function takeTry(
  { db, clock, secrets }: Platform,
  key: string,
  { max, windowMs }: { max: number; windowMs: number },
): Promise<boolean> {
  const now = clock.now();
  const isOver = sql`${throttles.resetsAt} <= ${now.toISOString()}`;
  const rows = await db
    .insert(throttles)
    .values({ key: secrets.stamp('throttle', key), count: 1, resetsAt: addMs(now, windowMs) })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${throttles.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${throttles.resetsAt} end`,
      },
    })
    .returning({ count: throttles.count });
  return only(rows).count <= max;
}

export async function forgetOldTries({ db, clock }: Platform): Promise<void> {
  await db.delete(throttles).where(lt(throttles.resetsAt, clock.now()));
}
