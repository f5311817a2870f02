import type { Intent } from '../reading';
import type { Sentence } from '../sentence';
import { GLUE, has, is } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { describeClause, matchFrame } from './frames';
import { findSlots, type Slots } from './slots';
import { findVerbs, isCopula, type Verb, type Veto } from './verbs';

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

export const EXPECTED: readonly Tag[] = [
  ...GLUE,
  'title',
  'kin',
  'correct',
  'insteadOf',
  'or',
  'money',
  'transfer',
  'rail',
  'bank',
  'wallet',
  'account',
  'currency',
];
const EXPECTED_BY: Partial<Record<Intent, readonly Tag[]>> = {
  send: EXPECTED,
  topup: EXPECTED,
  stockBuy: [...EXPECTED, 'company', 'stock', 'all'],
  stockSell: [...EXPECTED, 'company', 'stock', 'all'],
};
/** Words that suggest a question or a complaint, whatever frame fits. */
export const UNSETTLING: readonly Tag[] = [
  'howMuch',
  'question',
  'trouble',
  'fee',
  'scam',
  'quote',
  'limit',
];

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
  return hasObject && [...tokens.keys()].slice(0, slots.core.to).every(isExplained);
}

/** A verbless request has nothing in it that tells a story. */
const NARRATIVE: readonly Tag[] = [
  'not',
  'if',
  'question',
  'howMuch',
  'report',
  'got',
  'already',
  'unreal',
  'retract',
  'trouble',
  'subject',
  'thanks',
];

function parseWithoutVerb(sentence: Sentence, verbs: Verb[]): Parse {
  const slots = findSlots(sentence, 0);
  const request = sentence.tokens.slice(0, slots.core.to);
  const tells = request.some(
    (token, at) =>
      is(token, ...NARRATIVE) &&
      !is(token, 'filler', 'correct', 'insteadOf') &&
      !(is(token, 'thanks') && sentence.roles.slice(0, at).some(Boolean)),
  );
  const hasVerb = verbs.some(
    ({ at, token }) => at < slots.core.to && !is(token, 'transfer', 'filler', 'bill'),
  );
  const isScattered = [...slots.amounts, ...slots.people].some(({ from }) => from >= slots.core.to);
  // In "Ana me debe 200" the name is the subject of a verb that we may not know.
  const hasSubject = slots.people.some(
    ({ to, isAddressed }) => !isAddressed && is(sentence.tokens[to], 'pronoun'),
  );
  const intent =
    tells ||
    slots.people.some(({ isGuess }) => isGuess) ||
    request.some(isCopula) ||
    hasVerb ||
    isScattered ||
    hasSubject
      ? null
      : matchFrame(describeClause(sentence, null, slots), false);
  const tight = intent !== null && isTight(sentence, intent, null, slots);
  const lastSlot = sentence.roles.findLastIndex(Boolean);
  const pause = request.findIndex((token, at) => at > lastSlot && token.text === ',');
  const goesOn = request
    .slice(0, pause < 0 ? undefined : pause)
    .some(
      (token, at) =>
        at > sentence.roles.findIndex(Boolean) && !sentence.roles[at] && !is(token, ...EXPECTED),
    );
  // Among words that we cannot account for, a name with no "to" before it may be their subject.
  const isStory =
    intent === 'send' &&
    !tight &&
    (!slots.people.every(({ isAddressed }) => isAddressed) || has(request, 'pronoun') || goesOn);
  return {
    intent: isStory ? null : intent,
    verb: null,
    veto: null,
    slots,
    isTight: intent === 'send' && tight,
  };
}

/** Takes the first verb that asks for something, or failing that the first that would have. */
export function parse(sentence: Sentence): Parse {
  const verbs = findVerbs(sentence);
  let vetoed: Parse | undefined;
  for (const verb of verbs) {
    const found = findSlots(sentence, verb.at);
    // The Spanish "meta" is a verb or a company, but never both at once.
    const slots = { ...found, companies: found.companies.filter(({ from }) => from !== verb.at) };
    const intent = matchFrame(describeClause(sentence, verb, slots), true);
    if (!intent) continue;
    const isComplaint =
      has(sentence.tokens.slice(slots.core.from, slots.core.to), 'trouble') &&
      intent !== 'reply' &&
      intent !== 'translate';
    const veto = verb.veto ?? (isComplaint ? 'stated' : null);
    if (!veto)
      return { intent, verb, veto, slots, isTight: isTight(sentence, intent, verb, slots) };
    vetoed ??= { intent, verb, veto, slots, isTight: false };
  }
  return vetoed ?? parseWithoutVerb(sentence, verbs);
}
