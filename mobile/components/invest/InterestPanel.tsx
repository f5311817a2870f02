import { formatPercent } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figure';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useWallet } from '@/hooks/useWallet';

export function InterestPanel(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const wallet = useWallet().data;
  if (!wallet) return null;
  return (
    <Panel>
      <Figure label={t('invest.interest.balance')} value={format.usd(wallet.balanceUsd)} isStrong />
      <Figure
        label={t('invest.interest.rate')}
        value={formatPercent(wallet.apyBps, format.reader)}
      />
      <Figure label={t('invest.interest.today')} value={format.usd(wallet.accruedTodayUsd, 6)} />
      <Text variant="detail" tone="muted">
        {t('invest.interest.statement')}
      </Text>
    </Panel>
  );
}
