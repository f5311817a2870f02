import { MINUTE_MS } from '@ama/contract';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buy, orderRequest } from '../../../test/shopping';
import { startWorld, type World } from '../../../test/world';
import { ucpClient } from './ucp.client';

const ROOT = join(process.env.SHARED_DIR ?? '', 'standards/ucp');
const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));
const openapi = readJson('services/shopping/rest.openapi.json');

/** Applies the `ucp_request` annotations, which ordinary validators ignore, for one operation. */
function asRequest(node, operation) {
  if (Array.isArray(node)) return node.map((each) => asRequest(each, operation));
  if (typeof node !== 'object' || node === null) return node;
  const copy = Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, asRequest(value, operation)]),
  );
  for (const [name, { ucp_request: rules }] of Object.entries(node.properties ?? {})) {
    const rule = rules?.[operation] ?? rules;
    if (typeof rule !== 'string') continue;
    copy.required = (copy.required ?? []).filter((each) => each !== name);
    if (rule === 'required') copy.required.push(name);
    if (rule === 'omit') copy.properties[name] = false;
  }
  return copy;
}

function validatorFor(operation?) {
  const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
  for (const path of readdirSync(ROOT, { recursive: true }).filter((each) =>
    /^(schemas|discovery).*json$/.test(each),
  )) {
    const schema = { ...readJson(path), $id: `https://ucp.dev/${path}` };
    ajv.addSchema(operation ? asRequest(schema, operation) : schema);
  }
  return (reference, value) =>
    ajv.validate(`https://ucp.dev/${reference}`, value) ? [] : ajv.errors;
}
const faultsIn = Object.fromEntries(
  ['create', 'update', 'complete'].map((name) => [name, validatorFor(name)]),
);
const faultsInAnswer = validatorFor();

const CHECKOUT = 'schemas/shopping/fulfillment.json#/$defs/dev.ucp.shopping.checkout';
const SEARCH = 'schemas/shopping/catalog_search.json#/$defs/search';
const ORDER = 'schemas/shopping/order.json';
const ERROR = 'schemas/shopping/types/error_response.json';

let world: World;
const calls = [];
const webhooks = [];

async function exercise() {
  const [brazilian, mexican] = [
    await world.member({ country: 'BR' }),
    await world.member({ country: 'MX' }),
  ];
  for (const shop of world.deps.config.SHOPS) {
    await ucpClient(world.deps, shop).search('café caneca taza tênis tenis', 100_000n);
  }
  const cancelled = await buy(world, brazilian, 'aurora-tshirt-1.black.M');
  await brazilian.ok('POST', `/orders/${cancelled.id}/cancel`);
  const delivered = await buy(world, mexican, 'nopal-mug-2.white');
  await world.advance(MINUTE_MS);
  await world.advance(4 * MINUTE_MS);
  await mexican.ok('POST', `/orders/${delivered.id}/refund`, { reason: 'Llegó rota' });
  await world.advance(MINUTE_MS);

  const short = await mexican.prepare(orderRequest('colibri-rice-1.green', { quantity: 60 }));
  await world.control('/shops/stock', { productId: 'colibri-rice-1', stock: 0 });
  await mexican.approve(short);
  const colibri = world.deps.config.SHOPS.find(({ id }) => id === 'colibri');
  await ucpClient(world.deps, colibri).cancelCheckout(short.terms.checkoutId);
}

beforeAll(async () => {
  world = await startWorld();
  world.network.toProviders = async (url, { method = 'GET', headers, body, ...rest }) => {
    const response = await fetch(url, { method, headers, body, ...rest });
    const path = /\/shops\/\w+(?:\/ucp)?(\/.*)/
      .exec(String(url))?.[1]
      .replace(/\/(CHK|P-)\w+/, '/{id}');
    const answer = await response.clone().json();
    if (path)
      calls.push({
        method,
        path,
        headers,
        sent: body && JSON.parse(body),
        status: response.status,
        answer,
      });
    return response;
  };
  world.network.toServer = (url, request) => {
    if (String(url).includes('/webhooks/ucp')) webhooks.push(request);
    return fetch(url, request);
  };
  await exercise();
});
afterAll(() => world.close());

function missingHeaders({ parameters }, headers) {
  const sent = new Headers(headers);
  return parameters
    .map(({ $ref }) => openapi.components.parameters[$ref.split('/').pop()])
    .filter(
      (parameter) => parameter.required && parameter.in === 'header' && !sent.has(parameter.name),
    );
}

test.each([
  [
    'POST',
    '/catalog/search',
    `${SEARCH}_response`,
    (sent) => faultsInAnswer(`${SEARCH}_request`, sent),
  ],
  ['POST', '/checkout-sessions', CHECKOUT, (sent) => faultsIn.create(CHECKOUT, sent)],
  ['PUT', '/checkout-sessions/{id}', CHECKOUT, (sent) => faultsIn.update(CHECKOUT, sent)],
  [
    'POST',
    '/checkout-sessions/{id}/complete',
    CHECKOUT,
    (sent) => faultsIn.complete(CHECKOUT, sent),
  ],
  ['GET', '/checkout-sessions/{id}', CHECKOUT, null],
  ['POST', '/checkout-sessions/{id}/cancel', CHECKOUT, null],
  ['GET', '/orders/{id}', ORDER, null],
])('%s %s follows the standard both ways', (method, path, schema, faultsInRequest) => {
  const operation = openapi.paths[path][method.toLowerCase()];
  const made = calls.filter((call) => call.method === method && call.path === path);
  expect(made.length).toBeGreaterThan(0);
  for (const { headers, sent, status, answer } of made) {
    const isError = answer.ucp.status === 'error';
    expect(missingHeaders(operation, headers)).toEqual([]);
    expect(faultsInRequest?.(sent) ?? []).toEqual([]);
    expect(faultsInAnswer(isError ? ERROR : schema, answer)).toEqual([]);
    expect(isError ? ['200'] : Object.keys(operation.responses)).toContain(String(status));
  }
});

test('both sides’ profiles are valid', async () => {
  const profile = 'discovery/profile_schema.json#/$defs';
  const ours = await (await fetch(`${world.url}/.well-known/ucp`)).json();
  expect(faultsInAnswer(`${profile}/platform_profile`, ours)).toEqual([]);
  const theirs = calls.filter(({ path }) => path === '/.well-known/ucp');
  expect(theirs.length).toBeGreaterThanOrEqual(5);
  for (const { answer } of theirs)
    expect(faultsInAnswer(`${profile}/business_profile`, answer)).toEqual([]);
});

test('webhooks, and the answers of our extension, are whole orders', () => {
  const answers = calls
    .filter(({ path }) => path.endsWith('/requests'))
    .map(({ answer }) => answer);
  expect([answers.length, webhooks.length > 3]).toEqual([2, true]);
  for (const order of [...answers, ...webhooks.map(({ body }) => JSON.parse(body))]) {
    expect(faultsInAnswer(ORDER, order)).toEqual([]);
  }
  for (const { headers } of webhooks)
    expect(missingHeaders(openapi.webhooks.orderEvent.post, headers)).toEqual([]);
});

test('the validator itself refuses what the standard forbids', () => {
  const priced = { line_items: [{ item: { id: 'a', price: 1 }, quantity: 1 }] };
  expect(faultsIn.create(CHECKOUT, priced)).not.toEqual([]);
  expect(faultsIn.complete(CHECKOUT, {})).not.toEqual([]);
  expect(faultsInAnswer(ORDER, { id: 'a' })).not.toEqual([]);
});
