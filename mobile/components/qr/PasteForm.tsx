import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { showToast } from '@/store/overlay.store';

interface PasteFormProps {
  error?: string;
  isBusy: boolean;
  isDisabled: boolean;
  onCode: (text: string) => void;
  onEdit: () => void;
}

export function PasteForm({
  error,
  isBusy,
  isDisabled,
  onCode,
  onEdit,
}: PasteFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function change(text: string): void {
    setCode(text);
    onEdit();
  }

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    if (copied) change(copied);
    else showToast(t('scan.nothingCopied'), 'error');
  }

  return (
    <>
      <Input
        label={t('scan.code')}
        hint={t('scan.codeHint')}
        error={error}
        value={code}
        onChangeText={change}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="clipboard-outline"
            color="link"
            label={t('scan.fromClipboard')}
            onPress={paste}
          />
        }
      />
      <Button
        label={t('send.review')}
        onPress={() => onCode(code)}
        isBusy={isBusy}
        isDisabled={isDisabled || code.trim() === ''}
      />
    </>
  );
}
