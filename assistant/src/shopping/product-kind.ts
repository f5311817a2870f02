import { LANGUAGES, type Language } from '@ama/contract';
import { BED_SIZES, COLOURS, FEATURES, findValue, LETTER_SIZES } from './attributes';
import { FILLERS, meansSomethingElse } from './fillers';
import { isDiminutiveOf, isSlipOf, soundOf } from './likeness';
import { Phrase } from './phrase';
import { VOCABULARY } from './vocabulary';

interface Name {
  kind: string;
  words: { spelling: string; sound: string }[];
}

export interface NamedKind {
  kind: string;
  /** The words that named it, as typed. */
  words: string[];
  isExact: boolean;
}

type Match = NamedKind & { score: number };

const LINKS = new Set(['de', 'para', 'da', 'do']);
/** What follows one of these describes the product: "celular con cargador" is a phone. */
const WITH = new Set(['with', 'without', 'con', 'com', 'sin', 'sem']);

const NAMES: Name[] = Object.entries(VOCABULARY).flatMap(([kind, entry]) =>
  LANGUAGES.flatMap((language) => entry[language].split(', ')).map((name) => ({
    kind,
    words: new Phrase(name).words
      .filter((word) => !LINKS.has(word))
      .map((spelling) => ({ spelling, sound: soundOf(spelling) })),
  })),
);
const SOUNDS = new Set(NAMES.flatMap(({ words }) => words.map(({ sound }) => sound)));

/** A word that already means something is never taken for a slip of another. */
const isKnown = (word: string): boolean =>
  FILLERS.has(word) ||
  SOUNDS.has(soundOf(word)) ||
  [COLOURS, LETTER_SIZES, BED_SIZES, FEATURES].some((values) => findValue(values, word));

interface Heard {
  word: string;
  sound: string;
  isKnown: boolean;
  /** It is a verb, money or a relative to the reader of requests. */
  isOther: boolean;
}

function locate(heard: Heard[], { spelling, sound }: Name['words'][number]): number {
  const exact = heard.findIndex(
    (each) => each.word === spelling || (each.sound === sound && !FILLERS.has(each.word)),
  );
  if (exact >= 0) return exact;
  return heard.findIndex(
    (each) =>
      (!each.isKnown && (isSlipOf(each.word, spelling) || isSlipOf(each.sound, sound))) ||
      (!each.isOther && isDiminutiveOf(each.word, spelling)),
  );
}

function match(heard: Heard[], name: Name): Match | null {
  if (name.words.some((word) => locate(heard, word) < 0)) return null;
  const places = name.words.map((word) => locate(heard, word));
  const found = places.flatMap((place) => heard[place] ?? []);
  if (new Set(found).size < found.length) return null;
  const start = Math.min(...places);
  const isExact = found.every(({ sound }, index) => sound === name.words[index]?.sound);
  const isAfterWith = heard.slice(0, start).some(({ word }) => WITH.has(word));
  const score =
    name.words.length * 1000 -
    (isAfterWith ? 1500 : 0) -
    (isExact ? 0 : 400) -
    (VOCABULARY[name.kind]?.isQualifier ? 200 : 0) -
    start;
  return { kind: name.kind, words: found.map(({ word }) => word), isExact, score };
}

const isQualifier = ({ kind }: Match): boolean => VOCABULARY[kind]?.isQualifier ?? false;

/** In "apple watch charger" the charger is what is wanted, though its name is the shorter. */
const isHeadBeside = (other: Match, qualifier: Match): boolean =>
  other.isExact &&
  other.score > 0 &&
  !isQualifier(other) &&
  !other.words.some((word) => qualifier.words.includes(word));

/** The product that the words name, in any order and any of our languages. Longer names win. */
export function findKind(words: string[], language: Language): NamedKind | null {
  const heard = words.map((word) => {
    const isOther = meansSomethingElse(word, language);
    return { word, sound: soundOf(word), isKnown: isOther || isKnown(word), isOther };
  });
  const found = NAMES.flatMap((name) => match(heard, name) ?? []).sort((a, b) => b.score - a.score);
  const [longest] = found;
  if (!longest) return null;
  const best =
    (isQualifier(longest) && found.find((other) => isHeadBeside(other, longest))) || longest;
  const isLaptop = language !== 'en' && best.words.join() === 'notebook';
  return isLaptop ? { ...best, kind: 'laptop' } : best;
}

export const answersTo = (listed: string, wanted: string): boolean =>
  listed === wanted || (VOCABULARY[wanted]?.covers?.includes(listed) ?? false);

export const nameOfKind = (kind: string, language: Language): string =>
  VOCABULARY[kind]?.[language].split(', ')[0] ?? kind;
