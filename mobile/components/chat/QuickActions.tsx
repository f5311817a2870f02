import { offers } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CHROME_FONT_SCALE } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { sendMessage } from '@/lib/chat';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const country = useMe().data?.country;
  // Where no online shop takes the country's rail, shopping means the app's own store.
  const shop = (): unknown =>
    country && offers(country, 'shopping')
      ? sendMessage(t('chat.shopRequest'))
      : router.navigate('/buy');

  const actions: { label: string; icon: IconName; onPress: () => void }[] = [
    { label: t('chat.actions.scan'), icon: 'qr-code-outline', onPress: () => router.push('/scan') },
    {
      label: t('chat.actions.send'),
      icon: 'paper-plane-outline',
      onPress: () => router.push('/send'),
    },
    {
      label: t('chat.actions.topUp'),
      icon: 'add-circle-outline',
      onPress: () => router.push('/topup'),
    },
    {
      label: t('chat.actions.invest'),
      icon: 'trending-up-outline',
      onPress: () => router.navigate('/invest'),
    },
    { label: t('chat.actions.shop'), icon: 'bag-handle-outline', onPress: shop },
  ];
  return (
    <View className="flex-row justify-between border-b border-hairline bg-card px-2">
      {actions.map(({ label, icon, onPress }) => (
        <Pressable
          key={icon}
          role="button"
          onPress={onPress}
          className="min-h-[52px] shrink grow items-center justify-center gap-0.5 px-1 active:opacity-60"
        >
          <Icon name={icon} color="link" />
          <Text
            variant="caption"
            tone="link"
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
            className="text-center"
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
