import type { Order } from '@ama/contract';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyRow } from '@/components/ui/CopyRow';
import { Figure } from '@/components/ui/Figure';
import { Divider, Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { OrderActions } from './OrderActions';
import { OrderStatusPill } from './OrderStatusPill';
import { OrderTimeline } from './OrderTimeline';
import { PurchaseDelivery, PurchaseFigures } from './PurchaseFigures';
import { PurchaseItem } from './PurchaseItem';

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { terms, tracking } = order;
  const trackingUrl = tracking?.url;
  return (
    <>
      <Panel>
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone="muted" className="flex-1">
            {[order.seller, order.label].filter(Boolean).join(' · ')}
          </Text>
          <OrderStatusPill status={order.status} />
        </View>
        <PurchaseItem terms={terms} />
        <Divider />
        <OrderTimeline order={order} />
        {order.timeline.at(-1)?.type === 'unconfirmed' && (
          <Notice tone="warning" text={t('orders.unconfirmedHelp')} />
        )}
      </Panel>
      <Group>
        {tracking && (
          <CopyRow
            label={[t('orders.tracking'), tracking.carrier].filter(Boolean).join(' · ')}
            value={tracking.number}
          />
        )}
        {!!trackingUrl && (
          <Row
            icon="navigate-outline"
            title={t('orders.track')}
            onPress={() => openBrowserAsync(trackingUrl)}
          />
        )}
        <Row
          icon="receipt-outline"
          title={t('orders.receipt')}
          onPress={() => router.push(`/receipt/${order.id}`)}
        />
      </Group>
      <Panel>
        <PurchaseDelivery terms={terms} />
        <Divider />
        <PurchaseFigures terms={terms} />
        <Figure
          isStrong
          label={t('orders.shopTotal')}
          value={format.money(terms.receiveAmount, terms.receiveCurrency)}
        />
        <Figure label={t('orders.inDollars')} value={format.usd(terms.amountUsd)} />
        <Figure label={t('orders.fee')} value={format.usd(terms.feeUsd)} />
        <Figure isStrong label={t('orders.total')} value={format.usd(terms.totalUsd)} />
      </Panel>
      <OrderActions order={order} />
    </>
  );
}
