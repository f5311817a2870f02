import { SECOND_MS } from '@ama/contract';
import { Ajv } from 'ajv';
import { fullFormats } from 'ajv-formats/dist/formats';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { parse } from 'yaml';
import { openTopup, payTopup } from '../../../test/topups';
import { startWorld, type World } from '../../../test/world';
import { createPixClient } from './pix.client';

interface Part {
  $ref?: string;
  content?: Record<string, { schema: object }>;
  name?: string;
  in?: string;
  required?: boolean;
  schema?: object;
}
interface Operation {
  parameters?: Part[];
  requestBody?: Part;
  responses: Record<string, Part>;
  security: { OAuth2: string[] }[];
}

const file = join(process.env.SHARED_DIR ?? '', 'standards/pix-api/openapi.yaml');
const standard = parse(readFileSync(file, 'utf8'));

// A flaw of the file: its list of payments is `pix`, yet `cobs` is what it requires.
standard.components.schemas.PixConsultados.required = ['parametros', 'pix'];

const ajv = new Ajv({ strict: false, validateSchema: false, formats: fullFormats });
const faultsIn = (schema: object | undefined, value: unknown) =>
  ajv.validate({ allOf: [schema], components: standard.components }, value) ? [] : ajv.errors;

const resolved = (part: Part): Part =>
  part.$ref
    ?.split('/')
    .slice(1)
    .reduce((node, name) => node[name], standard) ?? part;

interface Exchange {
  url: URL;
  method: string;
  sent: string;
  status: number;
  type: string;
  answer: string;
}

const calls: Exchange[] = [];
const notices: Exchange[] = [];
const recordingTo =
  (log: Exchange[]): typeof fetch =>
  async (url, init) => {
    const response = await fetch(url, init);
    log.push({
      url: new URL(String(url)),
      method: init?.method?.toLowerCase() ?? 'get',
      sent: String(init?.body ?? ''),
      status: response.status,
      type: response.headers.get('content-type')?.split(';')[0] ?? '',
      answer: await response.clone().text(),
    });
    return response;
  };

let world: World;
beforeAll(async () => {
  world = await startWorld();
  Object.assign(world.network, { toProviders: recordingTo(calls), toServer: recordingTo(notices) });
  const topup = await openTopup(world, await world.member({ country: 'BR' }), '150.5', 'BRL');
  const [endToEndId = ''] = await payTopup(world, topup, { times: 2 });
  const client = createPixClient(world.deps);
  await client.putCharge(topup.id.replaceAll('-', ''), '150.50', 1800);
  await client.getPayment('E'.repeat(32));
  await client.putRefund(endToEndId, 'first', '50.00');
  await client.putRefund(endToEndId, 'first', '50.00');
  await client.putRefund(endToEndId, 'tooMuch', '150.50');
  await world.advance(2 * SECOND_MS);
});
afterAll(() => world.close());

function checkAgainstStandard({ url, method, sent, status, type, answer }: Exchange): string {
  const path = url.pathname.replace('/pix-api/v2', '');
  const patternOf = (each: string) => new RegExp(`^${each.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const template = Object.keys(standard.paths).find((each) => patternOf(each).test(path)) ?? '';
  const operation: Operation = standard.paths[template][method];

  const given = {
    ...patternOf(template).exec(path)?.groups,
    ...Object.fromEntries(url.searchParams),
  };
  const parameters = [
    ...(standard.paths[template].parameters ?? []),
    ...(operation.parameters ?? []),
  ].map(resolved);
  expect(parameters.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(given)));
  for (const { name = '', required, schema } of parameters) {
    const value = name.startsWith('paginacao') ? Number(given[name]) : given[name];
    if (required ?? name in given) expect(faultsIn(schema, value), name).toEqual([]);
  }
  if (operation.requestBody) {
    const { schema } = resolved(operation.requestBody).content!['application/json']!;
    expect(faultsIn(schema, JSON.parse(sent)), `request to ${template}`).toEqual([]);
  }
  const { content } = resolved(operation.responses[status]!);
  if (content) expect(faultsIn(content[type]!.schema, JSON.parse(answer)), template).toEqual([]);

  const granted = new URLSearchParams(
    calls.find(({ url }) => url.pathname.endsWith('/token'))?.sent,
  );
  expect(granted.get('scope')?.split(' ')).toEqual(
    expect.arrayContaining(operation.security[0]!.OAuth2),
  );
  return `${method} ${template} ${status}`;
}

it('makes only calls that the standard defines, and the sandbox answers as it says', () => {
  const checked = calls
    .filter(({ url }) => url.pathname.startsWith('/pix-api/v2'))
    .map(checkAgainstStandard);
  expect([...new Set(checked)].sort()).toEqual([
    'get /cob/{txid} 200',
    'get /pix 200',
    'get /pix/{e2eid} 200',
    'get /pix/{e2eid} 404',
    'get /pix/{e2eid}/devolucao/{id} 200',
    'get /pix/{e2eid}/devolucao/{id} 404',
    'put /cob/{txid} 201',
    'put /cob/{txid} 400',
    'put /pix/{e2eid}/devolucao/{id} 201',
    'put /pix/{e2eid}/devolucao/{id} 400',
    'put /webhook/{chave} 200',
  ]);
});

it('takes the standard’s webhook, batched, at the registered address plus /pix', () => {
  const { webhookUrl } = JSON.parse(
    calls.find(({ url }) => url.pathname.includes('/webhook/'))!.sent,
  );
  const { schema } = standard.components.requestBodies.WebhookPixBody.content['application/json'];
  const [notice] = notices;
  expect([notice?.url.href, notice?.status]).toEqual([`${webhookUrl}/pix`, 200]);
  expect(JSON.parse(notice!.sent).pix).toHaveLength(2);
  expect(faultsIn(schema, JSON.parse(notice!.sent))).toEqual([]);
});

it('would notice a charge that broke the standard', () => {
  const charge = { calendario: {}, valor: { original: '150,50' }, chave: 'key' };
  expect(faultsIn(standard.components.schemas.CobSolicitada, charge)).not.toEqual([]);
});
