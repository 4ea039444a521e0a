import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenTile } from '@/components/chicken/ChickenTile';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useSetFavorite } from '@/hooks/favorites/useFavorites';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { Favorite } from '@/types/api';

export function FavoriteTile({ favorite: { chickenId, chicken } }: { favorite: Favorite }): ReactNode {
  const { t } = useTranslation();
  const setFavorite = useSetFavorite();
  const removeFavorite = (): void => setFavorite.mutate({ chickenId, isFavorite: false });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.confirmTitle', { action: t('favorites.remove') }),
      message: t('favorites.removeMessage', { name: chicken?.name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeFavorite();
  }

  if (!chicken) {
    return (
      <View className="aspect-[3/4] items-center justify-center gap-2 rounded-card bg-field p-3">
        <Icon icon={Feather} color="muted" size={30} />
        <Text variant="small" color="muted" className="text-center">
          {t('favorites.unavailable')}
        </Text>
        <Button
          label={t('common.remove')}
          variant="onField"
          size="small"
          isLoading={setFavorite.isPending}
          onPress={removeFavorite}
        />
      </View>
    );
  }

  return (
    <ChickenTile
      chicken={chicken}
      onLongPress={confirmRemoval}
      accessibilityActions={[{ name: 'remove', label: t('favorites.remove') }]}
      onAccessibilityAction={confirmRemoval}
    />
  );
}
