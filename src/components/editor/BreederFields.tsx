import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/core/Field';
import { FormTextField } from '@/components/core/FormTextField';
import { Icon } from '@/components/core/Icon';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { FlockStatus } from '@/types/api';
import type { ChickenFieldProps } from './field-props';

const FLOCK_STATUSES: FlockStatus[] = ['in_flock', 'sold', 'deceased'];

/** Collapsed unless one of its fields starts with a value or has an error. */
export function BreederFields({ control }: ChickenFieldProps): ReactNode {
  const { t } = useTranslation();
  const { defaultValues = {}, errors } = useFormState({ control });
  const { bandNumber, bloodline, flockStatus } = defaultValues;
  const [isOpen, setIsOpen] = useState(Boolean(bandNumber || bloodline) || flockStatus !== 'in_flock');
  const isExpanded = isOpen || Boolean(errors.bandNumber ?? errors.bloodline);
  const statusOptions = FLOCK_STATUSES.map((value) => ({
    value,
    label: t(`catalog.flockStatuses.${value}`),
  }));

  return (
    <View className="gap-4 border-t border-border pt-4">
      <Touchable
        aria-label={t('editor.breederDetails')}
        aria-expanded={isExpanded}
        onPress={() => setIsOpen(!isExpanded)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Text variant="subheading">{t('editor.breederDetails')}</Text>
          <Text variant="small" color="muted">
            {t('editor.breederDetailsHint')}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
      </Touchable>
      {isExpanded && (
        <>
          <FormTextField
            control={control}
            name="bandNumber"
            label={t('editor.bandNumber')}
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
            onFocus={() => setIsOpen(true)}
          />
          <FormTextField
            control={control}
            name="bloodline"
            label={t('editor.bloodline')}
            isOptional
            onFocus={() => setIsOpen(true)}
          />
          <Controller
            control={control}
            name="flockStatus"
            render={({ field }) => (
              <Field label={t('editor.flockStatus')} hint={t('editor.flockStatusHint')}>
                <SegmentedControl options={statusOptions} value={field.value} onChange={field.onChange} />
              </Field>
            )}
          />
        </>
      )}
    </View>
  );
}
