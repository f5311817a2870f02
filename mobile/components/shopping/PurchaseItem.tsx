import type { ShopOrderTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { ProductPicture } from './ProductPicture';

export function PurchaseItem({ terms }: { terms: ShopOrderTerms }): ReactElement {
  const format = useFormat();
  const { picture, title, quantity, unitPrice } = terms.item;
  return (
    <View className="flex-row items-center gap-3">
      <ProductPicture path={picture} size={64} />
      <View className="flex-1">
        <Text variant="strong" testID="order-item">
          {title}
        </Text>
        <Text tone="muted" isTabular testID="order-quantity">
          {quantity} × {format.money(unitPrice, terms.receiveCurrency)}
        </Text>
      </View>
    </View>
  );
}
