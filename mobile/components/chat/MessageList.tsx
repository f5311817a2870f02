import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { loadOlderMessages } from '@/lib/thread';
import type { Thread } from '@/lib/thread-data';
import { threadRows, type ThreadRow } from '@/lib/thread-rows';
import { useTurnsStore } from '@/store/turns.store';
import { EmptyChat } from './EmptyChat';
import { MessageRow } from './MessageRow';
import { TurnRow } from './TurnRow';

function Row({ row }: { row: ThreadRow }): ReactElement {
  const format = useFormat();
  return (
    <View className="px-4 py-1">
      {row.type === 'day' && (
        <Text variant="caption" tone="muted" className="py-1 text-center">
          {format.date(row.instant)}
        </Text>
      )}
      {row.type === 'message' && (
        <MessageRow message={row.message} hasCard={row.hasCard} isLatest={row.isLatest} />
      )}
      {row.type === 'turn' && <TurnRow turn={row.turn} />}
    </View>
  );
}

const isScreensAway = ({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y > 2.5 * layoutMeasurement.height;

/** Not animated: rows measured on the way would stop a smooth scroll short. */
const jumpToEnd = (list: LegendListRef | null): void => void list?.scrollToEnd({ animated: false });

export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const list = useRef<LegendListRef>(null);
  const [isAway, setIsAway] = useState(false);
  const turns = useTurnsStore((state) => state.turns);
  const rows = useMemo(() => threadRows(thread.messages, turns), [thread.messages, turns]);
  const older = useMutation({ mutationFn: loadOlderMessages });
  const loadOlder = (): void => {
    if (thread.next !== null && !older.isPending) older.mutate();
  };

  const lastSentId = turns.at(-1)?.requestId;
  useEffect(() => {
    if (lastSentId) jumpToEnd(list.current);
  }, [lastSentId]);

  if (rows.length === 0) return <EmptyChat />;
  return (
    <View
      role="log"
      aria-busy={turns.some(({ error }) => !error)}
      aria-label={t('chat.thread')}
      className="flex-1"
    >
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <Row row={item} />}
        recycleItems={false}
        estimatedItemSize={72}
        initialScrollAtEnd
        alignItemsAtEnd
        maintainScrollAtEnd
        maintainScrollAtEndThreshold={0.3}
        maintainVisibleContentPosition
        keyboardShouldPersistTaps="handled"
        onStartReached={loadOlder}
        onScroll={({ nativeEvent }) => setIsAway(isScreensAway(nativeEvent))}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingVertical: 4 }}
        ListHeaderComponent={
          thread.next === null ? null : (
            <Button
              variant="bare"
              label={t('chat.older')}
              isBusy={older.isPending}
              onPress={loadOlder}
            />
          )
        }
      />
      {isAway && (
        <View className="absolute bottom-2 right-4 rounded-full border border-line bg-card">
          <IconButton
            icon="chevron-down"
            color="link"
            label={t('chat.toLatest')}
            onPress={() => jumpToEnd(list.current)}
          />
        </View>
      )}
    </View>
  );
}
