import { movesMoney, type Intent } from '../reading';
import type { Sentence } from '../sentence';
import { isMarked } from '../slots/amounts';
import { before, covers, from, GLUE, has, is, isPlainWord, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { findReasonClause, isFinite } from './clauses';
import { isCopula, moodOf } from './mood';
import type { Parse } from './parse';
import { EXPECTED, UNSETTLING } from './word-classes';

/** What a request for money may hold besides its verb and slots. */
// prettier-ignore
const BELONGING: readonly Tag[] = [
  ...EXPECTED, 'company', 'stock', 'all', 'repeat', 'qr', 'scan', 'bill', 'yes', 'balance', 'label',
  'digits', 'product', 'part',
];
/** Words that may take a request back, wherever they stand after it but in its reason. */
// prettier-ignore
const UNDOING: readonly Tag[] = [
  ...UNSETTLING, 'if', 'report', 'retract', 'not', 'unreal', 'cancel', 'translate',
];

/** A request, from its verb to its last slot, and the words in the message that are no part of it. */
interface Layout {
  start: number;
  end: number;
  strays: number[];
}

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
    (is(token, ...BELONGING) && !isPastVerb(token)) ||
    // The words just before an account name its bank.
    (has(tokens.slice(at + 1, at + 3), 'account') && !is(token, ...UNDOING)) ||
    // "Los 12 bultos" are counted things, once the money has been named.
    (is(tokens[at - 1], 'digits') &&
      !roles[at - 1] &&
      isPlainWord(token) &&
      slots.amounts.some(isMarked)) ||
    // "Una transferencia internacional".
    (isPlainWord(token) &&
      is(tokens[at - 1], 'transfer') &&
      is(tokens[at - 2], 'a') &&
      is(tokens[at + 1], 'to')) ||
    // "Can I get 40 added to my account".
    (moodOf(token) === 'past' && roles[at - 1] === 'amount' && is(verb?.token, 'get')) ||
    // After a command, "ya" is "now".
    (/^(?:ya|ja)$/.test(token.word) &&
      !tokens.slice(at + 1).some((each) => moodOf(each) || isFinite(each))) ||
    // "300, no, 350" corrects, "it's 42 reais" gives the amount, and "send it" says the verb again.
    (is(token, 'not') && replaces(at)) ||
    (isCopula(token) && (!!roles[at + 1] || at + 1 === slots.core.to)) ||
    (is(token, 'send', 'pay', 'give', 'put', 'load', 'make', 'get', 'buy', 'sell', 'show') &&
      ['open', 'command'].includes(moodOf(token) ?? ''));
  return [...tokens.keys()].filter((at) => !isExplained(tokens[at] as Token, at));
}

function layOut(sentence: Sentence, parse: Parse, intent: Intent): Layout {
  const { tokens, roles } = sentence;
  const { verb, slots } = parse;
  const isTrade = intent === 'stockBuy' || intent === 'stockSell';
  const start =
    verb?.at ?? tokens.findIndex((token, at) => roles[at] || is(token, 'qr', 'company', 'load'));
  const object = tokens.findIndex(
    (token, at) =>
      at > start && at < slots.core.to && is(token, 'wallet', 'money', 'qr', 'account'),
  );
  const runs = [...slots.amounts, ...(isTrade ? slots.companies : slots.people)];
  const isPayment = slots.amounts.length > 0 && slots.people.length > 0;
  const end = Math.max(start + 1, isPayment ? 0 : object + 1, ...runs.map(({ to }) => to));
  return { start, end, strays: findStrays(sentence, parse) };
}

/** "500 a Pedro? estás loco" repeats somebody's idea in order to answer it. */
function isEcho({ tokens }: Sentence, { verb }: Parse, { start, strays }: Layout): boolean {
  const mark = tokens.findIndex((token, at) => at > start && is(token, 'asks'));
  if (mark < 0) return false;
  if (!verb) return true;
  const lead = tokens.slice(0, start);
  if (has(lead, 'want') || /^would|^do you/.test(verb.token.word)) return false;
  if (!has(lead, 'pronoun'))
    return !tokens.slice(mark).every((token) => is(token, 'stop', 'thanks'));
  return moodOf(verb.token) !== 'open' && strays.some((at) => at > mark);
}

/** Whether the words that run into the verb may be its subject, or something that governs it. */
function isRunInto(
  { tokens, roles, language }: Sentence,
  { verb, slots }: Parse,
  { strays }: Layout,
): boolean {
  if (!verb || verb.opensClause || moodOf(verb.token) === 'command') return false;
  if (is(tokens[before(tokens, verb.at, 'pronoun', 'subject')], 'want', 'will', 'filler'))
    return false;
  const start = tokens.slice(0, verb.at).findLastIndex((token) => is(token, 'stop', 'so')) + 1;
  const last = before(tokens, verb.at, 'pronoun');
  if (roles[last] === 'person' && !covers(slots.people, last)) return true;
  if (!strays.some((at) => at >= start && at < verb.at)) return false;
  // "O João tá viajando manda 70 pra ele" opens with a whole clause, which needs no other verb.
  const mayBeSubject = roles[last] === 'person' || is(tokens[last], 'kin', 'subject', 'name');
  const isWhole =
    tokens.slice(start, language === 'en' ? last : last + 1).some(isFinite) ||
    roles.slice(start, verb.at).includes('amount');
  return mayBeSubject || !isWhole || moodOf(verb.token) !== 'open';
}

/** A word that touches a slot may be its unit, its currency, or the rest of a name. */
function isSlotSmudged({ tokens }: Sentence, { slots }: Parse, { strays }: Layout): boolean {
  const isOdd = (at: number): boolean =>
    strays.includes(at) && isPlainWord(tokens[at]) && !isFinite(tokens[at] as Token);
  return (
    slots.amounts.some(
      ({ to, currency }) => isOdd(to) && (!currency || /s$/.test(tokens[to]?.word ?? '')),
    ) || slots.people.some(({ to, isGuess }) => isGuess && isOdd(to))
  );
}

/** Whether the request says all that it has to, so that what follows it can only be a remark. */
function isComplete(
  { tokens }: Sentence,
  { verb, slots, intent: framed }: Parse,
  intent: Intent,
): boolean {
  if (intent === 'qrPay') return has(tokens, 'qr', 'scan');
  if (framed !== intent) return false;
  if (!verb) return tokens.slice(slots.core.from).some((token) => is(token, 'stop', 'with', 'and'));
  // "Give Ana 5" is money only as long as nothing else is said.
  const isFirm =
    !is(verb.token, 'give', 'put', 'get') || is(verb.token, 'send', 'pay') || intent !== 'send';
  const hasSum = slots.amounts.some(
    (amount) =>
      amount.from >= slots.core.from &&
      (isFirm || isMarked(amount) || amount.to < (slots.people[0]?.from ?? 0)),
  );
  const hasMoney =
    hasSum || (slots.amounts.length === 0 && has(tokens, 'money', 'transfer', 'rail'));
  if (intent === 'send') return hasMoney && (slots.people.length > 0 || has(tokens, 'account'));
  if (intent === 'topup')
    return hasMoney || has(tokens, 'wallet') || is(tokens[verb.at + 1], 'stop');
  return (
    slots.companies.length > 0 &&
    (hasSum || intent === 'stockSell' || has(tokens, 'stock') || is(verb.token, 'invest'))
  );
}

function isUndone(sentence: Sentence, { start, end, strays }: Layout): boolean {
  const { tokens } = sentence;
  const reason = findReasonClause(sentence, end);
  const tellsOfPayment = (token: Token | undefined): boolean =>
    is(token, 'send', 'load', 'sell') && (moodOf(token) === 'past' || isPastVerb(token as Token));
  return tokens.some((token, at) => {
    if (at <= start || /^(?:sin|sem|without)$/.test(token.word)) return false;
    if (covers([reason], at))
      return is(tokens[reason.from], 'subject') && is(token, 'report', 'if');
    // "Send Ana 50, wait" and "actually no" were about to be corrected.
    const breaksOff =
      is(token, 'wait') || (is(token, 'correct') && /\bn(?:o|ao|ah)\b/.test(token.word));
    if (at >= end && breaksOff) return !tokens.slice(at).some((each) => is(each, 'currency'));
    return strays.includes(at) && (is(token, ...UNDOING) || tellsOfPayment(token));
  });
}

function isPlainPayment(sentence: Sentence, parse: Parse, intent: Intent): boolean {
  const { tokens } = sentence;
  const { core } = parse.slots;
  const layout = layOut(sentence, parse, intent);
  // A code is only opened for scanning, so its amount and payee come from the code itself.
  const isScan = intent === 'qrPay' && has(tokens, 'qr');
  if (isEcho(sentence, parse, layout) || isUndone(sentence, layout)) return false;
  if (isSlotSmudged(sentence, parse, layout)) return false;
  // In "send Ana my thanks for the 50" the figure belongs to the reason.
  if (
    parse.slots.amounts.some(
      ({ from }) => from > core.to && is(tokens[from - 1], 'the', 'this', 'my'),
    )
  )
    return false;
  if (isScan && parse.intent === 'qrPay')
    return !isRunInto(sentence, parse, layout) || !has(tokens, 'contact', 'kin');
  if (isRunInto(sentence, parse, layout)) return false;
  const leadOf = (at: number): Token | undefined =>
    tokens[before(tokens, at, 'the', 'my', 'this', 'a', 'digits', 'number')];
  // "El código de la tiendita" says whose code it is, and "del uber" what the money is for.
  const isComplement = (at: number): boolean =>
    is(leadOf(at), 'of', 'for', 'label', 'in') && (intent === 'qrPay' || intent === 'send');
  const pause = tokens.findIndex((token, at) => at > core.to && is(token, 'stop', 'so'));
  const isReason = (at: number): boolean => at >= core.to && (pause < 0 || at < pause);
  // A remark may follow a whole request, but not another place for the money to go.
  const isWhole = isComplete(sentence, parse, intent);
  const isRemark = (at: number): boolean =>
    isWhole &&
    at >= layout.end &&
    !(
      at - layout.end < 3 &&
      is(leadOf(at), 'to', 'in', 'and', 'or') &&
      !isFinite(tokens[at] as Token)
    );
  const left = layout.strays.filter(
    (at) => at > layout.start && !isReason(at) && !isComplement(at) && !isRemark(at),
  );
  return left.length <= (intent === 'qrPay' ? 1 : 0);
}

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

/** Whether every word has its place in the request. One that has none may be what undoes it. */
export function isAccountedFor(sentence: Sentence, parse: Parse, intent: Intent): boolean {
  if (intent === 'shop') return isPlainPurchase(sentence, parse);
  return !movesMoney(intent) || isPlainPayment(sentence, parse, intent);
}
