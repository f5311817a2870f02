import type { Offer } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { OfferPrice } from './OfferPrice';
import { ProductPicture } from './ProductPicture';

interface OfferRowProps {
  offer: Offer;
  /** What "the second one" refers to. */
  position: number;
  onPress: () => void;
}

export function OfferRow({ offer, position, onPress }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const { deliveryDays, link } = offer;
  const delivery = deliveryDays
    ? t('shopping.arrivesIn', deliveryDays)
    : t('shopping.arrivesUnknown');
  return (
    <Pressable
      role="button"
      testID="offer"
      onPress={onPress}
      className="flex-row items-center gap-3 px-3 py-2.5 active:bg-bubble"
    >
      <View>
        <ProductPicture path={offer.variants[0].picture} size={68} />
        <View className="absolute -left-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-accent">
          <Text variant="caption" tone="on-accent">
            {position}
          </Text>
        </View>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {offer.title}
        </Text>
        <OfferPrice offer={offer} />
        <Text variant="detail" tone="muted">
          {offer.seller} · {link ? t('shopping.onOwnSite') : delivery}
        </Text>
      </View>
      {link !== null && <Icon name="open-outline" size={18} color="muted" />}
    </Pressable>
  );
}
