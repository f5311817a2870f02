import { formatGain, stockName } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { usePortfolio } from '@/hooks/useInvest';
import { openCard } from '@/store/sheet.store';
import { StockRow } from './StockRow';

export function Holdings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error } = usePortfolio();
  if (!data) return <ErrorNotice error={error} />;
  const { pending, holdings } = data;
  return (
    <>
      {pending.length > 0 && (
        <Group title={t('invest.orders')}>
          {pending.map(({ cardId, side, symbol, amountUsd, isQueued }) => (
            <Row
              key={cardId}
              icon="time-outline"
              title={t(`invest.order.${side}`, { name: stockName(symbol) })}
              detail={t(isQueued ? 'invest.pendingUntilOpen' : 'invest.inProgress')}
              value={format.usd(amountUsd)}
              onPress={() => openCard(cardId)}
            />
          ))}
        </Group>
      )}
      {holdings.length > 0 && (
        <Group title={t('invest.holdings')}>
          {holdings.map(({ symbol, units, valueUsd, gainUsd }) => (
            <StockRow
              key={symbol}
              testID={`holding-${symbol}`}
              symbol={symbol}
              detail={`${format.decimal(units, 2, 8)} ${symbol}`}
              value={valueUsd ? format.usd(valueUsd) : t('invest.noPrice')}
              change={gainUsd ? formatGain(gainUsd, format.reader) : undefined}
            />
          ))}
        </Group>
      )}
    </>
  );
}
