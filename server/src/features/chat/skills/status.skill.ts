import { matchContacts } from '@ama/assistant';
import { DAY_MS, isPriced, type CardStage, type Translated } from '@ama/contract';
import { findCard, findRunningCards, type CardRow, type Deps } from '../../../cards';
import { addMs } from '../../../platform/clock';
import type { Voice } from '../../../platform/phrase';
import { findLatest } from '../records.repository';
import type { Skill, Turn } from '../skill';

const LOOK_BACK_MS = 90 * DAY_MS;
const MAX_RUNNING = 20;

/** Where the money is, and what happens next. */
const STAGES: Record<CardStage, Translated> = {
  sending: {
    en: 'It is on its way. I will tell you if the bank turns it down, and the money would come back.',
    es: 'Va en camino. Te aviso si el banco lo rechaza, y el dinero volvería a tu saldo.',
    pt: 'Está a caminho. Aviso se o banco recusar, e o dinheiro voltaria para o seu saldo.',
  },
  delayed: {
    en: 'The bank has not confirmed it yet. We keep asking, so do not pay again: it either arrives or comes back in full.',
    es: 'El banco aún no lo confirma. Seguimos consultando, así que no pagues de nuevo: o llega o vuelve completo.',
    pt: 'O banco ainda não confirmou. Continuamos consultando, então não pague de novo: ou chega ou volta inteiro.',
  },
  underReview: {
    en: 'It is under review. A person will release it, or return it with its fee.',
    es: 'Está en revisión. Una persona lo liberará o lo devolverá con su comisión.',
    pt: 'Está em análise. Uma pessoa vai liberar, ou devolver junto com a tarifa.',
  },
  frozen: {
    en: 'It is on hold because your account is frozen. It goes out when you unfreeze it in Profile.',
    es: 'Está detenido porque tu cuenta está congelada. Saldrá cuando la descongeles en Perfil.',
    pt: 'Está parado porque sua conta está congelada. Sai quando você descongelar em Perfil.',
  },
  pendingUntilOpen: {
    en: 'It waits for the market to open, and you can cancel it until then.',
    es: 'Espera a que abra el mercado, y hasta entonces puedes cancelarlo.',
    pt: 'Aguarda a abertura do mercado, e até lá você pode cancelar.',
  },
  awaitingPayment: {
    en: 'Your bank’s payment has not reached us yet. I will credit it and tell you as soon as it does.',
    es: 'El pago de tu banco aún no nos llega. Lo acredito y te aviso en cuanto llegue.',
    pt: 'O pagamento do seu banco ainda não chegou. Credito e aviso assim que chegar.',
  },
};

function standing(
  { status, stage, failureCode, endedAt, changedAt }: CardRow,
  { time, refusal, language }: Voice,
): string {
  const when = time(endedAt ?? changedAt);
  if (status === 'completed')
    return { en: `It arrived on ${when}.`, es: `Llegó el ${when}.`, pt: `Chegou em ${when}.` }[
      language
    ];
  if (status !== 'failed') return STAGES[stage ?? 'sending'][language];
  const returned = {
    en: 'It did not go through, and the money is back in your balance.',
    es: 'No se realizó, y el dinero volvió a tu saldo.',
    pt: 'Não foi concluído, e o dinheiro voltou para o seu saldo.',
  };
  return `${returned[language]} ${failureCode ? refusal(failureCode) : ''}`.trim();
}

/** Whatever is still under way matters most; otherwise the latest payment. */
async function cardInQuestion(
  { db, clock }: Deps,
  { member, contacts, reading }: Turn,
): Promise<CardRow | undefined> {
  const now = clock.now();
  const payees = reading.recipient ? matchContacts(reading.recipient, contacts).sure : undefined;
  const running = payees
    ? []
    : await findRunningCards(db, { approvedBy: now, userId: member.id, limit: MAX_RUNNING });
  const underWay = running.findLast(({ terms }) => terms && isPriced(terms));
  if (underWay) return underWay;
  const range = { from: addMs(now, -LOOK_BACK_MS), to: addMs(now, 1) };
  const [latest] = await findLatest(
    db,
    { userId: member.id, payees, range, kinds: ['send', 'qrPay', 'order'] },
    1,
  );
  return latest && findCard(db, latest.id);
}

export const statusSkill: Skill = {
  name: 'paymentStatus',
  intents: ['paymentStatus'],
  async answer(deps, turn) {
    const card = await cardInQuestion(deps, turn);
    if (!card?.terms || !isPriced(card.terms)) {
      return {
        phrase: {
          en: 'I find no such payment in the last 90 days. Money sent to you shows in Activity as soon as it arrives.',
          es: 'No encuentro un pago así en los últimos 90 días. El dinero que te envían aparece en Actividad en cuanto llega.',
          pt: 'Não encontrei um pagamento assim nos últimos 90 dias. O dinheiro enviado a você aparece em Atividade assim que chega.',
        },
      };
    }
    const { terms, counterparty, railRef, kind, id } = card;
    const reference: Translated = { en: 'Reference', es: 'Referencia', pt: 'Referência' };
    const hasReceipt = kind !== 'topup' && kind !== 'stockSell';
    return {
      phrase: (voice) =>
        [
          `${counterparty.name} · ${voice.money(terms.amountUsd)}`,
          standing(card, voice),
          railRef && `${reference[voice.language]}: ${railRef}`,
        ]
          .filter(Boolean)
          .join('\n'),
      chips: hasReceipt
        ? [
            {
              label: { en: 'Receipt', es: 'Comprobante', pt: 'Comprovante' },
              href: `/receipt/${id}`,
            },
          ]
        : [],
    };
  },
};
