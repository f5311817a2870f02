import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '@/hooks/useCopy';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface CopyRowProps {
  label: string;
  value: string;
  /** How the value reads on screen, when that differs from what is copied. */
  shown?: string;
  testID?: string;
}

export function CopyRow({ label, value, shown = value, testID }: CopyRowProps): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="detail" tone="muted">
          {label}
        </Text>
        <Text variant="strong" isTabular selectable numberOfLines={3} testID={testID}>
          {shown}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        size={20}
        color="link"
        label={t('ui.copyNamed', { name: label })}
        onPress={() => copy(value)}
      />
    </View>
  );
}
