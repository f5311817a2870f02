import type { Senses } from '../text/senses';
import { is, type Token } from '../text/token';
import { VERB_TAGS, type Mood } from '../vocabulary/tags';

const MOODS: readonly Mood[] = ['command', 'open', 'either', 'past', 'unreal'];
const VERBS = new Set<string>(VERB_TAGS);

function firstMood(senses: Senses): Mood | undefined {
  let first = MOODS.length;
  for (const [tag, value] of senses) {
    if (VERBS.has(tag)) first = Math.min(first, MOODS.indexOf(value as Mood));
  }
  return MOODS[first];
}

export const moodOf = (token: Token | undefined): Mood | undefined =>
  token && firstMood(token.senses);

/** Folded, the Portuguese "é" would be "and". */
export const isCopula = (token: Token): boolean => is(token, 'copula') || token.text === 'é';

/** A form that can ask for something, with no past tense spelt the same. */
export const canAsk = (token: Token | undefined): boolean =>
  moodOf(token) === 'open' || moodOf(token) === 'command';

/** Folded, "pagó" would be the noun "pago". */
export const isPastVerb = (token: Token): boolean =>
  moodOf(token) === 'past' || (moodOf(token) === 'either' && /[éóí]$/i.test(token.text));

export const isInfinitive = (token: Token | undefined): boolean =>
  /[aei]r(?:l[aeo]s?|me)?$/.test(token?.word ?? '') && !is(token, 'transfer', 'label');
