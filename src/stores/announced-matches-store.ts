import { createPersistedStore } from './create-persisted-store';

const MAX_STORED_MATCH_COUNT = 50;

/** Persisted because a like whose response was lost returns its match again after a restart. */
export const useAnnouncedMatchesStore = createPersistedStore<{ matchIds: string[] }>('announced-matches', {
  matchIds: [],
});

/** Returns true for the first call with `matchId`, and false for later ones. */
export function claimAnnouncement(matchId: string): boolean {
  const { matchIds } = useAnnouncedMatchesStore.getState();
  if (matchIds.includes(matchId)) return false;
  useAnnouncedMatchesStore.setState({ matchIds: [matchId, ...matchIds].slice(0, MAX_STORED_MATCH_COUNT) });
  return true;
}
