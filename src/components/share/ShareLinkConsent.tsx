import Eye from 'lucide-react-native/icons/eye';
import Link2 from 'lucide-react-native/icons/link-2';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useEnableShareLink } from '@/hooks/share/useShareLink';

const SECTIONS = [
  { textKey: 'publicData', icon: Eye },
  { textKey: 'privateData', icon: Lock },
] as const;

/** States what a link makes public, above the button that enables it. */
export function ShareLinkConsent({ chickenId }: { chickenId: string }): ReactNode {
  const { t } = useTranslation();
  const enableShareLink = useEnableShareLink();
  return (
    <>
      {SECTIONS.map(({ textKey, icon }) => (
        <View key={textKey} className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
            <Icon icon={icon} color="primary" size={20} />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`share.${textKey}.title`)}</Text>
            <Text variant="small" color="muted">
              {t(`share.${textKey}.message`)}
            </Text>
          </View>
        </View>
      ))}
      <Button
        label={t('share.enable')}
        icon={Link2}
        isLoading={enableShareLink.isPending}
        onPress={() => enableShareLink.mutate(chickenId)}
      />
    </>
  );
}
