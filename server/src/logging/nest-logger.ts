import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

/** Routes Nest's `Logger` to pino. Nest passes the logger's context as the last parameter. */
export class NestLogger implements LoggerService {
  constructor(private readonly logger: Logger) {}

  log(message: unknown, ...parameters: unknown[]): void {
    this.write('info', message, parameters);
  }

  warn(message: unknown, ...parameters: unknown[]): void {
    this.write('warn', message, parameters);
  }

  error(message: unknown, ...parameters: unknown[]): void {
    this.write('error', message, parameters);
  }

  private write(level: 'info' | 'warn' | 'error', message: unknown, parameters: unknown[]): void {
    const context = parameters.at(-1);
    if (message instanceof Error) {
      this.logger[level]({ context, err: message }, message.message);
    } else {
      this.logger[level]({ context }, String(message));
    }
  }
}
