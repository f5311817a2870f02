import { labelledExamples } from '../examples';
import { parse } from '../grammar/parse';
import type { Intent } from '../reading';
import { analyse } from '../sentence';
import { featuresOf } from './features';
import { train, type Weights } from './softmax';

/** Trains on our own example sentences, as today's vocabulary and grammar see them. */
export const learnWeights = (): Weights<Intent> =>
  train(
    labelledExamples().map(({ text, writer, intent }) => {
      const sentence = analyse(text, writer);
      return { features: featuresOf(sentence, parse(sentence)), label: intent };
    }),
  );
