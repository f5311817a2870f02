import { CONNECTION_KINDS } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionPanel } from '@/components/connections/ConnectionPanel';
import { SandboxLink } from '@/components/topups/SandboxLink';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConnections, useConsentAnswer } from '@/hooks/useConnections';

export default function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const connections = useConnections();
  const consent = useConsentAnswer();
  return (
    <Screen title={t('connections.title')}>
      <Text tone="muted">{t('connections.promise')}</Text>
      {consent.isPending && <Notice tone="accent" text={t('connections.finishing')} />}
      <ErrorNotice error={consent.error} />
      <QueryView query={connections}>
        {(list) =>
          CONNECTION_KINDS.map((kind) => <ConnectionPanel key={kind} kind={kind} list={list} />)
        }
      </QueryView>
      <SandboxLink label={t('connections.openSandbox')} panel="inboxes" />
    </Screen>
  );
}
