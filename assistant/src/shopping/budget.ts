import { fromMinor, smaller, toMinor, type Currency } from '@ama/contract';
import { findValue, type Synonyms } from './attributes';
import type { Phrase } from './phrase';

export interface Budget {
  amount: string;
  /** `$` is dollars or pesos, and null is the member's own currency. */
  currency: Currency | '$' | null;
  /** Otherwise it covers the whole quantity. */
  isEach: boolean;
}

const LARGEST_BUDGET = 1_000_000_000;

const CURRENCY_WORDS: Synonyms = {
  USD: 'us ?\\$|u\\$s?|usd|dollars?|dolar(?:es)?|dlls?|bucks',
  BRL: 'r ?\\$|brl|reais|reias|real|contos?|pilas?|pratas|paus?|mangos',
  MXN: 'mx ?\\$|mxn|pesos?|pesitos|varos?|baros?',
};

// prettier-ignore
const NUMBER_WORDS: Synonyms = {
  10: 'ten|diez|dez', 15: 'fifteen|quince|quinze', 20: 'twenty|veinte|vinte',
  30: 'thirty|treinta|trinta', 40: 'forty|cuarenta|quarenta', 50: 'fifty|cincuenta|cinquenta',
  60: 'sixty|sesenta|sessenta', 70: 'seventy|setenta', 80: 'eighty|ochenta|oitenta',
  90: 'ninety|noventa', 100: 'cien|ciento|cem|cento', 200: 'doscientos|duzentos',
  300: 'trescientos|trezentos', 400: 'cuatrocientos|quatrocentos', 500: 'quinientos|quinhentos',
  600: 'seiscientos|seiscentos', 700: 'setecientos|setecentos', 800: 'ochocientos|oitocentos',
  900: 'novecientos|novecentos',
};

export const SMALL_NUMBERS: Synonyms = {
  12: 'twelve|dozen|doce|docena|doze|duzia',
  10: 'ten|diez|dez',
  9: 'nine|nueve|nove',
  8: 'eight|ocho|oito',
  7: 'seven|siete|sete',
  6: 'six|seis',
  5: 'five|cinco',
  4: 'four|cuatro|quatro',
  3: 'three|tres',
  2: 'two|couple|dos|dois|duas',
};

const SPOKEN = [
  ...Object.values(NUMBER_WORDS),
  ...Object.values(SMALL_NUMBERS),
  'hundred|thousand|mil',
].join('|');
const DIGITS = '\\d{1,7}(?:[.,]\\d{3}){0,2}(?:[.,]\\d{1,2})?';
const AMOUNT = `(?<amount>${DIGITS}(?: ?(?:k|mil)\\b)?|(?:${SPOKEN})(?: (?:y |e |and )?(?:${SPOKEN}))*)`;
const SIGN = 'us ?\\$|u\\$s?|r ?\\$|mx ?\\$|\\$|usd|brl|mxn';
const UNIT = `${Object.values(CURRENCY_WORDS).join('|')}|\\$`;
export const CEILING = [
  'up ?to|under|below|less than|(?:no|not) more than|(?:not|nothing) over|at most|within|around|about',
  'por uno?s|cerca de|alrededor de|em torno de',
  'budget(?: of| is)?|cheaper than|spend|max(?:imum|imo)?(?: of| de)?|tope(?: de)?|limite(?: de)?',
  'h?asta|ate|menos de|no mas de|(?:no|sin|nao|sem) pas+\\w+ d(?:e|os)(?: los)?|a?bai?[jx]o de',
  'menor(?:es)? a|(?:presupuesto|orcamento)(?: es| e)?(?: de)?|gastar|traigo|tengo|tenho|i have|faixa d(?:e|os)',
].join('|');

const PATTERNS = [
  `(?:between|entre|from|de) (?:${SIGN})? ?${DIGITS}(?: (?:${UNIT}))? (?:and|to|y|e|a) (?<sign>${SIGN})? ?${AMOUNT}(?: ?(?<unit>${UNIT}))?`,
  `(?:${CEILING})(?: a| an| uns| unos| los| one)? ?(?<sign>${SIGN})? ?${AMOUNT}(?: ?(?<unit>${UNIT}))?`,
  `(?<sign>${SIGN}) ?${AMOUNT}(?: ?(?<unit>${UNIT}))?`,
  // A "pila" is also a battery, and a "peso" a weight.
  `${AMOUNT} ?(?!pilas|pesos? de)(?<unit>${UNIT})`,
  `${AMOUNT} (?:or less|o menos|ou menos|tops|max|(?:no |como )?maximo)`,
];

function spokenToMinor(words: string[]): bigint {
  const whole = words.reduce((sum, word) => {
    if (word === 'hundred') return (sum || 1) * 100;
    if (word === 'thousand' || word === 'mil') return (sum || 1) * 1000;
    return sum + Number(findValue(NUMBER_WORDS, word) ?? findValue(SMALL_NUMBERS, word) ?? 0);
  }, 0);
  return BigInt(Math.min(whole, LARGEST_BUDGET)) * 100n;
}

/** No price has three decimals, so a mark before three digits groups thousands. */
function toMinorUnits(typed: string): bigint {
  const digits = /^[\d.,]+/.exec(typed)?.[0];
  if (!digits) return spokenToMinor(typed.split(' '));
  const plain = digits.replace(/[.,](?=\d{3})/g, '').replace(',', '.');
  return toMinor(plain) * (digits === typed ? 1n : 1000n);
}

export function takeBudget(phrase: Phrase): Budget | null {
  for (const pattern of PATTERNS) {
    const { amount, sign = '', unit = '' } = phrase.take(pattern) ?? {};
    if (!amount) continue;
    const marks = `${unit} ${sign}`;
    const named = findValue(CURRENCY_WORDS, marks) as Currency | null;
    phrase.take(
      'or less|o menos|ou menos|tops|max|(?:no |como )?maximo|in total|en total|no total',
    );
    return {
      amount: fromMinor(smaller(toMinorUnits(amount), BigInt(LARGEST_BUDGET) * 100n)),
      currency: named ?? (marks.includes('$') ? '$' : null),
      isEach: phrase.take('each|apiece|cada(?: un[oa]| uma?)?|c u') !== null,
    };
  }
  return null;
}
