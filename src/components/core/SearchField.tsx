import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/constants/limits';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  className?: string;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon={X} label={t('common.clear')} onPress={() => props.onChangeText('')} className="-mr-3" />
  );
  return (
    <TextField
      {...props}
      role="searchbox"
      label={t('common.search')}
      isLabelHidden
      placeholder={placeholder ?? t('common.search')}
      icon={Search}
      trailing={props.value !== '' && clearButton}
      maxLength={LIMITS.searchQueryMaxLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
