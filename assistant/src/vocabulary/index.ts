import type { Language } from '@ama/contract';
import { COMPANY_NAMES } from './companies';
import { EN_GRAMMAR } from './en/grammar';
import { EN_NOUNS } from './en/nouns';
import { EN_IRREGULAR_VERBS, EN_VERBS } from './en/verbs';
import { ES_GRAMMAR } from './es/grammar';
import { ES_NOUNS } from './es/nouns';
import { ES_IRREGULAR_VERBS, ES_VERBS } from './es/verbs';
import { PRODUCTS } from './products';
import { PT_GRAMMAR } from './pt/grammar';
import { PT_NOUNS } from './pt/nouns';
import { PT_IRREGULAR_VERBS, PT_VERBS } from './pt/verbs';
import { SHARED_WORDS } from './shared';
import type { Verbs, Words } from './tags';

export const VOCABULARY: Record<Language, { words: Words[]; verbs: Verbs }> = {
  en: {
    words: [EN_GRAMMAR, EN_NOUNS, EN_IRREGULAR_VERBS, { product: PRODUCTS.en }],
    verbs: EN_VERBS,
  },
  es: {
    words: [ES_GRAMMAR, ES_NOUNS, ES_IRREGULAR_VERBS, { product: PRODUCTS.es }],
    verbs: ES_VERBS,
  },
  pt: {
    words: [PT_GRAMMAR, PT_NOUNS, PT_IRREGULAR_VERBS, { product: PRODUCTS.pt }],
    verbs: PT_VERBS,
  },
};

export const COMMON_VOCABULARY: Words[] = [SHARED_WORDS, { company: COMPANY_NAMES }];
