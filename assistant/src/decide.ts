import { classify } from './classifier/classify';
import { isAccountedFor } from './grammar/account-for';
import type { Parse } from './grammar/parse';
import { UNSETTLING } from './grammar/word-classes';
import { isFinite } from './grammar/clauses';
import { moodOf } from './grammar/mood';
import { makesCard, movesMoney, type Intent } from './reading';
import type { Sentence } from './sentence';
import { from, GLUE, has, is, type Token } from './text/token';

export interface Decision {
  intent: Intent;
  /** Too weak to act on. A request that would make a card is then asked about. */
  isDoubtful: boolean;
}

/** The classifier only has to find the grammar's reading plausible. */
const PLAUSIBLE = 0.2;
/** Without the grammar behind it, a card needs this much. */
const CONVINCING = 0.6;
/** And this much if it moves money. */
const CERTAIN = 0.72;
/** With this much it overrules a payment that the grammar found no payee for. */
const BEYOND_DOUBT = 0.88;
const LIKELY = 0.45;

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
    !tokens.some((token, at) => is(token, 'to') && is(tokens[at + 1], 'this', 'pronoun', 'kin')),
  qrPay: ({ tokens }) => has(tokens, 'qr', 'scan'),
  stockBuy: ({ tokens }, { slots }) =>
    has(tokens, 'want', 'buy', 'invest', 'get') ||
    (has(tokens, 'a') && has(tokens, 'stock')) ||
    (slots.amounts.length > 0 && !has(tokens, 'copula')),
  stockSell: ({ tokens }) =>
    has(tokens, 'sell', 'withdraw') || (has(tokens, 'stock') && !has(tokens, 'show', 'copula')),
  shop: ({ tokens }) =>
    has(tokens, 'buy', 'need', 'get') ||
    (has(tokens, 'product') && (has(tokens, 'want', 'search') || !tokens.some(isFinite))) ||
    (has(tokens, 'want') && has(tokens, 'label', 'budget')),
  reply: ({ tokens }) =>
    has(tokens, 'message', 'email') || (has(tokens, 'write') && !has(tokens, 'object', 'for')),
};

/** "50", "in pesos", "to Carlos instead": nothing but slots and the words that join them. */
export function isFragment({ tokens, roles }: Sentence): boolean {
  const isSlot = (at: number): boolean =>
    !!roles[at] ||
    is(tokens[at], 'currency', 'account', 'company', 'ordinal', 'all', 'repeat', 'rail');
  const namesWhole = has(tokens, 'all', 'correct');
  const isJoint = (at: number): boolean =>
    (namesWhole && is(tokens[at], 'money', 'balance')) ||
    is(tokens[at], 'more') ||
    is(
      tokens[at],
      ...GLUE,
      'correct',
      'insteadOf',
      'not',
      'or',
      'yes',
      'title',
      'kin',
      'number',
      'copula',
    );
  const places = [...tokens.keys()];
  return (
    places.some(isSlot) &&
    places.every((at) => isSlot(at) || isJoint(at)) &&
    !has(tokens, 'thanks', 'retract')
  );
}

/** Weighs the grammar's reading against the classifier's. A card needs both, or strong evidence. */
function weigh(sentence: Sentence, parse: Parse): Decision {
  if (has(sentence.tokens, 'scam') && !has(sentence.tokens, 'translate', 'write'))
    return { intent: 'scam', isDoubtful: false };
  if (parse.intent && parse.isTight) return { intent: parse.intent, isDoubtful: false };
  if (parse.intent === 'translate' && is(parse.verb?.token, 'translate'))
    return { intent: 'translate', isDoubtful: false };
  if (parse.veto === 'retracted') return { intent: 'cancel', isDoubtful: false };
  const odds = classify(sentence, parse);
  const asked = parse.veto ? null : parse.intent;
  const isUnsettled = has(sentence.tokens, ...UNSETTLING);
  const isBuried = isUnsettled && parse.verb?.opensClause === false;
  if (asked && !isBuried && (odds.get(asked) ?? 0) >= (isUnsettled ? CONVINCING : PLAUSIBLE))
    return { intent: asked, isDoubtful: false };
  const ranked = [...odds].sort(([, a], [, b]) => b - a);
  // A vetoed verb rules out its own card, though not a draft or a purchase that it is part of.
  const isRuledOut = (intent: Intent): boolean =>
    parse.veto !== null &&
    makesCard(intent) &&
    (intent === parse.intent ||
      parse.slots.companies.length > 0 ||
      !['shop', 'reply', 'qrPay'].includes(intent)) &&
    !(
      parse.veto === 'stated' &&
      ['shop', 'qrPay'].includes(intent) &&
      parse.slots.companies.length === 0
    );
  const [intent, odd] = ranked.find(([each]) => !isRuledOut(each)) ?? ['none', 0];
  // The grammar sees a payment and the classifier sees nothing better, so the member is asked.
  if (asked && movesMoney(asked) && !isUnsettled && (intent === 'none' || odd < LIKELY))
    return { intent: asked, isDoubtful: true };
  if (!makesCard(intent)) return { intent, isDoubtful: odd < LIKELY };
  const tellsOfThePast = sentence.tokens.some(
    (token) => moodOf(token) === 'past' && token.senses.size === 1,
  );
  const isStory =
    movesMoney(intent) &&
    (isUnsettled ||
      /^(?:is|are|was|were|does|can)$/.test(sentence.tokens[0]?.word ?? '') ||
      has(
        sentence.tokens,
        'price',
        'unreal',
        'history',
        'retract',
        'cancel',
        'report',
        'already',
      ) ||
      (tellsOfThePast && intent !== 'qrPay'));
  const isDisputed =
    movesMoney(intent) &&
    asked !== null &&
    asked !== intent &&
    !(asked === 'send' && parse.slots.people.length === 0 && odd > BEYOND_DOUBT);
  const hasEvidence = !isStory && !isDisputed && (EVIDENCE[intent]?.(sentence, parse) ?? true);
  return {
    intent,
    isDoubtful: odd < (movesMoney(intent) ? CERTAIN : CONVINCING) || !hasEvidence,
  };
}

/** However likely a card is, a word that has no place in its request makes it a question. */
export function decide(sentence: Sentence, parse: Parse): Decision {
  const { intent, isDoubtful } = weigh(sentence, parse);
  return { intent, isDoubtful: isDoubtful || !isAccountedFor(sentence, parse, intent) };
}
