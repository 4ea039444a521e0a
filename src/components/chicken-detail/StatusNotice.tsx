import { clsx } from 'clsx';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { Chicken } from '@/types/api';

const ICONS = { hidden: ShieldAlert, draft: EyeOff, sold: Archive, deceased: Archive };

function getNoticeKind({ status, flockStatus }: Chicken): keyof typeof ICONS | undefined {
  if (status === 'hidden' || status === 'draft') return status;
  return flockStatus === 'in_flock' ? undefined : flockStatus;
}

/** Tells the owner why the chicken is not in other users' Discover. */
export function StatusNotice({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const kind = getNoticeKind(chicken);
  if (!kind) return null;
  const isWarning = kind === 'hidden';
  return (
    <View className={clsx('gap-0.5 rounded-field px-4 py-3', isWarning ? 'bg-warning-tint' : 'bg-field')}>
      <View className="flex-row items-center gap-2">
        <Icon icon={ICONS[kind]} color={isWarning ? 'warning' : 'text'} size={18} />
        <Text variant="bodyStrong" color={isWarning ? 'warning' : 'text'} className="flex-1">
          {t(`chickenDetail.notices.${kind}.title`)}
        </Text>
      </View>
      <Text variant="small" color={isWarning ? 'warning' : 'muted'}>
        {t(`chickenDetail.notices.${kind}.message`)}
      </Text>
    </View>
  );
}
