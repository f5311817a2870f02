import { refundRequestSchema, type Order } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { useAskForRefund } from '@/hooks/useOrders';

export function RefundDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const ask = useAskForRefund(order.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(refundRequestSchema),
    defaultValues: { reason: '' },
  });
  const send = handleSubmit((request) => ask.mutate(request, { onSuccess: onClose }));
  return (
    <Dialog
      title={t('orders.askRefund')}
      message={t('orders.refundHelp', { seller: order.seller })}
      onClose={onClose}
    >
      <Field
        control={control}
        name="reason"
        label={t('orders.reason')}
        autoFocus
        onSubmitEditing={() => send()}
      />
      <ErrorNotice error={ask.error} />
      <Button label={t('orders.sendRequest')} isBusy={ask.isPending} onPress={send} />
      <Button variant="bare" label={t('ui.cancel')} onPress={onClose} />
    </Dialog>
  );
}
