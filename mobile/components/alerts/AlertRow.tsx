import type { Alert } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SOURCE_ICONS } from '@/components/connections/source-icons';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useEventTime } from '@/hooks/useEventTime';
import { useFormat } from '@/hooks/useFormat';
import { Reasons } from './Reasons';

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const eventTime = useEventTime();
  return (
    <Pressable
      role="button"
      testID="alert"
      onPress={() => router.push(`/inbox/${alert.refId}`)}
      className="flex-row gap-3 px-4 py-3 active:bg-bubble"
    >
      <Avatar
        icon={SOURCE_ICONS[alert.source]}
        tone={alert.read ? 'neutral' : 'accent'}
        size="small"
      />
      <View className="flex-1 gap-1">
        <Text variant={alert.read ? 'body' : 'strong'} numberOfLines={2}>
          {alert.title || t('alerts.untitled')}
        </Text>
        {!!alert.summary && (
          <Text variant="detail" tone="muted" numberOfLines={4}>
            {alert.summary}
          </Text>
        )}
        <Reasons reasons={alert.reasons} />
        <Text variant={alert.event ? 'label' : 'caption'} tone={alert.event ? 'link' : 'muted'}>
          {alert.event ? eventTime(alert.event) : format.dateTime(alert.createdAt)}
        </Text>
      </View>
      {!alert.read && (
        <View
          role="img"
          aria-label={t('alerts.unread')}
          className="mt-2 h-2.5 w-2.5 rounded-full bg-accent"
        />
      )}
    </Pressable>
  );
}
