export interface Example<Label> {
  features: readonly string[];
  label: Label;
}

/** Gives each label's probability. */
export type Classifier<Label> = (features: readonly string[]) => Map<Label, number>;

export interface Weights<Label> {
  labels: Label[];
  features: string[];
  /** A row of labels for each feature, in steps of `STEP`. */
  table: Int8Array;
}

const STEP = 1 / 32;
const EPOCHS = 10;
const LEARNING_RATE = 0.22;
/** Each pass hides this share of the features, so that no single word carries a label alone. */
const DROPOUT = 0.3;
const NEGLIGIBLE = 0.002;

/** Park and Miller's generator: every run trains the very same weights. */
function seededRandom(): () => number {
  let state = 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function probabilities(
  rows: readonly ArrayLike<number>[],
  size: number,
  weight: number,
): Float32Array {
  const scores = new Float32Array(size);
  for (const row of rows) for (let label = 0; label < size; label++) scores[label]! += row[label]!;
  let [top, total] = [-Infinity, 0];
  for (let label = 0; label < size; label++) top = Math.max(top, scores[label]!);
  for (let label = 0; label < size; label++)
    total += scores[label] = Math.exp((scores[label]! - top) * weight);
  for (let label = 0; label < size; label++) scores[label]! /= total;
  return scores;
}

/** Multinomial logistic regression by stochastic gradient descent. */
export function train<Label>(examples: readonly Example<Label>[]): Weights<Label> {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const weights = new Map<string, Float32Array>();
  const rowOf = (feature: string): Float32Array => {
    const row = weights.get(feature) ?? new Float32Array(labels.length);
    weights.set(feature, row);
    return row;
  };
  const lessons = examples.map(({ features, label }) => ({
    rows: features.map(rowOf),
    answer: labels.indexOf(label),
    order: 0,
  }));
  const random = seededRandom();
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const rate = LEARNING_RATE * (1 - epoch / EPOCHS);
    for (const lesson of lessons) lesson.order = random();
    for (const { rows, answer } of lessons.sort((a, b) => a.order - b.order)) {
      const shown = rows.filter(() => random() >= DROPOUT);
      probabilities(shown, labels.length, 1).forEach((probability, label) => {
        const error = probability - Number(label === answer);
        if (Math.abs(error) > NEGLIGIBLE) for (const row of shown) row[label]! -= rate * error;
      });
    }
  }
  const table = Int8Array.from(
    [...weights.values()].flatMap((row) => [...row]),
    (weight) => Math.max(-127, Math.min(127, Math.round(weight / STEP))),
  );
  return { labels, features: [...weights.keys()], table };
}

export function createClassifier<Label>({
  labels,
  features,
  table,
}: Weights<Label>): Classifier<Label> {
  const starts = new Map<string, number>();
  features.forEach((feature, row) => starts.set(feature, row * labels.length));
  return (seen) => {
    const rows = seen.flatMap((feature) => {
      const start = starts.get(feature);
      return start === undefined ? [] : [table.subarray(start, start + labels.length)];
    });
    const odds = probabilities(rows, labels.length, (1 - DROPOUT) * STEP);
    return new Map(labels.map((label, index) => [label, odds[index] ?? 0]));
  };
}
