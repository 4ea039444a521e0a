import { difference, partition, sortBy } from 'es-toolkit';
import type { EntityManager } from 'typeorm';
import { LIMITS } from '../common/limits.js';
import { FieldError } from '../errors/api-error.js';
import { attachUploads, deleteMedia } from '../media/media-attachments.js';
import { Media } from '../media/media.entity.js';
import type { Chicken } from './chicken.entity.js';

/** Checks the photo and video counts, and moves the first photo to the front as the cover. */
function arrangeMedia(mediaItems: Media[]): Media[] {
  const [photos, videos] = partition(mediaItems, (media) => media.kind === 'photo');
  const [cover] = photos;
  if (!cover) throw new FieldError('photo_required', 'mediaIds', 'Expected at least one photo');
  if (photos.length > LIMITS.photosPerChicken || videos.length > LIMITS.videosPerChicken) {
    const expected = `at most ${LIMITS.photosPerChicken} photos and ${LIMITS.videosPerChicken} videos`;
    const message = `Expected ${expected}, received ${photos.length} and ${videos.length}`;
    throw new FieldError('validation_failed', 'mediaIds', message);
  }
  return [cover, ...difference(mediaItems, [cover])];
}

function getMediaIds(mediaItems: Media[]): string[] {
  return mediaItems.map((media) => media.id);
}

/** Attaches the new uploads of `mediaIds`, stores their order, and deletes the chicken's other media. */
export async function replaceChickenMedia(
  manager: EntityManager,
  chicken: Pick<Chicken, 'id' | 'ownerId'>,
  mediaIds: string[],
): Promise<void> {
  const currentMedia = await manager.findBy(Media, { chickenId: chicken.id });
  const [keptMedia, removedMedia] = partition(currentMedia, (media) => mediaIds.includes(media.id));
  const addedMedia = await attachUploads(manager, {
    uploaderId: chicken.ownerId,
    purpose: 'chicken',
    mediaIds: difference(mediaIds, getMediaIds(keptMedia)),
  });

  const requestedMedia = sortBy([...keptMedia, ...addedMedia], [(media) => mediaIds.indexOf(media.id)]);
  for (const [position, media] of arrangeMedia(requestedMedia).entries()) {
    await manager.update(Media, media.id, { chickenId: chicken.id, position });
  }
  await deleteMedia(manager, getMediaIds(removedMedia));
}

export async function deleteChickenMedia(manager: EntityManager, chickenId: string): Promise<void> {
  await deleteMedia(manager, getMediaIds(await manager.findBy(Media, { chickenId })));
}
