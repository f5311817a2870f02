import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

/** What the assistant did, a row each: a spinner while it runs, then a tick. */
export function Steps({
  steps,
  isRunning = false,
}: {
  steps: string[];
  isRunning?: boolean;
}): ReactElement[] {
  return steps.map((step, index) => (
    <View key={index} className="flex-row items-center gap-2 pl-1">
      {isRunning && index === steps.length - 1 ? (
        <Spinner />
      ) : (
        <Icon name="checkmark-circle" size={16} color="success" />
      )}
      <Text variant="detail" tone="muted" className="flex-1">
        {step}
      </Text>
    </View>
  ));
}
