import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';

interface FailedUploadRowProps {
  label: string;
  reason: string;
  onRemove: () => void;
}

export function FailedUploadRow({ label, reason, onRemove }: FailedUploadRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pt-0.5">
      <Text variant="small" color="danger" role="alert" aria-live="polite" className="flex-1">
        {label}: {reason}
      </Text>
      <IconButton icon={Trash} label={t('editor.removeItem', { label })} variant="field" onPress={onRemove} />
    </View>
  );
}
