import { type DestinationStream, type Logger, pino } from 'pino';

/** Omits an error's other properties, because a failed query carries its parameters: tokens and message texts. */
export function serializeError(error: Error): object {
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
