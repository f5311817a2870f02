import distance from 'damerau-levenshtein';

/** How a word sounds in the singular, so that "sapatiyas" and "zapatilla" are one word. */
export const soundOf = (word: string): string =>
  word
    .replace(/ll|y/g, 'i')
    .replace(/sh|ch|x/g, 'X')
    .replace(/ph/g, 'f')
    .replace(/h/g, '')
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/qu|k/g, 'c')
    .replace(/v/g, 'b')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/(?<=..[rlnjsX])es$|(?<=...)s$/, '')
    .replace(/(?<=..[rlnjsX])e$/, '');

/** One slip of the finger in a word, or two in a long one. Short words are too easily confused. */
export function isSlipOf(typed: string, meant: string): boolean {
  if (typed[0] !== meant[0]) return false;
  const length = Math.max(typed.length, meant.length);
  const allowed = length >= 9 ? 2 : 1;
  if (length < 5 || Math.abs(typed.length - meant.length) > allowed) return false;
  return distance(typed, meant).steps <= allowed;
}

/** "Tapetinho" of "tapete", "gorrita" of "gorra". */
export function isDiminutiveOf(typed: string, meant: string): boolean {
  if (typed[0] !== meant[0]) return false;
  const stem = /^(.{4,}?)(?:z?inh|c?it)[oa]s?$/.exec(typed)?.[1];
  return stem !== undefined && [meant, meant.replace(/[aeo]s?$/, '')].includes(stem);
}

export const isLike = (typed: string, meant: string): boolean =>
  soundOf(typed) === soundOf(meant) || isSlipOf(typed, meant);
