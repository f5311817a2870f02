import { COUNTRIES, foldText, type Translated } from '@ama/contract';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { withdrawCards, type Deps } from '../../../../cards';
import type { ItemRow } from '../../../alerts/alerts.tables';
import { findCorrespondents } from '../../../alerts/catching-up.service';
import { activeConnections } from '../../../connections/linking.service';
import { atTime, readWhen, writesMonthFirst } from '../../../outbound/when';
import type { Answer, Skill, Turn } from '../../skill';
import { askToLink } from './linking';
import { REVIEW_DRAFT } from './replying';

interface Booking {
  title: string;
  /** Whom the member named, who could be asked for the booking. */
  host: string | null;
  dayMs: number | null;
  time: number | null;
  cardId?: string;
}

const ASK_THEM: Translated = {
  en: 'Ask them by message',
  es: 'Pedirlo por mensaje',
  pt: 'Pedir por mensagem',
};
const APPOINTMENT: Translated = { en: 'Appointment', es: 'Cita', pt: 'Compromisso' };
const BARE_HOUR = /^\d{1,2}$/;
const CORRECTING =
  /^(?:\W|make it|move it|change it|instead|actually|better|please|sorry|to|no|mejor|que sea|cambialo|por favor|perdon|para|melhor|muda|na verdade|pode ser|nao|pra)*$/;
const WITH_NAME = /\b(?:with|con|com) (?:[oa] |el |la |the )?(\p{L}+)/iu;

const LEAD_IN =
  /^(?:(?:please|can you|could you|i (?:want|need) to|por favor|quiero|necesito|quero|preciso|book|schedule|reserve|set up|add|put|create|remind me(?: to| about| of)?|(?:ag[eé]nd|res[eé]rv|an[oó]t|agr[eé]g|progr[aá]m|m[aá]rc|adicion|coloc|s[aá]c)[aáeé]r?(?:me)?|pon(?:me)?|recu[eé]rdame|lembr[ae](?: de)?|me|an?|un[ao]?|uma?) )+/i;
const IN_CALENDAR =
  /\b(?:(?:to|in|on) (?:my|the) calendar|(?:en|a) (?:mi|el|la) (?:calendario|agenda)|(?:n[ao]|à) (?:minha |meu )?(?:agenda|calend[aá]rio))/i;

const titleIn = (words: string): string =>
  `${words
    .replace(IN_CALENDAR, '')
    .replace(/[\s,.!?¿¡]+/g, ' ')
    .trim()} `
    .replace(LEAD_IN, '')
    .trim()
    .replace(/^\p{Ll}/u, (first) => first.toUpperCase());

const wantsMessage = ({ text }: Turn<Booking>): boolean =>
  Object.values(ASK_THEM).some((label) => foldText(label) === foldText(text));

/** "At 4", "better on Friday": a day or a time, and little else. */
function isFollowUp(turn: Turn<Booking>): boolean {
  const { spokeLast, memory, text } = turn;
  if (!spokeLast || !memory) return false;
  if (wantsMessage(turn) || BARE_HOUR.test(text)) return true;
  const { day, time, rest } = readWhen(text, new Date(0), 'UTC', false);
  return (day !== null || time !== null) && CORRECTING.test(foldText(rest));
}

function readBooking({ clock }: Deps, turn: Turn<Booking>, timeZone: string): Booking {
  const { text, language, member, memory, reading } = turn;
  const words = BARE_HOUR.test(text) ? `at ${text}` : text;
  const { day, time, rest } = readWhen(
    words,
    clock.now(),
    timeZone,
    writesMonthFirst(language, member.country),
  );
  const earlier = isFollowUp(turn) ? memory : undefined;
  return {
    title: titleIn(rest) || APPOINTMENT[language],
    host: reading.recipient ?? WITH_NAME.exec(rest)?.[1] ?? null,
    ...earlier,
    dayMs: day?.getTime() ?? earlier?.dayMs ?? null,
    time: time ?? earlier?.time ?? null,
  };
}

/** A time with no day is the next time that the clock shows it. */
function startOf(now: Date, dayMs: number | null, time: number, timeZone: string): Date {
  const day = new TZDate(dayMs ?? now.getTime(), timeZone);
  return dayMs === null && atTime(day, time) < now
    ? atTime(addDays(day, 1), time)
    : atTime(day, time);
}

function requestText(
  { language, member }: Turn<Booking>,
  title: string,
  startsAt: Date,
  timeZone: string,
): string {
  const when = startsAt.toLocaleString(`${language}-${member.country}`, {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
  });
  const request = {
    en: `Hello! I would like to book this for ${when}: ${title}. Is that possible?`,
    es: `¡Hola! Quisiera reservar esto para el ${when}: ${title}. ¿Es posible?`,
    pt: `Olá! Gostaria de marcar isto para ${when}: ${title}. É possível?`,
  };
  return request[language];
}

async function findHost(
  deps: Deps,
  userId: string,
  name: string | null,
): Promise<ItemRow | undefined> {
  const senders = name ? await findCorrespondents(deps, userId, ['messaging', 'email'], name) : [];
  return senders.length === 1 ? senders[0] : undefined;
}

export const booking: Skill<Booking> = {
  name: 'book',
  intents: ['book'],
  claims: isFollowUp,
  async answer(deps, turn): Promise<Answer<Booking>> {
    const { member } = turn;
    const linked = await activeConnections(deps, member.id);
    const calendar = linked.find(({ kind }) => kind === 'calendar');
    const timeZone = (calendar ?? linked[0])?.timeZone ?? COUNTRIES[member.country].timeZone;
    const asked = readBooking(deps, turn, timeZone);
    const host = await findHost(deps, member.id, asked.host);
    if (!calendar && !host) return { ...askToLink('calendar'), memory: null };
    if (asked.time === null) {
      const phrase =
        asked.dayMs === null
          ? {
              en: 'On what day, and at what time?',
              es: '¿Qué día y a qué hora?',
              pt: 'Em que dia e a que horas?',
            }
          : { en: 'At what time?', es: '¿A qué hora?', pt: 'A que horas?' };
      return { phrase, memory: asked };
    }

    const startsAt = startOf(deps.clock.now(), asked.dayMs, asked.time, timeZone);
    const isByMessage = host && (!calendar || wantsMessage(turn));
    const card = await turn.prepare(
      isByMessage
        ? {
            kind: 'outboundMessage',
            channel: host.source,
            replyTo: host.id,
            text: requestText(turn, asked.title, startsAt, timeZone),
          }
        : {
            kind: 'outboundMessage',
            channel: 'calendar',
            text: asked.title,
            startsAt: startsAt.toISOString(),
          },
    );
    if (asked.cardId) await withdrawCards(deps, deps.db, member.id, [asked.cardId]);
    return {
      phrase: REVIEW_DRAFT,
      card,
      chips: host && !isByMessage ? [{ label: ASK_THEM }] : [],
      memory: { ...asked, cardId: card.id },
    };
  },
};
