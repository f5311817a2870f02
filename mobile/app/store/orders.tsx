import type { StoreOrder, StoreOrderStatus } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemFigures } from '@/components/store/ItemFigures';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/useFormat';
import { useStoreOrders } from '@/hooks/useStore';

const TONES: Record<StoreOrderStatus, Tone> = {
  paid: 'accent',
  shipped: 'accent',
  delivered: 'success',
  refunded: 'neutral',
};

function OrderRow(order: StoreOrder): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row
        title={order.seller}
        detail={format.dateTime(order.createdAt)}
        trailing={<StatusPill label={t(`buy.status.${order.status}`)} tone={TONES[order.status]} />}
      />
      <View className="gap-2 px-4 pb-4">
        <ItemFigures {...order} />
        <Figure label={t('buy.total')} value={format.usd(order.totalUsd)} isStrong />
        {!!order.cancelReason && <Notice text={t('buy.cancelled', { why: order.cancelReason })} />}
      </View>
    </>
  );
}

export default function StoreOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('buy.orders')} isScrollable={false}>
      <PagedList
        query={useStoreOrders()}
        renderRow={(order) => <OrderRow {...order} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('buy.noOrders')}
            message={t('buy.noOrdersHint')}
          />
        }
      />
    </Screen>
  );
}
