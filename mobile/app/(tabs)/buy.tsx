import { isInStoreArea } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Catalogue } from '@/components/store/Catalogue';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { useCartQuantity } from '@/store/cart.store';

export default function BuyScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const quantity = useCartQuantity();
  const isServed = !!me.data && isInStoreArea(me.data);
  // Orders stay within reach of a member who has since left the city.
  const actions = me.data?.country === 'BO' && (
    <>
      <IconButton
        icon="receipt-outline"
        label={t('buy.orders')}
        onPress={() => router.push('/store/orders')}
      />
      {isServed && (
        <IconButton
          icon="cart-outline"
          label={t('buy.cart')}
          badge={quantity}
          onPress={() => router.push('/store/cart')}
        />
      )}
    </>
  );
  return (
    <Screen isTab title={t('tabs.buy')} actions={actions} isScrollable={!isServed}>
      <QueryView query={me}>
        {({ country }) =>
          isServed ? (
            <Catalogue />
          ) : (
            <EmptyState
              icon="location-outline"
              title={t('buy.unavailable')}
              message={t('buy.unavailableHint')}
            >
              {country === 'BO' && (
                <Button
                  variant="tinted"
                  label={t('buy.changeCity')}
                  onPress={() => router.navigate('/profile')}
                />
              )}
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
