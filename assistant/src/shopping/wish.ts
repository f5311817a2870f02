import type { Language } from '@ama/contract';
import { BED_SIZES, COLOURS, FEATURES, findValue, LETTER_SIZES } from './attributes';
import { SMALL_NUMBERS, takeBudget, type Budget } from './budget';
import { isAsking } from './fillers';
import { takeMeasures } from './measures';
import type { Phrase } from './phrase';
import { findKind } from './product-kind';
import { VOCABULARY, type Sizing } from './vocabulary';

/** What a member wants to buy. Whatever they did not say is null or empty. */
export interface Wish {
  kind: string | null;
  /** Features by their English name, and every other word as typed. */
  keywords: string[];
  measures: string[];
  budget: Budget | null;
  size: string | null;
  colour: string | null;
  quantity: number | null;
  wantsCheapest: boolean;
}

export const COUNT = `(?<count>\\d{1,4}|${Object.values(SMALL_NUMBERS).join('|')})`;
const SIZE_WORD = 'size|sz|talla|taya|tamanho|tamano|tam|numero|num|nro|no|n|#|calco|calzo|del';
const PACKS =
  'x|units?|pairs?|packs?|box(?:es)?|bags?|pieces?|pcs|unidades|un|pares|paquetes|piezas|pzas?|cajas|bolsas(?= de (?!mano))|pacotes|caixas|sacos|barras|bars|frascos';
/** For these, "café" is what goes inside and not a colour. */
const HOLDS_COFFEE = ['mug', 'coffeeMaker', 'waterBottle', 'coffee'];

export const toCount = (typed: string): number => Number(findValue(SMALL_NUMBERS, typed) ?? typed);

export function takeFeatures(phrase: Phrase): string[] {
  return Object.entries(FEATURES).flatMap(([name, words]) => {
    if (!phrase.take(words)) return [];
    phrase.take(words);
    return [name];
  });
}

function takeNumberedSize(phrase: Phrase, sizing: Sizing | undefined): string | null {
  const number =
    '(?<size>\\d{1,2}(?:[.,]5)?)(?<half> y medio| e meio| and a half)?(?: ?(?:cm|br|mx))?';
  const found =
    phrase.take(`(?:${sizing ? SIZE_WORD : 'size|talla|tamanho'}) ?${number}`) ??
    (sizing === 'number' ? phrase.take(`(?=[2-5]\\d)${number}(?! (?:${PACKS})\\b)`) : null);
  return found?.size ? found.size.replace(',', '.') + (found.half ? '.5' : '') : null;
}

function takeSize(phrase: Phrase, sizing: Sizing | undefined): string | null {
  if (sizing === 'bed') return phrase.takeValue(BED_SIZES);
  const isLettered = sizing !== undefined || /\b(size|talla|tamanho)\b/.test(phrase.rest);
  return takeNumberedSize(phrase, sizing) ?? (isLettered ? phrase.takeValue(LETTER_SIZES) : null);
}

function takeQuantity(phrase: Phrase, productWords: string[]): number | null {
  const beforeProduct = `${COUNT}(?= (?:[a-z]+ ){0,2}(?:${productWords.join('|')})\\b)`;
  const found =
    phrase.take(`${COUNT} ?(?:${PACKS})`) ??
    phrase.take(`(?:x|qty|quantity|cantidad|quantidade) ?${COUNT}`) ??
    (productWords.length > 0 ? phrase.take(beforeProduct) : null);
  return found?.count ? toCount(found.count) || null : null;
}

const isTelling = (word: string, language: Language): boolean =>
  !isAsking(word, language) && (word.length > 1 || /\d/.test(word));

/** `knownKind` is what the conversation is already about: it says how a bare "42" or "G" reads. */
export function takeWish(phrase: Phrase, language: Language, knownKind: string | null): Wish {
  const guess = findKind(phrase.words, language)?.kind ?? knownKind;
  const sizing = VOCABULARY[guess ?? '']?.sizing;
  const measures = sizing ? [] : takeMeasures(phrase);
  const budget = takeBudget(phrase);
  const size = takeSize(phrase, sizing);
  const isBrown = knownKind !== null && phrase.take('(?:en|color) cafe') !== null;
  const named = findKind(phrase.words, language);
  const quantity = takeQuantity(phrase, named?.words ?? []);
  named?.words.forEach((word) => phrase.take(word));
  if (HOLDS_COFFEE.includes(named?.kind ?? '')) phrase.take('cafe|coffee');
  const colour = isBrown ? 'brown' : phrase.takeValue(COLOURS);
  const wantsCheapest =
    phrase.take('cheap(?:est)?|(?:mas |mais )?(?:barat|economic)\\w+|em conta') !== null;
  const keywords = [
    ...takeFeatures(phrase),
    ...phrase.words.filter((word) => isTelling(word, language)),
  ];
  return {
    kind: named?.kind ?? null,
    keywords,
    measures,
    budget,
    size,
    colour,
    quantity,
    wantsCheapest,
  };
}

/** A follow-up changes what it mentions and keeps the rest. */
export const refineWish = (wish: Wish, change: Wish): Wish => ({
  kind: wish.kind,
  keywords: [...new Set([...wish.keywords, ...change.keywords])],
  measures: change.measures.length > 0 ? change.measures : wish.measures,
  budget: change.budget ?? wish.budget,
  size: change.size ?? wish.size,
  colour: change.colour ?? wish.colour,
  quantity: change.quantity ?? wish.quantity,
  wantsCheapest: change.wantsCheapest || wish.wantsCheapest,
});
