import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { MapAdapter } from '@/device/maps';
import type { Coordinates } from '@/utils/coordinates';

function MapPreview({ lat, lng }: Coordinates): ReactNode {
  return (
    <View className="h-28 items-center justify-center gap-1 rounded-field bg-success-tint">
      <Icon icon={MapPin} color="primary" size={32} />
      <Text variant="caption" color="success">{`${lat}, ${lng}`}</Text>
    </View>
  );
}

export const browserMaps: MapAdapter = {
  MapPreview,
  openPlace: async ({ placeName }) => console.info(`A phone opens its map app at ${placeName} here.`),
};
