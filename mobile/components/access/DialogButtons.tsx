import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

interface DialogButtonsProps {
  label: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogButtons(props: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { label, isBusy, onConfirm, onCancel } = props;
  return (
    <View className="flex-row gap-2 pt-1">
      <Button className="flex-1" variant="outlined" label={t('ui.cancel')} onPress={onCancel} />
      <Button className="flex-1" label={label} isBusy={isBusy} onPress={onConfirm} />
    </View>
  );
}
