import { offers } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderRow } from '@/components/shopping/OrderRow';
import { ShoppingUnavailable } from '@/components/shopping/ShoppingUnavailable';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { useOrders } from '@/hooks/useOrders';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const country = useMe().data?.country;
  const canShop = country !== undefined && offers(country, 'shopping');
  return (
    <Screen
      title={t('orders.title')}
      isScrollable={false}
      actions={
        canShop && (
          <IconButton
            icon="location-outline"
            label={t('addresses.title')}
            onPress={() => router.push('/addresses')}
          />
        )
      }
    >
      <PagedList
        query={useOrders()}
        renderRow={(order) => <OrderRow order={order} />}
        empty={
          canShop ? (
            <EmptyState
              icon="bag-handle-outline"
              title={t('orders.emptyTitle')}
              message={t('orders.emptyMessage')}
            >
              <Button
                variant="tinted"
                label={t('orders.goToChat')}
                onPress={() => router.dismissTo('/')}
              />
            </EmptyState>
          ) : (
            <ShoppingUnavailable />
          )
        }
      />
    </Screen>
  );
}
