import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Field, type FieldProps, getFieldBoxClasses } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The selection as the user reads it. Empty shows the placeholder. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder = '',
  icon = ChevronDown,
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  const shownText = valueText || placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shownText}`}
        className={getFieldBoxClasses(field.error)}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text color={valueText ? 'text' : 'muted'} numberOfLines={1} className="flex-1">
          {shownText}
        </Text>
        <Icon icon={icon} color="muted" size={20} />
      </Touchable>
    </Field>
  );
}
