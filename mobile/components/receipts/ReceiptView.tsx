import type { Receipt, Transaction } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { CopyRow } from '@/components/ui/CopyRow';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/useFormat';
import { openCard } from '@/store/sheet.store';
import { ReceiptFigures } from './ReceiptFigures';
import { ReceiptLink } from './ReceiptLink';

const LOOKS: Record<Transaction['status'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  completed: { icon: 'checkmark-outline', tone: 'success' },
  failed: { icon: 'close-outline', tone: 'error' },
  reversed: { icon: 'arrow-undo-outline', tone: 'error' },
};

export function ReceiptView({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { transaction, card, returns, link } = receipt;
  const { kind, status, railRef, completedAt, createdAt } = transaction;
  return (
    <>
      <View className="items-center gap-1">
        <Avatar {...LOOKS[status]} />
        <Text variant="figure" isTabular>
          {format.usd(transaction.amountUsd, 6)}
        </Text>
        <Text variant="strong" className="text-center" testID="receipt-status">
          {t(`activity.kind.${kind}`)} · {t(`receipt.statuses.${status}`)}
        </Text>
        <Text variant="detail" tone="muted">
          {format.dateTime(completedAt ?? createdAt)}
        </Text>
      </View>
      {!!card?.failureCode && <Notice tone="warning" text={format.code(card.failureCode)} />}
      {returns.map((back, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="arrow-undo-outline"
          text={t('receipt.returned', {
            amount: format.money(back.amount, back.currency),
            date: format.date(back.createdAt),
            credited: format.usd(back.creditedUsd),
          })}
        />
      ))}
      <ReceiptFigures receipt={receipt} />
      {!!link && <ReceiptLink link={link} />}
      <Group>
        {!!railRef && (
          <CopyRow label={t('receipt.railRef')} value={railRef} testID="receipt-rail-ref" />
        )}
        <CopyRow label={t('receipt.number')} value={transaction.id} />
      </Group>
      {card && (
        <Button variant="bare" label={t('receipt.openCard')} onPress={() => openCard(card.id)} />
      )}
    </>
  );
}
