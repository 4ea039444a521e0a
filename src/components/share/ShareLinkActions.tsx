import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { getDevice } from '@/device/device';
import { useRevokeShareLink } from '@/hooks/share/useShareLink';
import { useCatalog } from '@/hooks/useCatalog';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { Chicken } from '@/types/api';
import { showErrorToast, showToast } from '@/utils/toast';

interface ShareLinkActionsProps {
  chicken: Chicken;
  url: string;
  canRevoke: boolean;
}

export function ShareLinkActions({ chicken, url, canRevoke }: ShareLinkActionsProps): ReactNode {
  const { t } = useTranslation();
  const { getBreedName } = useCatalog();
  const revokeShareLink = useRevokeShareLink();

  function sendLink(): void {
    const message = t('share.message', { name: chicken.name, breed: getBreedName(chicken), url });
    getDevice().shareText(message).catch(showErrorToast);
  }

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    showToast('success', t('share.copied'));
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('share.revokeTitle'),
      message: t('share.revokeMessage'),
      confirmLabel: t('share.confirmRevoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeShareLink.mutate(chicken.id);
  }

  return (
    <View className="gap-3">
      <View className="min-h-control flex-row items-center rounded-field bg-field pl-4">
        <Text variant="small" color="muted" numberOfLines={1} className="flex-1">
          {url}
        </Text>
        <Button label={t('share.copy')} icon={Copy} variant="neutral" size="small" onPress={copyLink} />
      </View>
      {chicken.status === 'active' ? (
        <Button label={t('share.send')} icon={Share2} onPress={sendLink} />
      ) : (
        <Text variant="small" color="warning">
          {t('share.paused')}
        </Text>
      )}
      {canRevoke && (
        <Button
          label={t('share.revoke')}
          variant="dangerText"
          size="small"
          isLoading={revokeShareLink.isPending}
          onPress={confirmRevocation}
        />
      )}
    </View>
  );
}
