import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/core/PagedList';
import { SearchField } from '@/components/core/SearchField';
import { IsInSheetContext } from '@/components/core/sheet-context';
import { SkeletonList } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import type { PagedQuery } from '@/hooks/query/usePagedQuery';
import type { Page } from '@/types/api';
import type { SearchText } from './useSearchText';

interface NodeListProps<Item> {
  search: SearchText;
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Shown when the list is empty without a search. */
  empty: ReactNode;
}

/** Chickens or ancestors with a search by name and band number, on a screen or in a full-height sheet. */
export function NodeList<Item extends { id: string }>({
  search,
  empty,
  ...list
}: NodeListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const isInSheet = use(IsInSheetContext);
  const noResults = (
    <Text color="muted" className="py-8 text-center">
      {t('common.noResults')}
    </Text>
  );
  return (
    <>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        placeholder={t('breeding.searchPlaceholder')}
        className="px-5 pb-2"
      />
      <PagedList
        {...list}
        getKey={(item) => item.id}
        renderScrollComponent={isInSheet ? SheetScrollView : undefined}
        skeleton={<SkeletonList thumbnailClassName="h-14 w-14 rounded-field" />}
        empty={search.query || list.query.isPlaceholderData ? noResults : empty}
      />
    </>
  );
}
