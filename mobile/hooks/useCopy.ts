import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/overlay.store';

export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    if (await setStringAsync(text)) showToast(t('ui.copied'));
    else showToast(t('ui.copyFailed'), 'error');
  };
}
