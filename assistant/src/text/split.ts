import { foldText } from '@ama/contract';
import type { Tag } from '../vocabulary/tags';
import { NO_SENSES, type Senses } from './senses';
import type { Token } from './token';

/** The first pattern that matches wins. Words get their senses later, from the lexicon. */
const SHAPES: readonly (readonly [RegExp, Tag[]])[] = [
  [/https?:\/\/\S+|www\.\S+/, ['object']],
  [/(?:usd?|u|r|mx|col|ar)\$(?:[sd](?!\p{L}))?|\$us(?!\p{L})/u, []],
  [/\d{1,2}(?::\d{2}|h\d{2}|\/\d{1,4}(?:\/\d{2,4})?)|\d{4}-\d\d-\d\d/, ['when']],
  [/\d{1,3}(?:st|nd|rd|th|ro|er|do|to|º|ª|°)(?!\p{L})/u, ['when']],
  [/\d{7,}/, ['account']],
  [/(?<=alias:? )\p{L}+(?:[.-][\p{L}\d]+)+/u, ['label']],
  [/\dx\ds?(?![\p{L}\d])/u, ['product']],
  [
    /[1-9]\d{0,2}(?:[ \u00a0\u202f]\d00)(?:[ \u00a0\u202f]000)?(?:[.,]\d\d)?(?![.,]?\d)/,
    ['digits'],
  ],
  [/(?:(?<![\p{L}\d.,])[.,])?\d+(?:[.,'’´]\d+)*(?:k(?!\p{L}))?/u, ['digits']],
  [/(?<!\b(?:what|it|he|she|here|that|let|how|where|who|there|mcdonald))['’]s(?!\p{L})/u, ['owns']],
  [/\p{L}[\p{L}\p{M}]*(?:['’](?!s(?!\p{L}))\p{L}+)?/u, []],
  [/[?¿]+/, ['stop', 'asks']],
  [/:/, ['stop', 'colon']],
  [/[,.;!¡\n…()—]+|(?<= )[-–](?= )/, ['stop']],
  [/[$€£¥&+%*×#>→➡👉💸💰💵💲👍]/u, []],
  // People set emoji where they would a comma.
  [/\p{Extended_Pictographic}/u, ['stop', 'emoji']],
];
const PATTERN = new RegExp(SHAPES.map(([shape]) => `(${shape.source})`).join('|'), 'giu');
const SENSES: Senses[] = SHAPES.map(([, tags]) => new Map(tags.map((tag) => [tag, ''])));

/** "What's" and its kind are one word; any other "'s" marks an owner. */
const CONTRACTED = /^['’]s(?!\p{L})/iu;

const PLAIN_WORDS = /^[a-z]+(?: [a-z]+)*$/;

/** Cuts text into words, figures and marks. Anything else is dropped. */
export function split(text: string): Token[] {
  const tokens: Token[] = [];
  // `matchAll` would copy this long pattern for every message.
  PATTERN.lastIndex = 0;
  for (let match; (match = PATTERN.exec(text));) {
    const shape = match.findIndex((group, index) => index > 0 && group !== undefined) - 1;
    const [start, end] = [match.index, match.index + match[0].length];
    const last = tokens.at(-1);
    if (
      last?.end === start - 1 &&
      match[0].length === 1 &&
      CONTRACTED.test(text.slice(last.end, end + 1))
    ) {
      tokens[tokens.length - 1] = {
        ...last,
        text: text.slice(last.start, end),
        word: `${last.word}s`,
        end,
      };
      continue;
    }
    const lower = match[0].toLowerCase();
    const word = /^[a-z\d]+$/.test(lower) ? lower : foldText(lower).replace(/(?<=\p{L})['’]/gu, '');
    tokens.push({ text: match[0], word, start, end, senses: SENSES[shape] ?? NO_SENSES });
  }
  return tokens;
}

/** How the lexicon spells a phrase. */
export function keyOf(phrase: string): string {
  const lower = phrase.toLowerCase();
  if (PLAIN_WORDS.test(lower)) return lower;
  const folded = foldText(phrase);
  if (PLAIN_WORDS.test(folded)) return folded;
  return split(phrase)
    .map(({ word }) => word)
    .join(' ');
}
