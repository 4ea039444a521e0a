import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

/** The classes of a field's box, shared by text and select fields. */
export function getFieldBoxClasses(error: string | undefined, isFocused = false): string {
  const idleBorderClass = isFocused ? 'border-primary' : 'border-transparent';
  return clsx(
    'min-h-control flex-row items-center gap-2.5 rounded-field border px-4',
    error ? 'border-danger' : idleBorderClass,
    isFocused ? 'bg-surface' : 'bg-field',
  );
}

/** The label above a control, and its hint, error and counter below. */
export function Field(props: FieldProps & { counter?: string; children: ReactNode }): ReactNode {
  const { label, isLabelHidden, isOptional, hint, error, counter, className, children } = props;
  const { t } = useTranslation();

  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View className={clsx('gap-1', className)}>
      {!isLabelHidden && (
        <Text variant="smallStrong">{isOptional ? t('common.optionalLabel', { label }) : label}</Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row gap-3">
          <Text
            variant="small"
            color={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            className="flex-1"
          >
            {error || hint}
          </Text>
          {counter !== undefined && (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
