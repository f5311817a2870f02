import { formatChange, formatGain, toUnits, type Holding, type Market } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePortfolio } from '@/hooks/useInvest';
import { MarketClosed } from './MarketClosed';
import { TradeForm } from './TradeForm';

function HoldingFigures({ holding }: { holding: Holding }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { units, reservedUnits, valueUsd, gainUsd } = holding;
  return (
    <>
      <Figure label={t('invest.yourUnits')} value={format.decimal(units, 2, 8)} />
      {toUnits(reservedUnits) > 0n && (
        <Figure label={t('invest.reserved')} value={format.decimal(reservedUnits, 2, 8)} />
      )}
      {!!valueUsd && <Figure label={t('invest.value')} value={format.usd(valueUsd)} />}
      {!!gainUsd && <Figure label={t('invest.gain')} value={formatGain(gainUsd, format.reader)} />}
    </>
  );
}

export function StockDetail({ symbol, market }: { symbol: string; market: Market }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const holding = usePortfolio().data?.holdings.find((held) => held.symbol === symbol);
  const quote = market.quotes.find((quoted) => quoted.symbol === symbol);
  if (!quote) return <Notice tone="warning" text={format.code('stock_not_listed')} />;
  return (
    <>
      <Panel>
        <Text variant="figure" isTabular>
          {format.usd(quote.priceUsd)}
        </Text>
        <Figure
          label={t('invest.dayChange')}
          value={formatChange(quote.changeBps, format.reader)}
          tone={quote.changeBps < 0 ? 'error' : 'success'}
        />
        {holding && <HoldingFigures holding={holding} />}
      </Panel>
      <MarketClosed opensAt={market.opensAt} />
      <TradeForm symbol={symbol} isHeld={!!holding} />
      <Text variant="detail" tone="muted">
        {t('invest.risk')}
      </Text>
    </>
  );
}
