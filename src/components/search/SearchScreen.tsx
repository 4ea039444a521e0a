import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SearchField } from '@/components/core/SearchField';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import type { SearchFilters } from '@/hooks/search/useSearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ActiveFilters } from './ActiveFilters';
import { BreedGrid } from './BreedGrid';
import { ChickenResults } from './ChickenResults';
import { SearchFilterSheet } from './SearchFilterSheet';
import { UserResults } from './UserResults';

const SCOPES = ['chickens', 'users'] as const;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const filterSheet = useDisclosure();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('chickens');
  const [filters, setFilters] = useState<SearchFilters>({});
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const filterCount = Object.values(filters).filter((value) => value !== undefined).length;
  const resetFilters = filterCount > 0 ? (): void => setFilters({}) : undefined;

  const header = (
    <ScreenHeader>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t(`search.placeholders.${scope}`)}
        className="my-2 mr-3 flex-1"
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} offlineMessage={t('search.offline')}>
      <View className="flex-row items-center gap-3 px-5 pb-2">
        <View className="flex-1">
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`search.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={
            filterCount > 0
              ? t('discover.filters.titleWithCount', { count: filterCount })
              : t('discover.filters.title')
          }
          variant="field"
          badgeCount={scope === 'chickens' ? filterCount : 0}
          isDisabled={scope === 'users'}
          onPress={filterSheet.open}
        />
      </View>
      {scope === 'users' && <UserResults query={query} onClearQuery={() => setText('')} />}
      {scope === 'chickens' && (
        <>
          {filterCount > 0 && <ActiveFilters filters={filters} onChange={setFilters} />}
          {query || filterCount > 0 ? (
            <ChickenResults
              query={query}
              filters={filters}
              onClearQuery={() => setText('')}
              onResetFilters={resetFilters}
            />
          ) : (
            <BreedGrid onSelect={(breed) => setFilters({ breed })} />
          )}
        </>
      )}
      <SearchFilterSheet
        onReset={resetFilters}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        filters={filters}
        onChange={setFilters}
      />
    </Screen>
  );
}
