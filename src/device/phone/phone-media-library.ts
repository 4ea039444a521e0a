import { type ImagePickerAsset, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { MediaKind } from '@/types/api';
import type { SourceFile } from '../media';

const MEDIA_TYPES = { photo: 'images', video: 'videos' } as const;
const IOS_DISMISSAL_DURATION_MS = 600;

function toSourceFile({
  type,
  uri,
  width,
  height,
  fileSize,
  mimeType,
  duration,
}: ImagePickerAsset): SourceFile {
  return type === 'video'
    ? { kind: 'video', uri, sizeBytes: fileSize, durationSec: (duration ?? 0) / 1000 }
    : { kind: 'photo', uri, sizeBytes: fileSize, width, height, mimeType };
}

export async function pickFromLibrary(kinds: MediaKind[], selectionLimit: number): Promise<SourceFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]),
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: true,
    // iOS only. An iPhone records HEVC, which the server does not transcode and some Android phones cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  // iOS reports the selection while its picker is still closing, and cannot present a modal until it has closed.
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  return assets?.map(toSourceFile) ?? [];
}
