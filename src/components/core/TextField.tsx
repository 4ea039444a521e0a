import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, MAX_FONT_SCALE } from '@/constants/theme';
import { getDevice } from '@/device/device';
import { useThemeColors } from '@/hooks/useThemeColors';
import { countCharacters } from '@/utils/text';
import { Field, type FieldProps, getFieldBoxClasses } from './Field';
import { Icon } from './Icon';
import { IsInSheetContext } from './sheet-context';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Shows a character counter. Longer text is kept, so that a paste loses nothing; validation rejects it. */
  counterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    isOptional,
    hint,
    error,
    className,
    icon,
    trailing,
    counterLimit,
    ...inputProps
  } = props;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const { SheetTextInput } = getDevice();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const counter = counterLimit ? `${countCharacters(props.value)} / ${counterLimit}` : undefined;

  return (
    <Field {...{ label, isLabelHidden, isOptional, hint, error, className, counter }}>
      <View className={getFieldBoxClasses(error, isFocused)}>
        {icon && <Icon icon={icon} color="muted" size={20} />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          {...inputProps}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

// Styles and not classes, because NativeWind ignores `className` on the sheet's text input.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontFamily: FONTS.body,
    fontSize: 16,
  },
  multiline: { minHeight: 104, lineHeight: 26, textAlignVertical: 'top' },
});
