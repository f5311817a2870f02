import type { Language } from '@ama/contract';
import { VERB_TAGS, type Tag } from '../vocabulary/tags';
import { getLexicon, lookUp } from './lexicon';
import { only } from './senses';
import { is, type Token } from './token';

const VALUED: readonly Tag[] = ['number', 'scale', 'currency', 'note', 'sum', 'company'];
const MONEY_VERBS = VERB_TAGS.slice(0, VERB_TAGS.indexOf('write'));
const MIN_NUMBER_TYPO_CHARS = 4;

const isNumberWord = (word: string, language: Language): boolean =>
  word.length > 1 && VALUED.slice(0, 4).some((tag) => lookUp(word, language)?.has(tag));

/** "dosmil" and "cincuentamil" as their parts. */
function unglue(word: string, language: Language): string[] | null {
  if (isNumberWord(word, language)) return [word];
  for (let cut = Math.min(word.length - 3, 14); cut >= 3; cut--) {
    const head = word.slice(0, cut);
    // Nothing is glued after a currency: "dolars" is not "dol" and "ars".
    const isFigure = isNumberWord(head, language) && !lookUp(head, language)?.has('currency');
    const rest = isFigure && unglue(word.slice(cut), language);
    if (rest) return [head, ...rest];
  }
  return null;
}

/** A typo that could be two figures, or a past tense as well as a request, is settled safely. */
function bestOf(typed: string, candidates: string[], language: Language): string | undefined {
  const own = candidates.filter((word) => getLexicon().entries[language].has(word));
  const pool = own.length > 0 ? own : candidates;
  const valueOf = (word: string): string =>
    VALUED.map((tag) => lookUp(word, language)?.get(tag) ?? '').join('');
  const valued = pool.filter(valueOf);
  if (new Set(valued.map(valueOf)).size > 1) return undefined;
  const [figure] = valued;
  const isNumber =
    figure && (['number', 'scale'] as const).some((tag) => lookUp(figure, language)?.has(tag));
  if (isNumber && (own.length === 0 || typed.length < MIN_NUMBER_TYPO_CHARS)) return undefined;
  const asks = (word: string): boolean =>
    MONEY_VERBS.some((tag) => ['command', 'open'].includes(lookUp(word, language)?.get(tag) ?? ''));
  return figure ?? pool.find(asks) ?? own[0];
}

const AFTER_TO: readonly Tag[] = [...VALUED, ...VERB_TAGS, 'wallet', 'language', 'place', 'kin'];

/** A word in a name's place is left alone, unless it is close to something else that stands there. */
function mayMend(tokens: Token[], index: number, meant: string, language: Language): boolean {
  const senses = lookUp(meant, language);
  // These outweigh all else in a message, and short words are too often one slip from another.
  if (meant.length < 8 && (senses?.has('scam') || senses?.has('report'))) return false;
  if (index > 0 && /^\p{Lu}\p{Ll}/u.test(tokens[index]?.text ?? ''))
    return !!senses?.has('company');
  const lead = lookUp(tokens[index - 1]?.word ?? '', language);
  const isOwnWord = getLexicon().entries[language].has(meant) || !!senses?.has('company');
  return !lead?.has('to') || (isOwnWord && AFTER_TO.some((tag) => senses?.has(tag)));
}

/** "Anas account" has lost its apostrophe. */
function splitOwner(token: Token): Token[] {
  const cut = token.end - 1;
  return [
    { ...token, text: token.text.slice(0, -1), word: token.word.slice(0, -1), end: cut },
    { ...token, text: 's', word: "'s", start: cut, senses: only('owns') },
  ];
}

/** After a figure, a currency is likelier than any other word: "28 buks" is no bus. */
function candidatesFor(tokens: Token[], index: number, language: Language): string[] {
  const { alike, near } = getLexicon().spell(tokens[index]?.word ?? '');
  const isMoney = (word: string): boolean =>
    !!getLexicon().entries[language].get(word)?.has('currency');
  const currencies = is(tokens[index - 1], 'digits') ? [...alike, ...near].filter(isMoney) : [];
  return [currencies, alike].find((words) => words.length > 0) ?? near;
}

/** Replaces each unknown word by the known one that it was meant to be, where there is one. */
export function mend(tokens: Token[], language: Language, keep: ReadonlySet<string>): Token[] {
  const { names } = getLexicon();
  return tokens.flatMap((token, index) => {
    const { word } = token;
    const isFine =
      token.senses.size > 0 || keep.has(word) || names.has(word) || lookUp(word, language);
    if (isFine || word.length > 30) return [token];
    if (language === 'en' && word.endsWith('s') && keep.has(word.slice(0, -1)))
      return splitOwner(token);
    // "Graciaaas" and "plzzz" are drawn out.
    const short = word.replace(/(\p{L})\1{2,}|(\p{L})\2$/gu, '$1$2');
    const parts = lookUp(short, language) ? [short] : unglue(word, language);
    if (parts) return parts.map((part) => ({ ...token, word: part }));
    const meant = bestOf(word, candidatesFor(tokens, index, language), language);
    return [meant && mayMend(tokens, index, meant, language) ? { ...token, word: meant } : token];
  });
}
