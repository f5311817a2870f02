import type { Sentence } from '../sentence';
import { before, is } from '../text/token';

/** "Tomorrow", "every month", "at 5pm" and "in two days", but not "la cena del viernes". */
export function isForLater({ tokens, roles }: Sentence): boolean {
  return tokens.some((token, at) => {
    if (roles[at] || is(tokens[at + 1], 'owns')) return false;
    if (is(token, 'unit') && is(tokens[at - 1], 'digits', 'number') && is(tokens[at - 2], 'in'))
      return true;
    const isDayOfMonth = token.word === 'dia' && is(tokens[at + 1], 'digits', 'number');
    const lead = tokens[before(tokens, at, 'the')];
    return (isDayOfMonth || is(token, 'later', 'when')) && !is(lead, 'of', 'label', 'bill');
  });
}
