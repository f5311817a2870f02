import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StepGate } from '@/components/access/StepGate';
import { useColors } from '@/hooks/useColors';
import { useSessionState } from '@/hooks/useSessionState';

export default function AuthLayout(): ReactElement {
  const colors = useColors();
  const queryClient = useQueryClient();
  const isReady = useSessionState().data?.step === 'ready';

  // While the session was restricted the member could not be read, and nothing else retries that.
  useEffect(() => {
    if (isReady) void queryClient.refetchQueries({ queryKey: ['me'], exact: true });
  }, [isReady, queryClient]);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      screenLayout={({ route, children }) => <StepGate name={route.name}>{children}</StepGate>}
    />
  );
}
