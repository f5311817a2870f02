import type { Order } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useCancelOrder } from '@/hooks/useOrders';
import { useIsOffline } from '@/store/connection.store';
import { askToConfirm } from '@/store/overlay.store';
import { RefundDialog } from './RefundDialog';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cancel = useCancelOrder();
  const [isAsking, setIsAsking] = useState(false);

  async function confirmCancel(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('orders.cancelTitle'),
      message: t(order.status === 'draft' ? 'orders.cancelUnpaidHelp' : 'orders.cancelHelp'),
      confirmLabel: t('orders.confirmCancel'),
      isDestructive: true,
    });
    if (isSure) cancel.mutate(order.id);
  }

  return (
    <>
      <ErrorNotice error={cancel.error} />
      {order.canCancel && (
        <Button
          variant="danger"
          label={t('orders.cancel')}
          isBusy={cancel.isPending}
          isDisabled={isOffline}
          onPress={confirmCancel}
        />
      )}
      {order.canAskRefund && (
        <Button
          variant="outlined"
          label={t('orders.askRefund')}
          isDisabled={isOffline}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && <RefundDialog order={order} onClose={() => setIsAsking(false)} />}
    </>
  );
}
