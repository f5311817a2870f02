import { addressLines, toMinor, type ShopOrderTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** The shop's bill, in its own currency. */
export function PurchaseFigures({ terms }: { terms: ShopOrderTerms }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const local = (amount: string): string => format.money(amount, terms.receiveCurrency);
  return (
    <>
      <Figure label={t('shopping.items')} value={local(terms.subtotal)} />
      {toMinor(terms.discount) > 0n && (
        <Figure label={t('shopping.discount')} value={local(`-${terms.discount}`)} />
      )}
      <Figure
        label={t('shopping.shipping')}
        value={local(terms.shipping.price)}
        testID="order-shipping"
      />
      <Figure label={t('shopping.tax')} value={local(terms.tax)} />
      {toMinor(terms.charges) > 0n && (
        <Figure label={t('shopping.charges')} value={local(terms.charges)} />
      )}
    </>
  );
}

export function PurchaseDelivery({ terms }: { terms: ShopOrderTerms }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { address, shipping } = terms;
  const dates = [shipping.earliestAt, shipping.latestAt].flatMap((at) =>
    at ? format.date(at) : [],
  );
  const estimate = [...new Set(dates)].join(' – ') || t('shopping.noEstimate');
  return (
    <View className="gap-2">
      <View>
        <Text variant="detail" tone="muted">
          {t('shopping.deliverTo', { name: address.recipient })}
        </Text>
        <Text testID="order-address">{addressLines(address).join('\n')}</Text>
      </View>
      <View>
        <Text variant="detail" tone="muted">
          {t('shopping.estimate', { shipping: shipping.title })}
        </Text>
        <Text>{estimate}</Text>
      </View>
    </View>
  );
}
