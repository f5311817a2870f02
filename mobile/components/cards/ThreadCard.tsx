import type { Card } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { useCard } from '@/hooks/useCard';
import { useCardState } from '@/hooks/useCardState';
import type { ThreadScroll } from '@/hooks/useThreadScroll';
import { openCard } from '@/store/sheet.store';
import { CardBody } from './CardBody';
import { CardDecision } from './CardDecision';
import { CardHeader } from './CardHeader';

/** A card's title row, less the space under the card. It alone may be scrolled away. */
const SPARE_HEIGHT = 40;

export interface ThreadPlace {
  viewportHeight: number;
  /** Given only in the last row. */
  onPresent?: ThreadScroll['present'];
}

function ActionCard({
  card,
  viewportHeight,
  onPresent,
}: ThreadPlace & { card: Card }): ReactElement {
  const { t } = useTranslation();
  const state = useCardState(card);
  const [height, setHeight] = useState(0);
  const isTall = (cardHeight: number): boolean => cardHeight - SPARE_HEIGHT > viewportHeight;
  const isVoid = state.status === 'withdrawn' || state.status === 'expired';

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeight(layout.height);
    // A blocked card stays at its foot, where the reason and the way out are.
    if (state.status === 'awaitingApproval' && !card.blockedBy)
      onPresent?.(layout.y, isTall(layout.height));
  }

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
      onLayout={onLayout}
      className={`rounded-2xl border bg-card px-4 pb-3 ${state.isOpen ? 'border-accent' : 'border-hairline'}`}
    >
      <CardHeader card={card} state={state} trailing={!isVoid && expand} />
      <View className="gap-2">
        <CardBody card={card} state={state} />
        {state.isOpen && <CardDecision card={card} state={state} isTall={isTall(height)} />}
      </View>
    </View>
  );
}

export function ThreadCard({ cardId, ...place }: ThreadPlace & { cardId: string }): ReactElement {
  return (
    <QueryView query={useCard(cardId)}>{(card) => <ActionCard card={card} {...place} />}</QueryView>
  );
}
