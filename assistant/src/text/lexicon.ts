import { foldText, LANGUAGES, type Language } from '@ama/contract';
import { exampleWords } from '../examples';
import { COMMON_VOCABULARY, VOCABULARY } from '../vocabulary';
import { NAMES } from '../vocabulary/names';
import type { Tag, Words } from '../vocabulary/tags';
import { conjugate } from './conjugate';
import { expand } from './expand';
import { createSpeller, type Speller } from './spelling';
import { keyOf } from './split';
import type { Senses } from './token';

type Entries = Map<string, Map<Tag, string>>;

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

function add(entries: Entries, key: string, tag: Tag, value: string): void {
  const senses = entries.get(key) ?? new Map<Tag, string>();
  if (key && !senses.has(tag)) entries.set(key, senses.set(tag, value));
}

function addWords(entries: Entries, words: Words): void {
  for (const [tag, lists] of Object.entries(words)) {
    for (const [value, list] of Object.entries(typeof lists === 'string' ? { '': lists } : lists)) {
      for (const phrase of list.split(',').flatMap(expand))
        add(entries, keyOf(phrase), tag as Tag, value);
    }
  }
}

function entriesOf(language: Language): Entries {
  const entries: Entries = new Map();
  const { words, verbs } = VOCABULARY[language];
  for (const each of words) addWords(entries, each);
  for (const [tag, list] of Object.entries(verbs)) {
    for (const [form, mood] of list.split(/\s+/).flatMap((verb) => conjugate(language, verb))) {
      add(entries, form, tag as Tag, mood);
    }
  }
  return entries;
}

/** A word that is merely known is neither a typo nor somebody's name. */
function addPlainWords(lexicon: Lexicon, language: Language): void {
  const entries = lexicon.entries[language];
  const inPhrases = [...entries.keys()].flatMap((key) => (key.includes(' ') ? key.split(' ') : []));
  const inExamples = exampleWords(language).filter((word) => !lexicon.names.has(word));
  for (const word of [...inPhrases, ...inExamples]) {
    const isTaken = entries.has(word) || lexicon.common.has(word);
    if (!isTaken && !isBorrowed(lexicon, word)) add(entries, word, 'word', '');
  }
}

/** "Pix" and "pesos" keep their sense in an English sentence. */
const isBorrowed = (lexicon: Lexicon, word: string): boolean =>
  LANGUAGES.some((language) =>
    (['currency', 'rail', 'note', 'product'] as const).some((tag) =>
      lexicon.entries[language].get(word)?.has(tag),
    ),
  );

function build(): Lexicon {
  const common: Entries = new Map();
  for (const words of COMMON_VOCABULARY) addWords(common, words);
  const entries = { en: entriesOf('en'), es: entriesOf('es'), pt: entriesOf('pt') };
  const keys = [common, ...Object.values(entries)].flatMap((each) => [...each.keys()]);
  const openings = keys.flatMap((key) =>
    [...key.matchAll(/ /g)].map(({ index }) => key.slice(0, index)),
  );
  const lexicon: Lexicon = {
    entries,
    common,
    openings: new Set(openings),
    names: new Set(foldText(NAMES).trim().split(/\s+/)),
    spell: createSpeller(new Set(keys.flatMap((key) => key.split(' ')))),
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
  const found = own || shared ? [own, shared] : LANGUAGES.map((each) => entries[each].get(key));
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
    const isLoan = isBorrowed(getLexicon(), word) || word.length < 2;
    if (homes.length === LANGUAGES.length) continue;
    for (const language of homes) votes[language] += isLoan ? 0.2 : 1;
  }
  const best = LANGUAGES.reduce((a, b) => (votes[b] > votes[a] ? b : a), usual);
  return votes[best] < 1 ? null : best;
}
