import { clsx } from 'clsx';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { useIsInForeground } from '@/hooks/query/app-status';
import { useThemeColors } from '@/hooks/useThemeColors';
import { toAbsoluteUrl } from '@/services/transport';

interface VideoPlayerProps {
  /** The `url` of a `Media`. */
  url: string;
  /** A preview is muted, loops, fills its parent and has no controls. */
  isPreview?: boolean;
}

/** Covers its parent. The video downloads and plays while the component is mounted. */
export function VideoPlayer({ url, isPreview = false }: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isInForeground = useIsInForeground();
  const player = useVideoPlayer({ uri: toAbsoluteUrl(url), useCaching: true }, (newPlayer) => {
    newPlayer.muted = isPreview;
    newPlayer.loop = isPreview;
    newPlayer.audioMixingMode = 'auto';
  });
  const [status, setStatus] = useState(player.status);

  useEffect(() => {
    const subscription = player.addListener('statusChange', (event) => setStatus(event.status));
    return () => subscription.remove();
  }, [player]);

  // The system pauses the player in the background.
  useEffect(() => {
    if (isInForeground) player.play();
  }, [player, isInForeground]);

  return (
    <View
      pointerEvents={isPreview ? 'none' : 'auto'}
      className={clsx('absolute inset-0', !isPreview && 'bg-black')}
    >
      <VideoView
        testID="video"
        player={player}
        nativeControls={!isPreview}
        contentFit={isPreview ? 'cover' : 'contain'}
        fullscreenOptions={{ enable: false }}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores the rotation and the rounded corners of a card.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onPhoto} />
        )}
        {status === 'error' && <Badge tone="onPhoto" label={t('mediaViewer.videoFailed')} />}
      </View>
    </View>
  );
}
