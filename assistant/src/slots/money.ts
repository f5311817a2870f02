import { fromMinor, type Currency } from '@ama/contract';
import type { Doubt, Reading } from '../reading';
import type { Sentence } from '../sentence';
import { from, has, is, type Token } from '../text/token';
import { findLooseCurrency, type AmountMention } from './amounts';
import { currenciesMeant } from './currency';
import { ONE } from './digits';

type MoneySlots = Pick<Reading, 'amount' | 'currency' | 'hasDollarSign'> & {
  doubt: Omit<Doubt, 'about'> | null;
};

const CENT = ONE / 100n;
const MAX_VALUE = 10n ** 12n * ONE;

const isPayable = (value: bigint): boolean =>
  value > 0n && value < MAX_VALUE && value % CENT === 0n;

/** In Bolivia a "luca" is one boliviano to some and a thousand to others. */
function valuesOf({ values, isSlang, scale }: AmountMention, { writer }: Sentence): bigint[] {
  const isUnsettled = isSlang && scale === 1000n && writer.country === 'BO';
  return isUnsettled ? values.flatMap((value) => [value / scale, value]) : values;
}

function amountDoubt(sentence: Sentence, amounts: readonly AmountMention[]): MoneySlots['doubt'] {
  // In "20 o 30 mil" the scale belongs to both.
  const lastScale = amounts.at(-1)?.scale ?? 1n;
  const values = amounts.flatMap((amount) =>
    valuesOf(amount, sentence).map((value) =>
      amount.scale === 1n && value < 1000n * ONE ? value * lastScale : value,
    ),
  );
  const options = [
    ...new Set(values.filter(isPayable).map((value) => fromMinor(value / CENT))),
  ].slice(0, 4);
  if (amounts.length > 1 || values.length > 1) return { kind: 'whichAmount', options };
  const hasStrayUnit = sentence.tokens.some(
    (token, at) => is(token, 'note') && !sentence.roles[at] && !is(token, 'name'),
  );
  // "Esqueci do racha, manda 42" has done its sums before it gives the figure.
  const first = amounts[0]?.from ?? 0;
  const pause = sentence.tokens
    .slice(0, first)
    .findLastIndex((token) => is(token, 'stop', 'so', 'send', 'pay'));
  if (has(sentence.tokens.slice(pause + 1), 'math') || hasStrayUnit)
    return { kind: 'whichAmount', options: [] };
  return amounts.length === 1 && options.length === 0 ? { kind: 'badAmount', options } : null;
}

/** A currency that the message names away from the figure, and that the figure may be in. */
function unreadCurrencies({ tokens, roles, writer }: Sentence, after: number): Currency[] {
  const isUnread = (token: Token, at: number): boolean =>
    at >= after &&
    token.senses.size === 1 &&
    token.word.length > 4 &&
    // Once the figure has its own currency, "in pesos" says how to pay it and other figures have theirs.
    (after === 0
      ? roles[at] !== 'person'
      : !roles[at] && !is(tokens[at - 1], 'in', 'to', 'not', 'insteadOf'));
  const senses = tokens.filter(isUnread).flatMap(({ senses }) => senses.get('currency') ?? []);
  return [...new Set(senses.flatMap((sense) => currenciesMeant(sense, writer.country)))];
}

/** The amount and currency that the standing mentions come to, or the question that they raise. */
export function settleMoney(sentence: Sentence, amounts: readonly AmountMention[]): MoneySlots {
  const { tokens, roles, writer } = sentence;
  const loose = findLooseCurrency(
    tokens,
    (at) => roles[at] !== undefined || is(tokens[at], 'filler', 'money'),
  );
  const written = amounts.findLast(({ currency }) => currency);
  // The last word stands: a correction overrules only what came before it.
  const isOverruled = loose?.isCorrection && loose.at > (written?.from ?? -1);
  const sense = (isOverruled ? loose.sense : written?.currency) ?? loose?.sense;
  const currencies = sense ? currenciesMeant(sense, writer.country) : [];
  const doubt = amountDoubt(sentence, amounts);
  const [value] = amounts[0]?.values ?? [];
  const isCurrencyOpen = sense !== undefined && currencies.length !== 1;
  const rivals =
    amounts.length > 0 && !isOverruled
      ? unreadCurrencies(sentence, sense ? (amounts.at(-1)?.to ?? 0) : 0)
      : [];
  const unread = rivals.filter((currency) => currency !== (currencies[0] ?? 'USD'));
  const isForeign = amounts.some(
    ({ to }) => tokens[from(tokens, to, 'of', 'in')]?.senses.get('currency') === 'foreign',
  );
  const open = isForeign
    ? []
    : isCurrencyOpen
      ? currencies
      : unread.length > 0
        ? [...currencies, ...unread].filter((currency) => currency !== 'USD')
        : null;
  return {
    amount: doubt || value === undefined ? null : fromMinor(value / CENT),
    currency: isCurrencyOpen ? null : (currencies[0] ?? null),
    hasDollarSign: !sense && amounts.some((amount) => amount.hasDollarSign),
    doubt: doubt ?? (open && { kind: 'whichCurrency', options: [...open] }),
  };
}
