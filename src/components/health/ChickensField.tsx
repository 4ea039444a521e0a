import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/core/Button';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { SelectField } from '@/components/core/SelectField';
import { Sheet } from '@/components/core/Sheet';
import { useChicken } from '@/hooks/chickens/useChicken';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ChickenChecklist } from './ChickenChecklist';
import type { HealthRecordForm } from './health-record-form';

/** Shows the chicken's name in place of `valueText` once it has loaded. */
function SingleChickenField({
  chickenId,
  ...props
}: ComponentProps<typeof SelectField> & { chickenId: string }): ReactNode {
  const chicken = useChicken(chickenId);
  return <SelectField {...props} valueText={chicken.data?.name ?? props.valueText} />;
}

export function ChickensField({ control }: Pick<HealthRecordForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { field, fieldState } = useController({ control, name: 'chickenIds' });
  const count = field.value.length;
  const onlyChickenId = count === 1 ? field.value[0] : undefined;
  const fieldProps = {
    label: t('health.chickens'),
    placeholder: t('health.selectChickens'),
    hint: t('health.chickensHint'),
    valueText: count > 0 ? t('catalog.chickenCount', { count }) : undefined,
    error: fieldState.error?.message,
    onPress: picker.open,
  };

  function closePicker(): void {
    Keyboard.dismiss();
    picker.close();
  }

  return (
    <>
      {onlyChickenId ? (
        <SingleChickenField {...fieldProps} chickenId={onlyChickenId} />
      ) : (
        <SelectField {...fieldProps} />
      )}
      <Sheet isOpen={picker.isOpen} onClose={picker.close} title={t('health.selectChickens')} isFullHeight>
        <ChickenChecklist selectedIds={field.value} onChange={field.onChange} onClose={closePicker} />
        <ScreenFooter>
          <Button label={t('health.confirmSelection', { count })} onPress={closePicker} />
        </ScreenFooter>
      </Sheet>
    </>
  );
}
