import type { InboxItem } from '@ama/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useEventTime } from '@/hooks/useEventTime';
import { useFormat } from '@/hooks/useFormat';
import { Reasons } from './Reasons';

/** Someone else's words, as plain text: nothing in them loads, and nothing is a link. */
export function InboxItemPanel({ item }: { item: InboxItem }): ReactElement {
  const format = useFormat();
  const eventTime = useEventTime();
  const details = [
    item.senderAccount,
    item.event ? eventTime(item.event) : format.dateTime(item.occurredAt),
  ];
  return (
    <Panel>
      <View className="gap-0.5">
        {!!item.title && <Text variant="headline">{item.title}</Text>}
        {!!item.senderName && <Text variant="strong">{item.senderName}</Text>}
        <Text variant="detail" tone="muted" selectable>
          {details.filter(Boolean).join('\n')}
        </Text>
      </View>
      <Reasons reasons={item.reasons} />
      {!!item.text && (
        <>
          <Divider />
          <Text selectable>{item.text}</Text>
        </>
      )}
      {item.attachments.map((name, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Icon name="attach-outline" size={18} color="muted" />
          <Text variant="detail" tone="muted" className="flex-1">
            {name}
          </Text>
        </View>
      ))}
    </Panel>
  );
}
