import { is, type Token } from '../text/token';
import { ONE, readDigits } from './digits';

export interface Figure {
  /** In millionths. Two values are a doubt, and none is a malformed figure. */
  values: bigint[];
  /** The first token after the figure. */
  to: number;
  /** The largest of "k", "mil" or "lucas" in it, or 1. */
  scale: bigint;
  /** The currency that a slang unit such as "lucas" carries. */
  slang: string | null;
}

const THOUSAND = 1000n;
const MILLION = THOUSAND * THOUSAND;

const wordValue = (token: Token | undefined): bigint | null => {
  const value = token?.senses.get('number');
  return value === undefined ? null : BigInt(value) * ONE;
};

/** "mil" and "k" scale a number; so do "lucas" and "grand", which also name a currency. */
function scaleOf(token: Token | undefined): { scale: bigint; slang: string | null } | null {
  const sense = token?.senses.get('scale') ?? token?.senses.get('note') ?? token?.senses.get('sum');
  const [scale, slang = null] = sense?.split(' ') ?? [];
  return scale ? { scale: BigInt(scale), slang } : null;
}

/** "Two hundred" leaves room for anything under 100, and "forty" for anything under 10. */
function roomIn(group: bigint): bigint {
  const units = group / ONE;
  if (units > 0n && units % 100n === 0n) return 100n * ONE;
  return units % 10n === 0n && units % 100n >= 20n ? 10n * ONE : 0n;
}

/** The number under a thousand that is spelt at `start`: "ciento veinte", "fifteen hundred". */
function readGroup(tokens: readonly Token[], start: number): { value: bigint; to: number } | null {
  let value = wordValue(tokens[start]);
  if (value === null) return null;
  let to = start + 1;
  for (;;) {
    if (tokens[to]?.senses.get('scale') === '100' && value < 100n * ONE) {
      [value, to] = [value * 100n, to + 1];
      continue;
    }
    const at = is(tokens[to], 'and') ? to + 1 : to;
    const next = wordValue(tokens[at]);
    // In "twenty a day" and "cien una vez" the second word is an article.
    const isArticle = is(tokens[at], 'a') && !(at > to && tokens[at]?.word !== 'a');
    if (next === null || next >= roomIn(value) || isArticle) return { value, to };
    [value, to] = [value + next, at + 1];
  }
}

/** One count, which a scale may follow: digits, spelt words, "half", or the 1 implied by "mil". */
function readCount(
  tokens: readonly Token[],
  at: number,
  mark: ',' | '.',
): Pick<Figure, 'values' | 'to'> | null {
  const token = tokens[at];
  if (token && is(token, 'digits'))
    return { values: readDigits(token.word.replace(/k$/, ''), mark), to: at + 1 };
  if (is(token, 'half'))
    return scaleOf(tokens[at + 1]) || is(tokens[at + 1], 'currency')
      ? { values: [ONE / 2n], to: at + 1 }
      : null;
  const group = readGroup(tokens, at);
  if (group) return withPoint(tokens, group);
  const standsAlone = is(token, 'sum') || (is(token, 'scale') && token?.word !== 'k');
  return standsAlone || (is(token, 'note') && halfAfter(tokens, at + 1))
    ? { values: [ONE], to: at }
    : null;
}

/** "Twelve point five", "doce coma cincuenta", "one point two five". */
function withPoint(
  tokens: readonly Token[],
  whole: { value: bigint; to: number },
): Pick<Figure, 'values' | 'to'> {
  let [digits, to] = ['', whole.to + 1];
  for (
    let group;
    is(tokens[whole.to], 'point') && digits.length < 3 && (group = readGroup(tokens, to));
  ) {
    [digits, to] = [digits + String(group.value / ONE), group.to];
  }
  if (!digits) return { values: [whole.value], to: whole.to };
  return { values: [whole.value + BigInt(digits.padEnd(6, '0'))], to };
}

export const halfAfter = (tokens: readonly Token[], at: number): boolean =>
  is(tokens[at], 'and') && is(tokens[at + 1], 'half');

/** What follows a scale: the "quinientos" of "mil quinientos" or the "y medio" of "palo y medio". */
function withRemainder(
  tokens: readonly Token[],
  figure: Figure,
  mark: ',' | '.',
  ceiling: bigint,
): Figure {
  const [value = 0n] = figure.values;
  if (halfAfter(tokens, figure.to))
    return { ...figure, values: [value + (figure.scale * ONE) / 2n], to: figure.to + 2 };
  const at = is(tokens[figure.to], 'and') ? figure.to + 1 : figure.to;
  const rest =
    is(tokens[at], 'a', 'sum') || ceiling < THOUSAND ? null : readFigure(tokens, at, mark, ceiling);
  const [extra] = rest?.values ?? [];
  if (!rest || extra === undefined || extra >= figure.scale * ONE) return figure;
  if (is(tokens[at], 'digits') && extra < 100n * ONE) return figure;
  // "Un millón doscientos" is how many say 1,200,000.
  const isClipped = figure.scale === MILLION && rest.scale === 1n;
  const values = isClipped ? [value + extra * THOUSAND, value + extra] : [value + extra];
  return { ...figure, values, to: rest.to, slang: figure.slang ?? rest.slang };
}

/** The number that starts at `start`, in digits, words or both. */
export function readFigure(
  tokens: readonly Token[],
  start: number,
  thousandsMark: ',' | '.',
  ceiling = MILLION * MILLION,
): Figure | null {
  const count = readCount(tokens, start, thousandsMark);
  if (!count) return null;
  const hasK = is(tokens[start], 'digits') && tokens[start]?.word.endsWith('k');
  const unit = hasK ? { scale: THOUSAND, slang: null } : scaleOf(tokens[count.to]);
  if (!unit) return { ...count, scale: 1n, slang: null };
  if (unit.scale >= ceiling) return null;
  const to = hasK ? count.to : count.to + 1;
  // "50.000 mil" says its thousands twice, and "50 mil lucas" may as well.
  const isDoubled = (value: bigint): boolean => unit.scale === THOUSAND && value >= THOUSAND * ONE;
  const values = count.values.flatMap((value) =>
    isDoubled(value) ? [value, value * unit.scale] : [value * unit.scale],
  );
  const figure = { ...unit, values, to };
  const second = scaleOf(tokens[to]);
  if (second && unit.scale >= THOUSAND) {
    return {
      ...second,
      values: values.flatMap((value) => [value, value * second.scale]),
      to: to + 1,
    };
  }
  return values.length === 1
    ? withRemainder(tokens, figure, thousandsMark, unit.scale === 100n ? THOUSAND : unit.scale)
    : figure;
}
