import type { TopupTerms } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '@/components/cards/Headline';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Footnote } from '@/components/ui/Footnote';
import { useFormat } from '@/hooks/useFormat';
import type { KindProps, KindView } from './kind-view';

const showTopup = (id: string): void => router.navigate(`/topups/${id}`);

function Credit({ card, terms }: KindProps<TopupTerms>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // What is paid may differ from the quote, so an ended card does not claim to know the credit.
  const label = t(card.endedAt ? 'topup.card.quoted' : 'topup.card.receives');
  return <Headline label={label} value={format.usd(terms.amountUsd)} />;
}

function Cost({ terms }: KindProps<TopupTerms>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cost = format.money(terms.payAmount, terms.receiveCurrency);
  return <Figure label={t('topup.card.youPay')} value={cost} isStrong testID="card-pay" />;
}

function NextStep({ card }: KindProps<TopupTerms>): ReactElement {
  const { t } = useTranslation();
  const openId = card.blockedParams?.topupId;
  if (!openId) return <Footnote text={t('topup.card.next')} />;
  return (
    <Button variant="tinted" label={t('topup.card.seeOpen')} onPress={() => showTopup(openId)} />
  );
}

function InstructionsLink({ card }: KindProps<TopupTerms>): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      isSmall
      variant={card.endedAt ? 'tinted' : 'filled'}
      label={t(card.endedAt ? 'topup.card.details' : 'topup.card.howToPay')}
      onPress={() => showTopup(card.id)}
    />
  );
}

export const topupView: KindView<TopupTerms> = {
  icon: 'add-circle-outline',
  title: 'card.kinds.topup',
  labels: { counterparty: 'topup.card.via', completed: 'topup.card.completed' },
  Headline: Credit,
  Rows: Cost,
  Notice: NextStep,
  After: InstructionsLink,
  onApproved: ({ id }) => showTopup(id),
};
