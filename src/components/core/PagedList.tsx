import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { type PagedQuery, usePagedItems } from '@/hooks/query/usePagedQuery';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { Page } from '@/types/api';
import { PagedListFooter } from './PagedListFooter';
import { QueryFallback } from './QueryFallback';
import { ScrollContainer } from './ScrollContainer';

/** Each cell adds 6 of padding, which makes the screen's side padding of 20 and a gap of 12. */
const LIST_SIDE_PADDING = 14;

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'numColumns' | 'renderScrollComponent'> {
  query: PagedQuery<Page<Item>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, and shows in every state. It remounts between states, so keep inputs outside. */
  header?: ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** An API list with its loading, offline, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  skeleton,
  empty,
  ...list
}: PagedListProps<Item>): ReactNode {
  const items = usePagedItems(query);
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (items.length === 0) {
    return (
      <ScrollContainer>
        {header}
        <View className="grow pt-1.5">
          {query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      </ScrollContainer>
    );
  }

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="p-1.5">{renderItem(item)}</View>}
      ListHeaderComponent={<View className="px-1.5">{header}</View>}
      ListFooterComponent={<PagedListFooter query={query} />}
      contentContainerStyle={{ paddingHorizontal: LIST_SIDE_PADDING, paddingBottom: bottomInset + 16 }}
      // A new first item must scroll into view, not stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={refreshList}
    />
  );
}
