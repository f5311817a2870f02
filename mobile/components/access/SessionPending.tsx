import type { ReactElement } from 'react';
import { Loading, QueryPending } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSessionState } from '@/hooks/useSessionState';

/** Stands in for a screen until the session's step is known. A mere wait leaves the splash up. */
export function SessionPending(): ReactElement {
  const query = useSessionState();
  if (!query.error && !query.isPaused) return <Loading />;
  return (
    <Screen>
      <QueryPending query={query} />
    </Screen>
  );
}
