import hen from '@assets/brand/mascot-hen.webp';
import rooster from '@assets/brand/mascot-rooster.webp';
import { Image } from 'expo-image';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackground } from '@/components/core/BrandBackground';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { selectLanguage } from '@/stores/language-store';

export function SignInHero(): ReactNode {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="grow" style={{ paddingTop: insets.top + 12 }}>
      <BrandBackground />
      <View className="flex-row items-center justify-between px-5">
        <Text variant="display" color="onPhoto" role="heading" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </Text>
        <Touchable
          className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-black/20 px-3.5"
          onPress={() => selectLanguage(i18n.language === 'th' ? 'en' : 'th')}
        >
          <Icon icon={Languages} color="onPhoto" size={16} />
          <Text variant="smallStrong" color="onPhoto">
            {t('auth.otherLanguage')}
          </Text>
        </Touchable>
      </View>
      <Text variant="subheading" color="onPhoto" className="px-5">
        {t('auth.tagline')}
      </Text>
      <View className="absolute inset-x-0 -bottom-px h-7 rounded-t-sheet bg-surface" />
      <View className="mb-3 mt-2 min-h-28 grow flex-row items-end px-2">
        <Image
          source={hen}
          contentFit="contain"
          contentPosition="bottom right"
          style={{ position: 'absolute', left: '2%', bottom: 0, width: '40%', height: '68%' }}
        />
        <Image
          source={rooster}
          contentFit="contain"
          contentPosition="bottom left"
          style={{ position: 'absolute', right: '1%', bottom: 0, width: '57%', height: '100%' }}
        />
      </View>
    </View>
  );
}
