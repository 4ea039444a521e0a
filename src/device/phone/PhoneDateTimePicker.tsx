import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import type { DateTimePickerProps } from '../date-time-picker';

type Mode = DateTimePickerProps['mode'];

// A Date's local fields are Gregorian even when the phone displays the Buddhist calendar.
const toLocalDate = (mode: Mode, value: string): Date =>
  dayjs(mode === 'date' ? value : `2000-01-01T${value}`).toDate();
const toValue = (mode: Mode, date: Date): string =>
  dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');

function getDateRange({ minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toLocalDate(mode, value),
      is24Hour: true,
      ...getDateRange(props),
      onChange: (event, date) => (event.type === 'set' && date ? onConfirm(toValue(mode, date)) : onCancel()),
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(() => toLocalDate(mode, value));
  return (
    <Dialog isOpen title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        locale={i18n.language === 'th' ? 'th-TH' : 'en-GB'}
        value={selectedDate}
        {...getDateRange(props)}
        onChange={(_event, date) => date && setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(toValue(mode, selectedDate))} />
    </Dialog>
  );
}

export const PhoneDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
