import type { Order } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { OrderStatusPill } from './OrderStatusPill';
import { ProductPicture } from './ProductPicture';

export function OrderRow({ order }: { order: Order }): ReactElement {
  const format = useFormat();
  return (
    <Row
      title={order.productTitle}
      detail={`${order.seller}\n${format.usd(order.terms.totalUsd)} · ${format.date(order.createdAt)}`}
      leading={<ProductPicture path={order.terms.item.picture} size={48} />}
      trailing={<OrderStatusPill status={order.status} />}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
