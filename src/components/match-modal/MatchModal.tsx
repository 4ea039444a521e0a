import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackground } from '@/components/core/BrandBackground';
import { Button } from '@/components/core/Button';
import { useRegisterOverlay } from '@/components/core/overlay-context';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Match } from '@/types/api';
import { MatchPhotos } from './MatchPhotos';

export function MatchModal({ match, onHidden }: { match: Match; onHidden: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [isOpen, setIsOpen] = useState(true);
  const title = t('discover.match.title');
  const closeModal = (): void => setIsOpen(false);
  useRegisterOverlay(isOpen);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
    void notificationAsync(NotificationFeedbackType.Success);
  }, [title]);

  function openChat(): void {
    if (isOpen) router.push(`/chat/${match.id}`);
    closeModal();
  }

  return (
    <Modal
      isVisible={isOpen}
      // A replayed like can complete a match while a native modal is open, and iOS presents only one at a time.
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      useNativeDriver
      onBackButtonPress={closeModal}
      onModalHide={onHidden}
      style={{ margin: 0 }}
    >
      {/* On Android, gestures pass through a view without a background and would swipe the next card. */}
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="flex-1 bg-brand"
        style={{ paddingTop: insets.top }}
      >
        <BrandBackground />
        <StatusBar style="light" />
        <ScrollContainer className="gap-3">
          <View className="grow justify-evenly gap-4 pb-1">
            <View>
              <Text variant="display" color="onPhoto" role="heading" className="text-center">
                {title}
              </Text>
              <Text
                variant={isShortWindow ? 'subheading' : 'heading'}
                color="onPhoto"
                className="text-center"
              >
                {t('discover.match.message', { name: match.otherUser?.displayName })}
              </Text>
            </View>
            <MatchPhotos match={match} />
          </View>
          <Button label={t('discover.match.sendMessage')} icon={Send} variant="onBrand" onPress={openChat} />
          <Button label={t('discover.match.keepSwiping')} variant="onBrandOutline" onPress={closeModal} />
        </ScrollContainer>
      </View>
    </Modal>
  );
}
