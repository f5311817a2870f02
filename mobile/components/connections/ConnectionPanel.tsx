import type { Connection, ConnectionKind, ConnectionList } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useDisconnect, useLink } from '@/hooks/useConnections';
import { useIsOffline } from '@/store/connection.store';
import { askToConfirm } from '@/store/overlay.store';
import { PairingCode } from './PairingCode';
import { SOURCE_ICONS } from './source-icons';

const TONES = {
  none: 'neutral',
  pairing: 'accent',
  active: 'success',
  troubled: 'warning',
  revoked: 'neutral',
} satisfies Record<string, Tone>;

function standingOf(connection?: Connection): keyof typeof TONES {
  if (!connection) return 'none';
  return connection.status === 'active' && connection.problem ? 'troubled' : connection.status;
}

function Actions({
  kind,
  connection,
}: {
  kind: ConnectionKind;
  connection?: Connection;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const link = useLink(kind);
  const disconnect = useDisconnect(kind);
  const isActive = connection?.status === 'active';
  const linkLabel = connection?.pairingCode
    ? t('connections.newCode')
    : t(`connections.${kind}.link`);

  async function confirmDisconnect(): Promise<void> {
    const isSure = await askToConfirm({
      title: t(`connections.${kind}.confirm`),
      message: t('connections.disconnectEffects'),
      confirmLabel: t('connections.disconnect'),
      isDestructive: true,
    });
    if (isSure) disconnect.mutate();
  }

  return (
    <>
      <ErrorNotice error={link.error ?? disconnect.error} />
      {(!isActive || connection.problem === 'accessRevoked') && (
        <Button
          variant="tinted"
          label={linkLabel}
          isBusy={link.isPending}
          isDisabled={isOffline}
          onPress={link.mutate}
        />
      )}
      {isActive && (
        <Button
          variant="danger"
          label={t('connections.disconnect')}
          isBusy={disconnect.isPending}
          isDisabled={isOffline}
          onPress={() => void confirmDisconnect()}
        />
      )}
      {connection?.status === 'pairing' && (
        <Button
          variant="bare"
          label={t('ui.cancel')}
          isBusy={disconnect.isPending}
          isDisabled={isOffline}
          onPress={disconnect.mutate}
        />
      )}
    </>
  );
}

export function ConnectionPanel({
  kind,
  list,
}: {
  kind: ConnectionKind;
  list: ConnectionList;
}): ReactElement {
  const { t } = useTranslation();
  const connection = list.items.find((each) => each.kind === kind);
  const { account, pairingCode, pairingExpiresAt, problem } = connection ?? {};
  const standing = standingOf(connection);
  return (
    <Panel testID={`connection-${kind}`}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar icon={SOURCE_ICONS[kind]} size="small" />
        <Text role="heading" aria-level={2} variant="strong" className="grow">
          {t(`connections.${kind}.name`)}
        </Text>
        <StatusPill label={t(`connections.status.${standing}`)} tone={TONES[standing]} />
      </View>
      {!!account && <Text selectable>{account}</Text>}
      <Text variant="detail" tone="muted">
        {t(`connections.${kind}.about`)}
      </Text>
      {!!problem && <Notice tone="warning" text={t(`connections.problems.${problem}`)} />}
      {!!pairingCode && !!pairingExpiresAt && !!list.assistantAccount && (
        <PairingCode
          code={pairingCode}
          expiresAt={pairingExpiresAt}
          assistantAccount={list.assistantAccount}
        />
      )}
      {list.offered.includes(kind) || !!account ? (
        <Actions kind={kind} connection={connection} />
      ) : (
        <Notice text={t('connections.notOffered')} />
      )}
    </Panel>
  );
}
