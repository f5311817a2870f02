import type { Tag } from '../vocabulary/tags';

/** What a word can mean: each tag with its value, which is empty for most. */
export type Senses = ReadonlyMap<Tag, string>;

export const NO_SENSES: Senses = new Map();

export const only = (tag: Tag, value = ''): Senses => new Map([[tag, value]]);

/** Gives a function that adds one sense. Words that mean the same then share one map. */
export function addingSense(tag: Tag, value: string): (senses?: Senses) => Senses {
  const made = new Map<Senses, Senses>();
  return (senses = NO_SENSES) => {
    if (senses.has(tag)) return senses;
    const wider = made.get(senses) ?? new Map(senses).set(tag, value);
    made.set(senses, wider);
    return wider;
  };
}
