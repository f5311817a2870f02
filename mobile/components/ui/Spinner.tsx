import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function Spinner({ color = 'link' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator color={useColors()[color]} aria-label={t('ui.loading')} />;
}
