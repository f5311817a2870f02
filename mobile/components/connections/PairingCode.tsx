import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SandboxLink } from '@/components/topups/SandboxLink';
import { CopyRow } from '@/components/ui/CopyRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useIsSandbox } from '@/hooks/useHealth';

interface PairingCodeProps {
  code: string;
  expiresAt: string;
  assistantAccount: string;
}

export function PairingCode({ code, expiresAt, assistantAccount }: PairingCodeProps): ReactElement {
  const { t } = useTranslation();
  const left = useCountdown(expiresAt);
  const isSandbox = useIsSandbox();
  if (left.seconds === 0) return <Notice tone="warning" text={t('connections.codeExpired')} />;
  return (
    <>
      <Text>{t(isSandbox ? 'connections.howToPairInSandbox' : 'connections.howToPair')}</Text>
      <View className="rounded-lg bg-bubble">
        <CopyRow label={t('connections.code')} value={code} testID="pairing-code" />
        <CopyRow label={t('connections.assistantAccount')} value={assistantAccount} />
      </View>
      <SandboxLink label={t('connections.openSandbox')} panel="inboxes" />
      <Text variant="detail" tone="muted" isTabular>
        {t('connections.codeLasts', { time: left.text })}
      </Text>
    </>
  );
}
