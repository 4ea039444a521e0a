import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { CROP_ASPECT_RATIOS, type CropShape } from '@/constants/crop-shapes';
import { LIMITS } from '@/constants/limits';
import { getDevice } from '@/device/device';
import type { CameraHandle, SourceFile } from '@/device/media';
import type { MediaKind } from '@/types/api';
import { fitSize } from '@/utils/media/crop';
import { CropGuide } from './CropGuide';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { Viewport } from './Viewport';

/** A preview in the sensor's shape shows the full width of the capture, so the guide equals the center crop. */
const SENSOR_ASPECT_RATIO = 3 / 4;

interface CameraCaptureProps {
  mode: MediaKind;
  isMuted: boolean;
  guideShape?: CropShape;
  onCapture: (file: SourceFile) => void;
}

export function CameraCapture({ mode, isMuted, guideShape, onCapture }: CameraCaptureProps): ReactNode {
  const { t } = useTranslation();
  const { media, openSystemSettings } = getDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const isRecording = mode === 'video' && status === 'capturing';

  async function captureFile(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    setStatus('capturing');
    try {
      const file = await (mode === 'photo'
        ? camera.takePhoto()
        : camera.recordVideo(LIMITS.videoMaxDurationSec));
      // Closing the camera also ends a recording, whose file is then discarded.
      if (cameraRef.current) onCapture(file);
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <Viewport>
        {(bounds) => {
          const preview = fitSize(bounds, SENSOR_ASPECT_RATIO);
          return (
            <View className="items-center overflow-hidden bg-black" style={preview}>
              <media.CameraPreview
                ref={cameraRef}
                mode={mode}
                facing={isFrontFacing ? 'front' : 'back'}
                isMuted={isMuted}
                onReady={() => setStatus((current) => (current === 'capturing' ? current : 'ready'))}
                onError={() => setStatus('failed')}
              />
              {guideShape && (
                <CropGuide
                  shape={guideShape}
                  bounds={preview}
                  frame={fitSize(preview, CROP_ASPECT_RATIOS[guideShape])}
                />
              )}
              {isRecording && <RecordingTimer />}
            </View>
          );
        }}
      </Viewport>
      <View className="gap-2 px-5 pt-3">
        <Text variant="small" color="onPhoto" aria-live="polite" className="text-center">
          {status === 'failed'
            ? t('mediaPicker.cameraFailed')
            : t(`mediaPicker.cameraHints.${mode}`, { seconds: LIMITS.videoMaxDurationSec })}
        </Text>
        {mode === 'video' && isMuted && (
          <View className="flex-row items-center gap-3">
            <Text variant="small" color="onPhoto" className="flex-1">
              {t('mediaPicker.microphoneDenied')}
            </Text>
            <Button
              label={t('common.openSettings')}
              variant="neutral"
              size="small"
              onPress={openSystemSettings}
            />
          </View>
        )}
        <View className="items-center justify-center">
          <ShutterButton
            mode={mode}
            isRecording={isRecording}
            isDisabled={status === 'starting' || (status === 'capturing' && !isRecording)}
            onPress={isRecording ? () => cameraRef.current?.stopRecording() : captureFile}
          />
          <IconButton
            icon={SwitchCamera}
            label={t('mediaPicker.switchCamera')}
            variant="onPhoto"
            isDisabled={status === 'capturing'}
            onPress={() => setIsFrontFacing(!isFrontFacing)}
            className="absolute right-4"
          />
        </View>
      </View>
    </>
  );
}
