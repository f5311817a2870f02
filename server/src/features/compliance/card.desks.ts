import { isPriced, Refusal, type Evidence } from '@ama/contract';
import { failUnsentCard, findCard, releaseCard, retryCard, type Deps } from '../../cards';
import type { CaseRow } from './compliance.tables';
import type { Desk } from './desk';

async function evidence({ db }: Deps, { refId }: CaseRow): Promise<Evidence> {
  const card = await findCard(db, refId);
  if (!card?.terms || !isPriced(card.terms)) throw new Refusal('not_found');
  const { counterparty, amountUsd, receiveAmount, receiveCurrency } = card.terms;
  const facts = {
    payee: counterparty.name,
    account: [counterparty.account, counterparty.institution].filter(Boolean).join('\n'),
    amount: `${amountUsd} USD`,
    received: `${receiveAmount} ${receiveCurrency}`,
    reference: card.railRef ?? card.id,
  };
  return { facts, photos: [] };
}

export const transferDesk: Desk = {
  evidence,
  async decide(deps, tx, { refId: cardId, userId }, { outcome }) {
    if (outcome === 'release') await releaseCard(deps, tx, cardId);
    else
      await failUnsentCard(deps, tx, { cardId, userId: userId ?? '', code: 'refused_in_review' });
  },
};

/** An operator cannot end a card that a provider may have paid, and can only ask again. */
export const stuckPaymentDesk: Desk = {
  evidence,
  decide: (deps, tx, { refId }) => retryCard(deps, tx, refId),
};
