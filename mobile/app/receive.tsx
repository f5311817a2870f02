import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiveCode } from '@/components/qr/ReceiveCode';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

export default function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={t('receive.title')}>
      <QueryView query={useMe()}>
        {(me) =>
          me.kycStatus === 'verified' ? (
            <ReceiveCode me={me} />
          ) : (
            <EmptyState icon="lock-closed-outline" title={format.code('not_verified')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
