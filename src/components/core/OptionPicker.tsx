import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { matchesQuery, removeCategoryPrefix } from '@/utils/text';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';

export interface PickerOption {
  value: string;
  label: string;
  /** Other names that the search matches. */
  aliases?: string[];
  /** A heading, shown above the first of the consecutive options that share it. */
  section?: string;
  /** Stays listed whatever the search, as "Other" must. */
  isAlwaysListed?: boolean;
}

interface OptionListProps {
  options: PickerOption[];
  value: string | undefined;
  onSelect: (value: string) => void;
}

function filterOptions(options: PickerOption[], query: string): PickerOption[] {
  const matchesText = ({ label, aliases = [] }: PickerOption, text: string): boolean =>
    matchesQuery([label, ...aliases], text);
  const text = options.some((option) => matchesText(option, query)) ? query : removeCategoryPrefix(query);
  return options.filter((option) => option.isAlwaysListed || matchesText(option, text));
}

function OptionList({ options, value, onSelect }: OptionListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(options, query);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} className="px-5 pb-1" />
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option: PickerOption) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 16 }}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            {t('common.noResults')}
          </Text>
        }
        renderItem={({ item, index }: ListRenderItemInfo<PickerOption>) => (
          <>
            {item.section !== matchingOptions[index - 1]?.section && (
              <Text variant="smallStrong" color="muted" role="heading" className="pt-4">
                {item.section}
              </Text>
            )}
            <OptionRow
              label={item.label}
              isSelected={item.value === value}
              onPress={() => onSelect(item.value)}
            />
          </>
        )}
      />
    </>
  );
}

/** A searchable single-choice list in a sheet. */
export function OptionPicker({
  options,
  value,
  onSelect,
  ...sheet
}: SheetControlProps & OptionListProps & { title: string }): ReactNode {
  function selectOption(selectedValue: string): void {
    Keyboard.dismiss();
    sheet.onClose();
    onSelect(selectedValue);
  }
  return (
    <Sheet {...sheet} isFullHeight>
      <OptionList options={options} value={value} onSelect={selectOption} />
    </Sheet>
  );
}
