import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: string;
  detail?: string | null;
  /** A small tinted tile before the title, unless `leading` replaces it. */
  icon?: IconName;
  leading?: ReactNode;
  value?: string | null;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  testID?: string;
}

const BOX = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function Row({
  title,
  detail,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
  testID,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading ??
        (icon && <Avatar icon={icon} size="small" tone={isDestructive ? 'error' : 'accent'} />)}
      {/* Under large text, a figure that leaves the title no room drops below it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={`max-w-full grow ${value && !detail ? '' : 'basis-[124px]'}`}>
          <Text variant="strong" tone={isDestructive ? 'error' : 'ink'} numberOfLines={4}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" tone="muted" numberOfLines={5}>
              {detail}
            </Text>
          )}
        </View>
        {!!value && (
          <Text tone="muted" isTabular className="max-w-full">
            {value}
          </Text>
        )}
        {!!trailing && <View className="ml-auto">{trailing}</View>}
      </View>
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      testID={testID}
      className={`${BOX} active:bg-bubble`}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} className={BOX}>
      {content}
    </View>
  );
}
