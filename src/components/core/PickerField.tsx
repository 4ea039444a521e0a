import type { ReactNode } from 'react';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from './Field';
import { OptionPicker, type PickerOption } from './OptionPicker';
import { SelectField } from './SelectField';

interface PickerFieldProps extends FieldProps {
  options: PickerOption[];
  value: string | undefined;
  placeholder?: string;
  onChange: (value: string) => void;
}

/** A field whose value is chosen in an `OptionPicker`. */
export function PickerField({ options, value, onChange, ...field }: PickerFieldProps): ReactNode {
  const picker = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField {...field} valueText={selectedOption?.label} onPress={picker.open} />
      <OptionPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={field.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
