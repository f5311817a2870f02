import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IdentityScreen } from '@/components/identity/IdentityScreen';

export default function VerifyScreen(): ReactElement {
  return <IdentityScreen onBack={() => router.replace('/residence')} />;
}
