import type { Chip as ChipData } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { sendMessage } from '@/lib/chat';
import { useIsOffline } from '@/store/connection.store';

export function ChipRow({
  chips,
  isCentred,
}: {
  chips: ChipData[];
  isCentred?: boolean;
}): ReactElement | null {
  const isOffline = useIsOffline();
  if (chips.length === 0) return null;
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${isCentred ? 'w-full justify-center' : ''}`}>
      {chips.map((chip, index) =>
        'href' in chip ? (
          <Chip
            key={index}
            label={chip.label}
            icon="arrow-forward"
            onPress={() => router.navigate(chip.href)}
          />
        ) : (
          <Chip
            key={index}
            label={chip.label}
            isDisabled={isOffline}
            onPress={() => sendMessage(chip.text)}
          />
        ),
      )}
    </View>
  );
}
