import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { prepareSend } from '../../../test/payments';
import { startWorld } from '../../../test/world';
import { memberAccount } from '../../ledger/accounts';
import { post } from '../../ledger/postings';

const world = await startWorld();
afterAll(() => world.close());
const { db } = world.deps;

const member = await world.member();
const card = await prepareSend(member, 'Carlos', '10');
await member.approve(card);

async function faultsAfter(damage) {
  const before = await world.audit();
  await damage();
  return (await world.audit()).filter((fault) => !before.includes(fault)).join('\n');
}

it('passes on honest books', async () => {
  expect(await world.audit()).toEqual([]);
});

it('finds terms that were changed after signing', async () => {
  const repoint = sql`update cards set terms = jsonb_set(terms, '{counterparty,name}', '"Eve"')`;
  expect(await faultsAfter(() => db.execute(repoint))).toContain(
    `${card.id} has a signature that does not match`,
  );
});

it('finds a debit that no card explains, and money stranded in clearing', async () => {
  const moves = [{ from: memberAccount(member.id), to: { type: 'clearing' }, amountMicros: 1n }];
  const faults = await faultsAfter(() => post(db, [{ key: 'skim', at: new Date(), moves }]));
  expect(faults).toContain('skim is not the signed total of a card');
  expect(faults).toContain('No running payment explains US$0.000001');
});

it('finds a balance that was set by hand', async () => {
  const gift = sql`update wallets set balance_micros = balance_micros + 5 where user_id = ${member.id}`;
  expect(await faultsAfter(() => db.execute(gift))).toContain(
    `${member.id} has a balance unlike its entries`,
  );
});

it('finds reserves that fall short', async () => {
  expect(await faultsAfter(() => world.control('/reserves/set', { heldUsd: '1' }))).toContain(
    'Reserves are short',
  );
});
