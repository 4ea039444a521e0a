import { hash } from 'node:crypto';
import { memoize, uniq } from 'es-toolkit';
import type pg from 'pg';
import { type EntityManager, type ObjectLiteral, QueryFailedError } from 'typeorm';

export interface PreparedStatement {
  name: string;
  text: string;
  values: unknown[];
}

/** Matches `:name`, as the query builder writes a parameter, and not the cast `::type`. */
const PARAMETER_PATTERN = /(?<!:):\w+/g;

const compileSql = memoize((sql: string) => {
  const placeholders = uniq<string>(sql.match(PARAMETER_PATTERN) ?? []);
  return {
    name: hash('sha256', sql, 'base64url'),
    text: sql.replace(PARAMETER_PATTERN, (placeholder) => `$${placeholders.indexOf(placeholder) + 1}`),
    parameterNames: placeholders.map((placeholder) => placeholder.slice(1)),
  };
});

/**
 * Returns a statement that each connection parses once, and whose plan PostgreSQL may reuse for other `parameters`.
 * Every distinct `sql` stays in memory, so it must come from a small, fixed set.
 */
export function prepareStatement(sql: string, parameters: ObjectLiteral): PreparedStatement {
  const { name, text, parameterNames } = compileSql(sql);
  return { name, text, values: parameterNames.map((parameterName): unknown => parameters[parameterName]) };
}

/** Runs `statement` in the transaction of `manager`, if any. `manager.query` cannot name a statement. */
export async function runStatement<Row extends object>(
  manager: EntityManager,
  statement: PreparedStatement,
): Promise<Row[]> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  const client = (await queryRunner.connect()) as pg.PoolClient;
  try {
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    throw new QueryFailedError(statement.text, statement.values, error as Error);
  } finally {
    if (!manager.queryRunner) await queryRunner.release();
  }
}
