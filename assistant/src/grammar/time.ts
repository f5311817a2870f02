import type { Sentence } from '../sentence';
import { before, has, is, isUnknown, REACH, type Token } from '../text/token';
import { isFinite } from './clauses';
import { canAsk } from './mood';

/** "Tomorrow", "every month", "at 5pm" and "in two days", but not "la cena del viernes". */
function isTime({ tokens, roles }: Sentence, at: number): boolean {
  const [token, next] = [tokens[at], tokens[at + 1]];
  // "Mándale el 15 unos 300".
  if (roles[at] === 'amount')
    return tokens[at - 1]?.word === 'el' && /^[1-3]?\d$/.test(token?.word ?? '') && !roles[at + 1];
  if (roles[at] || is(next, 'owns')) return false;
  if (is(token, 'unit') && is(tokens[at - 1], 'digits', 'number') && is(tokens[at - 2], 'in'))
    return true;
  const isDayOfMonth = token?.word === 'dia' && is(next, 'digits', 'number');
  const lead = tokens[before(tokens, at, 'the', 'in')];
  // "His 12th birthday", "the 2nd instalment" and "due on the 5th" date a thing.
  const datesThing =
    (is(token, 'when') &&
      /\D$/.test(token?.word ?? '') &&
      (is(next, 'bill', 'label') || isUnknown(next))) ||
    is(lead, 'of', 'label', 'bill');
  return (isDayOfMonth || is(token, 'later', 'when')) && !datesThing;
}

const asksAgain = (token: Token): boolean =>
  is(token, 'so', 'yes') || (canAsk(token) && !isFinite(token) && !is(token, 'of', 'bill'));

/** A time in a clause of its own is only news: "mañana es su cumple", "he worked Saturday". */
function isNews({ tokens, roles }: Sentence, at: number, verbAt: number): boolean {
  let start = at;
  const isEdge = (index: number): boolean =>
    is(tokens[index], 'stop') || (at > verbAt && (index === verbAt || !!roles[index]));
  while (start > 0 && at - start < REACH && !isEdge(start - 1)) start--;
  if (at < verbAt)
    return tokens
      .slice(start, Math.min(verbAt, at + REACH))
      .some((token) => isFinite(token) || is(token, 'owns', 'travel', 'event'));
  const clause = tokens.slice(start, at);
  return !clause.some(asksAgain) && (clause.some(isFinite) || has(clause, 'that'));
}

export const isForLater = (sentence: Sentence, verbAt: number): boolean =>
  sentence.tokens.some((_, at) => isTime(sentence, at) && !isNews(sentence, at, verbAt));
