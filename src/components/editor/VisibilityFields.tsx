import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/core/SwitchRow';
import type { ChickenFieldProps } from './field-props';

const SWITCHES = [
  { name: 'isPublished', labelKey: 'editor.showToOthers' },
  { name: 'isOpenForBreeding', labelKey: 'catalog.openForBreeding' },
] as const;

export function VisibilityFields({ control }: ChickenFieldProps): ReactNode {
  const { t } = useTranslation();
  return SWITCHES.map(({ name, labelKey }) => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow
          label={t(labelKey)}
          hint={t(`editor.switchHints.${name}`)}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  ));
}
