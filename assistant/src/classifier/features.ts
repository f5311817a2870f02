import type { Parse } from '../grammar/parse';
import { moodOf } from '../grammar/mood';
import type { Sentence } from '../sentence';
import { has, is, isUnknown, type Token } from '../text/token';
import { VERB_TAGS, type Tag } from '../vocabulary/tags';

/** Kinds of word that stand for one another, so that what is learnt of one holds for all. */
const CLASSES: readonly Tag[] = [
  'company',
  'product',
  'place',
  'language',
  'month',
  'quote',
  'account',
  'digits',
  'when',
];
// prettier-ignore
const OF_MONEY: readonly Tag[] = [
  'send', 'pay', 'load', 'buy', 'sell', 'money', 'transfer', 'wallet', 'rail', 'qr', 'balance',
  'history', 'spend', 'contact',
];
const STEM_CHARS = 5;

const isVerbTag = (tag: Tag): boolean => VERB_TAGS.some((verb) => verb === tag);

function tagsOf(token: Token): string[] {
  const isDone = ['past', 'unreal'].includes(moodOf(token) ?? '');
  const tags = [...token.senses.keys()].filter((tag) => tag !== 'word');
  return tags.map((tag) => (isDone && isVerbTag(tag) ? `${tag}-${moodOf(token)}` : tag));
}

/** What the classifier sees: words, their tags, neighbouring pairs, and the grammar's own view. */
export function featuresOf({ tokens, roles }: Sentence, parse: Parse): string[] {
  const features = new Set(['bias']);
  let [lastWord, lastTags] = ['^', ['^']];
  let count = 0;
  tokens.forEach((token, at) => {
    const role = roles[at];
    const isMark = is(token, 'stop');
    if (
      (role && role === roles[at - 1]) ||
      isMark ||
      (is(token, 'filler') && token.senses.size === 1)
    )
      return;
    const kind =
      role ?? (token.senses.size === 1 ? CLASSES.find((tag) => is(token, tag)) : undefined);
    const word = kind ? `<${kind}>` : token.word;
    const tags = kind ? [kind] : token.senses.size === 0 ? ['unknown'] : tagsOf(token);
    for (const part of word.split(' '))
      features.add(`w ${part}`).add(`s ${part.slice(0, STEM_CHARS)}`);
    features.add(`p ${lastWord} ${word}`);
    for (const tag of tags) {
      features.add(`t ${tag}`);
      for (const last of lastTags) features.add(`q ${last} ${tag}`);
    }
    [lastWord, lastTags] = [word, tags];
    count++;
  });
  for (const last of lastTags) features.add(`q ${last} $`);
  const { intent, veto, slots } = parse;
  // Most people leave question marks out, so one counts only where it turns a statement into a question.
  if (has(tokens, 'asks') && veto) features.add(`asks ${veto}`);
  const frame = `f ${intent} ${veto ? 'vetoed' : 'asked'}`;
  const filled = `${slots.amounts.length > 0} ${slots.people.length > 0}`;
  return [
    ...features,
    frame,
    `${frame} again`,
    `${frame} ${filled}`,
    `v ${veto}`,
    // Many strange words and none about money are most often a search.
    `u ${Math.min(tokens.filter(isUnknown).length, 2)} ${has(tokens, ...OF_MONEY)}`,
    `n ${Math.min(count, 5)}`,
  ];
}
