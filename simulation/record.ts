import { sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { bankOf } from '../sandbox/src/payouts/bank';
import type { Town } from './town';

const TABLES = ['cards', 'transfers', 'transactions', 'chat_messages'];

/** A digest of every card, posting, statement line, chat message and payout, ids and proofs included. */
export async function digestRecord({ world }: Town): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(bankOf(world.sandbox)));
  for (const table of TABLES) {
    const { rows } = await world.deps.db.execute(
      sql`select each::text from ${sql.identifier(table)} each order by 1`,
    );
    hash.update(JSON.stringify(rows));
  }
  return hash.digest('hex').slice(0, 16);
}
