import { foldText } from '@ama/contract';
import type { Tag } from '../vocabulary/tags';
import type { Senses } from './senses';

/** A word, a fixed phrase, a figure or a mark. */
export interface Token {
  /** As typed. */
  text: string;
  /** Folded, and mended where it was a typo. */
  word: string;
  start: number;
  end: number;
  senses: Senses;
}

export function is(token: Token | undefined, ...tags: readonly Tag[]): boolean {
  if (token) for (const tag of tags) if (token.senses.has(tag)) return true;
  return false;
}

export const isUnknown = (token: Token | undefined): boolean => token?.senses.size === 0;

/** Unknown, or known only to be a word. */
export const isPlainWord = (token: Token | undefined): boolean =>
  isUnknown(token) || (token?.senses.size === 1 && token.senses.has('word'));

/** Read as another word than the one that was typed. */
export const isMended = (token: Token | undefined): boolean =>
  !!token &&
  token.text !== token.word &&
  !token.word.includes(' ') &&
  foldText(token.text) !== token.word;

export const has = (tokens: readonly Token[], ...tags: readonly Tag[]): boolean =>
  tokens.some((token) => is(token, ...tags));

export const valueIn = (tokens: readonly Token[], tag: Tag): string | null =>
  tokens.find((token) => is(token, tag))?.senses.get(tag) ?? null;

/** A run of tokens, by index. `to` is the first one after it. */
export interface Run {
  from: number;
  to: number;
}

export const covers = (runs: readonly Run[], index: number): boolean =>
  runs.some(({ from, to }) => index >= from && index < to);

/** No rule looks further than this for its context, which keeps reading linear in the length. */
export const REACH = 8;

/** The index of the nearest token before `index` that has none of the `skipped` tags, or −1. */
export function before(tokens: readonly Token[], index: number, ...skipped: Tag[]): number {
  let at = index - 1;
  while (at >= 0 && index - at < REACH && is(tokens[at], ...skipped)) at--;
  return at;
}

/** The index of the nearest token from `index` on that has none of the `skipped` tags. */
export function from(tokens: readonly Token[], index: number, ...skipped: Tag[]): number {
  let at = index;
  while (at - index < REACH && is(tokens[at], ...skipped)) at++;
  return at;
}

/** Words that carry no subject matter of their own. */
// prettier-ignore
export const GLUE: readonly Tag[] = [
  'filler', 'hello', 'thanks', 'want', 'will', 'pronoun', 'my', 'the', 'a', 'this', 'to', 'for',
  'of', 'with', 'in', 'and', 'so', 'that', 'stop', 'owns',
];
