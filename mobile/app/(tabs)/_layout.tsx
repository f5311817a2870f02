import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';

const BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'tabs.chat', icon: 'chatbubble-ellipses' },
  { name: 'invest', title: 'tabs.invest', icon: 'trending-up' },
  { name: 'buy', title: 'tabs.buy', icon: 'storefront' },
  { name: 'community', title: 'tabs.community', icon: 'people' },
  { name: 'activity', title: 'tabs.activity', icon: 'receipt' },
  { name: 'profile', title: 'tabs.profile', icon: 'person-circle' },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          backgroundColor: colors.card,
          borderColor: colors.hairline,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ focused }) => (
              <Icon name={`${icon}-outline`} size={24} color={focused ? 'link' : 'muted'} />
            ),
            // "Comunidade" needs the whole sixth of a narrow phone, padding included.
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                tone={focused ? 'link' : 'muted'}
                allowFontScaling={false}
                className="-mx-[5px] self-stretch text-center tracking-tighter"
              >
                {t(title)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
