import { fromMinor, toMinor, type ShopOrderTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';

/** What the shop changed since the member last saw this order. */
export function PurchaseChange({ terms }: { terms: ShopOrderTerms }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { before, item, receiveAmount } = terms;
  if (!before) return null;
  const local = (amount: string): string => format.money(amount, terms.receiveCurrency);
  const rise = toMinor(receiveAmount) - toMinor(before.total);
  const lines = [
    before.quantity !== item.quantity &&
      t('shopping.change.stock', { left: item.quantity, asked: before.quantity }),
    before.unitPrice !== item.unitPrice &&
      t('shopping.change.price', { before: local(before.unitPrice), now: local(item.unitPrice) }),
    rise !== 0n &&
      t('shopping.change.total', {
        before: local(before.total),
        now: local(receiveAmount),
        difference: (rise > 0n ? '+' : '') + local(fromMinor(rise)),
      }),
  ];
  return <Notice tone="warning" text={lines.filter(Boolean).join(' ')} />;
}
