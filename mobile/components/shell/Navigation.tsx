import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useBoot } from '@/hooks/useBoot';
import { useColors } from '@/hooks/useColors';

export function Navigation(): ReactElement | null {
  const colors = useColors();
  if (!useBoot()) return null;
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
  );
}
