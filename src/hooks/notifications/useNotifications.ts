import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '@/device/device';
import { useNotificationPromptStore } from '@/stores/notification-prompt-store';
import { useOpenChatStore } from '@/stores/open-chat-store';
import { useChatBanners } from './useChatBanners';
import { useLocalReminders } from './useLocalReminders';
import { requestNotificationPermission, useNotificationPermission } from './useNotificationPermission';
import { usePushRegistration } from './usePushRegistration';

/** Runs the session's pushes, local reminders and in-app banners. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const isChatOpen = useOpenChatStore((state) => state.matchId !== null);
  const hasPermission = permission === 'granted';

  const pushStatus = usePushRegistration(hasPermission);
  useLocalReminders(hasPermission, pushStatus);
  useChatBanners();

  useEffect(() => {
    void getDevice().notifications.configurePresentation(
      t('notifications.channels', { returnObjects: true }),
    );
  }, [t]);

  useEffect(() => getDevice().notifications.addTapListener((path) => router.navigate(path)), []);

  // In the first chat the user expects a reply, so the reason for the request is evident.
  useEffect(() => {
    if (isChatOpen && permission === 'requestable' && !useNotificationPromptStore.getState().wasShown) {
      void requestNotificationPermission();
    }
  }, [isChatOpen, permission]);
}
