import type { operations } from './api.generated';

export type * from './api.generated';

/** The query parameters of an API operation, for example `QueryOf<'getDiscoverPage'>`. */
export type QueryOf<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

/** The shape that every list response shares. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
