import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { ShareButton } from '@/components/share/ShareButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Chicken } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

interface DetailHeaderProps {
  chicken: Chicken;
  isOwner: boolean;
  scrollY: SharedValue<number>;
  galleryHeight: number;
}

/** Buttons that float on the gallery. A bar with the name fades in behind them as the gallery scrolls away. */
export function DetailHeader({ chicken, isOwner, scrollY, galleryHeight }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { surface } = useThemeColors();
  const insets = useSafeAreaInsets();
  const reportSheet = useDisclosure();
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get() / galleryHeight, [0.2, 0.32], [0, 1], 'clamp'),
  }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: insets.top }}
    >
      <View className="pointer-events-none absolute inset-0">
        {/* Keeps the status bar legible on any photo. */}
        <LinearGradient colors={[`${surface}B0`, `${surface}00`]} style={{ height: insets.top * 1.6 }} />
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, barStyle]}>
          <View className="flex-1 justify-end border-b border-border bg-surface pb-3 pl-16 pr-32">
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
              {chicken.name}
            </Text>
          </View>
        </Animated.View>
      </View>
      <View pointerEvents="box-none" className="h-14 flex-row items-center gap-2.5 px-3">
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          variant="surface"
          className="mr-auto"
          onPress={navigateBack}
        />
        <ShareButton chicken={chicken} />
        {!isOwner && (
          <IconButton
            icon={Flag}
            label={t('chickenDetail.report')}
            variant="surface"
            onPress={reportSheet.open}
          />
        )}
      </View>
      <ReportSheet
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
        target={{ chickenId: chicken.id }}
      />
    </View>
  );
}
