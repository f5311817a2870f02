import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';

export function StatusPill({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const { ground, text } = TINTS[tone];
  return (
    <View className={`rounded-full px-2.5 py-1 ${ground}`}>
      <Text variant="caption" tone={text}>
        {label}
      </Text>
    </View>
  );
}
