import { INVISIBLE } from '../accounts/typed-text';

/** EMV merchant-presented fields: a two-digit tag, a two-digit length in characters, a value. */
export type Fields = Map<string, string>;

export interface EmvCode {
  payload: string;
  fields: Fields;
}

const EMV_START = '000201';
const CRC_TAG = '63';
const VALUE_MAX_CHARS = 99;

/** CRC-16/CCITT-FALSE of the UTF-8 bytes, as four hex digits. */
export function crc16(text: string): string {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** Reads fields up to `lastTag` or the end. A repeated tag has two readings, so it has none. */
function walk(text: string, lastTag?: string): EmvCode | null {
  const fields: Fields = new Map();
  let at = 0;
  while (at < text.length && !(lastTag && fields.has(lastTag))) {
    const [, tag, digits] = /^(\d\d)(\d\d)$/.exec(text.slice(at, at + 4)) ?? [];
    if (!tag || fields.has(tag)) return null;
    const length = Number(digits);
    // A character takes at most two of a string's code units.
    const characters = [...text.slice(at + 4, at + 4 + 2 * length)].slice(0, length);
    if (characters.length < length) return null;
    const value = characters.join('');
    fields.set(tag, value);
    at += 4 + value.length;
  }
  return { fields, payload: text.slice(0, at) };
}

/** The fields nested in a value; none if it is opaque or absent. */
export const subFields = (value = ''): Fields => walk(value)?.fields ?? new Map();

/** The templates between two tags that belong to the scheme named by `gui`. */
export const templatesOf = (fields: Fields, gui: RegExp, from: string, to: string): Fields[] =>
  [...fields]
    .filter(([tag]) => tag >= from && tag <= to)
    .map(([, value]) => subFields(value))
    .filter((template) => gui.test(template.get('00') ?? ''));

function checkedCode(text: string): EmvCode | null {
  const code = walk(text, CRC_TAG);
  const crc = code?.fields.get(CRC_TAG)?.toUpperCase();
  return code && crc === crc16(code.payload.slice(0, -4)) ? code : null;
}

function codesIn(text: string): EmvCode[] {
  const codes: EmvCode[] = [];
  for (let at = text.indexOf(EMV_START); at >= 0;) {
    const code = checkedCode(text.slice(at));
    if (code) codes.push(code);
    at = text.indexOf(EMV_START, at + (code?.payload.length ?? 1));
  }
  return codes;
}

/** The distinct whole codes in a text. What pasting does to one is undone; the CRC proves it. */
export function findEmvCodes(text: string): EmvCode[] {
  const visible = text.replace(INVISIBLE, '').replace(/\u00a0/g, ' ');
  const lines = visible.split(/[\r\n]+/);
  const trimmed = lines.map((line) => line.trim());
  const codes = [text, lines.join(''), trimmed.join(' '), trimmed.join('')].flatMap(codesIn);
  return [...new Map(codes.map((code) => [code.payload, code])).values()];
}

export type FieldList = readonly (readonly [tag: string, value: string | null | undefined])[];

export function writeFields(list: FieldList): string {
  return list
    .map(([tag, value]) => {
      if (!value) return '';
      if (value.length > VALUE_MAX_CHARS) throw new RangeError(`Field ${tag} is too long`);
      return tag + String(value.length).padStart(2, '0') + value;
    })
    .join('');
}

export function writeEmv(list: FieldList): string {
  const body = `${EMV_START}${writeFields(list)}${CRC_TAG}04`;
  return body + crc16(body);
}

/** Some banks refuse accents, so codes are written in ASCII. */
export const asciiText = (text: string, maxChars: number): string =>
  text
    .normalize('NFD')
    .replace(/[^ -~]/g, '')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, maxChars)
    .trim();
