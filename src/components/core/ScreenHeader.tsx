import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '@/utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for forms. */
  backButton?: 'back' | 'close';
  /** Actions at the end of the row. */
  children?: ReactNode;
}

/** The header of a screen above the tabs. */
export function ScreenHeader({ title, backButton = 'back', children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton
        icon={backButton === 'back' ? ChevronLeft : X}
        label={t(`common.${backButton}`)}
        onPress={navigateBack}
      />
      {title !== undefined && (
        <Text variant="heading" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
