import type { DeviceChange } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useCancelChange } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';

export function PendingChange({ change }: { change: DeviceChange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useCancelChange();
  const { id, kind, deviceName: name, effectiveAt } = change;
  const text = effectiveAt
    ? t(`devices.pending.${kind}`, { name, time: format.dateTime(effectiveAt) })
    : t('devices.pending.inReview', { name });
  return (
    <>
      <Notice tone="warning" icon="time-outline" text={text}>
        <Button
          isSmall
          variant="outlined"
          label={t('devices.cancelChange')}
          isBusy={cancel.isPending}
          onPress={() => cancel.mutate(id)}
        />
      </Notice>
      <ErrorNotice error={cancel.error} />
    </>
  );
}
