import type { Intent } from '../reading';

/**
 * Sentences that the classifier learns from, apart by semicolons or line breaks, where `{a|b}`
 * stands for either. All are model-written for this project. Names, amounts, companies, products
 * and places are learnt as kinds, so one of each is enough.
 */
export type Examples = Partial<Record<Intent, string>>;
