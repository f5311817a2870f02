import { before, from, GLUE, is, isUnknown, type Run, type Token } from '../text/token';
import { ONE } from './digits';
import { halfAfter, readFigure, type Figure } from './numbers';

export interface AmountMention extends Run {
  /** In millionths. Two values are a doubt, and none is a malformed figure. */
  values: bigint[];
  scale: bigint;
  /** A currency word's sense, such as `USD` or `peso`. */
  currency: string | null;
  isSlang: boolean;
  hasDollarSign: boolean;
}

const currencyAt = (tokens: readonly Token[], at: number): string | null =>
  tokens[at]?.senses.get('currency') ?? null;

export const isMarked = (amount: AmountMention): boolean =>
  amount.currency !== null || amount.hasDollarSign || amount.scale > 1n;

/** Whether the word after a bare number says what it counts, as in "3 tickets". */
function countsThings(tokens: readonly Token[], at: number): boolean {
  const next = tokens[at];
  if (is(next, 'unit', 'month', 'stock', 'product')) return !is(next, 'name', 'contact');
  if (is(next, 'of') && is(tokens[at + 1], 'month')) return true;
  return isUnknown(next) || (is(next, 'bill', 'object') && /s$/.test(next?.word ?? ''));
}

/** The cents in "diez con cincuenta", "10 reais e 50 centavos" and "twelve dollars fifty". */
function readCents(tokens: readonly Token[], at: number, hasCurrency: boolean): Figure | null {
  if (hasCurrency && halfAfter(tokens, at))
    return { values: [50n * ONE], to: at + 2, scale: 1n, slang: null };
  const isLinked = is(tokens[at], 'with', 'and', 'point');
  const cents = readFigure(tokens, isLinked ? at + 1 : at, ',');
  const [value] = cents?.values ?? [];
  if (!cents || value === undefined || value >= 100n * ONE || value % ONE !== 0n) return null;
  if (is(tokens[cents.to], 'cents')) return { ...cents, to: cents.to + 1 };
  const isImplied = is(tokens[at], 'with', 'point') || (hasCurrency && !is(tokens[at], 'digits'));
  const startsAnother =
    is(tokens[at], 'and') && (is(tokens[cents.to], 'currency') || is(tokens[cents.to], 'for'));
  const isLastPayee = !tokens.slice(0, at).some((token) => is(token, 'contact', 'name', 'kin'));
  const isCents =
    isImplied &&
    value >= 10n * ONE &&
    !countsThings(tokens, cents.to) &&
    (!startsAnother || isLastPayee);
  return isCents ? cents : null;
}

/** The currency after a figure, also in "un millón de pesos" and "50 centavos de real". */
function readSuffix(
  tokens: readonly Token[],
  figure: Figure,
): { currency: string | null; to: number } {
  const at = is(tokens[figure.to], 'of') ? figure.to + 1 : figure.to;
  const currency = currencyAt(tokens, at);
  const opensNext =
    currency !== null && /\$/.test(tokens[at]?.word ?? '') && is(tokens[at + 1], 'digits');
  if (!currency || opensNext) return { currency: null, to: figure.to };
  const second = currencyAt(tokens, at + 1);
  const isNarrowed =
    second !== null &&
    ['peso', 'sign', 'bs', currency].includes(currency) &&
    !is(tokens[at + 2], 'digits');
  if (second === 'foreign') return { currency: second, to: at + 2 };
  return isNarrowed && second !== 'sign'
    ? { currency: second, to: at + 2 }
    : { currency, to: at + 1 };
}

function readAmount(
  tokens: readonly Token[],
  start: number,
  mark: ',' | '.',
): AmountMention | null {
  const isPrefixed =
    is(tokens[start], 'currency') &&
    /\$|^[a-z]{2,3}$|^.$/u.test(tokens[start]?.word ?? '') &&
    !is(tokens[start], 'name');
  const prefix = isPrefixed ? currencyAt(tokens, start) : null;
  const figureAt = !prefix
    ? start
    : start + (tokens[start + 1]?.text === '.' || tokens[start + 1]?.text === '$' ? 2 : 1);
  const figure = readFigure(tokens, figureAt, mark);
  if (!figure) return null;
  let { currency, to } = readSuffix(tokens, figure);
  let { values } = figure;
  if (is(tokens[to], 'cents')) {
    values = values.map((value) => value / 100n);
    ({ currency, to } = readSuffix(tokens, { ...figure, to: to + 1 }));
  } else {
    const cents =
      values.every((value) => value % ONE === 0n) && readCents(tokens, to, currency !== null);
    if (cents) {
      values = values.map((value) => value + (cents.values[0] ?? 0n) / 100n);
      ({ currency, to } = currency ? { currency, to: cents.to } : readSuffix(tokens, cents));
    }
  }
  const named = [prefix, currency].filter((sense) => sense !== null && sense !== 'sign');
  const isLoneOne = to === start + 1 && is(tokens[start], 'number') && values[0] === ONE;
  if (isLoneOne) return null;
  return {
    from: start,
    to,
    values,
    scale: figure.scale,
    currency:
      named.length === 2 &&
      named.every((sense) => /^[A-Z]/.test(sense ?? '')) &&
      named[0] !== named[1]
        ? 'foreign'
        : (named[0] ?? figure.slang),
    isSlang: figure.slang !== null,
    hasDollarSign: [prefix, currency].includes('sign'),
  };
}

/** A date, a size, a quantity or a flat number: a bare figure that its neighbours explain. */
function isOtherFigure(tokens: readonly Token[], amount: AmountMention): boolean {
  if (amount.currency !== null || amount.hasDollarSign) return false;
  if (is(tokens[amount.to], 'unit', 'stock')) return !is(tokens[amount.to], 'filler', 'to');
  if (amount.scale > 1n || amount.values.some((value) => value % ONE !== 0n)) return false;
  const previous = tokens[amount.from - 1];
  const isYear =
    /^20[12]\d$/.test(tokens[amount.from]?.word ?? '') &&
    is(tokens[before(tokens, amount.from, 'of')], 'in', 'month');
  const isModel = is(previous, 'product');
  const isHour = previous?.word === 'at' && !is(tokens[amount.from - 2], 'company', 'stock');
  return (
    (is(previous, 'label', 'month') && !is(previous, 'name', 'contact')) ||
    isYear ||
    isModel ||
    isHour ||
    // "Cuota 7 de 12" and "faz 1 pix".
    (is(previous, 'of') &&
      is(tokens[amount.from - 2], 'digits') &&
      is(tokens[amount.from - 3], 'label')) ||
    (amount.values[0] === ONE && is(tokens[amount.to], 'rail', 'transfer')) ||
    countsThings(tokens, amount.to)
  );
}

/** Whether words beside the figure change it in a way that we will not guess at. */
function isSmudged(
  tokens: readonly Token[],
  { from: start, to }: AmountMention,
  text: string,
): boolean {
  const first = tokens[start] as Token;
  const isNegative =
    /(?:^|[\s$])[-−]$/.test(text.slice(Math.max(0, first.start - 2), first.start)) ||
    /^\D{1,3}[-−]\d/.test(text.slice(first.start, first.start + 5));
  const lead = tokens[before(tokens, start, 'and')];
  const followsUnreadWord =
    !is(first, 'digits', 'currency') &&
    isUnknown(lead) &&
    /(?:ent|int)[aeo]s?$/.test(lead?.word ?? '');
  const touchesLetters =
    is(first, 'digits') && /^(?:m|mm|mi|o+|e\d)\b/i.test(text.slice(first.end, first.end + 4));
  const isVague = is(tokens[start - 1], 'vague') || is(tokens[to], 'vague');
  return isNegative || followsUnreadWord || touchesLetters || isVague;
}

/** Every figure in the message that could be an amount of money. */
export function findAmounts(
  text: string,
  tokens: readonly Token[],
  thousandsMark: ',' | '.',
): AmountMention[] {
  const amounts: AmountMention[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const amount =
      is(tokens[at], 'digits', 'number', 'scale', 'half', 'note', 'sum', 'currency') &&
      readAmount(tokens, at, thousandsMark);
    if (!amount) continue;
    if (isSmudged(tokens, amount, text)) amounts.push({ ...amount, values: [] });
    else if (!isOtherFigure(tokens, amount)) amounts.push(amount);
    at = Math.max(at, amount.to - 1);
  }
  return amounts;
}

/** A currency named apart from any figure: "in pesos", "digo, dólares". */
export function findLooseCurrency(
  tokens: readonly Token[],
  taken: (index: number) => boolean,
): { sense: string; at: number; isCorrection: boolean } | null {
  const at = tokens.findLastIndex((token, index) => {
    if (!is(token, 'currency') || taken(index) || is(token, 'name', 'contact')) return false;
    const lead = tokens[index - 1];
    // "Manda 200 a Ana pesos". Short ones, such as "real", are too often other words.
    const isStranded =
      token.word.length > 4 && (is(lead, 'contact', 'name') || is(tokens[index + 1], 'digits'));
    const isAlone =
      before(tokens, index, 'stop', 'filler') < 0 && !tokens[from(tokens, index + 1, ...GLUE)];
    return (
      !is(lead, 'insteadOf') &&
      (isAlone || isStranded || is(lead, 'in', 'correct', 'stop', 'copula'))
    );
  });
  const sense = currencyAt(tokens, at);
  const lead = tokens[before(tokens, at, 'in', 'stop')];
  return sense && sense !== 'sign' ? { sense, at, isCorrection: is(lead, 'correct', 'not') } : null;
}
