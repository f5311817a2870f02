import type { SessionState } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** How this device's request to be let in is going. */
export function JoinStatus({
  request: { status, code, effectiveAt, reason },
}: {
  request: NonNullable<SessionState['request']>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (status === 'awaitingCode') {
    return (
      <Panel className="items-center">
        <Text variant="display" isTabular selectable testID="device-code">
          {code?.replace(/^\d{4}/, '$& ')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('confirm.typeCode')}
        </Text>
      </Panel>
    );
  }
  const isOpen = status === 'waiting' || status === 'inReview';
  const time = effectiveAt && format.dateTime(effectiveAt);
  return (
    <Notice
      tone={isOpen ? 'accent' : 'error'}
      icon={isOpen ? 'time-outline' : undefined}
      text={t(`confirm.status.${status}`, { time, reason })}
    />
  );
}
