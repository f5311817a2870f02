import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TopupProgress } from '@/components/topups/TopupProgress';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTopup } from '@/hooks/useTopup';

export default function TopupInstructionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('topup.yours')}>
      <QueryView query={useTopup(id)}>{(topup) => <TopupProgress topup={topup} />}</QueryView>
    </Screen>
  );
}
