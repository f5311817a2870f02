import '../global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Navigation } from '@/components/shell/Navigation';
import { Overlays } from '@/components/ui/Overlays';
import { persistOptions, queryClient } from '@/lib/query-client';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <StatusBar style="auto" />
      <View className="flex-1 bg-page">
        <View className="w-full max-w-column flex-1 self-center overflow-hidden border-hairline sm:border-x">
          <Navigation />
          <Overlays />
        </View>
      </View>
    </PersistQueryClientProvider>
  );
}
