import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from './Button';
import { Divider } from './Group';
import { QueryPending } from './QueryView';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/**
 * Rows on one card that load as they scroll. Its `Screen` must not scroll. It leaves Legend List to
 * the chat, because a browser downloads whatever two routes share before the first screen.
 */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderRow,
  empty,
  header,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = query.data ?? [];
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => String(id)}
      style={{ flex: 1 }}
      contentContainerStyle={{ padding: 16 }}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header && <View className="gap-4 pb-4">{header}</View>}
      ListEmptyComponent={query.data ? empty : <QueryPending query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="bare"
            label={t('ui.showMore')}
            isBusy={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <View
          className={`overflow-hidden bg-card ${index === 0 ? 'rounded-t-xl' : ''} ${index === items.length - 1 ? 'rounded-b-xl' : ''}`}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}
