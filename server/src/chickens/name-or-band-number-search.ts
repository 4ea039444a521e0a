import { createTextSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';

export const nameOrBandNumberQuerySchema = createTextSchema(0, LIMITS.searchQueryMaxLength)
  .optional()
  .describe('Part of a name or band number');

/** Returns a SQL condition: the name or the band number of the row named `alias` contains `:query`. */
export function buildNameOrBandNumberCondition(alias: string): string {
  // strpos has no wildcard characters, so `%` and `_` match only themselves.
  return `(strpos(normalize_search_text(${alias}.name), normalize_search_text(:query)) > 0
    OR strpos(normalize_search_text(${alias}.band_number), normalize_search_text(:query)) > 0)`;
}
