import { spotPayees, type Language } from '@ama/contract';
import type { Writer } from '../reading';
import { WORD_LIKE_SYMBOLS } from '../vocabulary/companies';
import type { Tag } from '../vocabulary/tags';
import { blankCodes } from './codes';
import { readInPlace } from './in-place';
import { detectLanguage, getLexicon, lookUp, openingsOf } from './lexicon';
import { mend } from './mend';
import { NO_SENSES, only, type Senses } from './senses';
import { keyOf, split } from './split';
import { GLUE, is, isPlainWord, type Token } from './token';

/** Three words or more between quotation marks. Fewer are a name or a title. */
const QUOTED =
  /["“«][^"“”«»\s]*(?:\s+[^"“”«»\s]+){2,200}\s*(?:["”»]|$)|(?<![\p{L}\d])['‘][^'‘’\s]+(?:\s+\S+?){2,80}?['’](?![\p{L}\d])/gu;
const MAY_HOLD_ACCOUNT = /@|\d(?:[ .)-]{0,2}\d){5}/;

const withSense = (token: Token, tag: Tag, value = ''): Token => ({
  ...token,
  senses: new Map([...token.senses, [tag, value]]),
});

function wholeToken(text: string, [start, end]: readonly [number, number], senses: Senses): Token {
  return { text: text.slice(start, end), word: '', start, end, senses };
}

/** Quotations and accounts are single tokens, so that no word or figure in them is read. */
function splitAroundWholes(text: string): Token[] {
  const wholes: Token[] = [];
  let rest = text.replace(QUOTED, (quoted: string, start: number) => {
    wholes.push(wholeToken(text, [start, start + quoted.length], only('quote')));
    return ' '.repeat(quoted.length);
  });
  for (const { typed, spans } of MAY_HOLD_ACCOUNT.test(rest) ? spotPayees(rest) : []) {
    for (const [start, end] of spans) {
      wholes.push(wholeToken(text, [start, end], only('account', typed)));
      rest = rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end);
    }
  }
  const words = split(rest);
  return wholes.length === 0 ? words : [...words, ...wholes].sort((a, b) => a.start - b.start);
}

/** Joins the longest known phrase at each place into one token, and gives every token its senses. */
function joinPhrases(
  text: string,
  words: Token[],
  language: Language,
  contacts: Set<string>,
): Token[] {
  const { openings } = getLexicon();
  const nameOpenings = new Set<string>();
  for (const name of contacts) for (const opening of openingsOf(name)) nameOpenings.add(opening);
  const opens = (key: string): boolean => openings.has(key) || nameOpenings.has(key);
  const tokens: Token[] = [];
  for (let at = 0; at < words.length; at++) {
    const first = words[at] as Token;
    let found = first;
    for (
      let last = at, key = first.word;
      key && last < words.length;
      key += ` ${words[++last]?.word}`
    ) {
      // A figure may open a phrase, but alone it is always a figure.
      const senses =
        key === first.word && first.senses.size > 0 ? undefined : lookUp(key, language);
      const end = words[last]?.end ?? first.end;
      if (senses || contacts.has(key)) {
        found = {
          ...first,
          text: text.slice(first.start, end),
          word: key,
          end,
          senses: senses ?? NO_SENSES,
        };
        at = last;
      }
      if (!opens(key)) break;
    }
    tokens.push(
      contacts.has(found.word) && !is(found, 'digits') ? withSense(found, 'contact') : found,
    );
  }
  return tokens;
}

function markNames(token: Token, index: number, tokens: Token[], nameWords: Set<string>): Token {
  if (WORD_LIKE_SYMBOLS.has(token.text) && tokens.some(({ text }) => /\p{Ll}/u.test(text))) {
    return { ...token, senses: only('company', token.text) };
  }
  const isListed = getLexicon().names.has(token.word) || nameWords.has(token.word);
  const isCapitalised =
    index > 0 &&
    /^\p{Lu}\p{Ll}+$/u.test(token.text) &&
    (!is(tokens[index - 1], 'stop') ||
      (tokens[index - 1]?.text === ',' && is(tokens[index - 2], 'kin')));
  const isAfterTo =
    isListed &&
    is(tokens[index - 1], 'to', 'send', 'pay') &&
    !is(token, 'number', 'digits', ...GLUE);
  const isName = isListed
    ? token.senses.size === 0 || isCapitalised || isAfterTo
    : isCapitalised && isPlainWord(token);
  return isName ? withSense(token, 'name') : token;
}

/** An emoji is a pause only after words that can end a clause: "no 🙅 mandes" has none. */
const isKept = (token: Token, index: number, tokens: Token[]): boolean =>
  !is(token, 'emoji') ||
  (index > 0 &&
    index < tokens.length - 1 &&
    !is(tokens[index - 1], 'not', 'stop', 'to', 'if', 'unreal', 'digits'));

export interface Tokenized {
  tokens: Token[];
  /** Null when the words show no language. */
  language: Language | null;
}

/** Where Every Word Has A Capital, none of them marks a name. */
function withoutTitleCase(text: string): string {
  const isTitled =
    !/(?:^|\s)\p{Ll}/u.test(text) && (text.match(/(?:^|\s)\p{Lu}\p{Ll}/gu)?.length ?? 0) > 3;
  return isTitled ? text.replace(/[A-ZÀ-Ý](?=\p{Ll})/gu, (capital) => capital.toLowerCase()) : text;
}

export function tokenize(typed: string, writer: Writer): Tokenized {
  const text = withoutTitleCase(typed);
  const names = writer.contacts.map(keyOf);
  const contacts = new Set(names);
  const nameWords = new Set(names.join(' ').split(' '));
  nameWords.delete('');
  const words = splitAroundWholes(text);
  const spoken = words.map(({ word }) => word).filter((word) => !nameWords.has(word));
  const language = detectLanguage(spoken, writer.language);
  const assumed = language ?? writer.language;
  const joined = joinPhrases(text, mend(words, assumed, nameWords), assumed, contacts).filter(
    isKept,
  );
  return {
    tokens: joined
      .map((token, index) => markNames(token, index, joined, nameWords))
      .map(blankCodes)
      .map(readInPlace),
    language,
  };
}
