import type { StoreProduct } from '@ama/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductPhoto } from '@/components/store/ProductPhoto';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useAddToCart, useStoreProduct } from '@/hooks/useStore';
import { useCartQuantity } from '@/store/cart.store';

function CartButton({ product }: { product: StoreProduct }): ReactElement {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  return useCartQuantity(product.id) > 0 ? (
    <Button label={t('buy.viewCart')} onPress={() => router.replace('/store/cart')} />
  ) : (
    <Button
      label={t(product.stock > 0 ? 'buy.add' : 'buy.soldOut')}
      isDisabled={product.stock === 0}
      onPress={() => void addToCart(product)}
    />
  );
}

export default function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useStoreProduct(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('buy.product')} footer={query.data && <CartButton product={query.data} />}>
      <QueryView query={query}>
        {(product) => (
          <>
            <ProductPhoto product={product} isLarge />
            <Panel>
              <Text role="heading" aria-level={2} variant="heading">
                {product.title}
              </Text>
              <Text variant="figure" isTabular>
                {format.usd(product.priceUsd)}
              </Text>
              {!!product.description && <Text tone="muted">{product.description}</Text>}
              <Figure label={t('buy.store')} value={product.storeName} />
              <Figure label={t('buy.shipping')} value={format.usd(product.shippingUsd)} />
              <Figure label={t('buy.inStock')} value={String(product.stock)} />
            </Panel>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
