import { clsx } from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Field } from '@/components/core/Field';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { LIMITS } from '@/constants/limits';
import { getDevice } from '@/device/device';
import { useDisclosure } from '@/hooks/useDisclosure';
import { addDays, formatDate, getToday } from '@/utils/dates';

const SUGGESTED_DAY_COUNT = 4;

interface DateTileProps {
  caption: string;
  /** Without it, the tile shows a calendar icon. */
  date: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function DateTile({ caption, date, isSelected, onPress }: DateTileProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={date ? `${caption}, ${formatDate(date)}` : caption}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center rounded-field pb-1.5 pt-2',
        isSelected ? 'bg-primary' : 'bg-field',
      )}
    >
      <Text variant="caption" color={color} numberOfLines={1}>
        {caption}
      </Text>
      <View className="grow justify-center">
        {date ? (
          <Text variant="heading" color={color}>
            {formatDate(date, 'D')}
          </Text>
        ) : (
          <Icon icon={Calendar} size={20} />
        )}
      </View>
    </Touchable>
  );
}

export function ViewingDateField({
  value,
  onChange,
}: {
  value: string;
  onChange: (date: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { DateTimePicker } = getDevice();
  const today = getToday();
  const suggestedDates = Array.from({ length: SUGGESTED_DAY_COUNT }, (_, index) => addDays(today, index));
  const isOtherDate = !suggestedDates.includes(value);

  return (
    <Field
      label={t('viewings.form.date')}
      hint={isOtherDate ? formatDate(value, 'dddd D MMMM YYYY') : undefined}
    >
      <View role="radiogroup" className="flex-row gap-2">
        {suggestedDates.map((date) => (
          <DateTile
            key={date}
            caption={date === today ? t('viewings.form.today') : formatDate(date, 'ddd')}
            date={date}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <DateTile
          caption={t('viewings.form.otherDate')}
          date={isOtherDate ? value : undefined}
          isSelected={isOtherDate}
          onPress={() => {
            Keyboard.dismiss();
            picker.open();
          }}
        />
      </View>
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t('viewings.form.date')}
          value={value}
          minimumDate={today}
          maximumDate={addDays(today, LIMITS.viewingMaxLeadDays)}
          onCancel={picker.close}
          onConfirm={(date) => {
            picker.close();
            onChange(date);
          }}
        />
      )}
    </Field>
  );
}
