import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/core/DateTimeField';
import { FormTextField } from '@/components/core/FormTextField';
import { Icon } from '@/components/core/Icon';
import { parseMapPin } from '@/utils/map-pin';
import type { ViewingValues } from './viewing-form';
import { ViewingDateField } from './ViewingDateField';

export function ViewingFields({ control }: { control: Control<ViewingValues> }): ReactNode {
  const { t } = useTranslation();
  // The lead time error is on the time field, so a new date validates that field again.
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  const time = useController({ control, name: 'time' });
  const pin = parseMapPin(useWatch({ control, name: 'pin' }));
  const pinHint =
    pin &&
    ('mapUrl' in pin
      ? t('viewings.form.pinLink')
      : t('viewings.form.pinCoordinates', { latitude: pin.lat, longitude: pin.lng }));

  return (
    <>
      <ViewingDateField value={date.field.value} onChange={date.field.onChange} />
      <DateTimeField
        mode="time"
        label={t('viewings.form.time')}
        hint={t('viewings.form.timeHint')}
        error={time.fieldState.error?.message}
        value={time.field.value}
        onChange={time.field.onChange}
      />
      <FormTextField
        control={control}
        name="placeName"
        label={t('viewings.form.place')}
        placeholder={t('viewings.form.placePlaceholder')}
        trailing={<Icon icon={MapPin} color="muted" size={20} />}
      />
      <FormTextField
        control={control}
        name="pin"
        label={t('viewings.form.pin')}
        placeholder={t('viewings.form.pinPlaceholder')}
        hint={pinHint}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('viewings.form.note')}
        placeholder={t('viewings.form.notePlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}
