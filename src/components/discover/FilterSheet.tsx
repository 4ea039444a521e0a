import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Sheet, type SheetControlProps } from '@/components/core/Sheet';
import { applyFilters } from '@/hooks/discover/discover-cache';
import { countFilters, type DiscoverFilters } from '@/stores/discover-filters-store';
import { FilterFields } from './FilterFields';

/** The choices apply together when the sheet closes, so that only one card stack is downloaded. */
export function FilterSheet({
  filters,
  isOpen,
  onClose,
}: SheetControlProps & { filters: DiscoverFilters }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<DiscoverFilters>();
  const shownFilters = draft ?? filters;

  function applyDraft(): void {
    if (draft) applyFilters(draft);
    setDraft(undefined);
    onClose();
  }

  const clearButton = countFilters(shownFilters) > 0 && (
    <Button label={t('discover.filters.clear')} variant="text" size="small" onPress={() => setDraft({})} />
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={applyDraft}
      title={t('discover.filters.title')}
      headerAction={clearButton}
    >
      <FilterFields value={shownFilters} onChange={setDraft} />
      <Button label={t('discover.filters.apply')} onPress={applyDraft} />
    </Sheet>
  );
}
