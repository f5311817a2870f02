import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { startWorld } from '../../test/world';
import { memberAccount } from './accounts';
import { balanceOf, sumEntries } from './balances';
import { credit } from './credits';
import { post } from './postings';

const world = await startWorld();
afterAll(() => world.close());
const { db } = world.deps;

const move = (from, to, amountMicros) => ({ from, to, amountMicros });
const posting = (...moves) => ({ key: randomUUID(), at: new Date(), moves });
const account = async (balanceUsd) => memberAccount((await world.member({ balanceUsd })).id);
const refusal = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.cause.message,
  );

it('posts a key once', async () => {
  const payer = await account('10');
  const fee = posting(move(payer, { type: 'fees' }, 1n));
  expect([...(await post(db, [fee]))]).toEqual([fee.key]);
  expect([...(await post(db, [fee]))]).toEqual([]);
  expect(await balanceOf(db, payer.owner)).toBe(9_999_999n);
  expect(await sumEntries(db, payer)).toBe(9_999_999n);
});

it('refuses a negative balance, and with it the whole posting', async () => {
  const [payer, payee] = [await account('1'), await account('1')];
  const overdraft = posting(move(payer, payee, 1_000_000n), move(payer, { type: 'fees' }, 1n));
  expect(await refusal(post(db, [overdraft]))).toMatch(/balance_not_negative/);
  expect(await balanceOf(db, payee.owner)).toBe(1_000_000n);
});

it('refuses negative amounts and members who do not exist', async () => {
  const payer = await account('1');
  const nobody = memberAccount(randomUUID());
  expect(await refusal(post(db, [posting(move({ type: 'fees' }, payer, -1n))]))).toMatch(
    /amount_positive/,
  );
  expect(await refusal(post(db, [posting(move(payer, nobody, 1n))]))).toMatch(/names no wallet/);
});

it.each(['update transfers set amount_micros = 1', 'delete from transfers', 'truncate transfers'])(
  'refuses to %s',
  async (statement) => {
    expect(await refusal(db.execute(sql.raw(statement)))).toMatch(/append-only/);
  },
);

it('loses nothing when members pay each other at once', async () => {
  const [a, b] = [await account('1'), await account('1')];
  const crossing = Array.from({ length: 20 }, () => [move(a, b, 3n), move(b, a, 1n)]).flat();
  await Promise.all(crossing.map((each) => post(db, [posting(each)])));
  expect([await balanceOf(db, a.owner), await balanceOf(db, b.owner)]).toEqual([
    999_960n,
    1_000_040n,
  ]);
});

it('credits one key once, however many try', async () => {
  const { owner: userId } = await account('1');
  const arrival = {
    key: 'bank-1',
    userId,
    kind: 'topup',
    from: { type: 'settlement' },
    amountMicros: 5n,
  };
  const wasNew = await Promise.all([1, 2, 3].map(() => credit(world.deps, db, arrival)));
  expect(wasNew.filter(Boolean)).toHaveLength(1);
  expect(await balanceOf(db, userId)).toBe(1_000_005n);
});
