import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Sheet, type SheetControlProps } from '@/components/core/Sheet';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { UserRow } from '@/components/users/UserRow';
import type { Match } from '@/types/api';

const CHICKEN_FIELDS = ['otherChicken', 'myChicken'] as const;

/** Opens either chicken of the match, or the other user's page. */
export function MatchDetailsSheet({ match, ...sheet }: SheetControlProps & { match: Match }): ReactNode {
  const { t } = useTranslation();
  const missingChickenLabel = t(match.isReadOnly ? 'favorites.unavailable' : 'matches.removedChicken');

  return (
    <Sheet {...sheet} title={t('chat.details')}>
      <View className="flex-row gap-3">
        {CHICKEN_FIELDS.map((field) => {
          const chicken = match[field];
          return (
            <Touchable
              key={field}
              disabled={!chicken}
              className="flex-1"
              onPress={() => router.push(`/chicken/${chicken?.id}`)}
            >
              <ChickenThumbnail cover={chicken?.cover} className="mb-1.5 aspect-square rounded-card" />
              <Text variant="subheading" color={chicken ? 'text' : 'muted'} numberOfLines={2}>
                {chicken?.name ?? missingChickenLabel}
              </Text>
              <Text variant="caption" color="muted">
                {t(`chat.${field}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {match.otherUser && !match.isReadOnly && (
        <UserRow user={match.otherUser} className="rounded-card bg-field p-3" />
      )}
    </Sheet>
  );
}
