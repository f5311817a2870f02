import {
  before,
  covers,
  GLUE,
  has,
  is,
  isUnknown,
  REACH,
  type Run,
  type Token,
} from '../text/token';

export interface PersonMention extends Run {
  /** As typed. */
  name: string;
  /** After "to", or straight after the verb. */
  isAddressed: boolean;
  /** An unknown word where a name would stand. Any surer mention beats it. */
  isGuess: boolean;
}

const ADDRESSING = ['to', 'send', 'pay', 'give', 'write', 'put'] as const;
const DESTINATIONS = [
  'wallet',
  'account',
  'part',
  'bank',
  'rail',
  'phone',
  'label',
  'email',
  'message',
  'qr',
] as const;

const isNamed = (token: Token | undefined): boolean => is(token, 'contact', 'name');

function isAddressed(tokens: readonly Token[], at: number): boolean {
  const leadAt = before(tokens, at, 'my', 'title', 'kin', 'the', 'colon');
  const between = tokens.slice(leadAt + 1, at);
  return is(tokens[leadAt], ...ADDRESSING) || between.some((token) => is(token, 'to'));
}

/** "Pedro's party" and "la cena con Ana" name somebody who is not the payee. "La cuenta de Ana" does not. */
function isBystander(tokens: readonly Token[], { from, to }: Run): boolean {
  if (is(tokens[to], 'owns'))
    return !is(tokens[to + 1], ...DESTINATIONS, 'word') && tokens[to + 1]?.word !== 'share';
  const leadAt = before(tokens, from, 'my', 'title');
  const lead = tokens[leadAt];
  // "Paga os 260 da Ana" are the 260 that she is owed.
  const figure = before(tokens, leadAt, 'currency');
  const isOwed =
    is(tokens[figure], 'digits') &&
    is(tokens[figure - 1], 'the') &&
    is(tokens[figure - 2], 'send', 'pay');
  if (is(lead, 'of')) return !isOwed && !is(tokens[leadAt - 1], ...DESTINATIONS);
  if (is(lead, ...ADDRESSING)) return false;
  return (
    is(lead, 'with') &&
    !has(tokens.slice(Math.max(0, leadAt - REACH), leadAt), 'pay', 'transfer') &&
    lead?.word !== 'x'
  );
}

function startsPerson(tokens: readonly Token[], at: number): boolean {
  const [previous, token] = [tokens[at - 1], tokens[at]];
  if (is(token, 'contact')) return true;
  if (is(token, 'name')) return !is(token, 'place') && !is(tokens[before(tokens, at, 'the')], 'in');
  if (!is(token, 'kin')) return false;
  // "My aunt Rosa" and "Rosa, my aunt" are Rosa, while "Aunt Rosa" is a name in itself.
  if (isNamed(tokens[at + 1]))
    return !is(previous, 'my') && !is(token, 'filler') && !is(tokens[at + 1], 'contact');
  const isBesideName = (comma: number, name: number): boolean =>
    tokens[comma]?.text === ',' && isNamed(tokens[name]);
  if (isBesideName(at + 1, at + 2) || (is(previous, 'my') && isBesideName(at - 2, at - 3)))
    return false;
  const isObject = is(previous, 'to') || (is(previous, ...ADDRESSING) && !is(token, 'filler'));
  return isObject || is(previous, 'my') || (is(previous, 'the') && isAddressed(tokens, at));
}

function couldBePerson(tokens: readonly Token[], at: number): boolean {
  const [previous, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!isUnknown(token) || !/^\p{L}{2,}$/u.test(token?.word ?? '')) return false;
  if (
    is(previous, 'title', 'kin') ||
    (is(previous, 'to') &&
      !/[aei]r(?:l[aeo]s?)?$/.test(is(previous, 'for') ? (token?.word ?? '') : ''))
  )
    return true;
  if (is(previous, 'the') && is(tokens[at - 2], 'to') && /^[oa]$/.test(previous?.word ?? ''))
    return true;
  // "A mi ahijado", but not "para mi renta".
  if (is(previous, 'my'))
    return is(tokens[at - 2], 'to') && !is(tokens[at - 2], 'for') && !is(next, 'wallet', 'bank');
  const isVerb = !is(tokens[at - 2], 'my', 'the') && !is(previous, 'money', 'wallet');
  return (
    isVerb &&
    is(previous, 'send', 'pay', 'give', 'write') &&
    !is(next, 'to', 'of', 'money', 'transfer')
  );
}

/** Everybody whom the message names: saved contacts, relatives, and names that we do not know. */
export function findPeople(
  text: string,
  tokens: readonly Token[],
  amounts: readonly Run[],
): { people: PersonMention[]; bystanders: PersonMention[] } {
  const people: PersonMention[] = [];
  const bystanders: PersonMention[] = [];
  let pending = amounts;
  for (let from = 0; from < tokens.length; from++) {
    while (pending[0] && pending[0].to <= from) pending = pending.slice(1);
    const isSure = startsPerson(tokens, from);
    if (covers(pending.slice(0, 1), from) || !(isSure || couldBePerson(tokens, from))) continue;
    let to = from + 1;
    const isSurname = (token: Token | undefined): boolean =>
      is(token, 'name') &&
      !is(token, ...GLUE) &&
      !(is(token, 'contact') && is(tokens[from], 'contact'));
    while (to - from < 4 && isSurname(tokens[to])) to++;
    const isGivenName = is(tokens[from], 'name') && !is(tokens[from], 'contact') && to === from + 1;
    if (isGivenName && isUnknown(tokens[to]) && (!tokens[to + 1] || is(tokens[to + 1], 'stop')))
      to++;
    const run = { from, to };
    // "La mamá de Carlos" is neither the member's mother nor Carlos.
    const isSomeoneElses =
      is(tokens[from], 'kin') &&
      ((is(tokens[to], 'of') && isNamed(tokens[to + 1])) || is(tokens[from - 1], 'owns'));
    const name = text.slice(tokens[from]?.start, tokens[to - 1]?.end);
    const mention = { from, to, name, isAddressed: isAddressed(tokens, from), isGuess: !isSure };
    const ownsPerson = is(tokens[from - 2], 'kin', 'title') || is(tokens[to + 1], 'kin');
    if (!isSomeoneElses && !isBystander(tokens, run)) people.push(mention);
    else if (!isSomeoneElses && !ownsPerson && is(tokens[from], 'contact'))
      bystanders.push(mention);
    from = to - 1;
  }
  return { people, bystanders };
}
