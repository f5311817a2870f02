import {
  LIMITS,
  type CommunityPost,
  type Page,
  type Problem,
  type Store,
  type StoreOrder,
  type StoreProduct,
} from '@ama/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { TestMember } from '../../../test/client';
import { TestOperator } from '../../../test/operator';
import { startWorld, type World } from '../../../test/world';

let world: World;
let compliance: TestOperator;
let keeper: TestOperator;
let rival: TestOperator;

beforeAll(async () => {
  world = await startWorld();
  compliance = await TestOperator.signedIn(world);
  keeper = await TestOperator.signedIn(world, 'Tienda Uno');
  rival = await TestOperator.signedIn(world, 'Tienda Dos');
  await compliance.judgeStore(keeper);
  await compliance.judgeStore(rival);
  await keeper.ok('PATCH', '/store', { shippingUsd: '1.5' });
});
afterAll(() => world.close());

const buyer = (balanceUsd = '100') => world.member({ country: 'BO', balanceUsd });

const orderOf = (...products: StoreProduct[]) => ({
  kind: 'order',
  channel: 'store',
  items: products.map(({ id }) => ({ productId: id, quantity: 1 })),
  address: 'Av. Arce 2333, Sopocachi',
});

async function buy(member: TestMember, ...products: StoreProduct[]) {
  const card = await member.prepare(orderOf(...products));
  expect(await member.approve(card)).toMatchObject({ card: { status: 'completed' } });
  return card.id;
}

const stockOf = async ({ id }: StoreProduct) =>
  (await keeper.ok<Page<StoreProduct>>('GET', '/products')).items.find((each) => each.id === id)
    ?.stock;

const ordersOf = async (member: TestMember) =>
  (await member.ok<Page<StoreOrder>>('GET', '/store/orders')).items;

const edit = (product: StoreProduct, change: object, by = keeper) =>
  by.outcome('PUT', `/products/${product.id}`, { ...product, stockSeen: product.stock, ...change });

const step = (id: string, body: object, by = keeper) =>
  by.outcome('POST', `/orders/${id}/steps`, body);
const CANCEL = { step: 'cancel', reason: 'Se rompió' };

describe('who may buy', () => {
  it.each([
    ['BO', 'Cochabamba'],
    ['MX', 'La Paz'],
  ] as const)('shows nothing and makes no card in %s, %s', async (country, city) => {
    const product = await keeper.list();
    const member = await world.member({ country });
    await member.ok('PATCH', '/me', { city });
    const answers = await Promise.all([
      member.call<Problem>('GET', '/store/products'),
      member.call<Problem>('GET', `/store/products/${product.id}`),
      member.call<Problem>('POST', '/cards', orderOf(product)),
    ]);
    expect(answers.map(({ body }) => body.code)).toEqual(Array(3).fill('store_not_in_area'));
  });

  it('refuses a member who left La Paz after the card was made', async () => {
    const member = await buyer();
    const card = await member.prepare(orderOf(await keeper.list()));
    await member.ok('PATCH', '/me', { city: 'Sucre' });
    expect(await member.approve(card)).toMatchObject({ code: 'store_not_in_area' });
  });

  it('sells only listed products of verified stores', async () => {
    const newcomer = await TestOperator.signedIn(world, 'Tienda Nueva');
    const [unverified, hidden] = [await newcomer.list(), await keeper.list({ isListed: false })];
    const member = await buyer();
    const shown = async () =>
      (await member.ok<Page<StoreProduct>>('GET', '/store/products')).items.map(({ id }) => id);

    for (const product of [unverified, hidden]) {
      expect(await shown()).not.toContain(product.id);
      await expect(member.prepare(orderOf(product))).rejects.toThrow('store_product_gone');
    }
    expect(await compliance.judgeStore(newcomer)).toBe('ok');
    expect(await compliance.judgeStore(newcomer)).toBe('case_decided');
    expect(await shown()).toContain(unverified.id);
  });
});

describe('an order', () => {
  it('takes the money and the stock together, with one delivery charge', async () => {
    const [coffee, tea] = [
      await keeper.list({ priceUsd: '10.25' }),
      await keeper.list({ priceUsd: '3' }),
    ];
    const member = await buyer();
    await buy(member, coffee, tea, coffee);

    expect(await member.balance()).toBe('75.000000');
    expect([await stockOf(coffee), await stockOf(tea)]).toEqual([3, 4]);
    expect(await ordersOf(member)).toMatchObject([
      {
        status: 'paid',
        priceUsd: '23.50',
        totalUsd: '25.00',
        items: [{ quantity: 2 }, { quantity: 1 }],
      },
    ]);
  });

  it('goes to one of several buyers of the last item, and the others pay nothing', async () => {
    const product = await keeper.list({ stock: 1, title: 'El último' });
    const members = await Promise.all([buyer(), buyer(), buyer(), buyer()]);
    const cards = await Promise.all(members.map((member) => member.prepare(orderOf(product))));
    await Promise.all(members.map((member) => member.socket()));
    const decisions = await Promise.all(members.map((member, at) => member.approve(cards[at]!)));

    expect(decisions.filter(({ type }) => type === 'card.updated')).toHaveLength(1);
    const balances = await Promise.all(members.map((member) => member.balance()));
    expect(balances.sort()).toEqual(['100.000000', '100.000000', '100.000000', '88.500000']);
    expect((await Promise.all(members.map(ordersOf))).flat()).toHaveLength(1);
    expect(await stockOf(product)).toBe(0);
    const feed = await members[0].ok<Page<CommunityPost>>('GET', '/community');
    expect(feed.items.filter((post) => post.symbolOrItem === 'El último')).toHaveLength(1);
  });

  it('is blocked, with the count, for more than there is', async () => {
    const product = await keeper.list({ stock: 1 });
    const member = await buyer();
    const card = await member.prepare(orderOf(product, product));
    expect(card).toMatchObject({ blockedBy: 'store_out_of_stock', blockedParams: { stock: '1' } });
    expect(await member.approve(card)).toMatchObject({ code: 'store_out_of_stock' });
  });

  it('needs a new approval when the price moves', async () => {
    const product = await keeper.list();
    const member = await buyer();
    const card = await member.prepare(orderOf(product));
    await edit(product, { priceUsd: '12' });

    expect(await member.approve(card)).toMatchObject({ code: 'terms_changed' });
    expect(await member.balance()).toBe('100.000000');
    await member.approve(await member.card(card.id));
    expect(await member.balance()).toBe('86.500000');
  });

  it('leaves the stock alone when the balance is short', async () => {
    const product = await keeper.list();
    const member = await buyer('11.49');
    const decision = await member.approve(await member.prepare(orderOf(product)));
    expect(decision).toMatchObject({ code: 'insufficient_balance' });
    expect(await stockOf(product)).toBe(5);
  });

  it('comes from one store', async () => {
    const request = orderOf(await keeper.list(), await rival.list());
    await expect((await buyer()).prepare(request)).rejects.toThrow('store_cart_mixed');
  });
});

describe('a store operator', () => {
  it('is owed an order once it is delivered, and can then no longer cancel it', async () => {
    const id = await buy(await buyer(), await rival.list({ priceUsd: '20' }));
    const own = () => rival.ok<Store>('GET', '/store');
    expect(await step(id, { step: 'ship' }, rival)).toBe('ok');
    expect(await own()).toMatchObject({ heldUsd: '20.00', owedUsd: '0.00' });
    expect(await step(id, { step: 'deliver' }, rival)).toBe('ok');
    expect(await own()).toMatchObject({ heldUsd: '0.00', owedUsd: '20.00' });
    expect(await step(id, CANCEL, rival)).toBe('store_order_moved');
  });

  it('refunds a cancelled order once, delivery included, and gets the stock back', async () => {
    const product = await keeper.list();
    const member = await buyer();
    const id = await buy(member, product);
    const outcomes = await Promise.all([step(id, CANCEL), step(id, CANCEL)]);

    expect(outcomes.sort()).toEqual(['ok', 'store_order_moved']);
    expect(await member.balance()).toBe('100.000000');
    expect(await stockOf(product)).toBe(5);
    expect(await ordersOf(member)).toMatchObject([
      { status: 'refunded', cancelReason: 'Se rompió' },
    ]);
  });

  it('does not undo a sale by saving a form opened before it', async () => {
    const product = await keeper.list();
    await buy(await buyer(), product);
    expect(await edit(product, { title: 'Café molido' })).toBe('ok');
    expect(await edit(product, { stock: 9 })).toBe('store_stock_moved');
    expect(await stockOf(product)).toBe(4);
  });

  it('sees and touches nothing of another store', async () => {
    const product = await keeper.list();
    const id = await buy(await buyer(), product);

    expect(await edit(product, { priceUsd: '1' }, rival)).toBe('not_found');
    expect(await step(id, CANCEL, rival)).toBe('not_found');
    const seen = [await rival.ok('GET', '/products'), await rival.ok('GET', '/orders?status=paid')];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${product.id}|${id}`));
  });

  it('uploads a photo, which is served as a small JPEG; anything else is refused', async () => {
    const { id } = await keeper.list();
    const upload = (bytes: Buffer, by = keeper) => {
      const form = new FormData();
      form.set('photo', new Blob([bytes]), 'photo.png');
      return by.outcome('PUT', `/products/${id}/photo`, form);
    };
    const create = { width: 2000, height: 1000, channels: 3, background: 'teal' } as const;
    expect(
      await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
    ).toBe('image_unreadable');
    expect(await upload(Buffer.alloc(LIMITS.imageBytes + 1))).toBe('image_too_large');
    expect(await upload(await sharp({ create }).png().toBuffer())).toBe('ok');

    expect(await keeper.outcome('GET', `/products/${id}/photo`)).toBe('ok');
    expect(await rival.outcome('GET', `/products/${id}/photo`)).toBe('not_found');
    expect(await upload(await sharp({ create }).png().toBuffer(), rival)).toBe('not_found');

    const { photoId } = await (await buyer()).ok<StoreProduct>('GET', `/store/products/${id}`);
    const photo = await (await fetch(`${world.url}/store/photos/${photoId}`)).arrayBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 720 });
  });
});

it('keeps an account open while an order could still be refunded to it', async () => {
  const member = await buyer('11.50');
  const id = await buy(member, await keeper.list());
  expect(await member.ok('GET', '/me/deletion')).toMatchObject({ blockers: ['storeOrders'] });
  await step(id, { step: 'deliver' });
  expect(await member.ok('GET', '/me/deletion')).toMatchObject({ blockers: [] });
});

describe('Community', () => {
  const latest = async (member: TestMember) =>
    (await member.ok<Page<CommunityPost>>('GET', '/community?limit=1')).items[0];

  it('shows a purchase with no member, amount or exact time', async () => {
    await world.advance(754_321);
    await buy(await buyer(), await keeper.list({ title: 'Aguayo' }));
    expect(await latest(await world.member())).toEqual({
      id: expect.stringMatching(/^.{14}4/),
      market: 'item',
      symbolOrItem: 'Aguayo',
      side: 'buy',
      createdAt: '2027-01-06T15:00:00.000Z',
    });
  });

  it('leaves out a member who opted out, until they opt in again', async () => {
    const member = await buyer();
    const product = await keeper.list({ title: 'Secreto' });
    await member.ok('PUT', '/community/sharing', { isSharing: false });
    await buy(member, product);
    expect(await member.ok('GET', '/community/sharing')).toEqual({ isSharing: false });
    expect((await latest(member))?.symbolOrItem).not.toBe('Secreto');

    await member.ok('PUT', '/community/sharing', { isSharing: true });
    await buy(member, product);
    expect((await latest(member))?.symbolOrItem).toBe('Secreto');
  });
});

it('leaves books that pass the audit', async () => {
  expect(await world.audit()).toEqual([]);
});

it('leads a member in La Paz from the chat to the stores, and tells of their order', async () => {
  const member = await buyer();
  const said = async (text: string) => (await member.say(text)).message;
  expect((await said('quiero comprar café')).chips).toEqual([
    { label: 'Abrir la Tienda', href: '/buy' },
  ]);
  expect((await said('dónde viene mi pedido')).text).toBe('Aún no tienes pedidos.');
  await buy(member, await keeper.list());
  expect((await said('dónde viene mi pedido')).text).toBe('Tienda Uno está preparando tu pedido.');
});
