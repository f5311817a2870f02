import { findValue, type Synonyms } from './attributes';
import { SMALL_NUMBERS } from './budget';
import type { Phrase } from './phrase';

/** Keyed by the unit that they are compared in, with how many of it they hold. */
const UNITS: Synonyms = {
  'g 1000': 'kgs?|kilos?|quilos?|kilogramos?',
  'g 1': 'g|grs?|gram[aos]s?',
  'ml 1000': 'l|lts?|litros?|lit(?:er|re)s?',
  'ml 1': 'ml',
  'cm 100': 'm|metros?|met(?:er|re)s?',
  'cm 1': 'cm',
  'gb 1': 'gb|gigas?',
  'mah 1': 'mah',
  'w 1': 'w|watts?',
  'in 1': 'inch(?:es)?|pulgadas|polegadas',
  'roll 1': 'rolls?|roll?os?',
};

const MEASURE = `(?<value>\\d{1,6}(?:[.,]\\d+)?) ?(?<unit>${Object.values(UNITS).join('|')})`;

const SPOKEN_MEASURE = `(?<value>a|one|un|um|medio|meio|${Object.values(SMALL_NUMBERS).join('|')}) (?<unit>kilos?|quilos?|litros?|lit(?:er|re)s?)`;

function toValue(typed: string): number {
  if (/^\d/.test(typed)) return Number(typed.replace(/[.,](?=000)/, '').replace(',', '.'));
  return /^med?io$/.test(typed) ? 0.5 : Number(findValue(SMALL_NUMBERS, typed) ?? 1);
}

/** Weights, volumes and capacities in one unit each, so that "1 kg" equals "1000g". */
export function takeMeasures(phrase: Phrase): string[] {
  const sun = phrase.take('(?:spf|fps|factor|fator) ?(?<value>\\d{1,3})');
  const measures = sun ? [`${sun.value} spf`] : [];
  const next = (): ReturnType<Phrase['take']> =>
    phrase.take(MEASURE) ?? phrase.take(SPOKEN_MEASURE);
  for (let found = next(); found; found = next()) {
    const [unit, times] = findValue(UNITS, found.unit ?? '')?.split(' ') ?? [];
    const value = toValue(found.value ?? '');
    measures.push(`${Math.round(value * Number(times))} ${unit}`);
  }
  return measures;
}
