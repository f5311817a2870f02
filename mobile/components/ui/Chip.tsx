import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given only to a chip that is one of several choices. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A pill inside a target that is 44 points high, so wrapped rows need no vertical gap. */
export function Chip({ label, onPress, icon, isSelected, isDisabled }: ChipProps): ReactElement {
  const tone = isSelected ? 'on-accent' : 'link';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center py-1 active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-2xl px-3.5 py-1.5 ${isSelected ? 'bg-accent' : 'bg-tint'}`}
      >
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
