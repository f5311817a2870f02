import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsSandbox } from '@/hooks/useHealth';

const PROMISES = [
  ['ask', 'chatbubble-outline'],
  ['see', 'receipt-outline'],
  ['approve', 'scan-outline'],
] as const;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isSandbox = useIsSandbox();
  return (
    <Screen
      footer={
        <>
          {isSandbox && (
            <Button label={t('welcome.demo')} onPress={() => router.push('/try-demo')} />
          )}
          <Button
            variant={isSandbox ? 'outlined' : 'filled'}
            label={t('welcome.start')}
            onPress={() => router.push('/sign-in')}
          />
        </>
      }
    >
      <View className="grow justify-center gap-4">
        <View className="items-center gap-2">
          <Avatar icon="wallet-outline" size="large" />
          <Text role="heading" aria-level={1} variant="figure" className="text-center">
            Ai Money Assistant
          </Text>
          <Text tone="muted" className="text-center">
            {t('welcome.tagline')}
          </Text>
        </View>
        <Group>
          {PROMISES.map(([promise, icon]) => (
            <Row
              key={promise}
              icon={icon}
              title={t(`welcome.${promise}`)}
              detail={t(`welcome.${promise}Detail`)}
            />
          ))}
        </Group>
        <Text variant="caption" tone="muted" className="text-center">
          {t('welcome.notBank')}
        </Text>
      </View>
    </Screen>
  );
}
