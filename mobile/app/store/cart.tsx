import { priceStoreOrder, storeOrderRequestSchema } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CartRow } from '@/components/store/CartRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Figure } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { useCreateCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useCartStore } from '@/store/cart.store';
import { useIsOffline } from '@/store/connection.store';

const resolver = zodResolver(storeOrderRequestSchema.pick({ address: true }));

export default function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const createCard = useCreateCard();
  const { entries, address } = useCartStore();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { address } });

  const seller = entries[0]?.product;
  if (!seller) {
    return (
      <Screen title={t('buy.cart')}>
        <EmptyState icon="cart-outline" title={t('buy.cartEmpty')}>
          <Button
            variant="tinted"
            label={t('buy.browse')}
            onPress={() => router.dismissTo('/buy')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const items = entries.map(({ product, quantity }) => ({
    productId: product.id,
    quantity,
    unitPriceUsd: product.priceUsd,
  }));
  const figures = priceStoreOrder(items, seller.shippingUsd);
  const checkOut = handleSubmit((form) => {
    useCartStore.setState(form);
    createCard.mutate({ kind: 'order', channel: 'store', items, ...form });
  });
  return (
    <Screen
      title={t('buy.cart')}
      footer={
        <>
          <ErrorNotice error={createCard.error} />
          <Button
            label={t('buy.checkOut')}
            isBusy={createCard.isPending}
            isDisabled={isOffline}
            onPress={checkOut}
          />
        </>
      }
    >
      <Group title={seller.storeName}>
        {entries.map((entry) => (
          <CartRow key={entry.product.id} {...entry} />
        ))}
      </Group>
      <Field
        control={control}
        name="address"
        label={t('buy.address')}
        hint={t('buy.addressHint')}
        autoComplete="street-address"
        maxLength={200}
      />
      <Panel>
        <Figure label={t('buy.items')} value={format.usd(figures.priceUsd)} />
        <Figure label={t('buy.shipping')} value={format.usd(figures.shippingUsd)} />
        <Figure label={t('buy.total')} value={format.usd(figures.totalUsd)} isStrong />
      </Panel>
    </Screen>
  );
}
