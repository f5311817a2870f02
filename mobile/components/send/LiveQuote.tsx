import type { SendQuote } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { figuresOf } from '@/components/cards/figures';
import { Headline } from '@/components/cards/Headline';
import { Figure } from '@/components/ui/Figure';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useFormat } from '@/hooks/useFormat';

export function LiveQuote({ quote }: { quote: SendQuote }): ReactElement {
  const { t } = useTranslation();
  const figures = figuresOf(quote, useFormat());
  const left = useCountdown(quote.expiresAt);
  return (
    <Panel testID="live-quote">
      <View className="gap-1">
        <Headline label={t(`send.receives.${quote.arrival}`)} value={figures.receives} />
        <Figure label={t('card.labels.amount')} value={figures.amount} />
        {quote.receiveCurrency !== 'USD' && (
          <Figure label={t('card.labels.rate')} value={figures.rate} />
        )}
        <Figure label={t('card.labels.fee')} value={figures.fee} />
        <Figure isStrong label={t('card.labels.total')} value={figures.total} />
        <Text variant="detail" tone="muted" isTabular>
          {left.seconds > 0 ? t('send.quoteLeft', { time: left.text }) : t('send.quoteRenewing')}
        </Text>
      </View>
    </Panel>
  );
}
