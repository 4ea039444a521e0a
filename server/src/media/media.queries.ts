/** Returns a SQL expression for the `MediaRow` of the `media` row named `alias`. */
export function buildMediaJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'kind', ${alias}.kind, 'thumbhash', ${alias}.thumbhash,
    'width', ${alias}.width, 'height', ${alias}.height, 'durationSec', ${alias}.duration_sec)`;
}
