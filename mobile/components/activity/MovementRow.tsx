import { movedUsd, type Transaction, type TransactionKind } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const ICONS: Record<TransactionKind, IconName> = {
  send: 'arrow-up-outline',
  qrPay: 'qr-code-outline',
  order: 'bag-handle-outline',
  stockBuy: 'trending-up-outline',
  stockSell: 'trending-down-outline',
  topup: 'add-outline',
  receive: 'arrow-down-outline',
  refund: 'return-down-back-outline',
  interest: 'leaf-outline',
};

export function MovementRow(movement: Transaction): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, status, counterparty, createdAt } = movement;
  const isIncoming = movement.direction === 'in';
  const isUndone = status === 'reversed' || status === 'failed';
  const kindName = t(`activity.kind.${kind}`);
  // A day's interest is often less than a cent.
  const amount = format.usd(movedUsd(movement), kind === 'interest' ? 6 : 2);
  return (
    <Row
      leading={<Avatar icon={ICONS[kind]} tone={isIncoming ? 'success' : 'accent'} size="small" />}
      title={counterparty?.name || kindName}
      detail={[counterparty?.name && kindName, format.date(createdAt)].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/receipt/${id}`)}
      trailing={
        <View className="items-end gap-1">
          <Text
            variant="strong"
            isTabular
            tone={isIncoming ? 'success' : 'ink'}
            className={isUndone ? 'line-through' : ''}
          >
            {isIncoming ? `+${amount}` : amount}
          </Text>
          {status !== 'completed' && (
            <StatusPill
              label={t(`activity.status.${status}`)}
              tone={isUndone ? 'neutral' : 'warning'}
            />
          )}
        </View>
      }
    />
  );
}
