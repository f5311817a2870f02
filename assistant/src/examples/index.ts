import { foldText, LANGUAGES, type Country, type Language } from '@ama/contract';
import type { Intent, Writer } from '../reading';
import { sample } from '../text/expand';
import { CHATTER } from './chatter';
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
const TEXTS_PER_PATTERN = 8;

export const exampleWords = (language: Language): string[] =>
  [...EXAMPLES[language], CHATTER[language]].flatMap(
    (examples) =>
      foldText(Object.values(examples).join(' '))
        .replaceAll("ana's", 'ana')
        .replaceAll("'", '')
        .match(/\p{L}+/gu) ?? [],
  );

export interface LabelledExample {
  text: string;
  writer: Writer;
  intent: Intent;
}

const textsOf = (patterns: string): string[] =>
  patterns
    .split(/[;\n]/)
    .filter((pattern) => pattern.trim())
    .flatMap((pattern) => sample(pattern.trim(), TEXTS_PER_PATTERN));

/** These are themselves what chatter is made of. */
const SMALL_TALK: readonly string[] = [
  'greeting',
  'thanks',
  'confirm',
  'cancel',
  'clarify',
  'help',
];

function examplesIn(language: Language): LabelledExample[] {
  const writer = { language, country: HOMES[language], contacts: CONTACTS };
  const [before, after] = [textsOf(CHATTER[language].before), textsOf(CHATTER[language].after)];
  const plain = EXAMPLES[language]
    .flatMap(Object.entries<string>)
    .flatMap(([intent, patterns]) =>
      textsOf(patterns).map((text) => ({ text, writer, intent: intent as Intent })),
    );
  const chatty = plain
    .filter(({ intent }) => !SMALL_TALK.includes(intent))
    .map((example, at) => {
      const turn = Math.floor(at / 2);
      const pause = turn % 3 === 0 ? ' ' : ', ';
      const parts =
        at % 2 === 0
          ? [before[turn % before.length], example.text]
          : [example.text, after[turn % after.length]];
      return { ...example, text: parts.join(pause) };
    });
  return [...plain, ...chatty];
}

export const labelledExamples = (): LabelledExample[] => LANGUAGES.flatMap(examplesIn);
