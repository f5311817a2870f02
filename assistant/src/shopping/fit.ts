import type { Language, VariantOption } from '@ama/contract';
import { BED_SIZES, COLOURS, FEATURES, findValue, LETTER_SIZES } from './attributes';
import { isLike } from './likeness';
import { takeMeasures } from './measures';
import { Phrase } from './phrase';
import { answersTo, findKind, nameOfKind } from './product-kind';
import { takeFeatures, type Wish } from './wish';

/**
 * What to type into a shop's search box, in the shop's language. The product's bare name is asked
 * for as well, since one stray word can empty a strict search.
 */
export function shopQueries({ kind, keywords }: Wish, language: Language): string[] {
  const name = kind ? nameOfKind(kind, language) : '';
  const words = keywords.filter((word) => !Object.hasOwn(FEATURES, word));
  return [...new Set([[name, ...words].join(' ').trim(), name])].filter(Boolean);
}

export interface Fit {
  /** Higher is better. */
  score: number;
  hasKeywords: boolean;
  hasMeasures: boolean;
}

/** How well a listing's title answers a wish. Null when it is another kind of thing. */
export function fitTitle(wish: Wish, title: string, language: Language): Fit | null {
  const phrase = new Phrase(title);
  const listed = findKind(phrase.words, language)?.kind;
  const titleWords = phrase.words;
  const measures = takeMeasures(phrase);
  const colour = phrase.takeValue(COLOURS);
  const words = [...takeFeatures(phrase), ...titleWords];
  const matched = wish.keywords.filter((wanted) => words.some((word) => isLike(wanted, word)));
  const isRightKind = wish.kind
    ? listed !== undefined && answersTo(listed, wish.kind)
    : matched.length === wish.keywords.length;
  if (!isRightKind) return null;
  return {
    score:
      matched.length +
      Number(listed === wish.kind) * 2 +
      Number(colour !== null && colour === wish.colour),
    hasKeywords: matched.length === wish.keywords.length,
    hasMeasures: wish.measures.every((measure) => measures.includes(measure)),
  };
}

const SIZE_OPTION = /^(size|talla|tamanho|tamano|numero|numeracao|medida)/;
const COLOUR_OPTION = /^(colou?r|cor)\b/;

const labelOf = (options: VariantOption[], name: RegExp): string | undefined =>
  options.find((option) => name.test(new Phrase(option.name).rest))?.label;

export const sizeLabelOf = (options: VariantOption[]): string | undefined =>
  labelOf(options, SIZE_OPTION);

/** A variant's size in the form that a wish holds it, so that "GG" equals "XL". */
export function sizeOf(options: VariantOption[]): string | null {
  const label = sizeLabelOf(options);
  if (label === undefined) return null;
  const { rest } = new Phrase(label);
  const number = /\d+(?:[.,]5)?/.exec(rest)?.[0].replace(',', '.');
  return findValue(BED_SIZES, rest) ?? findValue(LETTER_SIZES, rest) ?? number ?? rest;
}

export function colourOf(options: VariantOption[]): string | null {
  const label = labelOf(options, COLOUR_OPTION);
  return label === undefined ? null : (findValue(COLOURS, new Phrase(label).rest) ?? label);
}
