import { DAY_MS, type Page, type Problem, type Transaction } from '@ama/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { TestMember } from '../../../test/client';
import { startWorld, WORLD_BEGINS, type World } from '../../../test/world';
import { creditAll } from '../../ledger/credits';
import { addMs } from '../../platform/clock';
import { toCsvLines } from './activity.csv';

let world: World;
let member: TestMember;
const dayAfter = (days: number) => addMs(WORLD_BEGINS, days * DAY_MS);

beforeAll(async () => {
  world = await startWorld();
  member = await world.member();
  await world.member();
  const credits = Array.from({ length: 450 }, (_, day) => ({
    key: `test:${day}`,
    from: { type: 'demo' } as const,
    userId: member.id,
    kind: day % 10 === 0 ? ('refund' as const) : ('receive' as const),
    amountMicros: BigInt(day + 1),
    at: dayAfter(day + 1),
  }));
  await creditAll(world.deps, world.deps.db, credits);
});
afterAll(() => world.close());

const page = (query: string) => member.ok<Page<Transaction>>('GET', `/activity?${query}`);

describe('Activity', () => {
  it('pages through each of the member’s own movements once, newest first', async () => {
    const first = await page('limit=200');
    const second = await page(`limit=200&before=${first.next}`);
    const third = await page(`limit=200&before=${second.next}`);
    const times = [first, second, third].flatMap(({ items }) =>
      items.map((item) => item.createdAt),
    );

    expect(third.next).toBeNull();
    expect(times).toEqual(Array.from({ length: 451 }, (_, at) => dayAfter(450 - at).toISOString()));
  });

  it('filters by kind, status and date together', async () => {
    const range = `from=${dayAfter(1).toISOString()}&to=${dayAfter(21).toISOString()}`;
    const { items } = await page(`kind=refund&status=completed&${range}`);
    expect(items.map((item) => item.amountUsd)).toEqual(['0.000011', '0.000001']);
    expect((await page('status=reversed')).items).toEqual([]);
  });

  it.each([
    ['limit=201', 'page_too_large'],
    ['from=yesterday', 'invalid_request'],
    ['from=0000-01-01T00:00:00Z', 'invalid_request'],
    ['kind=loan', 'invalid_request'],
  ])('refuses %s', async (query, code) => {
    expect((await member.call<Problem>('GET', `/activity?${query}`)).body.code).toBe(code);
  });

  it('exports every page, under the same filters', async () => {
    const lines = async (query: string) =>
      (await member.ok<string>('GET', `/activity.csv?${query}`)).trimEnd().split('\r\n');
    expect(await lines('')).toHaveLength(452);
    expect(await lines('kind=topup')).toEqual([
      'date_utc,kind,status,counterparty,account,amount_usd,fee_usd,balance_change_usd,reference,id',
      expect.stringContaining(',topup,completed,,,100.000000,0.000000,100.000000,,'),
    ]);
  });
});

describe('a CSV line', () => {
  const lineFor = (name: string, change: Partial<Transaction> = {}) =>
    toCsvLines([
      {
        ...{ id: 'id', cardId: null, kind: 'send', direction: 'out', status: 'completed' },
        ...{ amountUsd: '50.000000', feeUsd: '0.130000', railRef: null },
        ...{ createdAt: 'then', completedAt: null },
        counterparty: { type: 'bank', name, account: '012180001234567895' },
        ...change,
      },
    ]);

  it('keeps every digit of an account, and signs the change of balance', () => {
    expect(lineFor('Ñandú')).toBe(
      "then,send,completed,Ñandú,'012180001234567895,50.000000,0.130000,-50.130000,,id\r\n",
    );
  });

  it('shows no change of balance for a reversed payment', () => {
    expect(lineFor('Ana', { status: 'reversed' })).toContain(',0.130000,0,');
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+52 55', "'+52 55"],
    ['-2', "'-2"],
    ['@ana', "'@ana"],
    [' =1', "' =1"],
    ['＝1', "'＝1"],
    ['\t=1', `"'\t=1"`],
    ['Ana;=1', '"Ana;=1"'],
    ['Ana, "la\n=jefa"', '"Ana, ""la\n=jefa"""'],
  ])('keeps the name %j as text', (name, cell) => {
    expect(lineFor(name)).toContain(`,completed,${cell},'0121`);
  });
});
