import { clientFrameSchema, MINUTE_MS } from '@ama/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';
import { furnish } from '../test/belongings';
import { TestSocket, type TestMember } from '../test/client';
import { BROKEN_BODIES, nearly } from '../test/malformed';
import { TestOperator } from '../test/operator';
import { routesOf, type Route, type Schema } from '../test/routes';
import { startWorld, type World } from '../test/world';

// A longer hunt: FUZZ_SEED=2 FUZZ_RUNS=200 npx vitest run server/src/fuzz
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 15);
const TIMEOUT_MS = 10 * MINUTE_MS;

/** They end or disable the caller, so they go last. */
const FINAL = ['POST /me/freeze', 'POST /auth/sign-out', 'DELETE /console/api/session'];

let world: World;
let member: TestMember;
let routes: Route[];
let ids: string[];
let callers: Record<string, Record<string, string>>;
const faults: string[] = [];

beforeAll(async () => {
  const log = pino({ level: 'error' }, { write: (line) => faults.push(line.slice(0, 500)) });
  world = await startWorld({ log, isSeeded: true });
  world.network.toProviders = (address, init) => {
    const { origin } = new URL(address instanceof Request ? address.url : address);
    if (origin === world.sandbox.url) return fetch(address, init);
    faults.push(`The server called ${origin}`);
    return Promise.reject(new Error('Not the sandbox'));
  };
  await world.idle();
  member = await world.member({ balanceUsd: '500' });
  const compliance = await TestOperator.signedIn(world);
  const keeper = await TestOperator.signedIn(world, 'Tienda');
  const cases = [...(await compliance.cases('identity')), ...(await compliance.cases('topup'))];
  ids = [
    ...Object.values(await furnish(world, member)),
    ...[member, await keeper.list(), ...cases].map(({ id }) => id),
  ];
  const asMember = { authorization: `Bearer ${member.token}` };
  const asCompliance = { cookie: compliance.cookie };
  callers = {
    member: asMember,
    session: asMember,
    compliance: asCompliance,
    operator: asCompliance,
    store: { cookie: keeper.cookie },
  };
  routes = await routesOf(world.url);
});
afterEach(async () => {
  await world.idle();
  expect(faults.splice(0).slice(0, 10)).toEqual([]);
});
afterAll(() => world.close());

const textOf = (value: unknown) =>
  typeof value === 'string' ? value : JSON.stringify(value ?? '');

/** `URLSearchParams` escapes half a surrogate pair, where `encodeURIComponent` throws. */
const escaped = (value: unknown) => new URLSearchParams({ '': textOf(value) }).toString().slice(1);

async function send(
  { method, access }: Route,
  path: string,
  type?: string,
  body?: string | Uint8Array,
) {
  const headers = {
    ...callers[access],
    'idempotency-key': randomUUID(),
    ...(type && { 'content-type': type }),
  };
  const answer = await fetch(world.url + path, { method, headers, body, redirect: 'manual' });
  const text = await answer.text();
  if (answer.status >= 500) faults.push(`${method} ${path} ${String(body).slice(0, 300)}: ${text}`);
}

async function fuzz(route: Route) {
  const input = fc.record({
    params: nearly(route.params, ids),
    query: nearly(route.query, ids),
    body: route.body ? nearly(route.body, ids) : fc.constant(undefined),
  });
  const hasInput =
    route.body || route.path.includes('{') || Object.keys(route.query.properties ?? {}).length > 0;
  // Cards are many forms behind one route.
  const numRuns = hasInput ? RUNS * (route.name === 'POST /cards' ? 10 : 1) : 1;
  for (const { params, query, body } of fc.sample(input, { seed: SEED, numRuns })) {
    const path = route.path.replace(/\{(\w+)\}/g, (_, name) => escaped(Object(params)[name]));
    const pairs = Object.entries(Object(query))
      .slice(0, 9)
      .map(([name, value]) => `${escaped(name)}=${escaped(value)}`);
    await send(
      route,
      `${path}?${pairs.join('&')}`,
      route.body && 'application/json',
      JSON.stringify(body),
    );
  }
  if (route.method === 'GET') return;
  for (const [type, body] of BROKEN_BODIES)
    await send(route, route.path.replace(/\{\w+\}/g, ids[0]), type, body);
}

it(
  'answers every socket frame without a fault, and stays connected',
  { timeout: TIMEOUT_MS },
  async () => {
    const schema = z.toJSONSchema(clientFrameSchema, {
      io: 'input',
      unrepresentable: 'any',
    }) as Schema;
    const frames = fc.sample(nearly(schema, ids), { seed: SEED, numRuns: RUNS * 10 });
    const raw = [
      ...frames.map((frame) => JSON.stringify(frame)),
      ...BROKEN_BODIES.map(([, body]) => body),
    ];
    const socket = await member.socket();
    for (const frame of raw) {
      socket.ws.send(frame);
      // Any refused frame serves as a marker that the one before it has arrived.
      await socket.ask({ type: 'marker' });
      await world.idle();
    }
    for (const frame of raw.slice(-30)) {
      const stranger = await TestSocket.open(world.url);
      stranger.ws.send(frame);
      await stranger.next(() => true);
      stranger.ws.close();
    }
    expect(socket.frames).not.toContainEqual(expect.objectContaining({ code: 'internal_error' }));
    await world.advance(MINUTE_MS);
    expect((await member.say('balance')).message.text).toContain('US$');
  },
);

it('answers every route without a fault', { timeout: TIMEOUT_MS }, async () => {
  // Deleting comes after the routes that need the things to exist.
  const usual = routes.filter(({ name }) => !FINAL.includes(name));
  for (const route of usual.filter(({ method }) => method !== 'DELETE')) await fuzz(route);
  for (const route of usual.filter(({ method }) => method === 'DELETE')) await fuzz(route);
  expect((await member.call('GET', '/me')).status).toBe(200);
  for (const route of routes.filter(({ name }) => FINAL.includes(name))) await fuzz(route);
});

it.each([
  '/%',
  '/%00',
  '/%ff',
  '/..%2f..%2fpackage.json',
  '//',
  '/_expo',
  '/_expo/',
  '/a%5cb',
  '/console/assets/none.js',
  '/console/%00',
  `/${'a'.repeat(5000)}`,
])('has no fault and no source file to show for the address %#', async (path) => {
  const answer = await fetch(world.url + path);
  expect(await answer.text()).not.toContain('workspaces');
  expect(answer.status).toBeLessThan(500);
});

it('leaves books that pass the audit', async () => {
  expect(await world.audit()).toEqual([]);
});
