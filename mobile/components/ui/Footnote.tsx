import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

/** A fact worth knowing, in less room than a `Notice`. */
export const Footnote = ({
  text,
  icon = 'information-circle-outline',
}: FootnoteProps): ReactElement => (
  <View className="flex-row gap-1.5">
    <Icon name={icon} size={16} color="muted" />
    <Text variant="detail" tone="muted" className="flex-1">
      {text}
    </Text>
  </View>
);
