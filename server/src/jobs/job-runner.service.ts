import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import { SETTINGS, type Settings } from '../config/settings.js';
import type { Job } from './job.js';

const CONCURRENCY = 4;
const POLL_INTERVAL_MS = 500;

/** Runs graphile-worker inside the server process. Providers register their handlers in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly crontabLines: string[] = [];
  private runner?: Runner;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** A handler that throws is retried with backoff, so it must be idempotent. */
  registerHandler<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.taskList[job.name] = (payload): Promise<void> => handler(payload as Payload);
  }

  /** Runs `handler` on one instance at each time of `cronExpression`, in UTC. */
  registerSchedule(name: string, cronExpression: string, handler: () => Promise<void>): void {
    this.taskList[name] = handler;
    this.crontabLines.push(`${cronExpression} ${name}`);
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      connectionString: this.settings.DATABASE_URL,
      concurrency: CONCURRENCY,
      maxPoolSize: CONCURRENCY + 1,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      taskList: this.taskList,
      // An empty string would make graphile-worker read a crontab file.
      crontab: `${this.crontabLines.join('\n')}\n`,
      logger: new WorkerLogger(() => (level: string, message: string) => {
        if (level === 'error') this.logger.error(message);
      }),
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
