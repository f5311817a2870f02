import { offers } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Holdings } from '@/components/invest/Holdings';
import { InterestPanel } from '@/components/invest/InterestPanel';
import { StockList } from '@/components/invest/StockList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

export default function InvestScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen isTab title={t('tabs.invest')}>
      <QueryView query={useMe()}>
        {({ country }) =>
          offers(country, 'stocks') ? (
            <>
              <Holdings />
              <InterestPanel />
              <StockList />
            </>
          ) : (
            <>
              <EmptyState
                icon="lock-closed-outline"
                tone="neutral"
                title={t('invest.unavailable')}
                message={format.code('stocks_unavailable')}
              />
              <Holdings />
              <InterestPanel />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
