import type { Intent } from '../reading';
import type { Sentence } from '../sentence';
import { before, has, is } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { describeClause } from './describe';
import { matchFrame } from './frames';
import { moodOf } from './mood';
import { findSlots, type Slots } from './slots';
import { readWithoutVerb } from './verbless';
import { findVerbs, type Verb, type Veto } from './verbs';
import { EXPECTED, UNDOING, UNSETTLING } from './word-classes';

/** What the grammar makes of a message. */
export interface Parse {
  /** Null when no frame fits. */
  intent: Intent | null;
  verb: Verb | null;
  /** Set when the frame fits but is not a request. */
  veto: Veto | null;
  slots: Slots;
  /** Every word of the request is accounted for, so that no second opinion is needed. */
  isTight: boolean;
}

const EXPECTED_BY: Partial<Record<Intent, readonly Tag[]>> = {
  send: EXPECTED,
  topup: EXPECTED,
  stockBuy: [...EXPECTED, 'company', 'stock', 'all'],
  stockSell: [...EXPECTED, 'company', 'stock', 'all'],
};

function isTight(
  { tokens, roles }: Sentence,
  intent: Intent,
  verb: Verb | null,
  slots: Slots,
): boolean {
  const expected = EXPECTED_BY[intent];
  if (!expected || has(tokens, ...UNSETTLING) || verb?.opensClause === false) return false;
  const isExplained = (at: number): boolean =>
    at === verb?.at || !!roles[at] || is(tokens[at], ...expected);
  const hasObject = slots.amounts.length > 0 || slots.companies.length > 0;
  // Other clauses are for `isAccountedFor` to judge, once this one holds a whole payment.
  const mentions = [...slots.amounts, ...slots.people];
  const isWhole =
    !!verb &&
    is(verb.token, 'send', 'pay') &&
    slots.amounts.length > 0 &&
    slots.people.length > 0 &&
    mentions.every(({ from }) => from >= slots.core.from);
  const [start, end] = isWhole
    ? [slots.core.from, Math.max(...mentions.map(({ to }) => to))]
    : [0, slots.core.to];
  return hasObject && [...tokens.keys()].slice(start, end).every(isExplained);
}

/** In "tengo un QR pa pagar" and "gera um pix pra eu depositar" the verb is what a code is for. */
function isPurpose({ tokens }: Sentence, { at, token, veto }: Verb, intent: Intent): boolean {
  return (
    (intent === 'qrPay' || intent === 'topup') &&
    veto === 'stated' &&
    moodOf(token) === 'open' &&
    has(tokens.slice(0, at), 'qr', 'rail', 'scan') &&
    is(tokens[before(tokens, at, 'subject', 'pronoun')], 'to', 'for', 'that') &&
    !has(tokens, ...UNSETTLING, 'not', 'already', 'report', 'unreal')
  );
}

/** "Paying with the QR at the register" has left out its "I am". */
const isUnderWay = ({ tokens }: Sentence, { token, opensClause }: Verb, intent: Intent): boolean =>
  intent === 'qrPay' &&
  opensClause &&
  token.word.endsWith('ing') &&
  !has(tokens, ...UNDOING, 'copula');

function parseAt(sentence: Sentence, found: Verb): Parse | null {
  const all = findSlots(sentence, found.at);
  // The Spanish "meta" is a verb or a company, but never both at once.
  const slots = { ...all, companies: all.companies.filter(({ from }) => from !== found.at) };
  const intent = matchFrame(describeClause(sentence, found, slots), true);
  if (!intent) return null;
  const verb =
    isPurpose(sentence, found, intent) || isUnderWay(sentence, found, intent)
      ? { ...found, veto: null, opensClause: true }
      : found;
  const isComplaint =
    has(sentence.tokens.slice(slots.core.from, slots.core.to), 'trouble') &&
    intent !== 'reply' &&
    intent !== 'translate';
  const veto = verb.veto ?? (isComplaint ? 'stated' : null);
  return { intent, verb, veto, slots, isTight: !veto && isTight(sentence, intent, verb, slots) };
}

/** Takes the first verb that asks for something, or failing that the first that would have. */
export function parse(sentence: Sentence): Parse {
  const verbs = findVerbs(sentence);
  let buried: Parse | undefined;
  let vetoed: Parse | undefined;
  for (const verb of verbs) {
    const parsed = parseAt(sentence, verb);
    if (!parsed) continue;
    if (parsed.veto) vetoed ??= parsed;
    else if (!parsed.verb?.opensClause) buried ??= parsed;
    // In "freela entregue, paga 300 pro João" the verb that opens a clause is the surer one.
    else
      return buried &&
        buried.intent !== parsed.intent &&
        !(buried.intent === 'shop' && parsed.isTight)
        ? buried
        : parsed;
  }
  const found = buried ?? vetoed;
  if (found) return found;
  const { intent, slots, isBare } = readWithoutVerb(sentence, verbs);
  return { intent, verb: null, veto: null, slots, isTight: intent === 'send' && isBare };
}
