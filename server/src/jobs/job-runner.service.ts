import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { noop, withTimeout } from 'es-toolkit';
import type { Runner, TaskList } from 'graphile-worker';
import pg from 'pg';
import { SETTINGS, type Settings } from '../config/settings.js';
import { buildPoolConfig, getHeartbeatIntervalMs } from '../database/connection-pool.js';
import type { Job } from './job.js';
import { startWorker } from './start-worker.js';
import { UNLOCK_JOB_NAME, unlockAbandonedJobs } from './unlock-abandoned-jobs.js';

const POOL_SIZE = 5;
const RESTART_DELAY_MS = 1000;

/** Runs graphile-worker inside the server process. Providers register their handlers in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly crontabLines: string[] = [];
  private readonly pool: pg.Pool;
  private runner?: Runner;
  private restartTimer?: NodeJS.Timeout;
  private pendingRestart?: Promise<void>;
  private isShuttingDown = false;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    this.pool = new pg.Pool({
      // A message's commit would queue behind this pool's WAL flushes. A lost lock or completion only repeats a job.
      ...buildPoolConfig(settings, '-c synchronous_commit=off'),
      max: POOL_SIZE,
      application_name: 'kaingam-jobs',
    });
    // graphile-worker requires both listeners on a pool that it is given.
    this.pool.on('error', noop);
    this.pool.on('connect', (client) => client.on('error', (error) => this.logger.warn(error.message)));
  }

  /** A handler runs again after it throws or its instance fails, so it must be idempotent. */
  registerHandler<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.taskList[job.name] = (payload): Promise<void> => handler(payload as Payload);
  }

  /** Runs `handler` on one instance at each time of `cronExpression`, in UTC. */
  registerSchedule(name: string, cronExpression: string, handler: () => Promise<void>): void {
    this.taskList[name] = handler;
    this.crontabLines.push(`${cronExpression} ${name}`);
  }

  async onApplicationBootstrap(): Promise<void> {
    this.registerSchedule(UNLOCK_JOB_NAME, '* * * * *', () => unlockAbandonedJobs(this.pool));
    await this.startRunner();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    clearTimeout(this.restartTimer);
    // During an outage, graphile-worker's retries can delay its stop for minutes.
    await withTimeout(() => this.stopRunner(), this.settings.DATABASE_TIMEOUT_MS).catch((error: unknown) =>
      this.logger.error(`The job runner did not stop cleanly: ${String(error)}`),
    );
  }

  private async startRunner(): Promise<void> {
    const runner = await startWorker({
      pool: this.pool,
      taskList: this.taskList,
      crontabLines: this.crontabLines,
      heartbeatIntervalMs: getHeartbeatIntervalMs(this.settings),
      firstPollTimeoutMs: this.settings.DATABASE_TIMEOUT_MS,
      logger: this.logger,
    });
    this.runner = runner;
    // The worker shuts down when it cannot store a job's result, and `runner.promise` may then never settle.
    runner.events.once('pool:gracefulShutdown', () => {
      if (this.isShuttingDown) return;
      this.runner = undefined;
      runner.stop().catch(noop);
      this.scheduleRestart();
    });
  }

  private scheduleRestart(): void {
    this.restartTimer = setTimeout(() => {
      this.pendingRestart = this.startRunner().catch((error: unknown) => {
        this.logger.error(`The job runner failed to restart: ${String(error)}`);
        if (!this.isShuttingDown) this.scheduleRestart();
      });
    }, RESTART_DELAY_MS);
  }

  private async stopRunner(): Promise<void> {
    await this.pendingRestart;
    await this.runner?.stop();
    await this.pool.end();
  }
}
