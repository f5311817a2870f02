import { findReasonClause } from './grammar/clauses';
import { canAsk } from './grammar/mood';
import type { Parse } from './grammar/parse';
import { isForLater } from './grammar/time';
import { isTrade, movesMoney, type Doubt, type Reading } from './reading';
import type { Sentence } from './sentence';
import { covers, has, is } from './text/token';

/** What stands between a request for money and its card, most basic first. */
export function doubtOf(
  sentence: Sentence,
  { slots, verb }: Parse,
  reading: Reading,
  moneyDoubt: Omit<Doubt, 'about'> | null,
): Omit<Doubt, 'about'> | null {
  const { tokens, roles } = sentence;
  const { intent } = reading;
  const accounts = new Set(tokens.flatMap((token) => token.senses.get('account') || []));
  if (movesMoney(intent) && isForLater(sentence, verb?.at ?? -1))
    return { kind: 'whichTime', options: [intent] };
  if (intent === 'send' && slots.people.length > 1)
    return { kind: 'whichPayee', options: slots.people.slice(0, 4).map(({ name }) => name) };
  if (intent === 'send' && accounts.size > 1)
    return { kind: 'whichPayee', options: [...accounts].slice(0, 4) };
  const orders = tokens.filter(canAsk);
  if (isTrade(intent) && has(orders, 'buy') && has(orders, 'sell'))
    return { kind: 'whichIntent', options: ['stockBuy', 'stockSell'] };
  if (isTrade(intent) && slots.companies.length > 1)
    return { kind: 'whichStock', options: slots.companies.slice(0, 4).map(({ symbol }) => symbol) };
  if (moneyDoubt) return moneyDoubt;
  // In "dinner was 84, send Ana my share" the figure is not what is asked for.
  const part = tokens.findIndex((token) => is(token, 'part'));
  if (part >= 0 && slots.amounts.some(({ from }) => from < Math.min(part, verb?.at ?? 0)))
    return { kind: 'whichAmount', options: [] };
  // A doubt in the story before the request, or in its reason, is not about the request.
  const reason = findReasonClause(sentence, Math.max(0, roles.findLastIndex(Boolean)));
  if (
    tokens.some((token, at) => is(token, 'hedge') && at >= slots.core.from && !covers([reason], at))
  )
    return { kind: 'whichIntent', options: [intent] };
  // "Buy 10 Tesla" may count shares, and "all my balance" has to be looked up.
  const [amount] = slots.amounts;
  const mayCountShares =
    isTrade(intent) &&
    amount &&
    !reading.currency &&
    !reading.hasDollarSign &&
    is(tokens[amount.to], 'company') &&
    !roles[amount.to];
  // In "buy Apple at 150" the figure is a price.
  if (
    isTrade(intent) &&
    amount &&
    /^(?:at|a)$/.test(tokens[amount.from - 1]?.word ?? '') &&
    is(tokens[amount.from - 2], 'company', 'stock')
  )
    return { kind: 'whichAmount', options: [] };
  if (mayCountShares)
    return { kind: 'whichAmount', options: reading.amount ? [reading.amount] : [] };
  return intent === 'send' && (reading.isAll || reading.isRepeat)
    ? { kind: 'whichAmount', options: [] }
    : null;
}
