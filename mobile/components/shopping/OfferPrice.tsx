import type { Offer, OfferVariant } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** The price of the chosen variant, or else of the cheapest. */
export function OfferPrice({
  offer,
  variant,
}: {
  offer: Offer;
  variant?: OfferVariant;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, priceUsd } = variant ?? offer.variants[0];
  const local = format.money(price, offer.currency);
  const isLowest = !variant && offer.variants.some((other) => other.price !== price);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="strong" isTabular>
        {isLowest ? t('shopping.from', { price: local }) : local}
      </Text>
      <Text variant="detail" tone="muted" isTabular>
        ≈ {format.usd(priceUsd)}
      </Text>
    </View>
  );
}
