/** A job's name and, at the type level, its payload. */
export interface Job<Payload> {
  readonly name: string;
  readonly payloadType?: Payload;
}

/** A payload holds keys only, so that the queue stores no user's text and a handler reads current state. */
export function defineJob<Payload extends object>(name: string): Job<Payload> {
  return { name };
}
