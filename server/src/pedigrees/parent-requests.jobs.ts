import { defineJob } from '../jobs/job.js';

export const pushParentRequestJob = defineJob<{ linkId: string }>('push_parent_request');
