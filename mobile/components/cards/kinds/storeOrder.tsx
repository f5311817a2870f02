import type { StoreOrderTerms } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemFigures } from '@/components/store/ItemFigures';
import { Button } from '@/components/ui/Button';
import { emptyCart } from '@/store/cart.store';
import type { KindView } from './kind-view';

function OrdersLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="tinted"
      isSmall
      label={t('buy.orders')}
      onPress={() => router.push('/store/orders')}
    />
  );
}

export const storeOrderView: KindView<StoreOrderTerms> = {
  icon: 'storefront-outline',
  title: 'card.kinds.order',
  labels: { counterparty: 'shopping.seller', receives: 'buy.storeGets' },
  Rows: ({ terms }) => <ItemFigures {...terms} />,
  After: OrdersLink,
  onApproved: emptyCart,
};
