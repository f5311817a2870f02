import { foldText, type Language } from '@ama/contract';
import type { Mood } from '../vocabulary/tags';
import { expand } from './expand';

type Endings = Partial<Record<Mood, string>>;

const ES_CLITICS = '{le|les|me|lo|los|la|selo|selos|sela|mele|melo}';

/** Earlier moods win where two forms are spelt alike. Accents are already folded away. */
const ES_ENDINGS: Record<string, Endings> = {
  ar: {
    command: `{a|e|en}${ES_CLITICS}`,
    open: `{a|as|es|emos|arias|ar|ar${ES_CLITICS}}`,
    either: '{e|o}',
    past: '{aste|aron|ado|aba}',
    unreal: '{aria|ara|are|ando}',
  },
  er: {
    command: `{e|a}${ES_CLITICS}`,
    open: `{e|es|a|as|erias|er|er${ES_CLITICS}}`,
    either: 'o',
    past: '{i|io|iste|ieron|ido}',
    unreal: '{eria|iera|ere|iendo}',
  },
  ir: {
    command: `{e|a|i}${ES_CLITICS}`,
    open: `{e|es|is|a|as|irias|ir|ir${ES_CLITICS}}`,
    either: '{i|o}',
    past: '{io|iste|ieron|ido}',
    unreal: '{iria|iera|ire|iendo}',
  },
};

const PT_ENDINGS: Record<string, Endings> = {
  ar: {
    open: '{a|e|ar}',
    either: 'o',
    past: '{ei|ou|aram|ado|ava}',
    unreal: '{aria|asse|arei|ando}',
  },
  er: { open: '{e|a|er}', either: 'o', past: '{i|eu|eram|ido}', unreal: '{eria|esse|erei|endo}' },
  ir: { open: '{e|a|ir}', either: '{i|o}', past: '{iu|iram|ido}', unreal: '{iria|isse|irei|indo}' },
};

/** Keeps a stem's last sound before an e: pagar gives pague, and buscar gives busque. */
function join(stem: string, ending: string, isFirstClass: boolean): string {
  if (!isFirstClass || !ending.startsWith('e')) return stem + ending;
  return stem.replace(/g$/, 'gu').replace(/c$/, 'qu').replace(/z$/, 'c') + ending;
}

function conjugateRomance(table: Record<string, Endings>, entry: string): [string, Mood][] {
  const [infinitive = '', stressed] = foldText(entry).split('/');
  const ending = infinitive.slice(-2);
  const stems = [infinitive.slice(0, -2), ...(stressed ? [stressed] : [])];
  return Object.entries(table[ending] ?? {}).flatMap(([mood, pattern]) =>
    expand(pattern).flatMap((each) =>
      stems.map((stem): [string, Mood] => [join(stem, each, ending === 'ar'), mood as Mood]),
    ),
  );
}

function conjugateEnglish(base: string): [string, Mood][] {
  const doubles = /^[^aeiou]+[aeiou][^aeiouwxy]$/.test(base);
  const stem = doubles ? base + base.slice(-1) : base.replace(/e$/, '');
  return [
    [base, 'open'],
    [`${stem}ed`, 'past'],
    [`${stem}ing`, 'unreal'],
    [`${base}s`, 'unreal'],
  ];
}

/** A regular verb's forms, each with its mood. */
export function conjugate(language: Language, entry: string): [string, Mood][] {
  if (language === 'en') return conjugateEnglish(entry);
  return conjugateRomance(language === 'es' ? ES_ENDINGS : PT_ENDINGS, entry);
}
