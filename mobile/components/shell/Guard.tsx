import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionPending } from '@/components/access/SessionPending';
import { useSessionState } from '@/hooks/useSessionState';
import { useIsSignedIn } from '@/store/session.store';

/** A cached answer counts, so a dropped network never signs anyone out. */
export function useAdmission(): 'admitted' | 'refused' | 'unknown' {
  const step = useSessionState().data?.step;
  if (!useIsSignedIn()) return 'refused';
  if (step === undefined) return 'unknown';
  return step === 'ready' ? 'admitted' : 'refused';
}

/** Wraps every screen outside sign-in, so that a new route is guarded without being listed. */
export function Guard({ children }: { children: ReactElement }): ReactElement {
  const admission = useAdmission();
  if (admission === 'admitted') return children;
  if (admission === 'refused') return <Redirect href="/welcome" />;
  return <SessionPending />;
}
