import type { Order, OrderEvent, OrderEventType, OrderStatus } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const STILL_TO_COME: Partial<Record<OrderStatus, OrderEventType[]>> = {
  draft: ['paid', 'shipped', 'delivered'],
  paid: ['shipped', 'delivered'],
  shipped: ['delivered'],
};

const ICONS: Partial<Record<OrderEventType, IconName>> = {
  unconfirmed: 'alert-circle-outline',
  cancelled: 'close-circle-outline',
  refundAsked: 'time-outline',
  refundDeclined: 'close-circle-outline',
  refunded: 'arrow-undo-circle-outline',
};

interface StepProps {
  type: OrderEventType;
  /** Absent for a step that has not happened yet. */
  lines?: string[];
  isLast: boolean;
}

function Step({ type, lines, isLast }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <Icon
          name={lines ? (ICONS[type] ?? 'checkmark-circle-outline') : 'ellipse-outline'}
          size={22}
          color={lines ? 'link' : 'muted'}
        />
        {!isLast && <View className="w-px flex-1 bg-line" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
        <Text variant={lines ? 'strong' : 'body'} tone={lines ? 'ink' : 'muted'}>
          {t(lines ? `orders.events.${type}` : `orders.next.${type}`)}
        </Text>
        {lines?.map((line) => (
          <Text key={line} variant="detail" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = order.terms.receiveCurrency;
  const linesOf = ({ at, refund }: OrderEvent): string[] =>
    refund
      ? [
          format.dateTime(at),
          t('orders.refundDetail', {
            amount: format.money(refund.amount, currency),
            credited: format.usd(refund.creditedUsd),
            rate: `${format.decimal(refund.fxRate, 2, 4)} ${currency}`,
          }),
        ]
      : [format.dateTime(at)];
  const steps = [
    ...order.timeline.map((event) => ({ id: event.key, type: event.type, lines: linesOf(event) })),
    ...(STILL_TO_COME[order.status] ?? []).map((type) => ({ id: type, type })),
  ];
  return (
    <View role="list" testID="order-timeline">
      {steps.map(({ id, ...step }, index) => (
        <Step key={id} {...step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
