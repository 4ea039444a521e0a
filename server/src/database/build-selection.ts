/** Returns the list of a SELECT clause that gives each SQL expression its alias. */
export function buildSelection(expressionsByAlias: Record<string, string>): string {
  return Object.entries(expressionsByAlias)
    .map(([alias, expression]) => `${expression} AS "${alias}"`)
    .join(', ');
}
