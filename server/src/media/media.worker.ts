import { Injectable, type OnModuleInit } from '@nestjs/common';
import dayjs from 'dayjs';
import { EntityManager, LessThan } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.service.js';
import { deleteMedia } from './media-attachments.js';
import { MediaStorage } from './media-storage.service.js';
import { Media } from './media.entity.js';
import { removeMediaFilesJob } from './media.jobs.js';

const UNATTACHED_UPLOAD_TTL_HOURS = 24;

@Injectable()
export class MediaWorker implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly jobRunner: JobRunner,
    private readonly storage: MediaStorage,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(removeMediaFilesJob, async ({ mediaIds }) => {
      for (const mediaId of mediaIds) await this.storage.removeFiles(mediaId);
    });
    this.jobRunner.registerSchedule('remove_abandoned_uploads', '20 * * * *', () =>
      this.removeAbandonedUploads(),
    );
  }

  private async removeAbandonedUploads(): Promise<void> {
    const cutoffTime = dayjs().subtract(UNATTACHED_UPLOAD_TTL_HOURS, 'hour').toDate();
    await this.manager.transaction(async (manager) => {
      const uploads = await manager.find(Media, {
        select: { id: true },
        where: { isAttached: false, createdAt: LessThan(cutoffTime) },
        // A locked upload is being attached.
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      const mediaIds = uploads.map((upload) => upload.id);
      await deleteMedia(manager, mediaIds);
    });
    await this.storage.removeTemporaryDirectories(cutoffTime);
  }
}
