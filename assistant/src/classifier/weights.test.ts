import { expect, test } from 'vitest';
import { learnWeights } from './learn';
import { loadWeights } from './stored';
import stored from './weights.json';

test('the stored weights are current (`npm run train -w assistant` renews them)', () => {
  const [kept, fresh] = [loadWeights(stored), learnWeights()];
  expect(kept.labels).toEqual(fresh.labels);
  expect(kept.features).toEqual(fresh.features);
  // Another processor may round a weight the other way.
  expect(kept.table.findIndex((weight, at) => Math.abs(weight - fresh.table[at]!) > 1)).toBe(-1);
});
