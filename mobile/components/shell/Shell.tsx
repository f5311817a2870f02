import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PasscodePrompt } from '@/components/access/PasscodePrompt';
import { Confirmation } from '@/components/ui/Confirmation';
import { Toast } from '@/components/ui/Toast';
import { useBoot } from '@/hooks/useBoot';
import { Navigation } from './Navigation';

/** The screens and whatever floats over them, in a centred column on a wide window. */
export function Shell(): ReactElement {
  return (
    <View className="flex-1 bg-page">
      {useBoot() && (
        <View className="w-full max-w-column flex-1 self-center overflow-hidden border-hairline sm:border-x">
          <Navigation />
          <Toast />
          <Confirmation />
          <PasscodePrompt />
        </View>
      )}
    </View>
  );
}
