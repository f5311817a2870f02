import { isTrade, type Intent } from '../reading';
import type { Sentence } from '../sentence';
import { isMarked } from '../slots/amounts';
import { has, is } from '../text/token';
import type { Parse } from './parse';
import { findStrays } from './strays';

/** A request, from its verb to its last slot, within the message around it. */
export interface Layout extends Sentence, Pick<Parse, 'verb' | 'slots'> {
  intent: Intent;
  start: number;
  end: number;
  strays: ReadonlySet<number>;
  /** It says all that it has to, so that what follows it can only be a remark. */
  isComplete: boolean;
}

function isComplete(
  { tokens }: Sentence,
  { verb, slots, intent: framed }: Parse,
  intent: Intent,
): boolean {
  if (intent === 'qrPay') return has(tokens, 'qr', 'scan');
  if (framed !== intent) return false;
  // With no verb, "500 to Ana, ouch" may be a report. A memo or a dedication shows that it is not.
  if (!verb) return has(tokens.slice(slots.core.from), 'bill', 'with', 'and', 'finite');
  // "Give Ana 5" is money only as long as nothing else is said.
  const isLoose = intent === 'send' && !is(verb.token, 'send', 'pay', 'make');
  const hasSum = slots.amounts.some(
    (amount) =>
      amount.from >= slots.core.from &&
      (!isLoose || isMarked(amount) || amount.to < (slots.people[0]?.from ?? 0)),
  );
  const hasMoney = slots.amounts.length > 0 ? hasSum : has(tokens, 'money', 'transfer', 'rail');
  if (intent === 'send') return hasMoney && (slots.people.length > 0 || has(tokens, 'account'));
  if (intent === 'topup')
    return hasMoney || has(tokens, 'wallet') || is(tokens[verb.at + 1], 'stop');
  const isOfShares = hasSum || has(tokens, 'stock') || is(verb.token, 'sell', 'invest');
  return slots.companies.length > 0 && isOfShares;
}

export function layOut(sentence: Sentence, parse: Parse, intent: Intent): Layout {
  const { tokens, roles } = sentence;
  const { verb, slots } = parse;
  const start =
    verb?.at ?? tokens.findIndex((token, at) => roles[at] || is(token, 'qr', 'company', 'load'));
  const ends = [...slots.amounts, ...(isTrade(intent) ? slots.companies : slots.people)].map(
    ({ to }) => to,
  );
  const object = tokens.findIndex(
    (token, at) =>
      at > start && at < slots.core.to && is(token, 'wallet', 'money', 'qr', 'account'),
  );
  const hasBoth = slots.amounts.length > 0 && slots.people.length > 0;
  return {
    ...sentence,
    verb,
    slots,
    intent,
    start,
    end: Math.max(start + 1, hasBoth ? 0 : object + 1, ...ends),
    strays: findStrays(sentence, parse),
    isComplete: isComplete(sentence, parse, intent),
  };
}
