import { isFinite } from './clauses';
import { moodOf } from './mood';
import type { Sentence } from '../sentence';
import { before, has, is, isUnknown } from '../text/token';

/** "Tomorrow", "every month", "at 5pm" and "in two days", but not "la cena del viernes". */
function isTime({ tokens, roles }: Sentence, at: number): boolean {
  const [token, next] = [tokens[at], tokens[at + 1]];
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

/** Whether the request is for another time. A time in a clause of its own is only news. */
export function isForLater(sentence: Sentence, verbAt: number): boolean {
  const { tokens, roles } = sentence;
  const isNews = (at: number): boolean => {
    if (at > verbAt) {
      const clause = tokens.slice(
        Math.max(verbAt, roles.lastIndexOf('amount', at), roles.lastIndexOf('person', at)) + 1,
        at,
      );
      return (
        !has(clause, 'so') &&
        !clause.some(
          (token) =>
            ['open', 'command'].includes(moodOf(token) ?? '') &&
            !isFinite(token) &&
            !is(token, 'of', 'bill'),
        ) &&
        (clause.some(isFinite) || has(clause, 'that'))
      );
    }
    const start = tokens.slice(0, at).findLastIndex((token) => is(token, 'stop')) + 1;
    return tokens.slice(start, verbAt).some(isFinite);
  };
  return tokens.some((_, at) => isTime(sentence, at) && !isNews(at));
}
