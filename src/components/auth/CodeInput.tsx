import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Field } from '@/components/core/Field';
import { Text } from '@/components/core/Text';
import { LIMITS } from '@/constants/limits';
import { convertThaiDigits } from '@/utils/text';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One box for each digit. A single transparent input covers them, so that autofill and paste work. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (error) return 'border-danger';
    return isFocused && index === code.length ? 'border-primary' : 'border-transparent';
  }

  return (
    <Field label={t('auth.codeLabel')} isLabelHidden error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: LIMITS.codeLength }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-16 flex-1 items-center justify-center rounded-field border bg-field',
                getBorderClass(index),
              )}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.codeLabel')}
          value={code}
          onChangeText={(text) =>
            onChange(convertThaiDigits(text).replace(/\D/g, '').slice(0, LIMITS.codeLength))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          // iOS sends no touch to a view with an opacity of 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
