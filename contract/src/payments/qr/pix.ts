import { readExactPixKey } from '../accounts/keys';
import { asciiText, subFields, templatesOf, writeEmv, writeFields, type EmvCode } from './emv';
import { addsTip, amountOf, isFor, otherScheme, unpayable, type QrReading } from './reading';

const GUI = /^br\.gov\.bcb\.pix$/i;
const LOCATION = /^(?=.{1,77}$)[a-z0-9-]+(\.[a-z0-9-]+)+(:\d+)?\/[!-~]*$/i;
const NO_TXID = '***';

export function readPixCode({ payload, fields }: EmvCode): QrReading | null {
  const [template, another] = templatesOf(fields, GUI, '26', '51');
  if (!template) return null;
  if (templatesOf(fields, GUI, '80', '99').length > 0) return otherScheme('pix-recurring');
  if (template.get('03')) return otherScheme('pix-saque');
  if (addsTip(fields)) return unpayable('extras');
  const url = template.get('25');
  const written = template.get('01');
  if (another || !isFor(fields, '986', 'BR') || (url && written)) return unpayable('damaged');

  const code = {
    supported: true,
    payload,
    currency: 'BRL',
    name: fields.get('59') ?? null,
  } as const;
  if (url && LOCATION.test(url)) {
    return { ...code, scheme: 'pix-dynamic', key: null, url, amount: null, reference: null };
  }
  const key = readExactPixKey(written ?? '');
  const amount = amountOf(fields);
  if (!key || amount === undefined) return unpayable('damaged');
  const txid = subFields(fields.get('62')).get('05');
  const reference = txid && txid !== NO_TXID ? txid : null;
  return { ...code, scheme: 'pix-static', key, url: null, amount, reference };
}

export interface PixCodeDetails {
  /** A static code has a key; a dynamic one has the location of its charge, without `https://`. */
  key?: string;
  url?: string;
  name: string;
  city: string;
  amount?: string;
  txid?: string;
}

export const writePixCode = ({ key, url, name, city, amount, txid }: PixCodeDetails): string =>
  writeEmv([
    ['01', url && '12'],
    ['26', writeFields([['00', 'br.gov.bcb.pix'], url ? ['25', url] : ['01', key]])],
    ['52', '0000'],
    ['53', '986'],
    ['54', amount],
    ['58', 'BR'],
    ['59', asciiText(name, 25) || 'RECEBEDOR'],
    ['60', asciiText(city, 15) || 'BRASIL'],
    ['62', writeFields([['05', (!url && txid) || NO_TXID]])],
  ]);
