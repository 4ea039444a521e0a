const CHICKEN_PATH_PATTERN = /\/chicken\/[0-9a-f-]{36}(?=\/?($|[?#]))/;

/** Returns the route of a link such as `kaingam://chicken/<id>`, and `undefined` for any other URL. */
export function parseChickenPath(url: string | null): string | undefined {
  return url?.match(CHICKEN_PATH_PATTERN)?.[0];
}
