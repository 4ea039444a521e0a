import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/device/date-time-picker';
import { getDevice } from '@/device/device';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate, formatTime, getToday } from '@/utils/dates';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

/** iOS confirms the initial value unchanged, even when it is before `minimumDate`. */
function getInitialDate(minimumDate?: string): string {
  const today = getToday();
  return minimumDate && minimumDate > today ? minimumDate : today;
}

const MODES = {
  date: { icon: Calendar, formatValue: formatDate, getInitialValue: getInitialDate },
  time: { icon: Clock, formatValue: formatTime, getInitialValue: () => '10:00' },
};

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is selected. */
  value: string;
  placeholder?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...field
}: DateTimeFieldProps): ReactNode {
  const picker = useDisclosure();
  const { DateTimePicker } = getDevice();
  const { icon, formatValue, getInitialValue } = MODES[mode];
  return (
    <>
      <SelectField {...field} icon={icon} valueText={value && formatValue(value)} onPress={picker.open} />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          value={value || getInitialValue(minimumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={picker.close}
          onConfirm={(selectedValue) => {
            picker.close();
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
