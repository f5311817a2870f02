import { Refusal } from '@ama/contract';
import type { Dice } from './dice';
import type { Town } from './town';

/** One step. It throws on a violation that it sees at once, and on any error that is no refusal. */
export type Action = (town: Town, dice: Dice, step: number) => Promise<unknown>;

/** Being refused is an ordinary outcome here. */
export function unlessRefused<Result>(attempt: Promise<Result>): Promise<Result | undefined> {
  return attempt.catch((error: unknown) => {
    if (error instanceof Refusal) return undefined;
    throw error;
  });
}

/** Takes out one of the latest few, so that most cards are decided while their quotes are fresh. */
export const takeRecent = <Item>(items: Item[], dice: Dice): Item | undefined =>
  items.splice(-dice.between(1, 3), 1)[0];
