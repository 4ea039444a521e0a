import { clsx } from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { useCatalog } from '@/hooks/useCatalog';
import type { Chicken } from '@/types/api';

export function CardTopBar({ chicken, mediaIndex }: { chicken: Chicken; mediaIndex: number }): ReactNode {
  const { getProvinceName } = useCatalog();
  return (
    <View className="pointer-events-none absolute inset-x-3.5 top-3 gap-2.5">
      {chicken.media.length > 1 && (
        <View className="flex-row gap-1.5">
          {chicken.media.map(({ id }, index) => (
            <View
              key={id}
              className={clsx('h-1 flex-1 rounded-full', index === mediaIndex ? 'bg-white' : 'bg-white/45')}
            />
          ))}
        </View>
      )}
      <Badge tone="onPhoto" icon={MapPin} label={getProvinceName(chicken.province)} className="self-end" />
    </View>
  );
}
