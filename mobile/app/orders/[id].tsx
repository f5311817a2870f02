import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderDetails } from '@/components/shopping/OrderDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOrder } from '@/hooks/useOrders';

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('orders.one')}>
      <QueryView query={useOrder(id)}>{(order) => <OrderDetails order={order} />}</QueryView>
    </Screen>
  );
}
