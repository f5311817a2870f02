import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

export default function InvestScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.invest')}>
      <Loading />
    </Screen>
  );
}
