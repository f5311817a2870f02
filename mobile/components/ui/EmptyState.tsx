import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-6">
      <Avatar icon={icon} tone={tone} size="large" />
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
