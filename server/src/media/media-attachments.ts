import { chunk } from 'es-toolkit';
import { type EntityManager, In } from 'typeorm';
import { FieldError } from '../errors/api-error.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { Media, type MediaPurpose } from './media.entity.js';
import { removeMediaFilesJob } from './media.jobs.js';

const DELETE_BATCH_SIZE = 500;
const REQUEST_FIELD_BY_PURPOSE = { chicken: 'mediaIds', avatar: 'avatarMediaId', message: 'mediaId' };

interface Uploads {
  uploaderId: string;
  purpose: MediaPurpose;
  mediaIds: string[];
}

/** Marks finished, unused uploads as attached. Throws `media_unavailable` if any of `mediaIds` is not one. */
export async function attachUploads(
  manager: EntityManager,
  { uploaderId, purpose, mediaIds }: Uploads,
): Promise<Media[]> {
  const uploads = await manager.find(Media, {
    where: { id: In(mediaIds), uploaderId, purpose, uploadState: 'uploaded', isAttached: false },
    lock: { mode: 'pessimistic_write' },
  });
  const missingIds = mediaIds.filter((id) => !uploads.some((upload) => upload.id === id));
  if (missingIds.length > 0) {
    const message = `${missingIds.join(', ')} is not a finished, unattached upload with purpose ${purpose}`;
    throw new FieldError('media_unavailable', REQUEST_FIELD_BY_PURPOSE[purpose], message);
  }
  await manager.update(Media, { id: In(mediaIds) }, { isAttached: true });
  return uploads;
}

/** Deletes the rows, so the URLs answer 404 at once. A job removes the files after the commit. */
export async function deleteMedia(manager: EntityManager, mediaIds: string[]): Promise<void> {
  for (const batch of chunk(mediaIds, DELETE_BATCH_SIZE)) {
    await manager.delete(Media, batch);
    await enqueueJob(manager, removeMediaFilesJob, { mediaIds: batch });
  }
}
