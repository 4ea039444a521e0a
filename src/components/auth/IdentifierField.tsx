import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/core/TextField';
import type { SignInMethod } from '@/types/api';

const INPUT_PROPS = {
  phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
} as const;

export function IdentifierField({
  method,
  ...props
}: Omit<TextFieldProps, 'label'> & { method: SignInMethod }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      // A new input makes an open keyboard change its layout.
      key={method}
      label={t(`auth.methods.${method}`)}
      placeholder={t(`auth.placeholders.${method}`)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...INPUT_PROPS[method]}
      {...props}
    />
  );
}
