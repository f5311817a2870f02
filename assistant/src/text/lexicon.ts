import { foldText, LANGUAGES, type Language } from '@ama/contract';
import { exampleWords } from '../examples';
import { COMMON_VOCABULARY, VOCABULARY } from '../vocabulary';
import { NAMES } from '../vocabulary/names';
import type { Tag, Words } from '../vocabulary/tags';
import { conjugate } from './conjugate';
import { expand } from './expand';
import { addingSense, type Senses } from './senses';
import { createSpeller, type Speller } from './spelling';
import { keyOf } from './split';

type Entries = Map<string, Senses>;

export interface Lexicon {
  /** Each language's own words and phrases. */
  entries: Record<Language, Entries>;
  /** Signs, companies and places, which show no language. */
  common: Entries;
  /** The openings of phrases, so that matching can stop early. */
  openings: Set<string>;
  names: Set<string>;
  spell: Speller;
}

function add(entries: Entries, keys: readonly string[], tag: Tag, value: string): void {
  const widen = addingSense(tag, value);
  for (const key of keys) if (key) entries.set(key, widen(entries.get(key)));
}

function addWords(entries: Entries, words: Words): void {
  for (const [tag, lists] of Object.entries(words)) {
    for (const [value, list] of Object.entries(typeof lists === 'string' ? { '': lists } : lists))
      add(entries, list.split(',').flatMap(expand).map(keyOf), tag as Tag, value);
  }
}

function entriesOf(language: Language): Entries {
  const entries: Entries = new Map();
  const { words, verbs } = VOCABULARY[language];
  for (const each of words) addWords(entries, each);
  for (const [tag, list] of Object.entries(verbs)) {
    for (const [mood, forms] of conjugate(language, list.split(/\s+/)))
      add(entries, forms, tag as Tag, mood);
  }
  return entries;
}

/** "A nombre de" opens with "a" and "a nombre". */
export function openingsOf(key: string): string[] {
  const openings: string[] = [];
  for (let cut = key.indexOf(' '); cut > 0; cut = key.indexOf(' ', cut + 1))
    openings.push(key.slice(0, cut));
  return openings;
}

const phrasesIn = (entries: Entries): string[] =>
  [...entries.keys()].filter((key) => key.includes(' '));

const JOINTS: readonly Tag[] = ['in', 'of', 'with', 'the', 'my'];

/** A word that is merely known is neither a typo nor somebody's name. */
function addPlainWords(lexicon: Lexicon, language: Language): void {
  const entries = lexicon.entries[language];
  const inPhrases = phrasesIn(entries).join(' ').split(' ');
  const inExamples = exampleWords(language).filter((word) => !lexicon.names.has(word));
  // The "in" of "um cash in" is no Portuguese word.
  const isEnglishJoint = (word: string): boolean =>
    JOINTS.some((tag) => lexicon.entries.en.get(word)?.has(tag));
  const isNew = (word: string): boolean =>
    !entries.has(word) &&
    !lexicon.common.has(word) &&
    !isBorrowed(lexicon, word) &&
    !isEnglishJoint(word);
  add(entries, [...new Set([...inPhrases, ...inExamples])].filter(isNew), 'word', '');
}

const BORROWED: readonly Tag[] = ['currency', 'rail', 'note', 'product'];

/** "Pix" and "pesos" keep their sense in an English sentence. */
const isBorrowed = (lexicon: Lexicon, word: string): boolean =>
  LANGUAGES.some((language) => {
    const senses = lexicon.entries[language].get(word);
    return !!senses && BORROWED.some((tag) => senses.has(tag));
  });

function wordsIn(tables: readonly Entries[]): Set<string> {
  const words = new Set<string>();
  for (const entries of tables) {
    for (const key of entries.keys()) {
      if (key.includes(' ')) for (const word of key.split(' ')) words.add(word);
      else words.add(key);
    }
  }
  return words;
}

function build(): Lexicon {
  const common: Entries = new Map();
  for (const words of COMMON_VOCABULARY) addWords(common, words);
  const entries = { en: entriesOf('en'), es: entriesOf('es'), pt: entriesOf('pt') };
  const tables = [common, ...Object.values(entries)];
  const lexicon: Lexicon = {
    entries,
    common,
    openings: new Set(tables.flatMap(phrasesIn).flatMap(openingsOf)),
    names: new Set(foldText(NAMES).trim().split(/\s+/)),
    spell: createSpeller(wordsIn(tables)),
  };
  for (const language of LANGUAGES) addPlainWords(lexicon, language);
  return lexicon;
}

let built: Lexicon | undefined;

export const getLexicon = (): Lexicon => (built ??= build());

/** The message's own language decides what a word means. The others fill in, for mixed messages. */
export function lookUp(key: string, language: Language): Senses | undefined {
  const { entries, common } = getLexicon();
  const shared = common.get(key);
  const own = entries[language].get(key);
  if (!own !== !shared) return own ?? shared;
  const found = own ? [own, shared] : LANGUAGES.map((each) => entries[each].get(key));
  const [first, ...others] = found.filter((senses) => senses !== undefined);
  return first && others.length > 0
    ? new Map([...others.flatMap((each) => [...each]), ...first])
    : first;
}

/** The language that most words belong to, or null when they do not tell. Ties go to `usual`. */
export function detectLanguage(words: readonly string[], usual: Language): Language | null {
  const { entries } = getLexicon();
  const votes = { en: 0, es: 0, pt: 0 };
  for (const word of words) {
    const homes = LANGUAGES.filter((language) => entries[language].has(word));
    if (homes.length === 0 || homes.length === LANGUAGES.length) continue;
    const isLoan = word.length < 2 || isBorrowed(getLexicon(), word);
    for (const language of homes) votes[language] += isLoan ? 0.2 : 1;
  }
  const best = LANGUAGES.reduce((a, b) => (votes[b] > votes[a] ? b : a), usual);
  return votes[best] < 1 ? null : best;
}
