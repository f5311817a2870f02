import type { Parse } from '../grammar/parse';
import type { Intent } from '../reading';
import type { Sentence } from '../sentence';
import { featuresOf } from './features';
import { createClassifier, type Classifier } from './softmax';
import { loadWeights } from './stored';
import { keepOnTopic } from './topics';
import stored from './weights.json';

let loaded: Classifier<Intent> | undefined;

export const getClassifier = (): Classifier<Intent> =>
  (loaded ??= createClassifier(loadWeights(stored)));

export const classify = (sentence: Sentence, parsed: Parse): Map<Intent, number> =>
  keepOnTopic(getClassifier()(featuresOf(sentence, parsed)), sentence.tokens);
