import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/core/Chip';
import { TextField } from '@/components/core/TextField';
import { PLUMAGE_SWATCHES } from '@/constants/theme';
import { matchesQuery } from '@/utils/text';
import type { ChickenFieldProps } from './field-props';

const PLUMAGES = Object.keys(PLUMAGE_SWATCHES) as (keyof typeof PLUMAGE_SWATCHES)[];

function Swatch({ stripeColors }: { stripeColors: string[] }): ReactNode {
  return (
    <View className="-ml-1 h-5 w-5 overflow-hidden rounded-full border border-muted/40">
      {stripeColors.map((backgroundColor, index) => (
        <View key={index} className="flex-1" style={{ backgroundColor }} />
      ))}
    </View>
  );
}

/** Free text, with suggestions that narrow as the user types. */
export function ColorField({ control }: ChickenFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'color' });
  const colors = PLUMAGES.map((plumage) => ({ plumage, label: t(`editor.colors.${plumage}`) }));
  const matchingColors = colors.filter(({ label }) => matchesQuery([label], value));
  const isSuggestedColor = colors.some(({ label }) => label === value);
  const suggestions = matchingColors.length > 0 && !isSuggestedColor ? matchingColors : colors;

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={t('editor.color')}
        placeholder={t('editor.placeholders.color')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
        contentContainerClassName="gap-2 px-5"
      >
        {suggestions.map(({ plumage, label }) => (
          <Chip
            key={plumage}
            label={label}
            leading={<Swatch stripeColors={PLUMAGE_SWATCHES[plumage]} />}
            isSelected={label === value}
            onPress={() => onChange(label)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
