import { defineJob } from '../jobs/job.js';

export const pushMatchJob = defineJob<{ matchId: string; recipientId: string }>('push_match');

/** The delay gives a recipient who has the chat open time to read the message, which skips the push. */
export const MESSAGE_PUSH_DELAY_MS = 2000;

export const pushMessageJob = defineJob<{ messageId: string }>('push_message');
