import type { ComponentType, Ref } from 'react';
import type { MediaKind } from '@/types/api';

export type MediaPermission = 'camera' | 'microphone';

export interface Size {
  width: number;
  height: number;
}

/** `width` and `height` are those of the upright photo. They are not positive if it cannot be decoded. */
export interface SourcePhoto extends Size {
  kind: 'photo';
  uri: string;
  sizeBytes?: number;
  mimeType?: string;
}

export interface SourceVideo {
  kind: 'video';
  uri: string;
  sizeBytes?: number;
  durationSec?: number;
}

/** A temporary file from the library or the camera. Only the library reports the optional fields. */
export type SourceFile = SourcePhoto | SourceVideo;

export interface CameraHandle {
  takePhoto(): Promise<SourcePhoto>;
  /** Resolves after `stopRecording` or after `maxDurationSec`. */
  recordVideo(maxDurationSec: number): Promise<SourceVideo>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  mode: MediaKind;
  facing: 'front' | 'back';
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface MediaAdapter {
  /** Shows the system prompt if the system still allows it. Resolves with whether access is granted. */
  requestPermission(permission: MediaPermission): Promise<boolean>;
  /** Opens the system's picker, which needs no permission. Resolves with no files when the user cancels. */
  pickFromLibrary(kinds: MediaKind[], selectionLimit: number): Promise<SourceFile[]>;
  /** Resolves with the URI of a temporary JPEG. */
  extractPosterFrame(videoUri: string): Promise<string>;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
