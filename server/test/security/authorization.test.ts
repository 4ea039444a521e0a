import { difference, union } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { runModeratorStatement } from '../support/moderation.js';
import { searchTables } from '../support/tables.js';
import { FIELDS_BY_OPERATION, listServedRoutes } from './support/operations.js';
import { useScenario } from './support/use-scenario.js';
import {
  AUTHENTICATED_REQUESTS,
  CALLER_REQUESTS,
  PRIVATE_RESOURCE_REQUESTS,
  PUBLIC_REQUESTS,
  VALID_REQUESTS,
  VISIBLE_RESOURCE_REQUESTS,
} from './support/valid-requests.js';

const OPEN_TO_SUSPENDED_USERS = ['GET /me', 'GET /me/export', 'DELETE /me', 'POST /auth/sign-out'];

/** An id in a body is rejected as a field error, the same for another user's resource as for an unknown id. */
const FIELD_ERROR_CODES = {
  'PUT /me/profile': 'media_unavailable',
  'POST /media': 'media_unavailable',
  'POST /chickens': 'media_unavailable',
};

const { app, scenario, sendValidRequest } = useScenario();

it('has a valid request for every route and socket event', () => {
  const operationNames = union(Object.keys(FIELDS_BY_OPERATION), listServedRoutes(app));

  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(operationNames.sort());
});

describe('without a token', () => {
  it.each(Object.keys(PUBLIC_REQUESTS))('%s succeeds', async (name) => {
    expect((await sendValidRequest(name)).error).toBeUndefined();
  });

  it.each(Object.keys(AUTHENTICATED_REQUESTS))('%s is unauthorized, and succeeds with one', async (name) => {
    expect((await sendValidRequest(name)).error).toMatchObject({ statusCode: 401, code: 'unauthorized' });
    expect((await sendValidRequest(name, scenario.user)).error).toBeUndefined();
  });
});

describe('as an unrelated user', () => {
  it.each(Object.keys(PRIVATE_RESOURCE_REQUESTS))('%s is rejected', async (name) => {
    const { error } = await sendValidRequest(name, scenario.unrelatedUser);

    expect(error?.code).toBe(FIELD_ERROR_CODES[name] ?? 'not_found');
  });

  it.each(Object.keys({ ...CALLER_REQUESTS, ...VISIBLE_RESOURCE_REQUESTS }))(
    "%s changes none of the user's rows",
    async (name) => {
      const { user, unrelatedUser } = scenario;
      const expectedRows = await searchTables(app, [user.id, user.marker]);

      const { error } = await sendValidRequest(name, unrelatedUser);

      expect(error).toBeUndefined();
      expect(await searchTables(app, [user.id, user.marker])).toEqual(expectedRows);
    },
  );
});

describe('as a blocked user', () => {
  it.each(Object.keys(VISIBLE_RESOURCE_REQUESTS))('%s is not found', async (name) => {
    expect((await sendValidRequest(name, scenario.blockedUser)).error?.code).toBe('not_found');
  });

  it("no list contains the blocker's data", async () => {
    for (const name of Object.keys(CALLER_REQUESTS).filter((name) => name.startsWith('GET'))) {
      const { text } = await sendValidRequest(name, scenario.blockedUser);

      expect.soft(text, name).not.toContain(scenario.otherUser.marker);
    }
  });
});

describe('as a suspended user', () => {
  it.each(OPEN_TO_SUSPENDED_USERS)('%s succeeds', async (name) => {
    await runModeratorStatement(app, 'Hide', scenario.user);

    expect((await sendValidRequest(name, scenario.user)).error).toBeUndefined();
  });

  it('every other route and event is rejected', async () => {
    await runModeratorStatement(app, 'Hide', scenario.user);

    for (const name of difference(Object.keys(AUTHENTICATED_REQUESTS), OPEN_TO_SUSPENDED_USERS)) {
      expect.soft((await sendValidRequest(name, scenario.user)).error?.code, name).toBe('account_suspended');
    }
  });
});
