import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NotFoundError } from '../errors/api-error.js';
import { deleteMedia } from './media-attachments.js';
import { MediaStorage } from './media-storage.service.js';
import { Media } from './media.entity.js';
import { copyPhotoFiles, processPhoto, writeBlankPoster } from './photo-processing.js';
import { processVideo } from './video-processing.js';

@Injectable()
export class UploadProcessor {
  constructor(
    private readonly manager: EntityManager,
    private readonly storage: MediaStorage,
  ) {}

  /** Converts the file at `inputPath` into the empty `outputDirectory`, and publishes that directory. */
  async processUpload(upload: Media, inputPath: string, outputDirectory: string): Promise<Media> {
    const properties = await this.convertFile(upload, inputPath, outputDirectory);
    return this.manager.transaction(async (manager) => {
      // Of two concurrent requests for one upload, only the first publishes: a URL's content never changes.
      const media = await manager.findOne(Media, {
        where: { id: upload.id },
        lock: { mode: 'pessimistic_write' },
      });
      if (!media) throw new NotFoundError('Upload', upload.id);
      if (media.uploadState === 'uploaded') return media;

      await manager.update(Media, media.id, { ...properties, uploadState: 'uploaded' });
      if (media.posterMediaId) await this.deletePoster(manager, media.posterMediaId);
      await this.storage.publishFiles(media.id, outputDirectory);
      return { ...media, ...properties };
    });
  }

  private async convertFile(
    { kind, posterMediaId }: Media,
    inputPath: string,
    outputDirectory: string,
  ): Promise<Partial<Media>> {
    if (kind === 'photo') return processPhoto(inputPath, outputDirectory);

    const video = await processVideo(inputPath, outputDirectory);
    const poster = posterMediaId ? await this.manager.findOneBy(Media, { id: posterMediaId }) : null;
    if (poster) await copyPhotoFiles(this.storage.getDirectory(poster.id), outputDirectory);
    const { thumbhash } = poster ?? (await writeBlankPoster(video, outputDirectory));
    return { ...video, thumbhash };
  }

  private async deletePoster(manager: EntityManager, posterMediaId: string): Promise<void> {
    const poster = await manager.findOne(Media, {
      where: { id: posterMediaId, isAttached: false },
      lock: { mode: 'pessimistic_write' },
    });
    if (poster) await deleteMedia(manager, [poster.id]);
  }
}
