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

/** One line of a card or receipt. A value that does not fit drops below its label, whole. */
export function Figure({ label, value, isStrong, tone, testID }: FigureProps): ReactElement {
  const variant = isStrong ? 'strong' : 'body';
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant={variant} tone={isStrong ? 'ink' : 'muted'} className="max-w-full">
        {label}
      </Text>
      <Text
        variant={variant}
        tone={tone}
        isTabular
        testID={testID}
        className="max-w-full grow text-right"
      >
        {value}
      </Text>
    </View>
  );
}
