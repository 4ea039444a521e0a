import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Sheet, type SheetControlProps } from '@/components/core/Sheet';
import { FilterFields } from '@/components/discover/FilterFields';
import type { SearchFilters } from '@/hooks/search/useSearch';
import { AgeRangeFields } from './AgeRangeFields';

interface SearchFilterSheetProps extends SheetControlProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  /** Omitted while no filter is set. */
  onReset?: () => void;
}

/** Each change applies at once, so the results load while the sheet is still open. */
export function SearchFilterSheet({
  filters,
  onChange,
  onReset,
  ...sheet
}: SearchFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t('discover.filters.title')}
      headerAction={
        onReset && (
          <Button label={t('discover.filters.clear')} variant="text" size="small" onPress={onReset} />
        )
      }
    >
      <FilterFields value={filters} onChange={onChange} />
      <AgeRangeFields range={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      <Button label={t('discover.filters.apply')} onPress={sheet.onClose} />
    </Sheet>
  );
}
