import { foldText } from '../language';
import { bankSaidIn, BO_BANKS, VE_BANKS } from './accounts/banks';
import { INVISIBLE } from './accounts/typed-text';
import { RAILS, type PayoutRail } from './rails';

export type Span = [start: number, end: number];

export interface PayeeMention {
  /** The payee alone, with the rail that the sentence named: what `readPayee` takes. */
  typed: string;
  /** Where it was written, so that its digits are not taken for an amount. */
  spans: Span[];
}

interface Found {
  text: string;
  span: Span;
}

const RAIL_WORDS: readonly (readonly [PayoutRail, RegExp])[] = [
  ['pagoMovil', /\bpago ?movil\b/],
  ['boBank', /\bach bolivia\b/],
  ['ach', /\b(ach|routing|aba)\b/],
  ['spei', /\b(spei|clabe)\b/],
  ['cbu', /\b(cbu|cvu)\b/],
  ['pix', /\b(pix|chave|cpf|cnpj)\b/],
  ['breb', /\b(bre-? ?b|llave|nequi|daviplata)\b/],
];

const EMAIL = /[\p{L}\p{N}_.+'-]{1,80}@[\p{L}\p{N}-]{1,63}(?:\.[\p{L}\p{N}-]{1,63}){1,5}/gu;
const HANDLE = /\B@[\p{L}\p{N}_](?:[\p{L}\p{N}_.]{0,40}[\p{L}\p{N}_])?/gu;
const RANDOM_KEY = /\b[0-9a-f]{8}(?:-[0-9a-f]{3,5}){3}-[0-9a-f]{10,14}\b|\b[0-9a-f]{32}\b/gi;
const CNPJ = /\b\w{2}\.\w{3}\.\w{3}\/\w{4}-\d{2}\b|\b(?=(?:[a-z]*\d){6})[0-9a-z]{12}\d{2}\b/gi;
const DIGIT_RUN = /(?:\(?\+ ?|\(|\b)\d(?:(?:\) ?|[ .-]| \()?\d){5,30}\b/g;
const VE_ID = /\b[VEJGP][-. ]?\d(?:[.-]?\d){5,8}\b|\b(?:c\.?i|c[eé]dula)[.: ]+\d(?:\.?\d){5,8}/gi;
const VE_MOBILE = /(?:\+?58[ -]?0?|\(0?|\b0?)4[12]\d\)?(?:[ .-]?\d){7}\b/g;
const VE_BANK_CODE = /\b0[16]\d{2}\b/g;
const ROUTING_NUMBER = /(?:routing|aba)\D{0,12}(\d{8,10})\b/gi;
const ACCOUNT_NUMBER = /(?:account|acct|cuenta|cta|conta)\D{0,30}(\d(?:-?\d){3,20})\b/gi;
const LONG_NUMBER = /\b\d(?:-?\d){5,20}\b/g;

/** Thousands groups, cents, or a currency beside it: the marks of an amount. */
const AMOUNT_SHAPE =
  /^\d{1,3}([. ]\d{3}){1,2}$|^\d+\.\d{1,2}$|^\d{4}-\d{2}-\d{2}$|^\d{1,4}[ -]\d{1,4}$/;
const CURRENCY_BEFORE = /(\$|\b(usd|mxn|brl|cop|ves|bob|ars|bs\.?)) ?$/i;
const CURRENCY_AFTER = /^(,\d| ?(usd|mxn|brl|cop|ves|bob|ars|bs|pesos?|reais|bol[ií]v|d[oó]l))/i;
const LEADS_TO_PAYEE = /\b(to|a|al|para|pra|pro|llave|chave|c[eé]dula|cc|n[uú]mero|cel\w*):? $/i;

/** A pattern's last group, where it has one, ends where the match ends. */
function findAll(pattern: RegExp, text: string): Found[] {
  return [...text.matchAll(pattern)].map((match) => {
    const found = match[1] ?? match[0];
    const end = match.index + match[0].length;
    return { text: found, span: [end - found.length, end] };
  });
}

const blank = (text: string, { span: [start, end] }: Found): string =>
  text.slice(0, start) + '\n'.repeat(end - start) + text.slice(end);

function railNamedIn(text: string): PayoutRail | null {
  const words = foldText(text.replace(EMAIL, ' ').replace(HANDLE, ' '));
  return RAIL_WORDS.find(([, said]) => said.test(words))?.[0] ?? null;
}

/** One value for each of a rail's fields, in the rail's order; a missing one is undefined. */
type Parts = (Found | string | undefined)[];

function pagoMovilParts(text: string): Parts {
  const [mobile] = findAll(VE_MOBILE, text);
  const rest = mobile ? blank(text, mobile) : text;
  const [id] = findAll(VE_ID, rest);
  const [code] = findAll(VE_BANK_CODE, id ? blank(rest, id) : rest);
  return [code ?? bankSaidIn(VE_BANKS, text) ?? undefined, mobile, id];
}

function achParts(text: string): Parts {
  const [routing] = [...findAll(ROUTING_NUMBER, text), ...findAll(/\b\d{9}\b/g, text)];
  const rest = routing ? blank(text, routing) : text;
  const after = findAll(/\b\d{4,17}\b/g, rest).filter(
    ({ span }) => span[0] > (routing?.span[0] ?? 0),
  );
  return [routing, findAll(ACCOUNT_NUMBER, rest)[0] ?? after[0]];
}

const boBankParts = (text: string): Parts => [
  bankSaidIn(BO_BANKS, text) ?? undefined,
  findAll(ACCOUNT_NUMBER, text)[0] ?? findAll(LONG_NUMBER, text).pop(),
];

const PART_FINDERS = { pagoMovil: pagoMovilParts, ach: achParts, boBank: boBankParts };
type ManyPartRail = keyof typeof PART_FINDERS;

const hasManyParts = (rail: PayoutRail | null): rail is ManyPartRail =>
  rail !== null && rail in PART_FINDERS;

const textOf = (part: Parts[number]): string =>
  typeof part === 'object' ? part.text : (part ?? '');

/** What was written for each of the rail's fields, in any order and among other words. */
export const writtenFields = (rail: PayoutRail, text: string): string[] =>
  hasManyParts(rail) ? PART_FINDERS[rail](text).map(textOf) : [text];

/** The rail that the text names, or that its details give away. */
export function railOf(text: string): PayoutRail | null {
  const named = railNamedIn(text);
  if (named) return named;
  const [, mobile, id] = pagoMovilParts(text);
  if (mobile && id) return 'pagoMovil';
  return boBankParts(text).every(Boolean) ? 'boBank' : null;
}

function isPayeeNumber(sentence: string, { text, span }: Found): boolean {
  const before = sentence.slice(0, span[0]);
  const digitCount = text.replace(/\D/g, '').length;
  if (digitCount > 12 || /^[+(]/.test(text)) return true;
  if (CURRENCY_BEFORE.test(before) || CURRENCY_AFTER.test(sentence.slice(span[1]))) return false;
  if (/\b(llave|c[eé]dula|cc):? $/i.test(before)) return true;
  if (digitCount >= 10) return !AMOUNT_SHAPE.test(text);
  return digitCount >= 8 && LEADS_TO_PAYEE.test(before);
}

/** In "012180001234567899 500" the long block is whole, and the number beside it is an amount. */
function withoutNeighbours(run: Found): Found {
  const [block] = findAll(/\b(?:\d{22}|\d{18}|\d{3}\.\d{3}\.\d{3}-\d{2})\b/g, run.text);
  if (!block) return run;
  return { text: block.text, span: [run.span[0] + block.span[0], run.span[0] + block.span[1]] };
}

function singleValues(sentence: string): Found[] {
  const found: Found[] = [];
  let rest = sentence;
  for (const pattern of [EMAIL, HANDLE, RANDOM_KEY, CNPJ]) {
    const matches = findAll(pattern, rest);
    found.push(...matches);
    rest = matches.reduce(blank, rest);
  }
  const numbers = findAll(DIGIT_RUN, rest).map(withoutNeighbours);
  return [...found, ...numbers.filter((number) => isPayeeNumber(rest, number))];
}

/** "CPF" and "celular" tell apart eleven digits that could be either. */
function labelFor(rail: PayoutRail | null, sentence: string): string[] {
  const kind = /\b(cpf|celular|telefone)\b/i.exec(sentence)?.[0];
  return [rail && RAILS[rail].label, rail === 'pix' && kind].filter(
    (word) => typeof word === 'string',
  );
}

/** Every handle, phone or account in a sentence, mistyped ones included. */
export function spotPayees(sentence: string): PayeeMention[] {
  // Each replacement keeps the length, so that the spans fit the caller's text.
  const text = sentence
    .replace(INVISIBLE, ' ')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-');
  const rail = railOf(text);
  const parts = hasManyParts(rail) ? PART_FINDERS[rail](text) : [];
  const spans = parts.filter((part) => typeof part === 'object').map(({ span }) => span);
  if (rail && spans.length > 0) {
    return [{ typed: [RAILS[rail].label, ...parts.map(textOf)].join(' '), spans }];
  }
  const label = labelFor(hasManyParts(rail) ? null : rail, text);
  return singleValues(text).map(({ text: value, span }) => ({
    typed: [...label, value].join(' '),
    spans: [span],
  }));
}
