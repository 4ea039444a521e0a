import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.service.js';
import { MediaStorage } from './media-storage.service.js';
import { removeMediaFilesJob } from './media.jobs.js';

@Injectable()
export class MediaWorker implements OnModuleInit {
  constructor(
    private readonly jobRunner: JobRunner,
    private readonly storage: MediaStorage,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(removeMediaFilesJob, async ({ mediaIds }) => {
      for (const mediaId of mediaIds) await this.storage.removeFiles(mediaId);
    });
  }
}
