import { useAnnouncedMatchesStore } from './announced-matches-store';
import { useChickenDraftStore } from './chicken-draft-store';
import { useChatDraftStore } from './chat-draft-store';
import { useDiscoverFiltersStore } from './discover-filters-store';
import { useLanguageStore } from './language-store';
import { useNotificationPromptStore } from './notification-prompt-store';
import { usePendingLinkStore } from './pending-link-store';
import { useSentPhotosStore } from './sent-photos-store';
import { useSessionStore } from './session-store';
import { useSwipeStore } from './swipe-store';

/** The stores whose content belongs to the signed-in account. */
const ACCOUNT_STORES = [
  useAnnouncedMatchesStore,
  useChickenDraftStore,
  useChatDraftStore,
  useDiscoverFiltersStore,
  useSentPhotosStore,
  useSwipeStore,
];

const DEVICE_STORES = [useLanguageStore, useNotificationPromptStore, usePendingLinkStore, useSessionStore];

export async function restoreStores(): Promise<void> {
  await Promise.all([...DEVICE_STORES, ...ACCOUNT_STORES].map((store) => store.persist.rehydrate()));
}

function resetStore(store: {
  getInitialState(): object;
  setState(state: object, replace: true): unknown;
}): void {
  store.setState(store.getInitialState(), true);
}

export function resetAccountStores(): void {
  ACCOUNT_STORES.forEach(resetStore);
}
