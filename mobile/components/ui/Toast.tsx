import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from '@/store/overlay.store';
import { Icon } from './Icon';
import { Text } from './Text';

/** Draws `showToast`, at the top, where neither the keyboard nor a sheet covers it. */
export function Toast(): ReactElement | null {
  const toast = useOverlayStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ top: top + 24, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-xl bg-ink px-4 py-3"
      >
        <Icon name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color="card" />
        <Text tone="card" className="shrink">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
