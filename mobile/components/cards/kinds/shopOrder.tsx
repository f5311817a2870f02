import type { ShopOrderTerms } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PurchaseChange } from '@/components/shopping/PurchaseChange';
import { PurchaseEditor } from '@/components/shopping/PurchaseEditor';
import { PurchaseDelivery, PurchaseFigures } from '@/components/shopping/PurchaseFigures';
import { PurchaseItem } from '@/components/shopping/PurchaseItem';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Group';
import type { KindProps, KindView } from './kind-view';

function Rows({ card, terms }: KindProps<ShopOrderTerms>): ReactElement {
  return (
    <View className="gap-3 pb-2">
      {card.status === 'awaitingApproval' && <PurchaseChange terms={terms} />}
      <PurchaseItem terms={terms} />
      <PurchaseDelivery terms={terms} />
      <Divider />
      <View className="gap-0.5">
        <PurchaseFigures terms={terms} />
      </View>
      <Divider />
    </View>
  );
}

function After({ card }: KindProps<ShopOrderTerms>): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="tinted"
      icon="cube-outline"
      label={t('shopping.viewOrder')}
      onPress={() => router.push(`/orders/${card.id}`)}
    />
  );
}

export const shopOrderView: KindView<ShopOrderTerms> = {
  icon: 'bag-handle-outline',
  title: 'card.kinds.order',
  labels: {
    counterparty: 'shopping.seller',
    receives: 'shopping.shopGets',
    completed: 'orders.status.paid',
  },
  Rows,
  Notice: PurchaseEditor,
  After,
};
