import type { ReactElement } from 'react';
import { IdentityForm } from '@/components/identity/IdentityForm';
import { useStartRecovery } from '@/hooks/useIdentity';

export default function RecoverScreen(): ReactElement {
  return <IdentityForm purpose="recovery" action={useStartRecovery()} />;
}
