import { idSchema } from '../../common';
import type { User } from '../../member';
import { asciiText, templatesOf, writeEmv, writeFields, type EmvCode } from './emv';
import { amountOf, unpayable, type QrReading } from './reading';

const GUI = 'app.aimoneyassistant';
const DOLLARS = '840';

export function readMemberCode({ payload, fields }: EmvCode): QrReading | null {
  const [template] = templatesOf(fields, new RegExp(`^${GUI}$`), '26', '51');
  if (!template) return null;
  const key = idSchema.safeParse(template.get('01')).data;
  const amount = amountOf(fields);
  if (!key || amount === undefined || fields.get('53') !== DOLLARS) return unpayable('damaged');
  return {
    supported: true,
    scheme: 'member',
    payload,
    key,
    url: null,
    amount,
    currency: 'USD',
    name: fields.get('59') ?? null,
    reference: null,
  };
}

/** It names the member by id, not by handle, so a printed code can never pay someone else. */
export const writeMemberCode = (
  { id, handle, country }: Pick<User, 'id' | 'handle' | 'country'>,
  amount?: string,
): string =>
  writeEmv([
    [
      '26',
      writeFields([
        ['00', GUI],
        ['01', id],
      ]),
    ],
    ['52', '0000'],
    ['53', DOLLARS],
    ['54', amount],
    ['58', country],
    ['59', asciiText(handle ?? '', 25) || 'member'],
    ['60', country],
  ]);
