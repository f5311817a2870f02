import type { User } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export const STATUS_TONES = { pending: 'warning', verified: 'success', rejected: 'error' } as const;

interface IdentityStatusProps {
  status: User['kycStatus'];
  reason?: string | null;
}

export function IdentityStatus({ status, reason }: IdentityStatusProps): ReactElement {
  const { t } = useTranslation();
  const text = [t(`identity.notice.${status}`), reason].filter(Boolean).join(' ');
  return <Notice tone={STATUS_TONES[status]} text={text} />;
}
