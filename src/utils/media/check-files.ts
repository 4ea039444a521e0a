import { LIMITS } from '@/constants/limits';
import type { SourceFile } from '@/device/media';
import { i18n } from '@/i18n/i18n';
import type { ErrorCode, MediaKind } from '@/types/api';
import { getErrorCodeMessage } from '../error-message';

const PHOTO_MAX_PIXEL_COUNT = 64_000_000;
const VIDEO_MAX_DURATION_SEC = LIMITS.videoMaxDurationSec + LIMITS.videoDurationToleranceSec;

export type MediaCounts = Record<MediaKind, number>;

export interface CheckedFiles {
  acceptedFiles: SourceFile[];
  /** One message for each rejected file. */
  errorMessages: string[];
}

function findLimitError(file: SourceFile): ErrorCode | undefined {
  const { sizeBytes = 0 } = file;
  if (file.kind === 'video') {
    if ((file.durationSec ?? 0) > VIDEO_MAX_DURATION_SEC) return 'video_too_long';
    return sizeBytes > LIMITS.videoMaxBytes ? 'video_too_large' : undefined;
  }
  if (sizeBytes > LIMITS.photoMaxBytes || file.width * file.height > PHOTO_MAX_PIXEL_COUNT)
    return 'photo_too_large';
  return file.width > 0 && file.height > 0 ? undefined : 'media_unsupported';
}

/** The system picker limits only the total of a selection, so this also applies `maxCounts` to each kind. */
export function checkFiles(files: SourceFile[], maxCounts: MediaCounts): CheckedFiles {
  const acceptedFiles: SourceFile[] = [];
  const errorMessages: string[] = [];
  for (const file of files) {
    const errorCode = findLimitError(file);
    const acceptedCount = acceptedFiles.filter(({ kind }) => kind === file.kind).length;
    if (errorCode) errorMessages.push(getErrorCodeMessage(errorCode));
    else if (acceptedCount >= maxCounts[file.kind])
      errorMessages.push(i18n.t(`mediaPicker.tooMany.${file.kind}`));
    else acceptedFiles.push(file);
  }
  return { acceptedFiles, errorMessages };
}
