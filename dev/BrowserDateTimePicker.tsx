import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import type { DateTimePickerProps } from '@/device/date-time-picker';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(props.value);
  return (
    <Dialog isOpen title={props.title} onClose={props.onCancel}>
      <input
        type={props.mode}
        value={value}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: 14,
          borderRadius: 14,
          border: '1px solid gray',
          colorScheme: 'light dark',
          color: 'FieldText',
        }}
      />
      <Button label={t('common.done')} isDisabled={!value} onPress={() => props.onConfirm(value)} />
    </Dialog>
  );
}
