import {
  canStepOrder,
  STORE_ORDER_STATUSES,
  type StoreOrderStatus,
  type StoreSale,
} from '@ama/contract';
import { useState, type ReactNode } from 'react';
import { Decision } from '../components/Decision';
import { Button } from '../components/ui/Button';
import { Facts } from '../components/ui/Facts';
import { Paged } from '../components/ui/Paged';
import { Panel } from '../components/ui/Panel';
import { Segments } from '../components/ui/Segments';
import { useChange } from '../hooks/useChange';
import { dollars, moment } from '../lib/format';
import { t } from '../lib/i18n';
import { fetchSales, stepOrder } from '../services/store.service';

const FORWARD_STEPS = ['ship', 'deliver'] as const;

function SalePanel(sale: StoreSale): ReactNode {
  const advance = useChange((step: (typeof FORWARD_STEPS)[number]) => stepOrder(sale.id, { step }));
  const steps = FORWARD_STEPS.filter((step) => canStepOrder(sale.status, step));
  return (
    <Panel
      title={sale.items.map(({ quantity, title }) => `${quantity} × ${title}`).join(', ')}
      detail={moment(sale.createdAt)}
    >
      <Facts
        rows={[
          [t('orders.buyer'), sale.buyer],
          [t('orders.address'), sale.address],
          [t('orders.total'), dollars(sale.totalUsd)],
        ]}
      />
      {sale.cancelReason && <p>{sale.cancelReason}</p>}
      {steps.map((step) => (
        <Button
          key={step}
          className="mr-3"
          disabled={advance.isPending}
          onClick={() => advance.mutate(step)}
        >
          {t(`orders.${step}`)}
        </Button>
      ))}
      {canStepOrder(sale.status, 'cancel') && (
        <Decision
          reasonLabel={t('orders.cancelReason')}
          choices={[
            {
              label: t('orders.cancel'),
              isAdverse: true,
              decide: (reason) => stepOrder(sale.id, { step: 'cancel', reason }),
            },
          ]}
        />
      )}
    </Panel>
  );
}

export function Orders(): ReactNode {
  const [status, setStatus] = useState<StoreOrderStatus>('paid');
  return (
    <>
      <Segments
        values={STORE_ORDER_STATUSES}
        chosen={status}
        labelOf={(value) => t(`orders.${value}`)}
        onChoose={setStatus}
      />
      <Paged
        queryKey={['orders', status]}
        fetchPage={(before) => fetchSales(status, before)}
        empty={t('orders.empty')}
      >
        {(sales) => sales.map((sale) => <SalePanel key={sale.id} {...sale} />)}
      </Paged>
    </>
  );
}
