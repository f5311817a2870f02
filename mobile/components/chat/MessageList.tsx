import { LegendList } from '@legendapp/list/react-native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useThreadScroll, type ThreadScroll } from '@/hooks/useThreadScroll';
import { loadOlderMessages } from '@/lib/thread';
import type { Thread } from '@/lib/thread-data';
import { threadRows, type ThreadRow } from '@/lib/thread-rows';
import { useTurnsStore } from '@/store/turns.store';
import { EmptyChat } from './EmptyChat';
import { MessageRow } from './MessageRow';
import { TurnRow } from './TurnRow';

function Row({ row, scroll }: { row: ThreadRow; scroll: ThreadScroll }): ReactElement {
  const format = useFormat();
  return (
    <View className="px-4 py-1">
      {row.type === 'day' && (
        <Text variant="caption" tone="muted" className="py-1 text-center">
          {format.date(row.instant)}
        </Text>
      )}
      {row.type === 'message' && (
        <MessageRow
          message={row.message}
          hasCard={row.hasCard}
          isLatest={row.isLatest}
          viewportHeight={scroll.viewportHeight}
          onPresent={row.isLatest ? scroll.present : undefined}
        />
      )}
      {row.type === 'turn' && <TurnRow turn={row.turn} />}
    </View>
  );
}

export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const turns = useTurnsStore((state) => state.turns);
  const rows = useMemo(() => threadRows(thread.messages, turns), [thread.messages, turns]);
  const scroll = useThreadScroll(rows);
  const { list, viewportHeight, isAway, onLayout, onScroll, jumpToEnd } = scroll;
  const older = useMutation({ mutationFn: loadOlderMessages });
  const loadOlder = (): void => {
    if (thread.next !== null && !older.isPending) older.mutate();
  };

  if (rows.length === 0) return <EmptyChat />;
  return (
    <View
      role="log"
      aria-busy={turns.some(({ error }) => !error)}
      aria-label={t('chat.thread')}
      onLayout={onLayout}
      className="flex-1"
    >
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <Row row={item} scroll={scroll} />}
        extraData={viewportHeight}
        recycleItems={false}
        estimatedItemSize={72}
        initialScrollAtEnd
        alignItemsAtEnd
        maintainScrollAtEnd
        maintainScrollAtEndThreshold={0.06}
        maintainVisibleContentPosition
        keyboardShouldPersistTaps="handled"
        onStartReached={loadOlder}
        onScroll={onScroll}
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
        <View className="absolute bottom-2 self-center rounded-full border border-line bg-card">
          <IconButton
            icon="chevron-down"
            color="link"
            label={t('chat.toLatest')}
            onPress={jumpToEnd}
          />
        </View>
      )}
    </View>
  );
}
