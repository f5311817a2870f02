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

/** Every letter that those rules read or write. */
const SOUNDED = 'bcghjkmnqsuvxz';
const SKELETONS = 4093;

const soundOf = (word: string): string =>
  SOUNDS.reduce((sound, [pattern, letter]) => sound.replace(pattern, letter), word);

const MIN_SOUND_CHARS = 3;
const MIN_SWAP_CHARS = 4;
const MIN_EDIT_CHARS = 5;
const MIN_FAR_KEY_CHARS = 8;
const MAX_CHARS = 20;

/** Whether two words differ by one added, dropped or changed letter, or by two swapped ones. */
export function isOneSlipApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  let fromEnd = 0;
  const room = Math.min(a.length, b.length) - at;
  while (fromEnd < room && a[a.length - 1 - fromEnd] === b[b.length - 1 - fromEnd]) fromEnd++;
  const differing = Math.max(a.length, b.length) - at - fromEnd;
  const isSwap = a.length === b.length && a[at] === b[at + 1] && a[at + 1] === b[at];
  return differing <= (isSwap ? 2 : 1);
}

const isAnagram = (a: string, b: string): boolean => [...a].sort().join() === [...b].sort().join();

/** Neighbours on the keyboard, across and down, and vowels that are mistaken for each other. */
const NEIGHBOURS =
  'qwertyuiop asdfghjkl zxcvbnm qaz wsx edc rfv tgb yhn ujm ik ol wa es rd tf yg uh ij ok pl aei ou ao';

/** A far key in a short word makes another word: "estufa" is no slip for "estafa". */
function isLikelyChange(typed: string, word: string): boolean {
  if (typed.length !== word.length || word.length >= MIN_FAR_KEY_CHARS) return true;
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  const [a, b] = [typed.charAt(at), word.charAt(at)];
  return NEIGHBOURS.includes(a + b) || NEIGHBOURS.includes(b + a);
}

/** The known words that sound like a typo, and those that are one slip of the finger from it. */
export type Speller = (typed: string) => { alike: string[]; near: string[] };

function isSlipOf(typed: string, word: string): boolean {
  if (word.length < MIN_SWAP_CHARS || !isOneSlipApart(typed, word)) return false;
  // "Sll" and "stp" can only have lost a vowel.
  if (isAnagram(typed, word) || (!/[aeiou]/.test(typed) && word.replace(/[aeiou]/, '') === typed))
    return true;
  return Math.max(word.length, typed.length) >= MIN_EDIT_CHARS && isLikelyChange(typed, word);
}

/** No slip that we mend changes the first letter, but for a swap, and none moves a word far in length. */
const shelfOf = (word: string, length: number): number =>
  word.charCodeAt(0) * 2 * MAX_CHARS + length;

/** The letters that no rule of sound touches, in a number. Words that sound alike have the same. */
function skeletonOf(word: string): number {
  let [hash, last] = [0, ''];
  for (const letter of word) {
    if (SOUNDED.includes(letter) || letter === last) continue;
    [hash, last] = [(hash * 31 + letter.charCodeAt(0)) % SKELETONS, letter];
  }
  return hash;
}

function groupBy(words: Iterable<string>, keyOf: (word: string) => number): Map<number, string[]> {
  const groups = new Map<number, string[]>();
  for (const word of words) {
    const key = keyOf(word);
    if (!groups.get(key)?.push(word)) groups.set(key, [word]);
  }
  return groups;
}

/** Finds the known words that a typo may stand for. Its two indexes hold no text of their own. */
export function createSpeller(words: ReadonlySet<string>): Speller {
  const bySkeleton = groupBy(words, skeletonOf);
  const shelves = groupBy(words, (word) => shelfOf(word, word.length));
  return (typed) => {
    if (typed.length < MIN_SOUND_CHARS || typed.length > MAX_CHARS) return { alike: [], near: [] };
    const sound = soundOf(typed);
    const swapped = typed.charAt(1) + typed.charAt(0) + typed.slice(2);
    const isSlip = (word: string): boolean => isSlipOf(typed, word);
    return {
      alike: (bySkeleton.get(skeletonOf(typed)) ?? []).filter(
        (word) => word.length >= MIN_SOUND_CHARS && soundOf(word) === sound,
      ),
      near: [
        ...[1, -1, 0].flatMap(
          (by) => shelves.get(shelfOf(typed, typed.length + by))?.filter(isSlip) ?? [],
        ),
        ...(words.has(swapped) && isSlip(swapped) ? [swapped] : []),
      ],
    };
  };
}
