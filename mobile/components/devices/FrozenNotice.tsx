import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useUnfreeze } from '@/hooks/useDevices';

export function FrozenNotice(): ReactElement {
  const { t } = useTranslation();
  const unfreeze = useUnfreeze();
  return (
    <>
      <Notice tone="warning" icon="snow-outline" text={t('freeze.notice')}>
        <Button
          isSmall
          variant="outlined"
          label={t('freeze.unfreeze')}
          isBusy={unfreeze.isPending}
          onPress={unfreeze.mutate}
        />
      </Notice>
      <ErrorNotice error={unfreeze.error} />
    </>
  );
}
