import '../global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Shell } from '@/components/shell/Shell';
import { persistOptions, queryClient } from '@/lib/query-client';

export { Crash as ErrorBoundary } from '@/components/shell/Crash';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <StatusBar style="auto" />
      <Shell />
    </PersistQueryClientProvider>
  );
}
