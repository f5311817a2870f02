import type { Sentence } from '../sentence';
import { before, from, GLUE, has, is, isPlainWord, isUnknown, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { isFinite, isThirdPerson } from './clauses';
import type { Slots } from './slots';
import type { Verb } from './verbs';

/** What a frame may ask about a verb and its slots. */
export interface Clause {
  verb: (...tags: Tag[]) => boolean;
  /** Whether the verb is spelt so, where its tag says too little. */
  says: (spelling: RegExp) => boolean;
  /** Whether the request, after its verb, holds such a word outside any name or amount. */
  holds: (...tags: Tag[]) => boolean;
  /** The same, for what stands where the verb's object would. */
  object: (...tags: Tag[]) => boolean;
  /** The same, anywhere in the message. */
  mentions: (...tags: Tag[]) => boolean;
  hasUnknownWord: boolean;
  hasAmount: boolean;
  hasPayee: boolean;
  /** "Him" or "that guy": somebody whom we have to ask about. */
  isForSomebody: boolean;
  goesToOwnWallet: boolean;
  comesFromBank: boolean;
  /** Throwing money "at" shares buys them, where throwing the shares sells them. */
  goesToStock: boolean;
  namesStock: boolean;
  isOwnCode: boolean;
}

const THEIRS = /^(?:su|sus|his|her|their|dele|dela|deles|delas)$/;

/** "A mi cuenta" and "na carteira", but neither "from my account" nor "la cuenta de Ana". */
function isOwnWallet({ tokens, roles }: Sentence, at: number): boolean {
  if (!is(tokens[at], 'wallet')) return false;
  const owner = is(tokens[at + 1], 'of') ? from(tokens, at + 2, 'my', 'the') : -1;
  const isAnothers = isUnknown(tokens[owner]) || is(tokens[owner], 'pronoun', 'bill', 'word');
  if (roles[owner] === 'person' || (isAnothers && !is(tokens[at - 1], 'my'))) return false;
  if (THEIRS.test(tokens[at - 1]?.word ?? '') || THEIRS.test(tokens[at + 1]?.word ?? ''))
    return false;
  const lead = tokens[before(tokens, at, 'my', 'the', 'this')];
  // "Regáleme el saldo" asks for it, and puts nothing in it.
  if (
    is(tokens[at], 'balance') &&
    is(tokens[at - 1], 'the', 'my') &&
    !is(lead, 'to', 'in', 'put', 'load') &&
    !is(tokens[at - 1], 'to')
  )
    return false;
  const isOwned = is(tokens[at - 1], 'my') || !is(tokens[at + 1], 'account', 'digits');
  return isOwned && !is(lead, 'owns', 'with') && (!is(lead, 'of') || is(tokens[at], 'money'));
}

/** "Buy Apple" is a stock. "An Apple charger", "a Tesla" and "shoes on Amazon" are not. */
function namesStock({ tokens, roles }: Sentence, slots: Slots, verbAt: number): boolean {
  const [company] = slots.companies;
  if (!company) return false;
  if (has(tokens, 'stock')) return true;
  const previous = tokens[company.from - 1];
  const isOneItem = is(previous, 'a') && (is(previous, 'number') || previous?.word === 'an');
  const isThing = (token: Token, at: number): boolean =>
    at > verbAt &&
    at <= company.to &&
    !roles[at] &&
    (token.senses.size === 0 || is(token, 'product', 'phone', 'bill'));
  const isCard = is(tokens[company.to], 'bank', 'wallet', 'bill', 'parcel');
  // "We're out of Starbucks pods, order more" names a brand.
  const goesOn = tokens
    .slice(company.to, company.to + 3)
    .some(
      (token, at) =>
        is(token, 'digits', 'unit', 'label') ||
        (at === 0 && isPlainWord(token) && !isFinite(token)),
    );
  const isBrand = has(tokens, 'need') || (slots.amounts.length === 0 && goesOn);
  return !isOneItem && !isCard && !isBrand && !tokens.some(isThing) && !has(tokens, 'product');
}

export function describeClause(sentence: Sentence, verb: Verb | null, slots: Slots): Clause {
  const { tokens, roles } = sentence;
  const start = verb ? verb.at + 1 : 0;
  const free = (end: number): Token[] =>
    tokens.slice(start, end).filter((_, at) => !roles[start + at]);
  const inCore = free(slots.core.to);
  const firstAmount = sentence.amounts.find((amount) => amount.from >= start)?.from ?? Infinity;
  const asObject = free(Math.min(slots.core.to, firstAmount))
    .filter((token) => !is(token, ...GLUE) || is(token, 'message'))
    .slice(0, 2);
  const code = tokens.findIndex((token) => is(token, 'qr'));
  return {
    verb: (...tags) => is(verb?.token, ...tags),
    says: (spelling) => spelling.test(verb?.token.word ?? ''),
    holds: (...tags) => has(inCore, ...tags),
    object: (...tags) => has(asObject, ...tags),
    mentions: (...tags) => tokens.some((token, at) => !roles[at] && is(token, ...tags)),
    hasUnknownWord: inCore.some(isUnknown),
    hasAmount: slots.amounts.length > 0,
    hasPayee: slots.people.length > 0 || has(tokens, 'account'),
    isForSomebody: inCore.some(
      (token, at) =>
        isThirdPerson(token) ||
        is(token, 'hedge') ||
        (is(token, 'this') && (is(inCore[at - 1], 'to') || isPlainWord(inCore[at + 1]))),
    ),
    // "A las" is one token, a label, because it so often leads a time.
    goesToStock: tokens.some(
      (token, at) =>
        is(token, 'to', 'label') && has(tokens.slice(at + 1, at + 3), 'stock', 'company'),
    ),
    goesToOwnWallet: tokens.some(
      (_, at) => at >= start && at < slots.core.to && isOwnWallet(sentence, at),
    ),
    comesFromBank: inCore.some(
      (token, at) => is(token, 'of') && is(inCore[from(inCore, at + 1, 'my', 'the')], 'bank'),
    ),
    namesStock: namesStock(sentence, slots, start - 1),
    isOwnCode: is(tokens[code - 1], 'my'),
  };
}
