import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHROME_FONT_SCALE } from '@/constants/theme';
import { useIsSandbox } from '@/hooks/useHealth';
import { useConnectionStore, useIsOffline } from '@/store/connection.store';
import { Icon } from './Icon';
import { Text } from './Text';

export function SandboxLabel(): ReactElement | null {
  const { t } = useTranslation();
  return useIsSandbox() ? (
    <Text
      variant="caption"
      tone="warning"
      maxFontSizeMultiplier={CHROME_FONT_SCALE}
      className="bg-warning-tint py-0.5 text-center"
    >
      {t('ui.sandbox')}
    </Text>
  ) : null;
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  return useIsOffline() ? (
    <View
      role="alert"
      testID="offline-banner"
      className="flex-row items-center justify-center gap-2 bg-ink px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="card" />
      <Text variant="label" tone="card" className="shrink">
        {t(hasNetwork ? 'ui.reconnecting' : 'ui.offline')}
      </Text>
    </View>
  ) : null;
}
