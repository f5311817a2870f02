import { isFinite, namesKnownPayment, opensQuestion } from '../grammar/clauses';
import { canAsk, moodOf } from '../grammar/mood';
import type { Parse } from '../grammar/parse';
import { UNSETTLING } from '../grammar/word-classes';
import { movesMoney, type Intent } from '../reading';
import type { Sentence } from '../sentence';
import { from, GLUE, has, is, isUnknown, type Token } from '../text/token';

/** "Out of my wallet" and "to my bank" take money the other way. */
const leavesWallet = (tokens: readonly Token[]): boolean =>
  tokens.some((token, at) => {
    const place = tokens[from(tokens, at + 1, 'my', 'the')];
    const isOut = is(token, 'of') && is(place, 'wallet') && !is(place, 'money');
    return (
      isOut ||
      (is(token, 'to') && is(place, 'bank')) ||
      (is(token, 'withdraw') && !is(token, 'put'))
    );
  });

/** What a message must hold for the classifier alone to make a card of it. */
const EVIDENCE: Partial<Record<Intent, (sentence: Sentence, parse: Parse) => boolean>> = {
  // Some word before the amount has to be the verb that we do not know.
  send: ({ tokens, roles }, { slots }) =>
    tokens
      .slice(0, slots.amounts[0]?.from)
      .some((token, at) => !roles[at] && !is(token, ...GLUE, 'rail', 'transfer')) &&
    slots.amounts.length > 0 &&
    slots.people.some(({ isAddressed, isGuess }) => isAddressed && !isGuess) &&
    !has(tokens, 'subject', 'not', 'report', 'saying', 'copula', 'get', 'withdraw', 'collect'),
  topup: ({ tokens }, { slots }) =>
    slots.people.length === 0 &&
    has(tokens, 'load', 'wallet', 'put', 'bank') &&
    !has(tokens, 'phone', 'object', 'company') &&
    !leavesWallet(tokens) &&
    !tokens.some((token, at) => is(token, 'to') && isUnknown(tokens[at + 1])) &&
    !tokens.some((token, at) => is(token, 'to') && is(tokens[at + 1], 'this', 'pronoun', 'kin')),
  qrPay: ({ tokens }) => has(tokens, 'qr', 'scan'),
  stockBuy: ({ tokens }, { slots, intent }) =>
    (intent !== 'shop' || slots.amounts.length > 0) &&
    (has(tokens, 'want', 'buy', 'invest') ||
      (has(tokens, 'a') && has(tokens, 'stock')) ||
      // An unknown verb may as well be a way to say "sell".
      (slots.amounts.length > 0 &&
        !has(tokens, 'copula', 'my') &&
        !tokens.slice(0, slots.amounts[0]?.from).some(isUnknown))),
  stockSell: ({ tokens }) =>
    has(tokens, 'sell', 'withdraw') || (has(tokens, 'stock') && !has(tokens, 'show', 'copula')),
  shop: ({ tokens }) =>
    has(tokens, 'buy', 'need', 'get') ||
    (has(tokens, 'product') && (has(tokens, 'want', 'search') || !tokens.some(isFinite))) ||
    (has(tokens, 'want') && has(tokens, 'label', 'budget')),
  reply: ({ tokens }) =>
    has(tokens, 'message', 'email') || (has(tokens, 'write') && !has(tokens, 'object', 'for')),
};

function isStory(sentence: Sentence, intent: Intent): boolean {
  const { tokens } = sentence;
  const isPast = (token: Token): boolean => moodOf(token) === 'past' && token.senses.size === 1;
  return (
    has(
      tokens,
      ...UNSETTLING,
      'price',
      'unreal',
      'history',
      'retract',
      'cancel',
      'report',
      'already',
      'owed',
    ) ||
    opensQuestion(tokens[0]) ||
    (intent === 'send' && (namesKnownPayment(sentence) || has(tokens, 'object'))) ||
    (intent !== 'qrPay' && tokens.some(isPast))
  );
}

/** Whether the words bear out a card that only the classifier sees. */
export const hasEvidence = (sentence: Sentence, parse: Parse, intent: Intent): boolean =>
  !(movesMoney(intent) && isStory(sentence, intent)) &&
  (EVIDENCE[intent]?.(sentence, parse) ?? true);

/** A sum for somebody, or an order to pay, in words that we could not read and that tell no story. */
export function mayBePayment(sentence: Sentence): boolean {
  const { tokens, people } = sentence;
  if (
    isStory(sentence, 'send') ||
    has(tokens, 'not', 'if', 'object', 'thanks') ||
    tokens.some(isFinite)
  )
    return false;
  const opener = tokens[from(tokens, 0, ...GLUE)];
  const hasFigure = has(tokens, 'digits', 'number', 'part', 'repeat');
  return (
    (canAsk(opener) &&
      (is(opener, 'send', 'pay') ||
        (hasFigure &&
          is(opener, 'give', 'put') &&
          (people.length > 0 || has(tokens, 'currency'))))) ||
    (hasFigure && people.some(({ isAddressed }) => isAddressed))
  );
}
