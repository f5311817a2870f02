import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { t } from '../lib/i18n';

export const Brand = (): ReactNode => (
  <div className="flex items-center gap-3">
    <ShieldCheck aria-hidden className="size-9 rounded-lg bg-accent p-2 text-white" />
    <p className="font-bold leading-tight">
      Ai Money Assistant
      <span className="block text-xs font-medium text-muted">{t('common.console')}</span>
    </p>
  </div>
);
