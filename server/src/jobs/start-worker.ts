import type { Logger } from '@nestjs/common';
import { noop } from 'es-toolkit';
import { Logger as WorkerLogger, run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setInterval } from 'node:timers/promises';
import type pg from 'pg';

export const WORKER_CONCURRENCY = 4;
const POLL_INTERVAL_MS = 500;
const COMPLETION_BATCH_DELAY_MS = 50;

interface WorkerOptions {
  pool: pg.Pool;
  taskList: TaskList;
  crontabLines: string[];
  heartbeatIntervalMs: number;
  logger: Logger;
}

/** Rejects when the connection ends or `signal` aborts. */
async function sendHeartbeats(client: pg.PoolClient, intervalMs: number, signal: AbortSignal): Promise<void> {
  for await (const sql of setInterval(intervalMs, 'SELECT 1', { signal })) await client.query(sql);
}

function waitForFirstPoll(events: WorkerEvents): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) =>
      reject(new Error(`The first poll for jobs failed: ${String(error)}`)),
    );
  });
}

export async function startWorker(options: WorkerOptions): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client }) => {
    const heartbeats = new AbortController();
    events.once('pool:listen:release', () => heartbeats.abort());
    sendHeartbeats(client, options.heartbeatIntervalMs, heartbeats.signal).catch(noop);
  });

  const runner = await run({
    pgPool: options.pool,
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: options.taskList,
    crontab: options.crontabLines.join('\n'),
    events,
    // Without batching, a failure to store a job's result is an unhandled rejection. With it, the worker stops.
    preset: { worker: { completeJobBatchDelay: COMPLETION_BATCH_DELAY_MS, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level: string, message: string) => {
      if (level === 'error') options.logger.error(message);
    }),
  });
  try {
    // A worker caches the error of its first query, and then fails every later poll with it.
    await waitForFirstPoll(events);
    return runner;
  } catch (error) {
    runner.stop().catch(noop);
    throw error;
  }
}
