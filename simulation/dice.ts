import { createHash } from 'node:crypto';

export interface Dice {
  /** From `least` to `most`, both included. */
  between(least: number, most: number): number;
  chance(percent: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  weighted<Name extends string>(weights: Record<Name, number>): Name;
}

/** Each step has dice of its own, so a step that draws more or fewer numbers shifts no later one. */
export function diceFor(seed: number, step: number): Dice {
  let draws = 0;
  const draw = (): number =>
    createHash('sha256').update(`${seed}/${step}/${draws++}`).digest().readUInt32BE();
  const between: Dice['between'] = (least, most) => least + (draw() % (most - least + 1));

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[between(0, items.length - 1)];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  }

  return {
    between,
    pick,
    chance: (percent) => between(1, 100) <= percent,
    weighted: <Name extends string>(weights: Record<Name, number>) =>
      pick(
        (Object.keys(weights) as Name[]).flatMap((name) => Array<Name>(weights[name]).fill(name)),
      ),
  };
}
