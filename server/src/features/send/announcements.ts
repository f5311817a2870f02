import { isPriced, type Card } from '@ama/contract';
import type { Deps } from '../../cards';
import type { Db } from '../../platform/db';
import type { EventMap } from '../../platform/events';
import type { Phrase } from '../../platform/phrase';

const RECEIPT: Phrase = { en: 'View receipt', es: 'Ver comprobante', pt: 'Ver comprovante' };
const ACTIVITY: Phrase = { en: 'View activity', es: 'Ver actividad', pt: 'Ver atividade' };

const isTransfer = ({ kind }: Card): boolean => kind === 'send' || kind === 'qrPay';

function tellPayer(deps: Deps, db: Db, card: Card, phrase: Phrase): Promise<void> {
  const link = { label: RECEIPT, href: `/receipt/${card.id}` };
  return deps.events.emit(db, 'announce', { userId: card.userId, phrase, link });
}

/** A member hears of money that reached them, and of a payment of theirs that failed. */
export async function announceEnding(
  deps: Deps,
  db: Db,
  { card, paid }: EventMap['card.ended'],
): Promise<void> {
  const { terms, failureCode, counterparty } = card;
  if (!isTransfer(card) || !terms || !isPriced(terms)) return;
  if (failureCode) {
    return tellPayer(deps, db, card, ({ money, refusal }) => ({
      en: `Your ${money(terms.amountUsd)} to ${counterparty.name} did not go through. ${refusal(failureCode)}`,
      es: `Tu pago de ${money(terms.amountUsd)} a ${counterparty.name} no se realizó. ${refusal(failureCode)}`,
      pt: `Seu pagamento de ${money(terms.amountUsd)} para ${counterparty.name} não foi feito. ${refusal(failureCode)}`,
    }));
  }
  if (!paid) return;
  const { payeeId, payerName: name } = paid;
  await deps.events.emit(db, 'announce', {
    userId: payeeId,
    phrase: ({ money }) => ({
      en: `${name} sent you ${money(terms.amountUsd)}. It is in your balance.`,
      es: `${name} te envió ${money(terms.amountUsd)}. Ya está en tu saldo.`,
      pt: `${name} enviou ${money(terms.amountUsd)} para você. Já está no seu saldo.`,
    }),
    link: { label: ACTIVITY, href: '/activity' },
  });
}

export async function announceReturn(
  deps: Deps,
  db: Db,
  { card, amount, currency, creditedUsd }: EventMap['payout.returned'],
): Promise<void> {
  if (!isTransfer(card)) return;
  const { name } = card.counterparty;
  await tellPayer(deps, db, card, ({ money }) => ({
    en: `${money(amount, currency)} of your payment to ${name} came back. I added ${money(creditedUsd)} to your balance, at today’s rate and up to what you paid.`,
    es: `Se devolvieron ${money(amount, currency)} de tu pago a ${name}. Sumé ${money(creditedUsd)} a tu saldo, al tipo de cambio de hoy y hasta lo que pagaste.`,
    pt: `${money(amount, currency)} do seu pagamento para ${name} voltaram. Somei ${money(creditedUsd)} ao seu saldo, pelo câmbio de hoje e até o valor que você pagou.`,
  }));
}
