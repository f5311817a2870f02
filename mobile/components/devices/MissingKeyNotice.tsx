import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useAddKey, useDevices } from '@/hooks/useDevices';
import { useKeyRoles } from '@/hooks/useSigner';

/** Offers the key that this device skipped, or lost when its faces or fingers were changed. */
export function MissingKeyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const roles = useKeyRoles().data;
  const list = useDevices().data;
  const add = useAddKey();
  const missing = roles?.supported.find((role) => !roles.held.includes(role));
  const currentId = list?.devices.find(({ isCurrent }) => isCurrent)?.id;
  const isOnItsWay = list?.changes.some(
    ({ kind, deviceId }) => kind === 'addKey' && deviceId === currentId,
  );
  if (!missing || !list || isOnItsWay || roles?.held.length === 0) return null;
  return (
    <>
      <Notice tone="accent" icon="scan-outline" text={t(`devices.missing.${missing}`)}>
        <Button
          isSmall
          variant="outlined"
          label={t('devices.setUp')}
          isBusy={add.isPending}
          onPress={() => add.mutate(missing)}
        />
      </Notice>
      <ErrorNotice error={add.error} />
    </>
  );
}
