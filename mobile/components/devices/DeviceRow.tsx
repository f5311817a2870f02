import type { Device } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';

interface DeviceRowProps {
  device: Device;
  /** Absent for the only device, which cannot be removed. */
  onRemove?: () => void;
}

export function DeviceRow({ device, onRemove }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, platform, methods, isCurrent, createdAt } = device;
  const ways = methods.map((method) => t(`devices.method.${method}`)).sort();
  const since = isCurrent
    ? t('devices.current')
    : t('devices.added', { date: format.date(createdAt) });
  return (
    <Row
      testID="device"
      icon={platform === 'web' ? 'desktop-outline' : 'phone-portrait-outline'}
      title={name}
      detail={`${since}\n${ways.join(' · ') || t('devices.noKey')}`}
      trailing={
        onRemove && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('devices.removeNamed', { name })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
