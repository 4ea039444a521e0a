import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../media';

const PHOTO_QUALITY = 0.9;

// On iOS `videoQuality` also sets the resolution of photos, so only video mode has it.
const MODE_PROPS = {
  photo: { mode: 'picture' },
  // A 60 s recording at this bitrate is about 19 MB.
  video: { mode: 'video', videoQuality: '720p', videoBitrate: 2_500_000 },
} as const;

export function PhoneCameraPreview({
  ref,
  mode,
  facing,
  isMuted,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY });
      if (!photo) throw new Error('takePictureAsync returned no photo');
      return { kind: 'photo', uri: photo.uri, width: photo.width, height: photo.height };
    },
    async recordVideo(maxDurationSec) {
      // iOS applies `videoBitrate` only with an explicit codec.
      const video = await cameraRef.current?.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' });
      if (!video) throw new Error('recordAsync returned no video');
      return { kind: 'video', uri: video.uri };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      {...MODE_PROPS[mode]}
      facing={facing}
      mute={isMuted}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
