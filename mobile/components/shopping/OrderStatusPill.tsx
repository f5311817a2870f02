import type { OrderStatus } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Tone } from '@/components/ui/tones';

const TONES: Record<OrderStatus, Tone> = {
  draft: 'warning',
  paid: 'accent',
  shipped: 'accent',
  delivered: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="order-status">
      <StatusPill label={t(`orders.status.${status}`)} tone={TONES[status]} />
    </View>
  );
}
