import { randomInt } from 'node:crypto';
import { PAIRING_CODE_CHARS } from '@ama/contract';

/** No 0, 1, I, L or O, which people mistake for each other. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const HALF = `[${ALPHABET}]{${PAIRING_CODE_CHARS / 2}}`;
const CODE = new RegExp(`\\b(?=(${HALF})[ -]?(${HALF})\\b)`, 'g');
const LONGEST_MESSAGE_CHARS = 60;

export const newPairingCode = (): string =>
  Array.from({ length: PAIRING_CODE_CHARS }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** What could be a code in a short message, however it is cased or split: "mi código: ab2c-9xyz". */
export function spotPairingCodes(text: string): string[] {
  if (text.length > LONGEST_MESSAGE_CHARS) return [];
  return [...text.toUpperCase().matchAll(CODE)].map(([, first, second]) => `${first}${second}`);
}
