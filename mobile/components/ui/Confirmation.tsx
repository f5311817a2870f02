import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayStore } from '@/store/overlay.store';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Draws `askToConfirm`. `Alert.alert` would do nothing in a browser. */
export function Confirmation(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOverlayStore((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, isDestructive, answer } = question;
  return (
    <Dialog title={title} message={message} onClose={() => answer(false)}>
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
      <Button variant="outlined" label={t('ui.cancel')} onPress={() => answer(false)} />
    </Dialog>
  );
}
