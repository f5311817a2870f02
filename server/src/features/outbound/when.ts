import { foldText, toOneLine, type Country, type Language } from '@ama/contract';
import { TZDate } from '@date-fns/tz';

export interface When {
  /** Midnight of the day that was named. */
  day: TZDate | null;
  /** Minutes after midnight. */
  time: number | null;
  /** The words that said neither. */
  rest: string;
}

type Groups = Partial<Record<string, string>>;

// prettier-ignore
const WEEKDAYS = ['sunday|domingo', 'monday|lunes|segunda', 'tuesday|martes|terca', 'wednesday|miercoles|quarta', 'thursday|jueves|quinta', 'friday|viernes|sexta', 'saturday|sabado'];
// prettier-ignore
const MONTHS = [
  'jan|january|ene|enero|janeiro', 'feb|february|febrero|fev|fevereiro', 'mar|march|marzo|marco', 'apr|april|abr|abril', 'may|mayo|maio', 'jun|june|junio|junho',
  'jul|july|julio|julho', 'aug|august|ago|agosto', 'sept?|september|sep?tiembre|setembro', 'oct|october|octubre|outubro', 'nov|november|noviembre|novembro', 'dec|december|dic|diciembre|dezembro',
];
// prettier-ignore
const HOURS = ['one|una|uma', 'two|dos|duas', 'three|tres', 'four|cuatro|quatro', 'five|cinco', 'six|seis', 'seven|siete|sete', 'eight|ocho|oito', 'nine|nueve|nove', 'ten|diez|dez', 'eleven|once|onze', 'twelve|doce|doze'];
const DAYS_AHEAD = [
  'today|tonight|hoy|hoje|hj',
  'tomorrow|manana|amanha',
  '(?:the )?day after tomorrow|pasado manana|depois de amanha',
];

const any = (list: string[]): string => list.join('|');
const positionIn = (list: string[], word = ''): number =>
  list.findIndex((each) => new RegExp(`^(?:${each})$`).test(word));

const ON = '(?:(?:on|for|the|this|next|el|este|para|proxim[oa]|dia|n[oa]|pr[oa]|nest[ae]|o) )*';
const AT = '(?:at|(?:a|para) las?|as|a(?= uma| 1\\b))';
const MINUTES = '(?:[:.h](?<minute>[0-5]\\d)| [ye] (?<part>media|meia|cuarto))?';
const PERIOD = "(?: ?(?<half>[ap])\\.? ?m\\b\\.?| ?(?:h|hs|hrs?|horas|o'?clock)\\b)?";
const PART_OF_DAY =
  '(?:in the|at|this|(?:de|por|en|a) la|esta|d[ae]|a|pela) (?<light>morning|manana|manha|madrugada|afternoon|evening|night|tarde|noche|noite)';
const IS_TIME = '(?=\\d{1,2}(?::\\d\\d|h\\d\\d| ?(?:[ap]\\.? ?m|h|hs|hrs?)\\b))';
const EVENING_PLANS = /\b(?:tonight|dinner|drinks|party|cena|cenar|fiesta|jantar|festa)\b/;

/** Takes matches out of a text, so that no word is read twice and what is left keeps its accents. */
class Words {
  private folded: string;

  constructor(public rest: string) {
    this.folded = rest.replace(/\p{L}/gu, (letter) =>
      foldText(letter).padEnd(letter.length).slice(0, letter.length),
    );
  }

  take(pattern: string): Groups | undefined {
    const match = new RegExp(`\\b(?:${pattern})(?!\\w)`).exec(this.folded);
    if (!match) return undefined;
    const blank = (text: string): string =>
      text.slice(0, match.index) +
      ' '.repeat(match[0].length) +
      text.slice(match.index + match[0].length);
    [this.rest, this.folded] = [blank(this.rest), blank(this.folded)];
    return { ...match.groups };
  }
}

function takeTime(words: Words, isEveningPlan: boolean): number | null {
  if (words.take('(?:(?:at|al?|ao) )?(?:noon|mediodia|meio[- ]dia)')) return 12 * 60;
  // Taken before the day, because "de la mañana" is not "mañana".
  const light = words.take(PART_OF_DAY)?.light;
  const said = words.take(
    `(?:${AT} |${IS_TIME})(?<hour>\\d{1,2}|${any(HOURS)})${MINUTES}${PERIOD}`,
  );
  if (!said?.hour) return null;
  const hour = /\d/.test(said.hour) ? Number(said.hour) : positionIn(HOURS, said.hour) + 1;
  if (hour > 23) return null;
  const minute = Number(said.minute ?? 0) + (said.part ? (said.part === 'cuarto' ? 15 : 30) : 0);
  if (hour > 12 || /^0/.test(said.hour)) return hour * 60 + minute;
  // Nobody books "at three" for the middle of the night. The card shows the reading either way.
  const isLate = said.half
    ? said.half === 'p'
    : light
      ? !light.startsWith('m')
      : hour < 7 || hour === 12 || isEveningPlan;
  return ((hour % 12) + (isLate ? 12 : 0)) * 60 + minute;
}

/** The next time that this date comes round, or null if there is no such date. */
function nextDate(today: TZDate, date: number, month: number | null): TZDate | null {
  const candidates = [0, 1].map((later) =>
    month === null
      ? new TZDate(today.getFullYear(), today.getMonth() + later, date, today.timeZone)
      : new TZDate(today.getFullYear() + later, month, date, today.timeZone),
  );
  return (
    candidates.find(
      (day) =>
        day >= today && day.getDate() === date && (month ?? day.getMonth()) === day.getMonth(),
    ) ?? null
  );
}

function takeDay(words: Words, today: TZDate, isMonthFirst: boolean): TZDate | null {
  const inDays = (days: number): TZDate =>
    new TZDate(today.getFullYear(), today.getMonth(), today.getDate() + days, today.timeZone);
  const weekday = words.take(`${ON}(?<name>${any(WEEKDAYS)})(?:[- ]feira)?(?: que (?:viene|vem))?`);
  const date = '(?<date>\\d{1,2})(?:st|nd|rd|th)?';
  const month = `(?<month>${any(MONTHS)})`;
  const named =
    words.take(`${ON}${date} (?:de |of )?${month}`) ?? words.take(`${ON}${month}\\.? ${date}`);
  if (named) return nextDate(today, Number(named.date), positionIn(MONTHS, named.month));
  const numeric = words.take(
    isMonthFirst ? `${ON}(?<month>\\d{1,2})/${date}` : `${ON}${date}/(?<month>\\d{1,2})`,
  );
  if (numeric) return nextDate(today, Number(numeric.date), Number(numeric.month) - 1);
  const bare = words.take(`${ON}(?:the|el|dia) ${date}`);
  if (bare) return nextDate(today, Number(bare.date), null);
  if (weekday) return inDays(((positionIn(WEEKDAYS, weekday.name) - today.getDay() + 6) % 7) + 1);
  const relative = words.take(`${ON}(?<name>${any(DAYS_AHEAD)})`);
  return relative ? inDays(positionIn(DAYS_AHEAD, relative.name)) : null;
}

/** Reads "mañana a las 3 de la tarde", "sexta às 20h30" or "Jan 15 at 7:30pm" in the member's zone. */
export function readWhen(text: string, now: Date, timeZone: string, isMonthFirst: boolean): When {
  const local = new TZDate(now, timeZone);
  const today = new TZDate(local.getFullYear(), local.getMonth(), local.getDate(), timeZone);
  const words = new Words(toOneLine(text).normalize());
  const time = takeTime(words, EVENING_PLANS.test(foldText(text)));
  const day = takeDay(words, today, isMonthFirst);
  return { day, time, rest: toOneLine(words.rest) };
}

export const atTime = (day: TZDate, time: number): Date =>
  new Date(
    new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), 0, time, day.timeZone).getTime(),
  );

export const writesMonthFirst = (language: Language, country: Country): boolean =>
  language === 'en' && country === 'US';
