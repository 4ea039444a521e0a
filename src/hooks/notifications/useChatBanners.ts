import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getMatch } from '@/services/matches-service';
import { useOpenChatStore } from '@/stores/open-chat-store';
import type { Match, Viewing } from '@/types/api';
import { showBanner } from '@/utils/toast';
import { formatViewingTime } from '@/utils/viewing-format';
import { useAccount } from '../account/useAccount';
import { findCachedMatch } from '../matches/match-cache';
import { useIsInForeground } from '../query/app-status';
import { useSocketEvent } from '../session/session-services';

const describeViewing = (viewing: Viewing): string => `${formatViewingTime(viewing)} · ${viewing.placeName}`;

const fetchMatch = (matchId: string): Promise<Match | undefined> => getMatch(matchId).catch(() => undefined);

function showChatBanner(
  match: Match | undefined,
  buildTitle: (otherUserName: string) => string,
  body: string,
): void {
  if (!match?.otherUser || match.isReadOnly) return;
  const title = buildTitle(match.otherUser.displayName);
  showBanner({ title, body, onPress: () => router.navigate(`/chat/${match.id}`) });
}

/** Announces the messages and viewing answers of the chats that are not on screen, subject to the user's toggles. */
export function useChatBanners(): void {
  const { t } = useTranslation();
  const profile = useAccount().data?.profile;
  const isInForeground = useIsInForeground();
  const shouldAnnounce = (matchId: string): boolean =>
    isInForeground && useOpenChatStore.getState().matchId !== matchId;

  useSocketEvent('message:new', async ({ matchId, senderId, body, viewing }) => {
    const isEnabled = viewing ? profile?.notifyViewings : profile?.notifyMessages;
    if (!isEnabled || senderId === profile?.id || !shouldAnnounce(matchId)) return;

    const match = findCachedMatch(matchId) ?? (await fetchMatch(matchId));
    if (!viewing) return showChatBanner(match, (name) => name, body ?? t('notifications.imageMessage'));
    const event = viewing.supersedesId ? 'changed' : 'proposed';
    showChatBanner(match, (name) => t(`notifications.viewing.${event}`, { name }), describeViewing(viewing));
  });

  useSocketEvent('viewing:update', async (viewing) => {
    const { matchId, proposerId, status } = viewing;
    if (status === 'proposed' || status === 'superseded') return;
    const isOwnAnswer = status !== 'cancelled' && proposerId !== profile?.id;
    if (!profile?.notifyViewings || isOwnAnswer || !shouldAnnounce(matchId)) return;

    // An unmatch or a block cancels viewings without notice, and the cached match is not yet read-only.
    const match = await fetchMatch(matchId);
    showChatBanner(match, (name) => t(`notifications.viewing.${status}`, { name }), describeViewing(viewing));
  });
}
