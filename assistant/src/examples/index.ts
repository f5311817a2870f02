import { foldText, LANGUAGES, type Country, type Language } from '@ama/contract';
import type { Intent, Writer } from '../reading';
import { sample } from '../text/expand';
import { EN_ANSWERS } from './en.answers';
import { EN_REQUESTS } from './en.requests';
import { ES_ANSWERS } from './es.answers';
import { ES_REQUESTS } from './es.requests';
import type { Examples } from './examples';
import { PT_ANSWERS } from './pt.answers';
import { PT_REQUESTS } from './pt.requests';

const EXAMPLES: Record<Language, Examples[]> = {
  en: [EN_REQUESTS, EN_ANSWERS],
  es: [ES_REQUESTS, ES_ANSWERS],
  pt: [PT_REQUESTS, PT_ANSWERS],
};
const HOMES: Record<Language, Country> = { en: 'US', es: 'MX', pt: 'BR' };
const CONTACTS = ['Ana', 'Carlos'];
const TEXTS_PER_PATTERN = 5;

export const exampleWords = (language: Language): string[] =>
  EXAMPLES[language].flatMap(
    (examples) =>
      foldText(Object.values(examples).join(' '))
        .replaceAll("'", '')
        .match(/\p{L}+/gu) ?? [],
  );

export interface LabelledExample {
  text: string;
  writer: Writer;
  intent: Intent;
}

export const labelledExamples = (): LabelledExample[] =>
  LANGUAGES.flatMap((language) =>
    EXAMPLES[language].flatMap(Object.entries<string>).flatMap(([intent, patterns]) =>
      patterns
        .split(/[;\n]/)
        .filter((pattern) => pattern.trim())
        .flatMap((pattern) => sample(pattern.trim(), TEXTS_PER_PATTERN))
        .map((text) => ({
          text,
          writer: { language, country: HOMES[language], contacts: CONTACTS },
          intent: intent as Intent,
        })),
    ),
  );
