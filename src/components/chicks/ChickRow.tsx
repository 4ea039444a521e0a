import { router } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TintedIcon } from '@/components/breeding/TintedIcon';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Chick } from '@/types/api';

export function ChickRow({ clutchId, chick }: { clutchId: string; chick: Chick }): ReactNode {
  const { t } = useTranslation();
  const { id, bandNumber, note, chicken } = chick;
  const details = [chicken?.name, note].filter(Boolean).join(' · ');
  return (
    <Card className="flex-row items-center pr-2.5">
      <Touchable
        aria-label={t('chicks.editBand', { bandNumber })}
        className="flex-1 flex-row items-center gap-2.5 p-3"
        onPress={() => router.push(`/clutches/${clutchId}/chicks/${id}`)}
      >
        {chicken ? (
          <ChickenThumbnail cover={chicken.cover} className="h-10 w-10 rounded-xl" />
        ) : (
          <TintedIcon icon={Bird} tone="warning" />
        )}
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="bodyStrong" className="shrink">
              {bandNumber}
            </Text>
            <Icon icon={Pencil} color="muted" size={13} />
          </View>
          {details !== '' && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </Touchable>
      <Button
        label={t(chicken ? 'chicks.viewProfile' : 'chicks.createProfile')}
        variant={chicken ? 'neutral' : 'secondary'}
        size="small"
        className="max-w-[45%]"
        onPress={() => router.push(chicken ? `/chicken/${chicken.id}` : `/chicken/new?chickId=${id}`)}
      />
    </Card>
  );
}
