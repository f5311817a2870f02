import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from './Text';

interface FigureProps {
  label: string;
  value: string;
  isStrong?: boolean;
  tone?: TextTone;
  testID?: string;
}

/** One line of a card or receipt. A long value wraps and is never cut. */
export function Figure({ label, value, isStrong, tone, testID }: FigureProps): ReactElement {
  const variant = isStrong ? 'strong' : 'body';
  return (
    <View className="flex-row justify-between gap-4">
      <Text variant={variant} tone={isStrong ? 'ink' : 'muted'} className="max-w-[55%]">
        {label}
      </Text>
      <Text
        variant={variant}
        tone={tone}
        isTabular
        testID={testID}
        className="min-w-0 flex-1 text-right"
      >
        {value}
      </Text>
    </View>
  );
}
