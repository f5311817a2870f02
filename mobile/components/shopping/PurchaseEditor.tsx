import type { ShopOrderTerms } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/Notice';
import { useEditCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/store/connection.store';
import { Choices } from './Choices';
import { QuantityStepper } from './QuantityStepper';

/** Each change is priced by the shop and makes a new version of the terms. */
export function PurchaseEditor({ terms }: { terms: ShopOrderTerms }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const edit = useEditCard(terms.cardId);
  const isDisabled = useIsOffline() || edit.isPending;
  return (
    <View className="gap-1">
      <QuantityStepper
        value={terms.item.quantity}
        isDisabled={isDisabled}
        onChange={(quantity) => edit.mutate({ quantity })}
      />
      <Choices label={t('shopping.shipping')}>
        {terms.shippingOptions.map(({ id, title, price }) => (
          <Chip
            key={id}
            label={`${title} · ${format.money(price, terms.receiveCurrency)}`}
            isSelected={id === terms.shipping.id}
            isDisabled={isDisabled}
            onPress={() => edit.mutate({ shippingId: id })}
          />
        ))}
      </Choices>
      <Button
        variant="bare"
        isSmall
        icon="location-outline"
        label={t('shopping.changeAddress')}
        isDisabled={isDisabled}
        onPress={() => router.push({ pathname: '/addresses', params: { cardId: terms.cardId } })}
      />
      <ErrorNotice error={edit.error} />
    </View>
  );
}
