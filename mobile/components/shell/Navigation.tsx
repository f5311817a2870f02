import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useSheetStore } from '@/store/sheet.store';
import { Guard, useAdmission } from './Guard';
import { MemberLayer } from './MemberLayer';

const PUBLIC_ROUTES = ['(auth)', '+not-found'];

export function Navigation(): ReactElement {
  const colors = useColors();
  const isCovered = useSheetStore(({ cardId }) => cardId !== null);
  return (
    <>
      <View aria-hidden={isCovered} className="flex-1">
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
          screenLayout={({ route, children }) =>
            PUBLIC_ROUTES.includes(route.name) ? children : <Guard>{children}</Guard>
          }
        />
      </View>
      {useAdmission() === 'admitted' && <MemberLayer />}
    </>
  );
}
