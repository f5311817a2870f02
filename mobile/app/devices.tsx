import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDeviceDialog } from '@/components/devices/AddDeviceDialog';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { FreezeRow } from '@/components/devices/FreezeRow';
import { FrozenNotice } from '@/components/devices/FrozenNotice';
import { MissingKeyNotice } from '@/components/devices/MissingKeyNotice';
import { PendingChange } from '@/components/devices/PendingChange';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useDevices, useFreeze, useRevokeDevice } from '@/hooks/useDevices';
import { useMe } from '@/hooks/useMe';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const isFrozen = useMe().data?.isFrozen;
  const list = useDevices();
  const revoke = useRevokeDevice();
  const freeze = useFreeze();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title={t('devices.title')}>
      {isFrozen && <FrozenNotice />}
      <MissingKeyNotice />
      <QueryView query={list}>
        {({ devices, changes }) => (
          <>
            {changes.map((change) => (
              <PendingChange key={change.id} change={change} />
            ))}
            <Group footnote={t('devices.about')}>
              {devices.map((device) => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  onRemove={devices.length > 1 ? () => revoke.mutate(device) : undefined}
                />
              ))}
            </Group>
            <ErrorNotice error={revoke.error ?? freeze.error} />
            <Group>
              <Row icon="add-outline" title={t('devices.add')} onPress={() => setIsAdding(true)} />
              {!isFrozen && <FreezeRow onPress={freeze.mutate} />}
            </Group>
          </>
        )}
      </QueryView>
      {isAdding && <AddDeviceDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
