import { keyOf } from '../text/split';
import type { Sentence } from '../sentence';
import { isMarked, type AmountMention } from '../slots/amounts';
import { choose } from '../slots/choose';
import { currenciesMeant } from '../slots/currency';
import { ONE } from '../slots/digits';
import type { PersonMention } from '../slots/people';
import {
  before,
  covers,
  from,
  has,
  is,
  isPlainWord,
  isUnknown,
  REACH,
  type Run,
} from '../text/token';
import { clauseStart, isThirdPerson } from './clauses';
import { moodOf } from './mood';

export interface CompanyMention extends Run {
  symbol: string;
}

/** The mentions that belong to one verb. Several of a kind mean that we have to ask. */
export interface Slots {
  /** The request itself, without the reason that may follow it or the story before it. */
  core: Run;
  amounts: AmountMention[];
  people: PersonMention[];
  companies: CompanyMention[];
}

function opensReason({ tokens, roles }: Sentence, at: number): boolean {
  const token = tokens[at];
  if (roles[at]) return false;
  if (is(token, 'message', 'email') && !is(tokens[at - 1], 'and')) return false;
  if (is(token, 'because', 'that', 'saying', 'so', 'write'))
    return !is(token, 'filler') && !roles[at + 1];
  if (!is(token, 'for', 'of', 'to')) return false;
  const next = from(tokens, at + 1, 'my', 'the', 'a', 'this', 'title', 'kin', 'filler');
  const leadsOn =
    roles.slice(at + 1, next + 1).some(Boolean) ||
    is(
      tokens[next],
      'pronoun',
      'wallet',
      'bank',
      'rail',
      'account',
      'company',
      'stock',
      'money',
      'transfer',
      'qr',
    );
  return !leadsOn && (!is(token, 'to') || is(token, 'for') || moodOf(tokens[next]) !== undefined);
}

function findCore(sentence: Sentence, verbAt: number): Run {
  const { tokens, roles } = sentence;
  const start = clauseStart(tokens, verbAt);
  const firstSlot = tokens.findIndex(
    (token, at) => at >= verbAt && (roles[at] || is(token, 'company')),
  );
  const end = tokens.findIndex(
    (_, at) => firstSlot >= 0 && at > firstSlot && opensReason(sentence, at),
  );
  return { from: start, to: end < 0 ? tokens.length : end };
}

/** "300 pesos, no, 350" is still pesos, and "20 lucas, mejor 25" is still thousands. */
function correctAmount(earlier: AmountMention, later: AmountMention): AmountMention {
  const keepsScale = !isMarked(later) && later.values.every((value) => value < 1000n * ONE);
  const scale = keepsScale ? earlier.scale : later.scale;
  return {
    ...later,
    scale,
    values: later.values.map((value) => (keepsScale && scale >= 1000n ? value * scale : value)),
    currency: later.currency ?? earlier.currency,
    hasDollarSign: later.hasDollarSign || earlier.hasDollarSign,
  };
}

/** The 4 of "900 pesos, pump 4" is too small to be the amount, and follows what it numbers. */
function isSerial(
  { tokens, amounts }: Sentence,
  { from, values: [value = 0n] }: AmountMention,
): boolean {
  const isDwarfed = (): boolean =>
    amounts.slice(0, REACH).some(({ values }) => values.some((other) => other > value * 10n));
  return isPlainWord(tokens[from - 1]) && value < 20n * ONE && isDwarfed();
}

/** A figure after the reason may start a second payment, or be a correction that we cannot read. */
function opensAnother(sentence: Sentence, amount: AmountMention): boolean {
  const { tokens, roles } = sentence;
  const [previous, next] = [tokens[amount.from - 1], tokens[amount.to]];
  const isAfterthought =
    !next && (isUnknown(previous) || is(previous, 'that')) && !isSerial(sentence, amount);
  return (
    is(previous, 'stop') ||
    isAfterthought ||
    has(tokens.slice(Math.max(0, amount.from - 4), amount.from), 'correct', 'or') ||
    // "20 for lunch 15 for gas" and "20 to Ana for lunch 30 to Carlos".
    (is(previous, 'bill', 'product') && is(next, 'for')) ||
    roles[amount.from - 1] === 'person' ||
    (is(next, 'to') && roles.slice(amount.to + 1, amount.to + 3).includes('person'))
  );
}

const distinct = <Item>(items: Item[], key: (item: Item) => string): Item[] => [
  ...new Map(items.map((item) => [key(item), item])).values(),
];

export function findSlots(sentence: Sentence, verbAt: number): Slots {
  const { tokens } = sentence;
  const core = findCore(sentence, verbAt);
  const isInCore = (run: Run): boolean => covers([core], run.from);
  const rankAmount = (amount: AmountMention): number => {
    const isAside =
      !isMarked(amount) &&
      ((is(tokens[amount.from - 1], 'the', 'in', 'this') && !is(tokens[amount.from - 1], 'to')) ||
        isSerial(sentence, amount));
    if (isInCore(amount)) return isAside ? 2 : amount.from < verbAt && core.to > verbAt + 1 ? 3 : 4;
    if (amount.from >= core.to && opensAnother(sentence, amount)) return 4;
    return isMarked(amount) ? 3 : isAside ? -1 : 1;
  };
  // "Carlos covered my ride, pay him back" names the payee before the request.
  const pointsBack =
    has(tokens.slice(core.from, core.to), 'pronoun') ||
    /(?:le|les|sel[oa]s?)$/.test(tokens[verbAt]?.word ?? '');
  const lastAmount = sentence.roles.lastIndexOf('amount');
  const rankPerson = (person: PersonMention): number => {
    const isSignature =
      person.from > verbAt &&
      is(tokens[before(tokens, person.from, 'stop')], 'thanks', 'hello') &&
      person.to >= tokens.length - 1;
    const isPlaceName = is(tokens[person.from - 1], 'place');
    if (isSignature || isPlaceName) return 0;
    if (person.isGuess) return isInCore(person) ? 1 : -1;
    if (isInCore(person)) return person.from < verbAt && !person.isAddressed ? 2 : 3;
    // So does "Ana needs her 240, please send", where the verb is left with nothing of its own.
    const isOwed =
      lastAmount < verbAt && lastAmount >= person.to && !is(tokens[person.to], 'pronoun');
    if (person.from < core.from) return pointsBack || isOwed || person.isAddressed ? 2 : -1;
    if (!person.isAddressed && !is(tokens[before(tokens, person.from, 'my')], 'for')) return -1;
    return has(tokens.slice(Math.max(core.to, person.from - 4), person.from), 'and', 'repeat')
      ? 3
      : 2;
  };
  const named = tokens.flatMap((token, at) => {
    const symbol = token.senses.get('company');
    return symbol && !sentence.roles[at] ? [{ from: at, to: at + 1, symbol }] : [];
  });
  const amounts = choose(tokens, sentence.amounts, rankAmount, correctAmount);
  // With nobody else named, the "her" of "es el cumple de Ana, mándale 50" is Ana.
  const meansThem = has(tokens.slice(verbAt), 'pronoun')
    ? tokens.slice(verbAt, core.to).some(isThirdPerson)
    : pointsBack;
  const bystanders =
    sentence.people.length === 0 && meansThem
      ? sentence.bystanders.filter(({ to }) => to <= verbAt)
      : [];
  const people = [...choose(tokens, sentence.people, rankPerson), ...bystanders];
  return {
    core,
    amounts:
      people.length > 1
        ? amounts
        : distinct(
            amounts,
            ({ values, currency }) =>
              `${values.join()} ${currency && currenciesMeant(currency, sentence.writer.country).join()}`,
          ),
    people: distinct(people, ({ name }) => keyOf(name)),
    companies: distinct(
      choose(tokens, named, (run) => (isInCore(run) ? 1 : 0)),
      ({ symbol }) => symbol,
    ),
  };
}
