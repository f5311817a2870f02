import { movesMoney, type Intent } from '../reading';
import type { Sentence } from '../sentence';
import {
  before,
  covers,
  from,
  GLUE,
  has,
  is,
  isMended,
  isPlainWord,
  isUnknown,
  type Run,
  type Token,
} from '../text/token';
import { clauseStart, findReasonClause, isFinite } from './clauses';
import { layOut, type Layout } from './layout';
import { isCopula, isPastVerb, moodOf } from './mood';
import type { Parse } from './parse';
import { UNDOING, UNSETTLING } from './word-classes';

/** "500 a Pedro? estás loco" repeats somebody's idea in order to answer it. */
function isEcho({ tokens, verb, start, strays }: Layout): boolean {
  const mark = tokens.findIndex((token, at) => at > start && is(token, 'asks'));
  if (mark < 0) return false;
  if (!verb) return true;
  const lead = tokens.slice(0, start);
  // "Mando 200?" and "time to buy?" are the member wondering.
  if (
    /(?:time to|hora de)$/.test(lead.at(-1)?.word ?? '') ||
    (/^[^ ]+o$/.test(verb.token.word) && moodOf(verb.token) === 'either')
  )
    return true;
  if (has(lead, 'want') || verb.token.word.includes('mind')) return false;
  if (!has(lead, 'pronoun'))
    return !tokens.slice(mark).every((token) => is(token, 'stop', 'thanks'));
  return moodOf(verb.token) !== 'open' && [...strays].some((at) => at > mark);
}

/** Whether the words that run into the verb may be its subject, or something that governs it. */
function isRunInto({ tokens, roles, language, verb, slots, strays, intent }: Layout): boolean {
  if (!verb || verb.opensClause || moodOf(verb.token) === 'command') return false;
  if (is(tokens[before(tokens, verb.at, 'pronoun', 'subject')], 'want', 'will', 'filler'))
    return false;
  // A code is only opened for scanning, so only somebody else's paying it matters.
  if (intent === 'qrPay' && has(tokens, 'qr') && !has(tokens, 'contact', 'kin')) return false;
  const start = clauseStart(tokens, verb.at);
  const last = before(tokens, verb.at, 'pronoun');
  if (roles[last] === 'person' && !covers(slots.people, last)) return true;
  if (has(tokens.slice(start, last), 'owed')) return false;
  if (![...strays].some((at) => at >= start && at < verb.at)) return false;
  // "O João tá viajando manda 70 pra ele" opens with a whole clause, which needs no other verb.
  const isWhole =
    tokens.slice(start, last + 1).some(isFinite) || roles.slice(start, verb.at).includes('amount');
  const mayGovern =
    roles[last] === 'person' ||
    is(tokens[last], 'kin', 'subject', 'name', 'write') ||
    (language === 'en' && !!moodOf(tokens[last]));
  return mayGovern || !isWhole || moodOf(verb.token) !== 'open';
}

/** A word that touches a slot may be its unit, its currency, or the rest of a name. */
function isSlotSmudged({ tokens, slots, strays }: Layout): boolean {
  const isOdd = (at: number): boolean =>
    strays.has(at) && isPlainWord(tokens[at]) && !isFinite(tokens[at] as Token);
  // "Trs mil quinientos" may have lost its first word.
  const isClipped = ({ from }: Run): boolean => {
    const lead = before(tokens, from, 'and');
    return (
      is(tokens[from], 'number', 'scale') &&
      !covers(slots.people, lead) &&
      (isPlainWord(tokens[lead]) ||
        is(tokens[lead], 'product') ||
        (isMended(tokens[lead]) && !moodOf(tokens[lead])))
    );
  };
  return (
    slots.amounts.some(isClipped) ||
    slots.amounts.some(
      ({ to, currency, hasDollarSign }) =>
        isOdd(to) &&
        (!!tokens[to]?.word.endsWith('s') ||
          (!currency && (!hasDollarSign || isUnknown(tokens[to])))),
    ) ||
    slots.people.some(({ to, isGuess }) => isGuess && (isOdd(to) || slots.companies.length > 0))
  );
}

/** In "send Ana my thanks for the 50" the figure belongs to the reason. */
const isAmountInReason = ({ tokens, slots }: Layout): boolean =>
  slots.amounts.some(
    ({ from }) => from > slots.core.to && is(tokens[from - 1], 'the', 'this', 'my'),
  );

/** Whether what follows the verb takes the request back, doubts it, or gives it to somebody else. */
function isUndone(layout: Layout): boolean {
  const { tokens, start, end, strays } = layout;
  const reason = findReasonClause(layout, end);
  const lastCurrency = tokens.findLastIndex((token) => is(token, 'currency'));
  return tokens.some((token, at) => {
    if (at <= start) return false;
    if (covers([reason], at))
      return is(tokens[reason.from], 'subject') && is(token, 'report', 'if');
    // "Send Ana 50, wait" and "actually no" were about to be corrected.
    const breaksOff =
      is(token, 'wait') || (is(token, 'correct') && /\bn(?:o|ao|ah)\b/.test(token.word));
    if (at >= end && is(token, 'or') && at < tokens.length - 1) return true;
    if (at >= end && breaksOff) return at > lastCurrency;
    return (
      strays.has(at) &&
      (is(token, ...UNDOING) || (is(token, 'send', 'load', 'sell') && isPastVerb(token)))
    );
  });
}

/** Whether a word after the verb is neither part of the request, its reason, nor a remark on it. */
function hasLooseWord({ tokens, slots, intent, start, end, strays, isComplete }: Layout): boolean {
  if (intent === 'qrPay' && has(tokens, 'qr') && is(tokens[start], 'pay', 'scan')) return false;
  const pause = tokens.findIndex((token, at) => at > slots.core.to && is(token, 'stop', 'so'));
  const isLoose = (at: number): boolean => {
    if (at <= start || (at >= slots.core.to && (pause < 0 || at < pause))) return false;
    const lead = tokens[before(tokens, at, 'the', 'my', 'this', 'a', 'digits', 'number')];
    // "El código de la tiendita" says whose code it is, and "del uber" what the money is for.
    if (is(lead, 'of', 'for', 'label', 'in') && (intent === 'qrPay' || intent === 'send'))
      return false;
    // A remark may follow a whole request, but not another place for the money to go.
    const leadsElsewhere = is(lead, 'to', 'in', 'or') || (intent === 'send' && is(lead, 'and'));
    return (
      !isComplete || at < end || (leadsElsewhere && at - end < 3 && !isFinite(tokens[at] as Token))
    );
  };
  // A code is only opened for scanning, so one odd word beside it is no risk.
  return [...strays].filter(isLoose).length > (intent === 'qrPay' ? 1 : 0);
}

/** "A Ana con Pedro" may be two payees. */
const hasCompanion = ({ tokens, slots, bystanders }: Layout): boolean =>
  bystanders.some(
    ({ from }) =>
      is(tokens[from - 1], 'with') && slots.people.some(({ to }) => to < from && from - to < 3),
  );

/** Each of these turns a card that would move money into a question. */
const DOUBTS = [
  isEcho,
  isRunInto,
  isSlotSmudged,
  isAmountInReason,
  hasCompanion,
  isUndone,
  hasLooseWord,
];

/** Any word can name goods, so a purchase is judged by the words around them. */
function isPlainPurchase(sentence: Sentence, parse: Parse): boolean {
  const { tokens } = sentence;
  const start = (parse.verb?.at ?? -1) + 1;
  if (has(tokens.slice(start), 'sell', 'invest')) return false;
  if (has(tokens, 'product')) return true;
  const object = tokens[from(tokens, start, ...GLUE)];
  // Dollars are not goods.
  if (object && tokens.slice(start).every((token) => is(token, ...GLUE, 'digits', 'currency')))
    return false;
  return !has(tokens.slice(start), ...UNSETTLING) && !(object && isCopula(object));
}

/** "Send 20 dollars to Ana", the commonest message, has no word to doubt. */
const isBare = ({ tokens, roles }: Sentence, { verb, slots, isTight }: Parse): boolean =>
  isTight &&
  verb?.at === 0 &&
  slots.people.length > 0 &&
  tokens.every(
    (token, at) => at === 0 || roles[at] || (token.senses.size === 1 && is(token, 'to')),
  );

/** Whether every word has its place in the request. One that has none may be what undoes it. */
export function isAccountedFor(sentence: Sentence, parse: Parse, intent: Intent): boolean {
  if (intent === 'shop') return isPlainPurchase(sentence, parse);
  if (!movesMoney(intent) || isBare(sentence, parse)) return true;
  const layout = layOut(sentence, parse, intent);
  return !DOUBTS.some((holds) => holds(layout));
}
