import type { Card } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { useCard } from '@/hooks/useCard';
import { useCardState } from '@/hooks/useCardState';
import { openCard } from '@/store/sheet.store';
import { CardBody } from './CardBody';
import { CardDecision } from './CardDecision';
import { CardHeader } from './CardHeader';

/** The chat's header, quick actions, composer and tabs. */
const CHROME_HEIGHT = 240;

function ActionCard({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const state = useCardState(card);
  const [height, setHeight] = useState(0);
  const isTall = height > useWindowDimensions().height - CHROME_HEIGHT;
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
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className={`rounded-2xl border bg-card px-4 pb-4 pt-1 ${state.isOpen ? 'border-accent' : 'border-hairline'}`}
    >
      <CardHeader card={card} state={state} trailing={!isVoid && expand} />
      <View className="gap-3">
        <CardBody card={card} state={state} />
        {state.isOpen && <CardDecision card={card} state={state} isTall={isTall} />}
      </View>
    </View>
  );
}

export function ThreadCard({ cardId }: { cardId: string }): ReactElement {
  return <QueryView query={useCard(cardId)}>{(card) => <ActionCard card={card} />}</QueryView>;
}
