import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type BadgeTone } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { getDevice } from '@/device/device';
import { useViewingState, type ViewingState } from '@/hooks/viewings/useViewingState';
import type { Match, Viewing } from '@/types/api';
import { openInMaps } from './external-apps';
import { ViewingActions } from './ViewingActions';
import { ViewingSummary } from './ViewingSummary';

const BADGE_TONES: Partial<Record<ViewingState, BadgeTone>> = {
  awaitingMe: 'warning',
  awaitingOtherUser: 'warning',
  accepted: 'success',
};

export function ViewingCard({ viewing, match }: { viewing: Viewing; match: Match }): ReactNode {
  const { t } = useTranslation();
  const state = useViewingState(viewing);
  const { MapPreview } = getDevice().maps;
  const { id, lat, lng, mapUrl, note } = viewing;
  const isAccepted = state === 'accepted';
  const isAwaitingAnswer = state === 'awaitingMe' || state === 'awaitingOtherUser';
  const isUpcoming = isAccepted || isAwaitingAnswer;

  return (
    // The key keeps a recycled list cell from showing the map or the pending answer of another viewing.
    <Card key={id} role="group" aria-label={t('viewings.title')} className="w-80 max-w-full gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="subheading">{t('viewings.title')}</Text>
        <Badge
          label={t(`viewings.statuses.${state}`)}
          tone={BADGE_TONES[state]}
          icon={isAccepted ? Check : undefined}
        />
      </View>
      <ViewingSummary viewing={viewing} isUpcoming={isUpcoming} />
      {note !== null && (
        <Text variant="small" color={isUpcoming ? 'text' : 'muted'} selectable>
          {note}
        </Text>
      )}
      {isAccepted && lat !== null && lng !== null && <MapPreview lat={lat} lng={lng} />}
      {isAwaitingAnswer && (lat !== null || mapUrl !== null) && (
        <Button
          label={t('viewings.openInMaps')}
          icon={Navigation}
          variant="text"
          size="small"
          onPress={() => openInMaps(viewing)}
        />
      )}
      {!match.isReadOnly && match.otherUser && (
        <ViewingActions viewing={viewing} state={state} otherUserName={match.otherUser.displayName} />
      )}
    </Card>
  );
}
