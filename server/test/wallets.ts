import { sql } from 'drizzle-orm';
import { memberAccount } from '../src/ledger/accounts';
import { post } from '../src/ledger/postings';
import type { Platform } from '../src/platform/platform';

const BATCH = 1000;

/** Opens many funded wallets at once, with no sessions, keys or contacts. */
export async function openWallets(
  { db, clock }: Platform,
  count: number,
  amountMicros: bigint,
): Promise<void> {
  const at = clock.now();
  for (let opened = 0; opened < count; opened += BATCH) {
    const { rows } = await db.execute<{ id: string }>(sql`
      insert into users (id, phone, country, language, created_at)
      select gen_random_uuid(), gen_random_uuid(), 'MX', 'es', ${at.toISOString()}::timestamptz
      from generate_series(1, ${Math.min(BATCH, count - opened)}::int)
      returning id`);
    await post(
      db,
      rows.map(({ id }) => ({
        key: `opening:${id}`,
        at,
        moves: [{ from: { type: 'demo' }, to: memberAccount(id), amountMicros }],
      })),
    );
  }
}
