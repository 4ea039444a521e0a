import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './error-message';

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}

/** Shows an in-app notification. */
export function showBanner(banner: { title: string; body: string; onPress: () => void }): void {
  Toast.show({ type: 'banner', text1: banner.title, text2: banner.body, onPress: banner.onPress });
  AccessibilityInfo.announceForAccessibility(`${banner.title} ${banner.body}`);
}
