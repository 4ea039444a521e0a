import { defineJob } from '../jobs/job.js';

export const removeMediaFilesJob = defineJob<{ mediaIds: string[] }>('remove_media_files');
