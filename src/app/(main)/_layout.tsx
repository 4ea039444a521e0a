export { SignedInNavigator as default } from '@/components/shell/SignedInNavigator';

/** Keeps the tabs behind a screen that a link or a notification opened. */
export const unstable_settings = { anchor: '(tabs)' };
