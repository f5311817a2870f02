import type { Intent } from '../reading';
import type { Sentence } from '../sentence';
import { before, from, GLUE, has, is, isPlainWord, isUnknown, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { isFinite } from './clauses';
import type { Slots } from './slots';
import type { Verb } from './verbs';

/** What a frame may ask about a verb and its slots. */
interface Clause {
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
  const isBrand =
    has(tokens, 'need') ||
    (slots.amounts.length === 0 &&
      isPlainWord(tokens[company.to]) &&
      !isFinite(tokens[company.to] as Token));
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
      (token) =>
        /^(?:him|her|them|el[ae]s?|ell[ao]s?)$/.test(token.word) || is(token, 'this', 'hedge'),
    ),
    // "A las" is one token, a label, because it so often leads a time.
    goesToStock: tokens.some(
      (token, at) =>
        is(token, 'to', 'label') && has(tokens.slice(at + 1, at + 3), 'stock', 'company'),
    ),
    goesToOwnWallet: tokens.some(
      (_, at) => at >= start && at < slots.core.to && isOwnWallet(sentence, at),
    ),
    namesStock: namesStock(sentence, slots, start - 1),
    isOwnCode: is(tokens[code - 1], 'my'),
  };
}

const isMoney = (c: Clause): boolean =>
  c.hasAmount || c.holds('money', 'transfer', 'rail', 'currency', 'all', 'repeat', 'math');
const moves = (c: Clause): boolean => c.verb('send', 'pay', 'give', 'put', 'load');

/** The grammar: the first frame that fits a verb and its slots names the request. */
const FRAMES: readonly (readonly [Intent, (clause: Clause) => boolean])[] = [
  [
    'translate',
    (c) =>
      c.verb('translate') ||
      (c.verb('send', 'put', 'write') && c.object('language') && !c.object('message', 'email')),
  ],
  [
    'reply',
    (c) =>
      c.verb('send', 'give', 'make', 'write', 'put') &&
      c.object('message', 'email') &&
      !c.object('rail', 'transfer'),
  ],
  [
    'receive',
    (c) =>
      c.verb('make', 'show', 'get', 'give', 'send', 'collect') &&
      c.mentions('qr') &&
      !c.mentions('load', 'put') &&
      (c.isOwnCode || c.mentions('paidMe', 'collect')),
  ],
  [
    'qrPay',
    (c) =>
      (c.verb('scan') && (c.mentions('qr', 'pay') || !c.holds('message', 'email', 'object'))) ||
      (c.verb('pay') && c.mentions('qr', 'scan') && !c.isOwnCode),
  ],
  [
    'stockSell',
    (c) =>
      (c.verb('sell') && (c.namesStock || c.holds('stock') || c.object('all'))) ||
      (c.verb('withdraw') && c.namesStock) ||
      (c.verb('pay', 'give') &&
        c.namesStock &&
        (c.holds('stock') || (c.verb('give', 'sell') && c.holds('my'))) &&
        !c.hasPayee &&
        !c.goesToStock),
  ],
  [
    'stockBuy',
    (c) =>
      c.verb('invest') ||
      (c.verb('buy', 'get', 'put', 'give', 'load') &&
        !c.hasPayee &&
        (c.namesStock || c.holds('stock'))) ||
      (c.verb('send') && c.namesStock && c.holds('stock')),
  ],
  ['topup', (c) => c.verb('load') && !c.hasPayee && !c.holds('phone', 'object', 'product')],
  [
    'topup',
    (c) =>
      (c.verb('put', 'send', 'give') || (c.verb('pay', 'get') && c.hasAmount)) &&
      !c.hasPayee &&
      !c.holds('phone') &&
      !c.mentions('object') &&
      c.goesToOwnWallet,
  ],
  [
    'topup',
    (c) =>
      c.verb('put') &&
      !c.hasPayee &&
      !c.holds('phone', 'pronoun') &&
      (c.holds('money') || (c.hasAmount && c.holds('rail', 'bank'))),
  ],
  [
    'topup',
    (c) =>
      c.says(/^(?:deposit|coloc|meter)/) &&
      !c.hasPayee &&
      c.mentions('rail') &&
      !c.mentions('phone', 'object'),
  ],
  ['stockSell', (c) => c.says(/^liquid/) && c.namesStock && !c.hasPayee],
  [
    'topup',
    (c) => c.verb('make', 'give') && c.object('load') && !c.hasPayee && !c.mentions('phone'),
  ],
  ['cancel', (c) => c.verb('cancel') && c.verb('pay') && c.object('transfer')],
  [
    'send',
    (c) => moves(c) && isMoney(c) && !c.holds('phone') && (c.hasPayee || c.verb('send', 'pay')),
  ],
  ['send', (c) => c.verb('give') && c.hasAmount && c.isForSomebody],
  [
    'send',
    (c) =>
      (moves(c) ||
        ((c.verb('make') || c.says(/^get/)) &&
          c.holds('to') &&
          !c.mentions('qr', 'product', 'event'))) &&
      c.hasAmount &&
      c.hasPayee,
  ],
  [
    'actOnAlert',
    (c) => c.verb('pay') && !c.hasPayee && !c.hasUnknownWord && c.holds('this', 'pronoun'),
  ],
  [
    'topup',
    (c) =>
      c.verb('make') &&
      !c.hasPayee &&
      c.object('transfer', 'rail') &&
      (c.object('put') || c.goesToOwnWallet),
  ],
  ['send', (c) => c.verb('get') && c.object('money') && c.holds('to') && c.hasPayee],
  ['reply', (c) => c.verb('send') && c.holds('message', 'email')],
  [
    'send',
    (c) =>
      c.verb('make', 'get') &&
      c.object('transfer', 'rail') &&
      (c.hasPayee || !c.mentions('put', 'load')),
  ],
  ['reply', (c) => c.verb('write') && c.hasPayee],
  [
    'reply',
    (c) =>
      c.says(/^(?:ping|hit|shoot)$/) && c.hasPayee && !c.hasAmount && c.mentions('that', 'saying'),
  ],
  [
    'send',
    (c) =>
      c.hasPayee &&
      (c.verb('pay') ||
        ((c.verb('send') || c.says(/^(?:deposit|consign)/)) &&
          !c.hasUnknownWord &&
          !c.holds('word', 'label'))) &&
      !c.holds('object', 'product', 'message', 'email'),
  ],
  [
    'shop',
    (c) =>
      c.verb('buy') ||
      (c.verb('get', 'give') && !c.hasPayee && c.holds('product')) ||
      (c.verb('get') && c.mentions('product')),
  ],
];

/** A request with no verb: "2k a Lucía", "pix pro Carlos 35,90". */
const VERBLESS_FRAMES: typeof FRAMES = [
  ['send', (c) => c.hasPayee && (c.hasAmount || c.holds('transfer', 'rail'))],
  ['stockBuy', (c) => c.hasAmount && c.namesStock && c.holds('in', 'of', 'to')],
];

export function matchFrame(clause: Clause, hasVerb: boolean): Intent | null {
  return (hasVerb ? FRAMES : VERBLESS_FRAMES).find(([, fits]) => fits(clause))?.[0] ?? null;
}
