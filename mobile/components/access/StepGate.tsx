import type { SessionStep } from '@ama/contract';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionState } from '@/hooks/useSessionState';
import { useIsSignedIn } from '@/store/session.store';
import { SessionPending } from './SessionPending';

/** The screens that each step may show, starting with its first. */
const SCREENS: Record<SessionStep | 'signedOut', string[]> = {
  signedOut: ['welcome', 'sign-in', 'try-demo'],
  confirm: ['confirm', 'recover'],
  residence: ['residence'],
  identity: ['verify', 'residence'],
  approval: ['approval'],
  ready: [''],
};

/** The server says which step a session has reached; this keeps the member on it. */
export function StepGate({
  name,
  children,
}: {
  name: string;
  children: ReactElement;
}): ReactElement {
  const query = useSessionState();
  const step = useIsSignedIn() ? query.data?.step : 'signedOut';
  if (!step) return <SessionPending />;
  return SCREENS[step].includes(name) ? children : <Redirect href={`/${SCREENS[step][0]}`} />;
}
