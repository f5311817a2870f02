import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.profile')}>
      <Loading />
    </Screen>
  );
}
