import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import { useRegisterOverlay } from '@/components/core/overlay-context';
import { Text } from '@/components/core/Text';
import { answerConfirmation, useConfirmationStore } from '@/stores/confirmation-store';

/** Renders the dialog of `requestConfirmation`. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  const [isConfirmed, setIsConfirmed] = useState<boolean>();
  useRegisterOverlay(pending !== null && isConfirmed === undefined);

  useEffect(() => {
    if (pending) Keyboard.dismiss();
  }, [pending]);

  if (!pending) return null;

  function submitAnswer(): void {
    answerConfirmation(isConfirmed === true);
    setIsConfirmed(undefined);
  }

  return (
    <Dialog
      isInline
      isOpen={isConfirmed === undefined}
      title={pending.title}
      onClose={() => setIsConfirmed(false)}
      onHidden={submitAnswer}
    >
      <Text color="muted" className="pb-2 text-center">
        {pending.message}
      </Text>
      <Button
        label={pending.confirmLabel}
        variant={pending.isDestructive ? 'danger' : 'primary'}
        onPress={() => setIsConfirmed(true)}
      />
      <Button
        label={pending.cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={() => setIsConfirmed(false)}
      />
    </Dialog>
  );
}
