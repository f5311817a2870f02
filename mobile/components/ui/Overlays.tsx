import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from '@/store/overlay.store';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';

/** Draws `showToast` and `askToConfirm`. `Alert.alert` would do nothing in a browser. */
export function Overlays(): ReactElement {
  const { t } = useTranslation();
  const { toast, question } = useOverlayStore();
  const { top } = useSafeAreaInsets();
  return (
    <>
      {toast && (
        <View
          className="absolute inset-x-4 items-center"
          style={{ top: top + 24, pointerEvents: 'none' }}
        >
          <View role="alert" className="flex-row items-center gap-2 rounded-xl bg-ink px-4 py-3">
            <Icon
              name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
              color="card"
            />
            <Text tone="card" className="shrink">
              {toast.text}
            </Text>
          </View>
        </View>
      )}
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          onClose={() => question.answer(false)}
        >
          <Button
            variant={question.isDestructive ? 'danger' : 'filled'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
          <Button
            variant="outlined"
            label={t('ui.cancel')}
            onPress={() => question.answer(false)}
          />
        </Dialog>
      )}
    </>
  );
}
