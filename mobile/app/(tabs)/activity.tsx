import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityFilters } from '@/components/activity/ActivityFilters';
import { MovementRow } from '@/components/activity/MovementRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useActivity, useActivityExport, type ActivityChoice } from '@/hooks/useActivity';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/store/connection.store';
import { showToast } from '@/store/overlay.store';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const [choice, setChoice] = useState<ActivityChoice>({});
  const csv = useActivityExport();

  const empty = Object.values(choice).some(Boolean) ? (
    <EmptyState icon="funnel-outline" tone="neutral" title={t('activity.noMatch')}>
      <Button variant="tinted" label={t('activity.clear')} onPress={() => setChoice({})} />
    </EmptyState>
  ) : (
    <EmptyState icon="time-outline" title={t('activity.empty')} message={t('activity.emptyHint')}>
      <Button variant="tinted" label={t('activity.topUp')} onPress={() => router.push('/topup')} />
    </EmptyState>
  );
  return (
    <Screen
      isTab
      title={t('tabs.activity')}
      isScrollable={false}
      actions={
        <IconButton
          icon="download-outline"
          label={t('activity.export')}
          isDisabled={isOffline || csv.isPending}
          onPress={() =>
            csv.mutate(choice, { onError: (error) => showToast(format.error(error), 'error') })
          }
        />
      }
    >
      <PagedList
        query={useActivity(choice)}
        header={<ActivityFilters choice={choice} onChange={setChoice} />}
        renderRow={(movement) => <MovementRow {...movement} />}
        empty={empty}
      />
    </Screen>
  );
}
