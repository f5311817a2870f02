import { matchContacts } from '@ama/assistant';
import { COUNTRIES, fromMicros, type TransactionKind, type Translated } from '@ama/contract';
import type { TransactionRow } from '../../../ledger/ledger.tables';
import type { Voice } from '../../../platform/phrase';
import { rangeOf, type Range } from '../periods';
import { findLatest, sumByDirection, type RecordFilter } from '../records.repository';
import type { Choice, Skill } from '../skill';

const SHOWN_ROWS = 5;

const OPEN_ACTIVITY: Choice = {
  label: { en: 'All activity', es: 'Toda la actividad', pt: 'Toda a atividade' },
  href: '/activity',
};

const UNNAMED: Partial<Record<TransactionKind, Translated>> = {
  topup: { en: 'Top-up', es: 'Recarga', pt: 'Recarga' },
  interest: { en: 'Interest', es: 'Intereses', pt: 'Rendimento' },
  refund: { en: 'Refund', es: 'Reembolso', pt: 'Reembolso' },
};
const UNDONE: Translated = { en: ' (returned)', es: ' (devuelto)', pt: ' (devolvido)' };

function line(row: TransactionRow, { money, time, language }: Voice): string {
  const name = UNNAMED[row.kind]?.[language] ?? row.counterparty?.name ?? '';
  const note = row.status === 'failed' || row.status === 'reversed' ? UNDONE[language] : '';
  return `• ${time(row.createdAt)} · ${name} · ${row.direction === 'in' ? '+' : '−'}${money(fromMicros(row.amountMicros))}${note}`;
}

function datesOf({ from, to }: Range, { language, country }: Voice): string {
  const format = new Intl.DateTimeFormat(`${language}-${country}`, {
    dateStyle: 'medium',
    timeZone: COUNTRIES[country].timeZone,
  });
  return format.formatRange(from, new Date(to.getTime() - 1));
}

export const activitySkill: Skill = {
  name: 'activity',
  intents: ['activity'],
  async answer({ db, clock }, { member, contacts, reading: { recipient, period } }) {
    const payees = recipient ? matchContacts(recipient, contacts).sure : undefined;
    if (payees?.length === 0) {
      return {
        phrase: {
          en: `“${recipient}” is not among your recipients, so I cannot add that up. Activity lists every movement.`,
          es: `“${recipient}” no está entre tus destinatarios, así que no puedo sumarlo. En Actividad están todos los movimientos.`,
          pt: `“${recipient}” não está entre seus destinatários, então não consigo somar. Em Atividade estão todas as movimentações.`,
        },
        chips: [OPEN_ACTIVITY],
      };
    }
    // A question with no period is answered for the last year, so that its cost stays bounded.
    const range = rangeOf(
      period ?? { unit: 'lastDays', days: payees ? 365 : 30 },
      clock.now(),
      member.country,
    );
    const filter: RecordFilter = { userId: member.id, payees, range };
    const [sums, latest] = await Promise.all([
      sumByDirection(db, filter),
      findLatest(db, filter, SHOWN_ROWS),
    ]);
    return {
      chips: [OPEN_ACTIVITY],
      phrase: (voice) => {
        const [out, received] = (['out', 'in'] as const).map((way) =>
          voice.money(fromMicros(sums.find(({ direction }) => direction === way)?.micros ?? 0n)),
        );
        const heading = [payees?.map(({ name }) => name).join(', '), datesOf(range, voice)]
          .filter(Boolean)
          .join(' · ');
        const totals = {
          en: `You paid ${out}, not counting fees, and received ${received}.`,
          es: `Pagaste ${out}, sin contar comisiones, y recibiste ${received}.`,
          pt: `Você pagou ${out}, sem contar tarifas, e recebeu ${received}.`,
        };
        return [heading, totals[voice.language], ...latest.map((row) => line(row, voice))].join(
          '\n',
        );
      },
    };
  },
};
