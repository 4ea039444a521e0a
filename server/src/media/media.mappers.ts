import type { Media, MediaKind, MediaPurpose } from './media.entity.js';
import type { MediaDto, MediaFileName } from './media.schemas.js';

export type MediaRow = Pick<Media, 'id' | 'kind' | 'thumbhash' | 'width' | 'height' | 'durationSec'>;

export function getFullSizeFileName(kind: MediaKind): MediaFileName {
  return kind === 'video' ? 'video.mp4' : 'full.webp';
}

/** Chat images have a route of their own, which needs the access token of a member of the match. */
export function getMediaUrl(purpose: MediaPurpose, mediaId: string, fileName: MediaFileName): string {
  return `/${purpose === 'message' ? 'chat-media' : 'media'}/${mediaId}/${fileName}`;
}

export function toMediaDto(media: MediaRow, purpose: MediaPurpose): MediaDto {
  return {
    id: media.id,
    kind: media.kind,
    url: getMediaUrl(purpose, media.id, getFullSizeFileName(media.kind)),
    cardUrl: getMediaUrl(purpose, media.id, 'card.webp'),
    thumbnailUrl: getMediaUrl(purpose, media.id, 'thumbnail.webp'),
    thumbhash: media.thumbhash,
    width: media.width,
    height: media.height,
    durationSec: media.durationSec,
  };
}
