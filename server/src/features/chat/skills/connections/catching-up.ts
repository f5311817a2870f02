import type { Period } from '@ama/assistant';
import { DAY_MS, MAX_SOURCES, type Attachment, type Translated } from '@ama/contract';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addMs } from '../../../../platform/clock';
import type { Phrase } from '../../../../platform/phrase';
import type { ItemRow } from '../../../alerts/alerts.tables';
import { findMissed, listEvents } from '../../../alerts/catching-up.service';
import { CALENDAR_DAYS_AHEAD } from '../../../alerts/collecting.service';
import type { ConnectionRow } from '../../../connections/connections.tables';
import { activeConnections } from '../../../connections/linking.service';
import { readWhen, writesMonthFirst } from '../../../outbound/when';
import type { Answer, Skill } from '../../skill';
import { askToLink, OPEN_CONNECTIONS } from './linking';

const STALE: Translated = {
  en: 'I cannot reach one of your accounts, so this may be out of date.',
  es: 'No logro entrar a una de tus cuentas, así que puede estar desactualizado.',
  pt: 'Não consigo acessar uma das suas contas, então isto pode estar desatualizado.',
};

const count = (number: number, one: string, many: string): string =>
  `${number} ${number === 1 ? one : many}`;

const listing = (items: ItemRow[]): Attachment | undefined =>
  items.length === 0
    ? undefined
    : { type: 'sources', links: [], inboxIds: items.slice(0, MAX_SOURCES).map(({ id }) => id) };

/** The words hold only counts. The app fetches the items, so that they vanish with their connection. */
function report(said: (Translated | false)[], items: ItemRow[], sources: ConnectionRow[]): Answer {
  const isStale = sources.some(({ problem }) => problem);
  const phrase: Phrase = ({ language }) =>
    [...said, isStale && STALE].flatMap((each) => (each ? each[language] : [])).join(' ');
  return { phrase, attachment: listing(items), chips: isStale ? [OPEN_CONNECTIONS] : [] };
}

export const catchingUp: Skill = {
  name: 'alerts',
  intents: ['alerts'],
  async answer(deps, { member, reading: { channel } }) {
    const sources = (await activeConnections(deps, member.id)).filter(
      ({ kind }) => kind === (channel ?? kind),
    );
    if (sources.length === 0) return askToLink(channel);
    const { unread, others } = await findMissed(deps, member.id, channel);
    const alerts: Translated =
      unread.length === 0
        ? {
            en: 'You have no unread alerts.',
            es: 'No tienes alertas sin leer.',
            pt: 'Você não tem alertas não lidos.',
          }
        : {
            en: `You have ${count(unread.length, 'unread alert', 'unread alerts')}.`,
            es: `Tienes ${count(unread.length, 'alerta', 'alertas')} sin leer.`,
            pt: `Você tem ${count(unread.length, 'alerta não lido', 'alertas não lidos')}.`,
          };
    const chatter = others.length > 0 && {
      en: `Your chats had ${count(others.length, 'other message', 'other messages')} in the last day.`,
      es: `En tus chats hubo ${count(others.length, 'mensaje', 'mensajes')} más en el último día.`,
      pt: `Suas conversas tiveram mais ${count(others.length, 'mensagem', 'mensagens')} no último dia.`,
    };
    return report([alerts, chatter], [...unread, ...others], sources);
  },
};

/** The coming week, unless the member named a day, a week or a month. */
function spanOf(now: TZDate, day: TZDate | null, period: Period | null): [from: Date, to: Date] {
  const days = (from: Date, length: number): [Date, Date] => [from, addDays(from, length)];
  if (day) return days(day, 1);
  if (period?.unit === 'day') return days(addDays(startOfDay(now), period.offset), 1);
  if (period?.unit === 'week') return days(addDays(startOfISOWeek(now), 7 * period.offset), 7);
  return days(now, period ? CALENDAR_DAYS_AHEAD : 7);
}

export const lookingAhead: Skill = {
  name: 'calendar',
  intents: ['calendar'],
  async answer(deps, { member, reading, text, language }) {
    const calendar = (await activeConnections(deps, member.id)).find(
      ({ kind }) => kind === 'calendar',
    );
    if (!calendar) return askToLink('calendar');
    const now = deps.clock.now();
    const { timeZone } = calendar;
    const { day } = readWhen(text, now, timeZone, writesMonthFirst(language, member.country));
    const local = new TZDate(now, timeZone);
    const [start, end] = spanOf(local, day, reading.period);
    const from = new Date(Math.max(start.getTime(), startOfDay(local).getTime()));
    const to = new Date(
      Math.min(end.getTime(), addMs(now, CALENDAR_DAYS_AHEAD * DAY_MS).getTime()),
    );
    if (from >= to) {
      return {
        phrase: {
          en: `I see your calendar only from today to ${CALENDAR_DAYS_AHEAD} days ahead.`,
          es: `Solo veo tu calendario desde hoy hasta dentro de ${CALENDAR_DAYS_AHEAD} días.`,
          pt: `Só vejo sua agenda de hoje até daqui a ${CALENDAR_DAYS_AHEAD} dias.`,
        },
      };
    }
    const events = await listEvents(deps, member.id, from, to);
    const dates = new Intl.DateTimeFormat(`${language}-${member.country}`, {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    }).formatRange(from, addMs(to, -1));
    const total = events.length;
    const found = {
      en: `${dates}: ${total ? count(total, 'event', 'events') : 'nothing on your calendar'}.`,
      es: `${dates}: ${total ? count(total, 'evento', 'eventos') : 'nada en tu calendario'}.`,
      pt: `${dates}: ${total ? count(total, 'evento', 'eventos') : 'nada na sua agenda'}.`,
    };
    return report([found], events, [calendar]);
  },
};
