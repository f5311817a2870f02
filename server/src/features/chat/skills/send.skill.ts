import { COUNTRIES, type Card, type Currency, type Money } from '@ama/contract';
import type { Deps } from '../../../cards';
import type { Phrase } from '../../../platform/phrase';
import { getRecipient, type Payee } from '../../recipients/recipients.service';
import { offerTransfer, quoteSend } from '../../send/pricing.service';
import { askAmount, askCurrency, currencyMeant, meantPesosChips } from '../asking';
import { findLastSend } from '../records.repository';
import type { Answer, Skill, Turn } from '../skill';
import { lastAmount, wholeBalance } from './send/amount';
import { findPayee } from './send/payee';

interface SendMemory {
  /** The payee of the request in hand, so that "make it 60" does not ask "which Ana?" again. */
  named: string;
  payeeId: string;
}

const namedIn = ({ reading }: Turn): string => JSON.stringify([reading.recipient, reading.account]);

async function payeeOf(deps: Deps, turn: Turn<SendMemory>): Promise<Payee | Answer> {
  const { member, reading, memory } = turn;
  if (turn.isFollowUp && memory?.named === namedIn(turn))
    return getRecipient(deps, member.id, memory.payeeId);
  const isLastPayee = reading.isRepeat && !reading.recipient && !reading.account;
  const last = isLastPayee ? await findLastSend(deps.db, member.id) : undefined;
  return last ? getRecipient(deps, member.id, last.recipientId) : findPayee(deps, turn);
}

async function moneyOf(
  deps: Deps,
  turn: Turn,
  payee: Payee,
): Promise<{ amount?: string; currency: Currency | null }> {
  const { amount, isAll, isRepeat, currency } = turn.reading;
  if (amount) return { amount, currency: currencyMeant(turn) };
  const found = isAll
    ? await wholeBalance(deps, payee)
    : isRepeat
      ? await lastAmount(deps, payee)
      : null;
  return found ?? { currency: currency ?? currencyMeant(turn) ?? 'USD' };
}

function introduce({ terms, blockedBy, blockedParams }: Card, { name }: Payee): Phrase {
  if (terms && blockedBy) return (voice) => voice.refusal(blockedBy, blockedParams);
  return {
    en: `Here is your payment to ${name}. Check it, then approve it.`,
    es: `Aquí está tu pago a ${name}. Revísalo y apruébalo.`,
    pt: `Aqui está seu pagamento para ${name}. Confira e aprove.`,
  };
}

async function quote(deps: Deps, { member }: Turn, payee: Payee, asked: Money): Promise<Answer> {
  const figures = await quoteSend(deps, member.id, { recipientId: payee.id, ...asked });
  const { name } = payee;
  return {
    phrase: ({ money }) => {
      const [total, fee] = [money(figures.totalUsd), money(figures.feeUsd)];
      const arrives = money(figures.receiveAmount, figures.receiveCurrency);
      return {
        en: `It would cost ${total}, with a fee of ${fee} included, and ${name} would get ${arrives}. Nothing has been prepared.`,
        es: `Costaría ${total}, con ${fee} de comisión incluida, y ${name} recibiría ${arrives}. No preparé nada.`,
        pt: `Custaria ${total}, já com ${fee} de tarifa, e ${name} receberia ${arrives}. Nada foi preparado.`,
      };
    },
    chips: [
      {
        label: { en: 'Send it', es: 'Enviarlo', pt: 'Enviar' },
        text: ({ money }) => {
          const sum = money(asked.amount, asked.currency);
          return {
            en: `Send ${sum} to ${name}`,
            es: `Envía ${sum} a ${name}`,
            pt: `Envia ${sum} para ${name}`,
          };
        },
      },
    ],
  };
}

async function answerFor(deps: Deps, turn: Turn, payee: Payee): Promise<Answer> {
  const { member, reading } = turn;
  const { amount, currency } = await moneyOf(deps, turn, payee);
  if (!currency) return askCurrency(amount ?? null, ['USD', COUNTRIES[member.country].currency]);
  if (reading.intent === 'quote')
    return amount ? quote(deps, turn, payee, { amount, currency }) : askAmount(currency);
  const mayBePesos = meantPesosChips(turn, currency).length > 0;
  const card = await turn.prepare(
    {
      kind: 'send',
      recipientId: payee.id,
      currency,
      ...(amount && { amount }),
      ...(mayBePesos && { mayBePesos }),
    },
    {
      origin: reading.isBorrowed ? { source: 'forwarded' } : undefined,
      offer: await offerTransfer(deps, member, payee, { amount, currency }),
    },
  );
  return amount ? { card, phrase: introduce(card, payee) } : { ...askAmount(currency), card };
}

export const sendSkill: Skill<SendMemory> = {
  name: 'send',
  intents: ['send', 'quote'],
  refusal: ({ member }) =>
    member.kycStatus === 'verified' ? null : (voice) => voice.refusal('not_verified'),
  async answer(deps, turn) {
    const payee = await payeeOf(deps, turn);
    if ('phrase' in payee) return { ...payee, memory: null };
    return {
      ...(await answerFor(deps, turn, payee)),
      memory: { named: namedIn(turn), payeeId: payee.id },
    };
  },
};
