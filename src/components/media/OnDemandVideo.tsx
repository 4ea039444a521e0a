import { useNetInfo } from '@react-native-community/netinfo';
import Play from 'lucide-react-native/icons/play';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { VideoPlayer } from './VideoPlayer';

interface OnDemandVideoProps extends ComponentProps<typeof VideoPlayer> {
  /** Whether the user has already tapped this video. */
  isRequested?: boolean;
}

export function PlaySymbol(): ReactNode {
  return (
    <View className="h-16 w-16 items-center justify-center rounded-full bg-black/60">
      <Icon icon={Play} color="onPhoto" size={28} isFilled />
    </View>
  );
}

/** Covers a poster frame. On a metered connection nothing downloads before a tap. */
export function OnDemandVideo({ isRequested = false, ...player }: OnDemandVideoProps): ReactNode {
  const { t } = useTranslation();
  const [isTapped, setIsTapped] = useState(isRequested);
  const isUnmetered = useNetInfo().details?.isConnectionExpensive === false;
  if (isTapped || isUnmetered) return <VideoPlayer {...player} />;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
      <Touchable aria-label={t('mediaViewer.playVideo')} onPress={() => setIsTapped(true)}>
        <PlaySymbol />
      </Touchable>
    </View>
  );
}
