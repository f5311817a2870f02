import type { Card } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { useCard } from '@/hooks/useCard';
import { useCardState } from '@/hooks/useCardState';
import { openCard } from '@/store/sheet.store';
import { CardBody } from './CardBody';
import { CardDecision } from './CardDecision';
import { CardHeader } from './CardHeader';

function ActionCard({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const state = useCardState(card);
  const isVoid = state.status === 'withdrawn' || state.status === 'expired';
  const expand = (
    <View className="-ml-2 -mr-3">
      <IconButton
        icon="expand-outline"
        size={18}
        color="muted"
        label={t('card.open')}
        onPress={() => openCard(card.id)}
      />
    </View>
  );
  return (
    <View
      testID="action-card"
      className={`rounded-2xl border bg-card px-4 pb-4 pt-1 ${state.isOpen ? 'border-accent' : 'border-hairline'}`}
    >
      <CardHeader card={card} state={state} trailing={!isVoid && expand} />
      <View className="gap-3">
        <CardBody card={card} state={state} />
        {state.isOpen && <CardDecision card={card} state={state} />}
      </View>
    </View>
  );
}

export function ThreadCard({ cardId }: { cardId: string }): ReactElement {
  return <QueryView query={useCard(cardId)}>{(card) => <ActionCard card={card} />}</QueryView>;
}
