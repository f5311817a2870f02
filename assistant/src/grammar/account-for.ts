import { movesMoney, type Intent } from '../reading';
import type { Sentence } from '../sentence';
import { before, from, GLUE, has, is, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { EXPECTED, UNSETTLING, type Parse } from './parse';
import { isCopula, moodOf } from './verbs';

/** What a request for money may hold besides its verb and slots. */
// prettier-ignore
const BELONGING: readonly Tag[] = [
  ...EXPECTED, 'company', 'stock', 'all', 'repeat', 'qr', 'scan', 'bill', 'yes', 'balance', 'label',
  'digits', 'product',
];
/** Words that may take a request back, wherever they stand after its verb. */
const UNDOING: readonly Tag[] = [...UNSETTLING, 'if', 'report', 'retract', 'not'];

/** Folded, "pagó" would be the noun "pago". */
const isPastVerb = (token: Token): boolean =>
  moodOf(token) === 'either' && /[éóí]$/i.test(token.text);

/** The places of the words that are neither the verb, a slot, nor usual beside them. */
function findStrays({ tokens, roles }: Sentence, { verb, slots }: Parse): number[] {
  const replaces = (at: number): boolean => {
    const role = roles[from(tokens, at + 1, ...GLUE, 'correct', 'not', 'copula')];
    return !!role && roles.slice(0, at).includes(role);
  };
  const isExplained = (token: Token, at: number): boolean =>
    at === verb?.at ||
    !!roles[at] ||
    // The words just before an account name its bank.
    (has(tokens.slice(at + 1, at + 3), 'account') && !is(token, ...UNDOING)) ||
    (is(token, ...BELONGING) && !isPastVerb(token)) ||
    // "300, no, 350" corrects, "it's 42 reais" gives the amount, and "send it" says the verb again.
    (is(token, 'not') && replaces(at)) ||
    (isCopula(token) && (!!roles[at + 1] || at + 1 === slots.core.to)) ||
    (is(token, 'send', 'pay', 'give', 'put', 'load', 'make', 'get', 'buy', 'show') &&
      ['open', 'command'].includes(moodOf(token) ?? ''));
  return [...tokens.keys()].filter((at) => !isExplained(tokens[at] as Token, at));
}

/** "500 a Pedro? estás loco" repeats somebody's idea in order to answer it. */
function isEcho({ tokens, roles }: Sentence, { verb }: Parse, strays: number[]): boolean {
  const start = verb?.at ?? roles.findIndex(Boolean);
  const mark = tokens.findIndex((token, at) => at > start && is(token, 'asks'));
  if (mark < 0) return false;
  const answer = tokens.slice(mark + 1).filter((token) => !is(token, 'stop', 'thanks'));
  const isPolite = has(tokens.slice(0, start), 'want', 'pronoun');
  return !verb || (isPolite ? strays.some((at) => at > mark) : answer.length > 0);
}

/** Whether other words run into the verb, and so may be its subject. */
function isRunInto({ tokens }: Sentence, { verb }: Parse, strays: number[]): boolean {
  if (!verb || verb.opensClause || moodOf(verb.token) === 'command') return false;
  const lead = before(tokens, verb.at, 'pronoun');
  return strays.some((at) => at < verb.at) && !is(tokens[lead], 'want', 'will', 'filler');
}

function isPlainPayment(sentence: Sentence, parse: Parse, intent: Intent): boolean {
  const { tokens } = sentence;
  const { verb, slots } = parse;
  const strays = findStrays(sentence, parse);
  if (isEcho(sentence, parse, strays) || isRunInto(sentence, parse, strays)) return false;
  const start = verb?.at ?? tokens.findIndex((token) => is(token, 'qr'));
  const own = strays.filter((at) => at > start);
  if (own.some((at) => is(tokens[at], ...UNDOING))) return false;
  // "El código de la tiendita" says whose code it is, and "del uber" what the money is for.
  const isComplement = (at: number): boolean =>
    is(tokens[before(tokens, at, 'the', 'my', 'this')], 'of', 'for', 'label', 'in') &&
    (intent === 'qrPay' || intent === 'send');
  // A reason runs to the next pause. What follows that is a remark, which has to be understood.
  const pause = tokens.findIndex((token, at) => at > slots.core.to && is(token, 'stop', 'so'));
  const isReason = (at: number): boolean => at >= slots.core.to && (pause < 0 || at < pause);
  const left = own.filter((at) => !isReason(at) && !isComplement(at));
  // A code is only opened for scanning, so one odd word beside it is no risk.
  return left.length <= (intent === 'qrPay' ? 1 : 0);
}

/** Any word can name goods, so a purchase is judged by the words around them. */
function isPlainPurchase(sentence: Sentence, parse: Parse): boolean {
  const { tokens } = sentence;
  const start = (parse.verb?.at ?? -1) + 1;
  if (has(tokens.slice(start), 'sell', 'invest')) return false;
  if (has(tokens, 'product')) return true;
  const object = tokens[from(tokens, start, ...GLUE)];
  return !has(tokens.slice(start), ...UNSETTLING) && !(object && isCopula(object));
}

/** Whether every word has its place in the request. One that has none may be what undoes it. */
export function isAccountedFor(sentence: Sentence, parse: Parse, intent: Intent): boolean {
  if (intent === 'shop') return isPlainPurchase(sentence, parse);
  return !movesMoney(intent) || isPlainPayment(sentence, parse, intent);
}
