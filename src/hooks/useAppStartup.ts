import { Mitr_500Medium } from '@expo-google-fonts/mitr/500Medium';
import { NotoSansThaiLooped_400Regular } from '@expo-google-fonts/noto-sans-thai-looped/400Regular';
import { NotoSansThaiLooped_600SemiBold } from '@expo-google-fonts/noto-sans-thai-looped/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONTS } from '@/constants/theme';
import { selectLanguage, useLanguageStore } from '@/stores/language-store';
import { restoreStores } from '@/stores/persisted-stores';
import { removeDataOnSessionEnd } from './account/account-data';
import { trackAppStatus } from './query/app-status';
import { startQueryPersistence } from './query/query-persistence';

/** Loads the fonts, the stores and the offline cache behind the splash screen. Returns whether that is done. */
export function useAppStartup(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    [FONTS.heading]: Mitr_500Medium,
    [FONTS.body]: NotoSansThaiLooped_400Regular,
    [FONTS.strong]: NotoSansThaiLooped_600SemiBold,
  });

  useEffect(removeDataOnSessionEnd, []);

  useEffect(() => {
    trackAppStatus();
    const persistence = startQueryPersistence();
    void Promise.all([persistence, restoreStores()]).then(() => {
      const { language } = useLanguageStore.getState();
      if (language) selectLanguage(language);
      setIsRestored(true);
    });
    return () => void persistence.then((stopPersistence) => stopPersistence());
  }, []);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}
