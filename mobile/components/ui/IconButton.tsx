import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconButtonProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  badge?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  badge = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={size} color={color} />
      {badge > 0 && (
        <View className="absolute right-0.5 top-1 min-w-4 items-center rounded-full bg-accent px-1 py-px">
          <Text variant="caption" tone="on-accent">
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
