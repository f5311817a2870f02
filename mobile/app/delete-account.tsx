import type { DeletionBlocker } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useDeleteAccount, useDeletionCheck } from '@/hooks/useProfile';

/** Where each obstacle is cleared. */
const REMEDIES: Record<DeletionBlocker, { icon: IconName; href: string }> = {
  frozen: { icon: 'snow-outline', href: '/devices' },
  holdings: { icon: 'trending-up-outline', href: '/invest' },
  inFlight: { icon: 'time-outline', href: '/activity' },
  orders: { icon: 'cube-outline', href: '/orders' },
  storeOrders: { icon: 'storefront-outline', href: '/store/orders' },
  balance: { icon: 'paper-plane-outline', href: '/send' },
};

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const check = useDeletionCheck();
  const deletion = useDeleteAccount();
  const isClear = check.data?.blockers.length === 0;
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <ErrorNotice error={deletion.error} />
          <Button
            variant="danger"
            label={t('deletion.action')}
            isDisabled={!isClear}
            isBusy={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }
    >
      <Text>{t('deletion.erases')}</Text>
      <Text tone="muted">{t('deletion.keeps')}</Text>
      <QueryView query={check}>
        {({ blockers, balanceUsd }) =>
          isClear ? (
            <Notice tone="success" text={t('deletion.clear')} />
          ) : (
            <Group title={t('deletion.first')}>
              {blockers.map((blocker) => (
                <Row
                  key={blocker}
                  icon={REMEDIES[blocker].icon}
                  title={t(`deletion.blocker.${blocker}`, { amount: format.usd(balanceUsd) })}
                  onPress={() => router.navigate(REMEDIES[blocker].href)}
                />
              ))}
            </Group>
          )
        }
      </QueryView>
    </Screen>
  );
}
