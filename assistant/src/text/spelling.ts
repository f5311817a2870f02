/** Letters that Spanish and Portuguese writers swap because they sound alike. */
const SOUNDS: readonly (readonly [RegExp, string])[] = [
  [/c(?=[ei])|z|x(?=[^aeiou])/g, 's'],
  [/qu(?=[ei])|q|c(?!h)/g, 'k'],
  [/(?<!c)h/g, ''],
  [/ks/g, 's'],
  [/v/g, 'b'],
  [/m(?=[bp])/g, 'n'],
  [/g(?=[ei])/g, 'j'],
  [/(.)\1+/g, '$1'],
];

const soundOf = (word: string): string =>
  SOUNDS.reduce((sound, [pattern, letter]) => sound.replace(pattern, letter), word);

const MIN_SOUND_CHARS = 3;
const MIN_SWAP_CHARS = 4;
const MIN_EDIT_CHARS = 5;
const MAX_CHARS = 20;

const deletions = (word: string): string[] =>
  Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1));

/** Whether two words differ by one added, dropped or changed letter, or by two swapped ones. */
export function isOneSlipApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const [restA, restB] = [a.slice(at + 1), b.slice(at + 1)];
  if (a.length !== b.length) return restA === b.slice(at) || restB === a.slice(at);
  return restA === restB || isSwap(a, b, at);
}

const isSwap = (a: string, b: string, at: number): boolean =>
  a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);

const isAnagram = (a: string, b: string): boolean => [...a].sort().join() === [...b].sort().join();

export type Speller = (typed: string) => string[];

/** Finds the known words that a typo may stand for, in time that does not depend on their number. */
export function createSpeller(words: Iterable<string>): Speller {
  const bySound = new Map<string, string[]>();
  const byDeletion = new Map<string, string[]>();
  const file = (index: Map<string, string[]>, key: string, word: string): void => {
    const filed = index.get(key);
    if (filed) filed.push(word);
    else index.set(key, [word]);
  };
  for (const word of words) {
    if (word.length >= MIN_SOUND_CHARS) file(bySound, soundOf(word), word);
    if (word.length < MIN_SWAP_CHARS) continue;
    for (const key of [word, ...deletions(word)]) file(byDeletion, key, word);
  }
  return (typed) => {
    if (typed.length < MIN_SOUND_CHARS || typed.length > MAX_CHARS) return [];
    const alike = bySound.get(soundOf(typed));
    if (alike) return alike;
    const near = [typed, ...deletions(typed)].flatMap((key) => byDeletion.get(key) ?? []);
    return [...new Set(near)].filter(
      (word) =>
        isOneSlipApart(typed, word) &&
        (isAnagram(typed, word) ||
          (word[0] === typed[0] && Math.max(word.length, typed.length) >= MIN_EDIT_CHARS)),
    );
  };
}
