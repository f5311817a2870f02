import { randomInt } from 'node:crypto';

/** Never all zeros, which is the sandbox's code. */
export const randomDigits = (digits: number): string =>
  String(randomInt(1, 10 ** digits)).padStart(digits, '0');
