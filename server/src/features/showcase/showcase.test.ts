import {
  CASE_KINDS,
  MINUTE_MS,
  type CommunityPost,
  type Page,
  type StoreProduct,
} from '@ama/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { TestOperator } from '../../../test/operator';
import { startWorld, type World } from '../../../test/world';

let world: World;
let operator: TestOperator;

beforeAll(async () => {
  world = await startWorld({ isSeeded: true });
  await world.idle();
  operator = await TestOperator.signedIn(world);
});
afterAll(() => world.close());

const ONE_IN_EACH = Object.fromEntries(
  CASE_KINDS.filter((kind) => kind !== 'closedAccount').map((kind) => [kind, 1]),
);

it('puts one case in each everyday queue, and keeps it so after a wait and a restart', async () => {
  expect(await operator.ok('GET', '/cases/counts')).toEqual(ONE_IN_EACH);
  await world.advance(MINUTE_MS);
  await world.advance(20 * MINUTE_MS);
  await world.restart();
  await world.idle();
  expect(await operator.ok('GET', '/cases/counts')).toEqual(ONE_IN_EACH);
});

it('fills Buy and Community', async () => {
  const member = await world.member({ country: 'BO' });
  const catalogue = await member.ok<Page<StoreProduct>>('GET', '/store/products');
  expect(catalogue.items.filter(({ photoId }) => photoId)).toHaveLength(6);
  const { items } = await member.ok<Page<CommunityPost>>('GET', '/community');
  expect(
    items
      .map(({ market }) => market)
      .sort()
      .join(),
  ).toBe('item,item,item,stock,stock,stock,stock');
});

it('lets an operator ask the shop again about the stuck order, and then refund it', async () => {
  const [item] = await operator.cases('order');
  expect(item?.facts.problem).toBe('Paid, and the shop has not confirmed');
  expect(await operator.decide(item, 'retry')).toBe('ok');
  expect(await operator.cases('order')).toHaveLength(1);
  expect(await operator.decide(item, 'refund')).toBe('ok');
  await world.advance(MINUTE_MS);
  expect(await operator.cases('order')).toEqual([]);
});

it('leaves books that pass the audit', async () => {
  expect(await world.audit()).toEqual([]);
});
