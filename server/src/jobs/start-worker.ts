import type { Logger } from '@nestjs/common';
import { noop, withTimeout } from 'es-toolkit';
import { Logger as WorkerLogger, run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setInterval } from 'node:timers/promises';
import type pg from 'pg';

/** A push job mostly waits for its gateway. At 100 ms for each push, this allows 200 a second. */
const WORKER_CONCURRENCY = 20;
const POLL_INTERVAL_MS = 500;
const BATCH_DELAY_MS = 50;
/** A killed instance leaves this many fetched jobs locked, besides the running ones. */
const FETCH_BATCH_SIZE = 20;

const BATCH_OPTIONS = {
  // Each message enqueues a job. Without a local queue, each job costs one query when it is added and one when due.
  localQueue: {
    size: FETCH_BATCH_SIZE,
    refetchDelay: { durationMs: BATCH_DELAY_MS, threshold: FETCH_BATCH_SIZE },
  },
  // Without batching, a failure to store a job's result is an unhandled rejection. With it, the worker stops.
  completeJobBatchDelay: BATCH_DELAY_MS,
  failJobBatchDelay: 0,
};

interface WorkerOptions {
  pool: pg.Pool;
  taskList: TaskList;
  crontabLines: string[];
  heartbeatIntervalMs: number;
  firstPollTimeoutMs: number;
  logger: Logger;
}

/** Rejects when the connection ends or `signal` aborts. */
async function sendHeartbeats(client: pg.PoolClient, intervalMs: number, signal: AbortSignal): Promise<void> {
  for await (const sql of setInterval(intervalMs, 'SELECT 1', { signal })) await client.query(sql);
}

export async function startWorker(options: WorkerOptions): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client }) => {
    const heartbeats = new AbortController();
    events.once('pool:listen:release', () => heartbeats.abort());
    sendHeartbeats(client, options.heartbeatIntervalMs, heartbeats.signal).catch(noop);
  });

  const firstPoll = new Promise((resolve) => events.once('localQueue:getJobs:complete', resolve));

  const runner = await run({
    pgPool: options.pool,
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: options.taskList,
    crontab: options.crontabLines.join('\n'),
    events,
    preset: { worker: BATCH_OPTIONS },
    logger: new WorkerLogger(() => (level: string, message: string) => {
      if (level === 'error') options.logger.error(message);
    }),
  });
  try {
    // A worker caches the error of its first query, and then fails every later poll with it.
    await withTimeout(() => firstPoll, options.firstPollTimeoutMs);
    return runner;
  } catch {
    runner.stop().catch(noop);
    throw new Error(`No poll for jobs succeeded within ${options.firstPollTimeoutMs} ms`);
  }
}
