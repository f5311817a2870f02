import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';

const SIZES = {
  small: { box: 'h-8 w-8 rounded-md', icon: 18, text: 'label' },
  medium: { box: 'h-11 w-11 rounded-lg', icon: 22, text: 'strong' },
  large: { box: 'h-20 w-20 rounded-3xl', icon: 38, text: 'figure' },
} as const;

interface AvatarProps {
  /** Shown as initials when there is no icon. */
  name?: string | null;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

const initialsOf = (name: string): string =>
  (name.match(/[\p{L}\p{N}]+/gu) ?? [])
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export function Avatar({
  name,
  icon,
  tone = 'accent',
  size = 'medium',
}: AvatarProps): ReactElement {
  const { ground, text } = TINTS[tone];
  const sizes = SIZES[size];
  return (
    <View aria-hidden className={`items-center justify-center ${sizes.box} ${ground}`}>
      {icon ? (
        <Icon name={icon} size={sizes.icon} color={text} />
      ) : (
        <Text variant={sizes.text} tone={text} allowFontScaling={false}>
          {initialsOf(name ?? '')}
        </Text>
      )}
    </View>
  );
}
