import type { Card } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useCardState } from '@/hooks/useCardState';
import { CardBody } from './CardBody';
import { CardDecision } from './CardDecision';
import { CardHeader } from './CardHeader';

/** The buttons come after the terms and scroll with them, so nothing is approved unseen. */
export function SheetCard({ card, onClose }: { card: Card; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const state = useCardState(card);
  const close = (
    <View className="-mr-3">
      <IconButton icon="close" color="muted" label={t('ui.close')} onPress={onClose} />
    </View>
  );
  return (
    <View testID="card-sheet" className="gap-3 px-4">
      <CardHeader card={card} state={state} trailing={close} />
      <CardBody card={card} state={state} />
      {state.isOpen ? (
        <CardDecision card={card} state={state} />
      ) : (
        <Button label={t('ui.done')} onPress={onClose} />
      )}
    </View>
  );
}
