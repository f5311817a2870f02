import { isPriced, type Card } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';

const NEARLY_OVER_SECONDS = 10;

export function Countdowns({ card: { terms, expiresAt } }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const quoteExpiresAt = terms && isPriced(terms) ? terms.quoteExpiresAt : null;
  const quote = useCountdown(quoteExpiresAt);
  const life = useCountdown(expiresAt);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {quoteExpiresAt !== null && (
        <Text
          variant="detail"
          isTabular
          tone={quote.seconds > NEARLY_OVER_SECONDS ? 'muted' : 'warning'}
        >
          {quote.seconds > 0 ? t('card.quoteLeft', { time: quote.text }) : t('card.quoteExpired')}
        </Text>
      )}
      <Text variant="detail" isTabular tone="muted">
        {t('card.cardLeft', { time: life.text })}
      </Text>
    </View>
  );
}
