import type { AlertReason } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/ui/StatusPill';

export function Reasons({ reasons }: { reasons: AlertReason[] }): ReactElement | null {
  const { t } = useTranslation();
  if (reasons.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {reasons.map((reason) => (
        <StatusPill
          key={reason}
          label={t(`alerts.reasons.${reason}`)}
          tone={reason === 'knownContact' ? 'neutral' : 'warning'}
        />
      ))}
    </View>
  );
}
