import { isPriced, type Card, type Terms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CardState } from '@/hooks/useCardState';
import { useFormat } from '@/hooks/useFormat';
import { useSigner } from '@/hooks/useSigner';
import { approveCard } from '@/lib/approval';
import { declineCard } from '@/lib/declines';
import { closeCard } from '@/store/sheet.store';
import { AttemptNotice } from './AttemptNotice';
import { CardBlock } from './CardBlock';
import { Countdowns } from './Countdowns';
import { viewOf } from './kinds';
import { labelOf } from './labels';

interface CardDecisionProps {
  card: Card;
  state: CardState;
  /** The top of the card may be scrolled away, so say again whom it pays. */
  isTall?: boolean;
}

/** The foot of an open card: what stands in its way, both countdowns, and two equal buttons. */
export function CardDecision({ card, state, isTall }: CardDecisionProps): ReactElement {
  const { t } = useTranslation();
  const { sign } = useSigner();
  const format = useFormat();
  const { onApproved } = viewOf(card);
  const { isBusy, canApprove, attempt } = state;
  const summaryOf = (terms: Terms): string =>
    [
      `${t(labelOf(card, 'counterparty'))} ${terms.counterparty.name}`,
      ...(isPriced(terms) ? [format.usd(terms.totalUsd)] : []),
    ].join(' · ');

  async function approve(): Promise<void> {
    if (await approveCard(card, (terms) => sign(terms, summaryOf(terms)))) onApproved?.(card);
  }

  function decline(): void {
    closeCard();
    void declineCard(card.id);
  }

  return (
    <View className="gap-2">
      {card.blockedBy && card.blockedBy !== 'amount_required' && (
        <CardBlock card={card} code={card.blockedBy} isBusy={isBusy} />
      )}
      <AttemptNotice card={card} attempt={attempt} />
      {isTall && card.terms && <Text variant="strong">{summaryOf(card.terms)}</Text>}
      <Countdowns card={card} />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            className="grow"
            variant="outlined"
            label={t(labelOf(card, 'decline'))}
            isDisabled={isBusy}
            onPress={decline}
          />
        </View>
        <View className="flex-1">
          <Button
            className="grow"
            testID="card-approve"
            icon="scan-outline"
            label={t(labelOf(card, 'approve'))}
            isBusy={isBusy && canApprove}
            isDisabled={!canApprove}
            onPress={approve}
          />
        </View>
      </View>
    </View>
  );
}
