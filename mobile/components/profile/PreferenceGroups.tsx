import { LANGUAGES, type Translated } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SharingSwitch } from '@/components/community/SharingSwitch';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useFormat } from '@/hooks/useFormat';
import { useChangeLanguage } from '@/hooks/useProfile';

/** Each in itself, so that it can be found from any of the others. */
const NAMES: Translated = { en: 'English', es: 'Español', pt: 'Português' };
const OPTIONS = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));

export function PreferenceGroups(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat().reader;
  const change = useChangeLanguage();
  return (
    <>
      <Group title={t('profile.language')}>
        <View className="gap-2 p-4">
          <Segmented
            label={t('profile.language')}
            options={OPTIONS}
            value={language}
            onChange={change.mutate}
          />
          <ErrorNotice error={change.error} />
        </View>
      </Group>
      <Group title={t('profile.community')}>
        <View className="p-4">
          <SharingSwitch />
        </View>
      </Group>
    </>
  );
}
