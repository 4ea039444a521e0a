import { router } from 'expo-router';

/** A screen that a link or a notification opened may have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
