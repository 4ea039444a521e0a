import { i18n } from '@/i18n/i18n';
import type { Language } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

/** `language` is `null` until the user or the profile selects one; the app then follows the phone. */
export const useLanguageStore = createPersistedStore<{ language: Language | null }>('language', {
  language: null,
});

export function selectLanguage(language: Language): void {
  useLanguageStore.setState({ language });
  if (i18n.language !== language) void i18n.changeLanguage(language);
}
