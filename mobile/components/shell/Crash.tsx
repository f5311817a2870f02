import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { removeWebSplash } from '@/lib/splash';

export function Crash({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => removeWebSplash(), []);
  // In a browser the usual cause is a screen's code that did not download, and React remembers that.
  const tryAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('ui.errorTitle')}
        message={t('ui.crashMessage')}
      >
        <Button label={t('ui.retry')} onPress={tryAgain} className="px-6" />
      </EmptyState>
    </View>
  );
}
