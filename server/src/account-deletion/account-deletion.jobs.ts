import { defineJob } from '../jobs/job.js';

export const purgeAccountJob = defineJob<{ accountId: string }>('purge_account');
