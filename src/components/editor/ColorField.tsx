import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/core/Chip';
import { TextField } from '@/components/core/TextField';
import { matchesQuery } from '@/utils/text';
import type { ChickenFieldProps } from './field-props';

/** Free text, with suggestions that narrow as the user types. */
export function ColorField({ control }: ChickenFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'color' });
  const colors = Object.values(t('editor.colors', { returnObjects: true }));
  const matchingColors = colors.filter((color) => matchesQuery([color], value));
  const suggestions = matchingColors.length > 0 && !colors.includes(value) ? matchingColors : colors;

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
        {suggestions.map((color) => (
          <Chip key={color} label={color} isSelected={color === value} onPress={() => onChange(color)} />
        ))}
      </ScrollView>
    </View>
  );
}
