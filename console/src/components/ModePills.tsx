import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { t } from '../lib/i18n';
import { fetchMode } from '../services/session.service';
import { Pill } from './ui/Pill';

export function ModePills(): ReactNode {
  const mode = useQuery({ queryKey: ['mode'], queryFn: fetchMode });
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return (
    <div role="status" className="flex flex-wrap justify-end gap-2">
      {!isOnline && <Pill tone="bad">{t('common.offline')}</Pill>}
      {mode.data?.isSandbox && <Pill tone="waiting">{t('common.sandbox')}</Pill>}
    </div>
  );
}
