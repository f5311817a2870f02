import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A labelled set of chips, of which one is chosen. */
export function Choices({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </View>
  );
}
