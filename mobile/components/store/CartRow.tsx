import { CART_LIMITS } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { setCartQuantity, type CartEntry } from '@/store/cart.store';

export function CartRow({ product, quantity }: CartEntry): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title } = product;
  return (
    <Row
      title={title}
      detail={format.usd(product.priceUsd)}
      trailing={
        <View className="flex-row items-center">
          <IconButton
            icon={quantity > 1 ? 'remove-circle-outline' : 'trash-outline'}
            color="link"
            label={t('buy.fewer', { title })}
            onPress={() => setCartQuantity(product, quantity - 1)}
          />
          <Text variant="strong" isTabular aria-live="polite" className="min-w-6 text-center">
            {quantity}
          </Text>
          <IconButton
            icon="add-circle-outline"
            color="link"
            label={t('buy.more', { title })}
            isDisabled={quantity >= Math.min(product.stock, CART_LIMITS.quantity)}
            onPress={() => setCartQuantity(product, quantity + 1)}
          />
        </View>
      }
    />
  );
}
