import type { Sentence } from '../sentence';
import { isMarked } from '../slots/amounts';
import { from, GLUE, has, is, isPlainWord, REACH, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { isFinite } from './clauses';
import { canAsk, isCopula, isPastVerb, moodOf } from './mood';
import type { Parse } from './parse';
import { EXPECTED, UNDOING } from './word-classes';

/** What a request for money may hold besides its verb and slots. */
// prettier-ignore
const BELONGING: readonly Tag[] = [
  ...EXPECTED, 'company', 'stock', 'all', 'repeat', 'qr', 'scan', 'bill', 'yes', 'balance', 'label',
  'digits', 'product', 'part',
];

type Place = (token: Token, at: number, sentence: Sentence, parse: Parse) => boolean;

/** The places that a word can have in a request. */
const PLACES: readonly Place[] = [
  (_, at, { roles }, { verb }) => at === verb?.at || !!roles[at],
  (token) => is(token, ...BELONGING) && !(moodOf(token) === 'either' && isPastVerb(token)),
  // "Send it" says the verb again, and "get 40 added" finishes it.
  (token) =>
    canAsk(token) &&
    is(token, 'send', 'pay', 'give', 'put', 'load', 'make', 'get', 'buy', 'sell', 'show'),
  (token, at, { roles }, { verb }) =>
    moodOf(token) === 'past' && roles[at - 1] === 'amount' && is(verb?.token, 'get'),
  // "It's 42 reais" gives the amount.
  (token, at, { roles }, { slots }) =>
    isCopula(token) && (!!roles[at + 1] || at + 1 === slots.core.to),
  // "300, no, 350" corrects.
  (token, at, { tokens, roles }) => {
    if (!is(token, 'not')) return false;
    const next = from(tokens, at + 1, ...GLUE, 'correct', 'not', 'copula');
    const role = roles[next];
    return role
      ? roles.indexOf(role) < at
      : is(tokens[next], 'company', 'currency') && is(tokens[at + 1], 'stop');
  },
  // The words just before an account name its bank.
  (token, at, { tokens }) => has(tokens.slice(at + 1, at + 3), 'account') && !is(token, ...UNDOING),
  // "Los 12 bultos" are counted things, once the money has been named.
  (token, at, { tokens, roles }, { slots }) =>
    isPlainWord(token) &&
    is(tokens[at - 1], 'digits') &&
    !roles[at - 1] &&
    slots.amounts.some(isMarked),
  // Adjectives: "una transferencia internacional a" and "the remaining 140".
  (token, at, { tokens }) =>
    isPlainWord(token) && is(tokens[at - 1], 'transfer') && is(tokens[at + 1], 'to', 'of'),
  (token, at, { tokens, roles, language }) =>
    language === 'en' &&
    is(tokens[at - 1], 'the', 'a') &&
    !is(token, ...UNDOING) &&
    (roles[at + 1] === 'amount' || is(tokens[at + 1], 'transfer')),
  // With no verb after it, "ya" is "now".
  (token, at, { tokens }) =>
    /^(?:ya|ja)$/.test(token.word) &&
    !tokens.slice(at + 1, at + REACH).some((each) => moodOf(each) || isFinite(each)),
];

/** The indexes of the words that have no place in the request. */
export const findStrays = (sentence: Sentence, parse: Parse): Set<number> =>
  new Set(
    [...sentence.tokens.keys()].filter(
      (at) => !PLACES.some((fits) => fits(sentence.tokens[at] as Token, at, sentence, parse)),
    ),
  );
