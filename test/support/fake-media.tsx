import { useEffect, useImperativeHandle } from 'react';
import type { MediaAdapter, SourcePhoto, SourceVideo } from '@/device/media';

export function buildSourcePhoto(overrides: Partial<SourcePhoto> = {}): SourcePhoto {
  return { kind: 'photo', uri: 'file:///cache/photo.jpg', width: 3000, height: 4000, ...overrides };
}

export function buildSourceVideo(overrides: Partial<SourceVideo> = {}): SourceVideo {
  return { kind: 'video', uri: 'file:///cache/video.mp4', durationSec: 5, ...overrides };
}

function FakeCameraPreview({ ref, onReady }) {
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => {
    let finishRecording;
    return {
      takePhoto: async () => buildSourcePhoto(),
      recordVideo: () => new Promise((resolve) => (finishRecording = resolve)),
      stopRecording: () => finishRecording(buildSourceVideo()),
    };
  }, []);
  return null;
}

/** Grants every permission. Its library returns one photo. */
export function createFakeMedia(): MediaAdapter {
  return {
    requestPermission: jest.fn(async () => true),
    pickFromLibrary: jest.fn(async () => [buildSourcePhoto()]),
    extractPosterFrame: jest.fn(async () => 'file:///cache/poster.jpg'),
    CameraPreview: FakeCameraPreview,
  };
}
