import { formatChange, searchStocks, type Market } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Input } from '@/components/ui/Input';
import { QueryView } from '@/components/ui/QueryView';
import { useFormat } from '@/hooks/useFormat';
import { useMarket } from '@/hooks/useInvest';
import { MarketClosed } from './MarketClosed';
import { StockRow } from './StockRow';

function Matches({ market, search }: { market: Market; search: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const quotes = searchStocks(search).flatMap((stock) =>
    market.quotes.filter(({ symbol }) => symbol === stock.symbol),
  );
  if (quotes.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('invest.noMatch')}
        message={t('invest.tryOther')}
      />
    );
  }
  return (
    <Group title={t('invest.list')} footnote={t('invest.risk')}>
      {quotes.map(({ symbol, priceUsd, changeBps }) => (
        <StockRow
          key={symbol}
          testID={`stock-${symbol}`}
          symbol={symbol}
          detail={symbol}
          value={format.usd(priceUsd)}
          change={formatChange(changeBps, format.reader)}
        />
      ))}
    </Group>
  );
}

export function StockList(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <QueryView query={useMarket()}>
      {(market) => (
        <>
          <MarketClosed opensAt={market.opensAt} />
          <Input
            label={t('invest.search')}
            placeholder={t('invest.searchExample')}
            value={search}
            onChangeText={(text) => setSearch(text)}
            autoCorrect={false}
            inputMode="search"
          />
          <Matches market={market} search={search} />
        </>
      )}
    </QueryView>
  );
}
