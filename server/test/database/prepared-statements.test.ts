import { expect, it } from 'vitest';
import { prepareStatement, runStatement } from '../../src/database/prepared-statements.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

it('numbers each parameter once and keeps casts', () => {
  const statement = prepareStatement('SELECT :userId::uuid, :user, :userId', { user: 'a', userId: 'b' });

  expect(statement).toMatchObject({ text: 'SELECT $1::uuid, $2, $1', values: ['b', 'a'] });
});

it('prepares a statement once on the connection of a transaction', async () => {
  const executionCounts = await app.manager.transaction(async (manager) => {
    for (const value of [1, 2])
      await runStatement(manager, prepareStatement('SELECT :value::int', { value }));
    return manager.query(
      'SELECT (generic_plans + custom_plans)::int AS count FROM pg_prepared_statements WHERE statement = $1',
      ['SELECT $1::int'],
    );
  });

  expect(executionCounts).toEqual([{ count: 2 }]);
});

it('returns the connection of a failed statement to the pool', async () => {
  const divideBy = (divisor) =>
    runStatement(app.manager, prepareStatement('SELECT 6 / :divisor AS value', { divisor }));

  // More failures than the pool has connections.
  for (let index = 0; index < 11; index++) await expect(divideBy(0)).rejects.toThrow('division by zero');

  expect(await divideBy(2)).toEqual([{ value: 3 }]);
});
