import { foldText, type Language } from '@ama/contract';
import type { Mood } from '../vocabulary/tags';
import { expand } from './expand';

type Endings = Partial<Record<Mood, string>>;
type Forms = [Mood, string[]];

const ES_CLITICS = '{le|les|me|lo|los|la|las|selo|selos|sela|selas|mele|melo|melos|melas}';

/** Earlier moods win where two forms are spelt alike. Accents are already folded away. */
const ES_ENDINGS: Record<string, Endings> = {
  ar: {
    command: `{a|e|en}${ES_CLITICS}`,
    open: `{a|as|es|emos|arias|ar|ar${ES_CLITICS}}`,
    either: '{e|o}',
    past: '{aste|aron|ado|aba}',
    unreal: '{aria|ara|aras|are|ando|andole}',
  },
  er: {
    command: `{e|a}${ES_CLITICS}`,
    open: `{e|es|a|as|amos|erias|er|er${ES_CLITICS}}`,
    either: 'o',
    past: '{i|io|iste|ieron|ido}',
    unreal: '{eria|iera|ere|iendo}',
  },
  ir: {
    command: `{e|a|i}${ES_CLITICS}`,
    open: `{e|es|is|a|as|amos|irias|ir|ir${ES_CLITICS}}`,
    either: '{i|o}',
    past: '{io|iste|ieron|ido}',
    unreal: '{iria|iera|ire|iendo|iendole}',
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

const SOFTENED: Record<string, string> = { g: 'gu', c: 'qu', z: 'c' };

/** Keeps a stem's last sound before an e: pagar gives pague, and buscar gives busque. */
function join(stem: string, ending: string, isFirstClass: boolean): string {
  const last = isFirstClass && ending.startsWith('e') && SOFTENED[stem.slice(-1)];
  return (last ? stem.slice(0, -1) + last : stem) + ending;
}

function stemsOf(entry: string, verbClass: string): string[] {
  const [infinitive = '', ...stressed] = foldText(entry).split('/');
  return infinitive.endsWith(verbClass) ? [infinitive.slice(0, -2), ...stressed] : [];
}

function conjugateRomance(table: Record<string, Endings>, verbs: string[]): Forms[] {
  return Object.entries(table).flatMap(([verbClass, endings]) => {
    const stems = verbs.flatMap((verb) => stemsOf(verb, verbClass));
    if (stems.length === 0) return [];
    return Object.entries(endings).map(([mood, pattern]): Forms => [
      mood as Mood,
      expand(pattern).flatMap((each) => stems.map((stem) => join(stem, each, verbClass === 'ar'))),
    ]);
  });
}

function conjugateEnglish(bases: string[]): Forms[] {
  const stems = bases.map((base) =>
    /^[^aeiou]+[aeiou][^aeiouwxy]$/.test(base) ? base + base.slice(-1) : base.replace(/e$/, ''),
  );
  return [
    ['open', bases],
    ['past', stems.map((stem) => `${stem}ed`)],
    ['unreal', [...stems.map((stem) => `${stem}ing`), ...bases.map((base) => `${base}s`)]],
  ];
}

/** Regular verbs' forms, by mood. */
export function conjugate(language: Language, verbs: string[]): Forms[] {
  if (language === 'en') return conjugateEnglish(verbs);
  return conjugateRomance(language === 'es' ? ES_ENDINGS : PT_ENDINGS, verbs);
}
