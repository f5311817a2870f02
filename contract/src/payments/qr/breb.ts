import { readBrebKey } from '../accounts/keys';
import { asciiText, subFields, templatesOf, writeEmv, writeFields } from './emv';
import type { EmvCode, Fields } from './emv';
import { addsTip, amountOf, isFor, unpayable, type QrReading } from './reading';

const KEY_GUI = /^CO\.COM\.(RBM|CRB)\.LLA$/i;
const MERCHANT_GUI = /^CO\.COM\.(RBM|CRB)\.CU$/i;
const TAX_GUI = /\.(IVA|INC)$/i;

/** The sub-field of each kind of key, in the order that tells a key's kind. */
const KEY_KINDS = [
  ['04', /^@/],
  ['03', /@/],
  ['02', /^3\d{9}$/],
  ['05', /^00/],
  ['01', /./],
] as const;

/** Personal codes carry this in place of a name. */
const NO_NAME = '0';

const addsTax = (fields: Fields): boolean =>
  templatesOf(fields, TAX_GUI, '81', '85').some((tax) => /[1-9]/.test(tax.get('01') ?? ''));

export function readBrebCode({ payload, fields }: EmvCode): QrReading | null {
  const [template] = [
    ...templatesOf(fields, KEY_GUI, '26', '51'),
    ...templatesOf(fields, MERCHANT_GUI, '50', '50'),
  ];
  if (!template) return null;
  if (addsTip(fields) || addsTax(fields)) return unpayable('extras');
  const key = readBrebKey(KEY_KINDS.map(([tag]) => template.get(tag)).find(Boolean) ?? '');
  const amount = amountOf(fields);
  if (!key || amount === undefined || !isFor(fields, '170', 'CO')) return unpayable('damaged');
  const name = fields.get('59') ?? NO_NAME;
  return {
    supported: true,
    scheme: 'breb',
    payload,
    key,
    url: null,
    amount,
    currency: 'COP',
    name: name === NO_NAME ? null : name,
    reference: subFields(fields.get('62')).get('05') ?? null,
  };
}

export interface BrebCodeDetails {
  key: string;
  name: string;
  amount?: string;
  reference?: string;
}

export function writeBrebCode({ key, name, amount, reference }: BrebCodeDetails): string {
  const keyTag = KEY_KINDS.find(([, shape]) => shape.test(key))?.[0] ?? '01';
  return writeEmv([
    ['01', '11'],
    [
      '26',
      writeFields([
        ['00', 'CO.COM.RBM.LLA'],
        [keyTag, key],
      ]),
    ],
    ['52', '0000'],
    ['53', '170'],
    ['54', amount],
    ['58', 'CO'],
    ['59', asciiText(name, 25) || NO_NAME],
    ['60', 'BOGOTA'],
    ['62', writeFields([['05', reference]])],
  ]);
}
