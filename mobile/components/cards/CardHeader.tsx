import type { Card, CardStatus } from '@ama/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import type { CardState } from '@/hooks/useCardState';
import { viewOf } from './kinds';
import { labelOf } from './labels';

const TONES: Partial<Record<CardStatus, Tone>> = {
  approved: 'accent',
  executing: 'accent',
  completed: 'success',
  failed: 'error',
};

interface CardHeaderProps {
  card: Card;
  state: CardState;
  trailing: ReactNode;
}

export function CardHeader({
  card,
  state: { status, isOpen },
  trailing,
}: CardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { icon, title } = viewOf(card);
  const label = t(status === 'completed' ? labelOf(card, 'completed') : `card.status.${status}`);
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon name={isOpen ? 'shield-checkmark-outline' : icon} color={isOpen ? 'link' : 'muted'} />
      <Text role="heading" aria-level={2} variant="strong" className="flex-1">
        {t(title)}
      </Text>
      {!isOpen && <StatusPill label={label} tone={TONES[status]} />}
      {trailing}
    </View>
  );
}
