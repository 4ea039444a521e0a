/** A job's name and, at the type level, its payload. */
export interface Job<Payload> {
  readonly name: string;
  readonly payloadType?: Payload;
}

/** A payload holds ids only, so that the queue stores no personal data and a handler reads current state. */
export function defineJob<Payload extends object>(name: string): Job<Payload> {
  return { name };
}
