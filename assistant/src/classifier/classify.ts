import { labelledExamples } from '../examples';
import { parse, type Parse } from '../grammar/parse';
import type { Intent } from '../reading';
import { analyse, type Sentence } from '../sentence';
import { featuresOf } from './features';
import { train, type Classifier } from './softmax';

let trained: Classifier<Intent> | undefined;

/** Trains on our own example sentences at first use. */
export function getClassifier(): Classifier<Intent> {
  trained ??= train(
    labelledExamples().map(({ text, writer, intent }) => {
      const sentence = analyse(text, writer);
      return { features: featuresOf(sentence, parse(sentence)), label: intent };
    }),
  );
  return trained;
}

export const classify = (sentence: Sentence, parsed: Parse): Map<Intent, number> =>
  getClassifier()(featuresOf(sentence, parsed));
