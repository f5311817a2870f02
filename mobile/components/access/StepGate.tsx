import type { SessionStep } from '@ama/contract';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryPending } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSessionState } from '@/hooks/useSessionState';
import { useIsSignedIn } from '@/store/session.store';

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
  if (!step) {
    return (
      <Screen>
        <QueryPending query={query} />
      </Screen>
    );
  }
  return SCREENS[step].includes(name) ? children : <Redirect href={`/${SCREENS[step][0]}`} />;
}
