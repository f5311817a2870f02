import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const LONG_FIGURE_CHARS = 14;

/** The one figure on a card that is set in the largest type. */
export function Headline({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Text
        variant={value.length > LONG_FIGURE_CHARS ? 'title' : 'display'}
        isTabular
        maxFontSizeMultiplier={1.3}
        testID="card-receives"
      >
        {value}
      </Text>
    </View>
  );
}
