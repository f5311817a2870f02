import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useSaveSharing, useSharing } from '@/hooks/useCommunity';

export function SharingSwitch(): ReactElement {
  const { t } = useTranslation();
  const { data: sharing } = useSharing();
  const save = useSaveSharing();
  return (
    <View className="gap-2">
      <Text tone="muted">{t('community.about')}</Text>
      {sharing && (
        <Segmented
          label={t('community.sharing')}
          options={[
            { value: 'in', label: t('community.include') },
            { value: 'out', label: t('community.exclude') },
          ]}
          value={sharing.isSharing ? 'in' : 'out'}
          onChange={(choice) => save.mutate({ isSharing: choice === 'in' })}
        />
      )}
      <ErrorNotice error={save.error} />
    </View>
  );
}
