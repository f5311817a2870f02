import { lineCents, fromMinor, type StoreOrder } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figure';
import { useFormat } from '@/hooks/useFormat';

type Contents = Pick<StoreOrder, 'items' | 'shippingUsd' | 'address'>;

/** What an order holds and where it goes, the same on its card and afterwards. */
export function ItemFigures({ items, shippingUsd, address }: Contents): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Figure label={t('buy.deliverTo')} value={address} />
      {items.map((item) => (
        <Figure
          key={item.productId}
          label={`${item.quantity} × ${item.title}`}
          value={format.usd(fromMinor(lineCents(item)))}
        />
      ))}
      <Figure label={t('buy.shipping')} value={format.usd(shippingUsd)} />
    </>
  );
}
