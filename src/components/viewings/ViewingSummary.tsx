import { clsx } from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { Viewing } from '@/types/api';
import { formatDate, getBangkokDate } from '@/utils/dates';
import { formatViewingTime } from '@/utils/viewing-format';

export function ViewingSummary({
  viewing,
  isUpcoming,
}: {
  viewing: Viewing;
  isUpcoming: boolean;
}): ReactNode {
  const date = getBangkokDate(viewing.startsAt);
  const tileColor = isUpcoming ? 'primary' : 'muted';
  return (
    <View className="flex-row items-start gap-3">
      <View
        aria-hidden
        className={clsx(
          'min-w-14 items-center rounded-field px-2 pt-1.5',
          isUpcoming ? 'bg-tint' : 'bg-field',
        )}
      >
        <Text variant="captionStrong" color={tileColor}>
          {formatDate(date, 'MMM').toUpperCase()}
        </Text>
        <Text variant="heading" color={tileColor}>
          {formatDate(date, 'D')}
        </Text>
      </View>
      <View className="flex-1 pt-1">
        <Text variant="bodyStrong" color={isUpcoming ? 'text' : 'muted'}>
          {formatViewingTime(viewing, 'ddd D MMM YYYY ·')}
        </Text>
        <View className="flex-row gap-1">
          <View className="pt-1">
            <Icon icon={MapPin} color="muted" size={15} />
          </View>
          <Text variant="small" color="muted" selectable className="flex-1">
            {viewing.placeName}
          </Text>
        </View>
      </View>
    </View>
  );
}
