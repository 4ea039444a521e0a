import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { LIMITS } from '@/constants/limits';
import type { MediaAdapter } from '../media';
import { pickFromLibrary } from './phone-media-library';
import { PhoneCameraPreview } from './PhoneCameraPreview';

const POSTER_QUALITY = 0.8;
const POSTER_MAX_SIZE = { maxWidth: LIMITS.photoMaxSidePx, maxHeight: LIMITS.photoMaxSidePx };

const PERMISSION_REQUESTS = {
  camera: Camera.requestCameraPermissionsAsync,
  microphone: Camera.requestMicrophonePermissionsAsync,
};

/** On iOS `replaceAsync` resolves before the player holds the video, and thumbnails are then empty. */
function loadVideo(player: VideoPlayer, videoUri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Cannot load ${videoUri}: ${error?.message}`));
    });
    player.replaceAsync(videoUri).catch(reject);
  });
}

export const phoneMedia: MediaAdapter = {
  requestPermission: async (permission) => (await PERMISSION_REQUESTS[permission]()).granted,

  pickFromLibrary,

  async extractPosterFrame(videoUri) {
    const player = createVideoPlayer(null);
    try {
      await loadVideo(player, videoUri);
      const [frame] = await player.generateThumbnailsAsync([0], POSTER_MAX_SIZE);
      if (!frame) throw new Error(`${videoUri} has no frame at 0 s`);
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: POSTER_QUALITY })).uri;
    } finally {
      player.release();
    }
  },

  CameraPreview: PhoneCameraPreview,
};
