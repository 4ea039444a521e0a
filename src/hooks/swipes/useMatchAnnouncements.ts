import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { claimAnnouncement } from '@/stores/announced-matches-store';
import type { Match } from '@/types/api';
import { showBanner } from '@/utils/toast';
import { useAccount } from '../account/useAccount';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { useOutboxResult, useSessionServices, useSocketEvent } from '../session/session-services';

/**
 * Announces each match once. Returns the next one that the user's own like completed, for the modal;
 * one that the other user completed shows a banner.
 */
export function useMatchAnnouncements(): { match: Match | undefined; dismissMatch: () => void } {
  const { t } = useTranslation();
  const { outbox } = useSessionServices();
  const isBannerEnabled = useAccount().data?.profile?.notifyMatches;
  const [queuedMatches, setQueuedMatches] = useState<Match[]>([]);

  function enqueueMatch(match: Match): void {
    if (claimAnnouncement(match.id)) setQueuedMatches((matches) => [...matches, match]);
  }

  useOutboxResult((entry, { match }) => {
    if (entry.kind !== 'swipe' || entry.action !== 'like') return;
    invalidateQueries([...queryKeys.chicken, entry.chickenId], queryKeys.likes);
    if (match && !match.isReadOnly) enqueueMatch(match);
  });

  useSocketEvent('match:new', (match) => {
    // The event can arrive before the response to the like, which is then still in the outbox.
    const isOwnLike = outbox.store
      .getState()
      .entries.some((entry) => entry.kind === 'swipe' && entry.chickenId === match.otherChicken?.id);
    if (isOwnLike) return enqueueMatch(match);
    if (!isBannerEnabled || !claimAnnouncement(match.id)) return;
    showBanner({
      title: t('discover.match.bannerTitle'),
      body: t('discover.match.bannerBody', { name: match.otherUser?.displayName }),
      onPress: () => router.push(`/chat/${match.id}`),
    });
  });

  const [match] = queuedMatches;
  return {
    match,
    dismissMatch: () => setQueuedMatches((matches) => matches.filter((item) => item !== match)),
  };
}
