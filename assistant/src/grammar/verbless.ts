import type { Intent } from '../reading';
import type { Sentence } from '../sentence';
import { has, is, type Run, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { isFinite, namesKnownPayment } from './clauses';
import { describeClause } from './describe';
import { matchFrame } from './frames';
import { isCopula, moodOf } from './mood';
import { followsQuoting } from './reported';
import { findSlots, type Slots } from './slots';
import type { Verb } from './verbs';
import { EXPECTED, UNSETTLING } from './word-classes';

/** A verbless request has nothing in or before it that tells a story. */
// prettier-ignore
const NARRATIVE: readonly Tag[] = [
  'not', 'if', 'question', 'howMuch', 'report', 'got', 'already', 'unreal', 'retract', 'trouble',
  'spend', 'cancel', 'collect', 'owed', 'object', 'history',
];
/** What is jotted beside a payment: "invoice 1187", "rent", "June". */
const MEMO: readonly Tag[] = ['bill', 'label', 'digits', 'month', 'company', 'stock', 'product'];

export interface Verbless {
  intent: Intent | null;
  slots: Slots;
  /** The message is its slots, a memo and courtesies, and nothing else. */
  isBare: boolean;
}

/** From the pause before the first slot to the reason, or the pause, after the last. */
function findRequest({ tokens }: Sentence, { core, amounts, people }: Slots): Run {
  const mentions = [...amounts, ...people];
  const first = Math.min(...mentions.map(({ from }) => from), tokens.length);
  const last = Math.max(...mentions.map(({ to }) => to), 0);
  const pause = tokens.findIndex((token, at) => at >= last && is(token, 'stop', 'with', 'and'));
  return {
    from: tokens.slice(0, first).findLastIndex((token) => is(token, 'stop')) + 1,
    to: Math.min(pause < 0 || last === 0 ? tokens.length : pause, core.to),
  };
}

function tellsStory(sentence: Sentence, verbs: Verb[], request: Run): boolean {
  const { tokens, roles } = sentence;
  const corrects = (at: number): boolean => is(tokens[at], 'not') && is(tokens[at + 1], 'correct');
  const isNarrative = (token: Token, at: number): boolean =>
    (is(token, ...NARRATIVE) && !is(token, 'filler', 'correct', 'insteadOf') && !corrects(at)) ||
    (at >= request.from && is(token, 'subject', 'because') && !is(token, 'filler')) ||
    // "Gracias por los 50" is not "50 a Ana, gracias".
    (at >= request.from && is(token, 'thanks') && !roles.slice(0, at).some(Boolean));
  const isVerb = ({ at, token }: Verb): boolean =>
    at < request.to &&
    !is(token, 'transfer', 'filler', 'bill') &&
    (at >= request.from || moodOf(token) === 'past');
  return (
    tokens.slice(0, request.to).some(isNarrative) ||
    verbs.some(isVerb) ||
    followsQuoting(sentence, request.from)
  );
}

/** A request with no verb: "2k a Lucía", "rent: 800 to Ana", "pix pro Carlos 35,90". */
export function readWithoutVerb(sentence: Sentence, verbs: Verb[]): Verbless {
  const { tokens, roles } = sentence;
  const lead = tokens.slice(0, Math.max(0, roles.findIndex(Boolean)));
  const slots = findSlots(sentence, lead.findLastIndex((token) => is(token, 'stop')) + 1);
  const request = findRequest(sentence, slots);
  const isScattered = [...slots.amounts, ...slots.people].some(({ from }) => from >= slots.core.to);
  if (
    isScattered ||
    namesKnownPayment(sentence) ||
    slots.people.some(({ isGuess }) => isGuess) ||
    tellsStory(sentence, verbs, request)
  )
    return { intent: null, slots, isBare: false };

  const isAddressed = slots.people.every((person) => person.isAddressed);
  const isExplained = (at: number): boolean => {
    const token = tokens[at] as Token;
    if (isCopula(token))
      return (
        isAddressed &&
        /^(?:son|sao|serian?|seriam?)$/.test(token.word) &&
        roles[at + 1] === 'amount'
      );
    // In "Ana me debe 200" the name is the subject of a verb that we may not know.
    if (is(token, 'pronoun') && !is(token, 'filler', 'my', 'the')) return false;
    return !!roles[at] || is(token, ...EXPECTED, ...MEMO, 'not');
  };
  const strays = [...tokens.keys()].slice(0, slots.core.to).filter((at) => !isExplained(at));
  const firstSlot = roles.findIndex(Boolean);
  // An unknown word may open a request that names its payee outright. It is then the classifier's call.
  const isStory = strays.some(
    (at) =>
      at >= request.from &&
      at < request.to &&
      !(
        at < firstSlot &&
        isAddressed &&
        slots.people.length > 0 &&
        !isFinite(tokens[at] as Token) &&
        !is(tokens[at], 'pronoun')
      ),
  );
  // "Calle Jaén 711" is an address.
  const isLabelled = !isAddressed && has(tokens.slice(request.from, firstSlot), 'label');
  const intent = matchFrame(describeClause(sentence, null, slots), false);
  return {
    intent: isStory || isLabelled ? null : intent,
    slots,
    isBare: strays.length === 0 && slots.amounts.length > 0 && !has(tokens, ...UNSETTLING),
  };
}
