import { stockName } from '@ama/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StockDetail } from '@/components/invest/StockDetail';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMarket } from '@/hooks/useInvest';

export default function StockScreen(): ReactElement {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  return (
    <Screen title={stockName(symbol)}>
      <QueryView query={useMarket()}>
        {(market) => <StockDetail symbol={symbol} market={market} />}
      </QueryView>
    </Screen>
  );
}
