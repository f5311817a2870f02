import fc from 'fast-check';
import type { Schema } from './routes';

// prettier-ignore
const ODD_TEXT = [
  '', ' ', '\0', 'a\0b', 'a\ud800', '\udc00', '\r\n', '\u202eAna', '😀', 'İß', '٣', '%', '%00', '\\', "'", '"', '(', '[a-', '$&', '{x}',
  '<b>', '=1+1', '__proto__', 'constructor', 'toString', 'null', 'NaN', '0', '0.00', '-1', '1e9', '0.001', '1,5', '999999999999.99',
  '9'.repeat(40), '@', '+', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-30', 'x'.repeat(199), 'é '.repeat(1900),
];

// prettier-ignore
const PLAIN_TEXT = [
  'Ana', 'La Paz', '5', '0.01', '12.50', '123456', '06700', '+525512345678', '@carlos', 'ana@example.com', 'AAPL',
  '012180004455667782', 'nopal', 'nopal-mug-2.white', '2027-01-06T15:00:00Z', 'send $5 to Ana',
];

const ODD_NUMBERS = [0, -1, 1, 2, 0.5, 200, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

const deeplyNested = Array.from({ length: 200 }).reduce<unknown>((inner) => [inner], 1);

const junk: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom<unknown>(...ODD_TEXT, ...ODD_NUMBERS),
  fc.constantFrom<unknown>(null, true, [], {}, [null], { toString: 1 }, deeplyNested),
  fc.jsonValue({ maxDepth: 2 }),
);

function textFor(
  { format, pattern, maxLength = Infinity }: Schema,
  ids: string[],
): fc.Arbitrary<string> {
  if (format === 'uuid') return fc.constantFrom(...ids, ...ids.map((id) => id.toUpperCase()));
  const fits = (text: string): boolean =>
    text.length <= maxLength && (!pattern || new RegExp(pattern, 'u').test(text));
  const fitting = [ODD_TEXT, PLAIN_TEXT]
    .map((texts) => texts.filter(fits))
    .filter((texts) => texts.length > 0);
  return fitting.length > 0
    ? fc.oneof(...fitting.map((texts) => fc.constantFrom(...texts)))
    : fc.string();
}

function shaped(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const inner = (part: unknown): fc.Arbitrary<unknown> => nearly(part as Schema, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => shaped(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, part]) => [name, inner(part)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  switch (schema.type) {
    case 'string':
      return textFor(schema, ids);
    case 'integer':
    case 'number':
      return fc.oneof(fc.constant(1), fc.constantFrom(...ODD_NUMBERS));
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(inner(schema.items ?? {}), { maxLength: 3 });
    case 'object':
      return fc.dictionary(
        fc.constantFrom('amount', 'currency', 'kind', 'recipientId', '__proto__'),
        inner({ type: 'string' }),
        { maxKeys: 2 },
      );
    default:
      return junk;
  }
}

/**
 * Values that mostly fit `schema`, since plain junk would never get past validation to the code
 * behind it. Its uuids come from `ids`, so that they name things which exist.
 */
export const nearly = (schema: Schema, ids: string[]): fc.Arbitrary<unknown> =>
  fc.oneof({ weight: 12, arbitrary: shaped(schema, ids) }, { weight: 1, arbitrary: junk });

const PART = '--b\r\nContent-Disposition: form-data; name="idPhoto"; filename="a.png"\r\n\r\n';

/** Bodies that no parser should take, with the type that each claims. */
export const BROKEN_BODIES: [type: string, body: string | Uint8Array][] = [
  ['application/json', ''],
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json', '{"a":1e999}'],
  ['application/json', Uint8Array.of(0x22, 0xff, 0xfe, 0x22)],
  ['text/plain', 'hello'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', `${PART}cut short`],
  ['multipart/form-data; boundary=b', `${PART}not a picture\r\n--b--\r\n`],
  ['multipart/form-data; boundary=b', '--b--\r\n'],
];
