import type { MediaAdapter } from '@/device/media';
import { pickFromLibrary } from '@/device/phone/phone-media-library';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { captureVideoFrame } from './video-frame';

export const browserMedia: MediaAdapter = {
  async requestPermission(permission) {
    const constraints = permission === 'camera' ? { video: true } : { audio: true };
    const stream = await navigator.mediaDevices.getUserMedia(constraints).catch(() => null);
    stream?.getTracks().forEach((track) => track.stop());
    return stream !== null;
  },

  // In a browser expo-image-picker reports seconds, where a phone reports milliseconds.
  pickFromLibrary: async (kinds, selectionLimit) =>
    (await pickFromLibrary(kinds, selectionLimit)).map((file) =>
      file.kind === 'video' ? { ...file, durationSec: (file.durationSec ?? 0) * 1000 } : file,
    ),

  extractPosterFrame: (videoUri) =>
    new Promise((resolve, reject) => {
      const video = document.createElement('video');
      // Chromium can draw an empty frame until a seek has finished.
      video.addEventListener('loadeddata', () => (video.currentTime = 0.01));
      video.addEventListener('seeked', () => resolve(captureVideoFrame(video)));
      video.addEventListener('error', () => reject(new Error(`Cannot load ${videoUri}`)));
      video.src = videoUri;
    }),

  CameraPreview: BrowserCameraPreview,
};
