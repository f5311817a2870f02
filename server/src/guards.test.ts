import type { Challenge, Intent, Problem } from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { furnish, type Belongings } from '../test/belongings';
import { call, type TestMember } from '../test/client';
import { Handset } from '../test/handset';
import { TestOperator } from '../test/operator';
import { routesOf, type Route } from '../test/routes';
import { startWorld, type World } from '../test/world';

/** Whoever opens a route to everyone has to say here what protects it, or why nothing need. */
const PUBLIC_ROUTES = {
  'GET /health': 'holds nothing private',
  'GET /ready': 'holds nothing private',
  'GET /openapi.json': 'holds nothing private',
  'GET /.well-known/ucp': 'holds nothing private',
  'GET /store/photos/{id}': 'holds nothing private',
  'GET /console/api/mode': 'holds nothing private in live mode',
  'POST /auth/otp': 'signs in',
  'POST /auth/verify': 'signs in',
  'POST /console/api/session': 'signs in',
  'POST /demo/members': 'sandbox mode only',
  'GET /demo/identity-photos': 'sandbox mode only',
  'GET /r/{token}': 'a secret in the address',
  'GET /shop-pictures': 'a secret in the address',
  'GET /connections/callback': 'a secret in the address',
  'POST /webhooks/partner/payouts': 'signed',
  'POST /webhooks/partner/deposits': 'signed',
  'POST /webhooks/partner/inboxes': 'signed',
  'POST /webhooks/partner/market': 'signed',
  'POST /webhooks/ucp/orders': 'signed',
};

/** Their parameter names something that belongs to no one member. */
const UNOWNED = [
  'GET /store/products/{id}',
  'POST /connections/{kind}',
  'DELETE /connections/{kind}',
];

type Body = object | ((id: string) => Intent);

/** What each remaining parameter names, and a body that is valid, so that only ownership can refuse. */
const OWNED: Record<string, [keyof Belongings, Body?]> = {
  'GET /cards/{id}': ['card'],
  'PATCH /cards/{id}': ['card', { amount: '1' }],
  'POST /cards/{id}/refresh': ['card'],
  'GET /receipts/{id}': ['payment'],
  'GET /recipients/{id}': ['recipient'],
  'PATCH /recipients/{id}': ['recipient', { name: 'Mine' }],
  'DELETE /recipients/{id}': ['recipient'],
  'GET /topups/{id}': ['topup'],
  'POST /topups/{id}/cancel': ['topup'],
  'POST /topups/{id}/claim': ['topup', { reference: '123456' }],
  'POST /addresses/{id}/prefer': ['address'],
  'DELETE /addresses/{id}': ['address'],
  'GET /orders/{id}': ['order'],
  'POST /orders/{id}/cancel': ['order'],
  'POST /orders/{id}/refund': ['order', { reason: 'Broken' }],
  'POST /stocks/orders/{id}/cancel': ['stockOrder'],
  'GET /inbox/{id}': ['mail'],
  'POST /inbox/{id}/{action}': ['mail'],
  'POST /devices/{id}/revoke': ['device', (deviceId) => ({ purpose: 'revokeDevice', deviceId })],
  'POST /devices/changes/{id}/cancel': [
    'change',
    (changeId) => ({ purpose: 'cancelChange', changeId }),
  ],
  'POST /devices/changes/{id}/approve': [
    'change',
    (changeId) => ({ purpose: 'addDevice', changeId, publicKeys: [] }),
  ],
};

let world: World;
let routes: Route[];
let owner: TestMember;
let owned: Belongings;
let other: TestMember;

beforeAll(async () => {
  world = await startWorld();
  routes = await routesOf(world.url);
  [owner, other] = [await world.member({ balanceUsd: '500' }), await world.member()];
  owned = await furnish(world, owner);
});
afterAll(() => world.close());

const guardedBy = (...guards: string[]) => routes.filter(({ access }) => guards.includes(access));
const fill = (path: string, id: string = randomUUID()) =>
  path.replace('{action}', 'payment').replace(/\{\w+\}/g, id);

/** Fails with the names of the routes that answer this caller with any other status. */
async function expectAll(chosen: Route[], headers: object, ...statuses: number[]) {
  const strays: string[] = [];
  for (const { name, method, path } of chosen) {
    const { status } = await call(world.url + fill(path), method, { headers });
    if (!statuses.includes(status)) strays.push(`${name}: ${status}`);
  }
  expect(chosen.length).toBeGreaterThan(0);
  expect(strays).toEqual([]);
}

describe('a stranger', () => {
  it('finds only the routes that are meant to be public', () => {
    expect(
      guardedBy('public')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(Object.keys(PUBLIC_ROUTES).sort());
  });

  it.each([{}, { authorization: 'Bearer guess', cookie: 'console_session=guess' }])(
    'is refused by every other route, with %j',
    (headers) =>
      expectAll(
        routes.filter(({ access }) => access !== 'public'),
        headers,
        401,
        403,
      ),
  );

  it('cannot speak as a provider', async () => {
    for (const { name, path } of guardedBy('public').filter((route) =>
      route.path.startsWith('/webhooks'),
    )) {
      const { status } = await call(world.url + path, 'POST', { body: {} });
      expect([401, 403], name).toContain(status);
    }
  });

  it('with only the member’s SMS code is refused by every member’s route', async () => {
    const { token } = await Handset.signIn(world.url, owner.user.phone);
    await expectAll(guardedBy('member'), { authorization: `Bearer ${token}` }, 403);
  });
});

describe('another member', () => {
  async function bodyFor(body: Body | undefined, id: string) {
    if (typeof body !== 'function') return body;
    const intent = body(id);
    const challenge = await other.ok<Challenge>('POST', '/auth/challenges', intent);
    return { nonce: challenge.nonce, proof: other.sign({ ...intent, ...challenge }) };
  }

  it('is tried on every member’s route that takes a parameter', () => {
    const named = guardedBy('member', 'session').filter(({ path }) => path.includes('{'));
    expect(named.map(({ name }) => name).sort()).toEqual(
      [...Object.keys(OWNED), ...UNOWNED].sort(),
    );
  });

  it.each(Object.entries(OWNED))(
    'is answered by %s as if the thing did not exist',
    async (name, [what, body]) => {
      const [method = '', path = ''] = name.split(' ');
      const ask = async (id: string) =>
        other.call<Problem>(method, fill(path, id), await bodyFor(body, id));
      const answer = await ask(owned[what]);

      expect(answer.status).toBeGreaterThanOrEqual(400);
      expect(answer.body.code).not.toMatch(/invalid_request|internal_error/);
      expect(answer).toEqual(await ask(randomUUID()));
      if (method === 'GET')
        expect((await owner.call(method, fill(path, owned[what]))).status).toBe(200);
    },
  );

  it('cannot name the owner’s things in a body or a query', async () => {
    const { recipient, mail } = owned;
    await expect(
      other.prepare({ kind: 'send', recipientId: recipient, amount: '5' }),
    ).rejects.toThrow('payee_unknown');
    await expect(other.ok('GET', `/quotes/send?recipientId=${recipient}&amount=5`)).rejects.toThrow(
      'payee_unknown',
    );
    expect(await other.ok('GET', `/inbox?ids=${mail}`)).toEqual([]);
  });

  it('finds nothing of the owner’s in any list', async () => {
    const secrets = new RegExp([owner.id, ...Object.values(owned)].join('|'));
    for (const { name, method, path } of guardedBy('member', 'session')) {
      if (method !== 'GET' || path.includes('{')) continue;
      expect(JSON.stringify((await other.call('GET', path)).body), name).not.toMatch(secrets);
    }
  });

  it('is refused by every route of the console', () =>
    expectAll(
      guardedBy('operator', 'compliance', 'store'),
      { authorization: `Bearer ${other.token}`, cookie: `console_session=${other.token}` },
      401,
    ));
});

describe('an operator', () => {
  it.each([
    ['store', 'Tienda', 'compliance'],
    ['compliance', undefined, 'store'],
  ])(
    'of the %s role is refused by the other role’s routes, and by members’',
    async (_role, store, otherRole) => {
      const { cookie } = await TestOperator.signedIn(world, store);
      await expectAll(guardedBy(otherRole), { cookie }, 403);
      await expectAll(
        guardedBy('member', 'session'),
        { cookie, authorization: `Bearer ${cookie.split('=')[1]}` },
        401,
      );
    },
  );

  it('is all that the console’s routes admit', () => {
    const guards = routes
      .filter(({ path }) => path.startsWith('/console'))
      .map(({ access }) => access);
    expect(new Set(guards)).toEqual(new Set(['public', 'operator', 'compliance', 'store']));
  });
});
