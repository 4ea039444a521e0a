import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { PagedListFooter } from '@/components/core/PagedListFooter';
import { QueryFallback } from '@/components/core/QueryFallback';
import { SkeletonList } from '@/components/core/Skeleton';
import { type PagedQuery, usePagedItems } from '@/hooks/query/usePagedQuery';
import type { Page } from '@/types/api';

interface PagedSectionProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
}

/** An API list inside a scrolling screen, where a virtualized list cannot be nested. A button loads each page. */
export function PagedSection<Item extends { id: string }>({
  query,
  renderItem,
  empty,
}: PagedSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const items = usePagedItems(query);
  if (!query.data)
    return (
      <QueryFallback
        query={query}
        isCompact
        skeleton={<SkeletonList thumbnailClassName="h-12 w-12 rounded-xl" rowCount={2} />}
      />
    );
  if (items.length === 0) return empty;
  return (
    <View className="gap-2.5">
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {query.hasNextPage && !query.isFetchingNextPage && !query.error && (
        <Button label={t('breeding.showMore')} variant="text" size="small" onPress={query.fetchNextPage} />
      )}
      <PagedListFooter query={query} />
    </View>
  );
}
