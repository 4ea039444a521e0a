import { readFileSync } from 'node:fs';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { BREEDS } from '../../src/catalog/breeds.js';
import { JobRunner } from '../../src/jobs/job-runner.service.js';
import {
  createAncestor,
  createClutch,
  createHealthRecord,
  getRelativeDate,
  insertRooster,
  setParents,
} from '../support/breeding.js';
import { appendTexts, postSwipe } from '../support/chat.js';
import {
  createMatchedUsers,
  createUser,
  insertBlock,
  insertChicken,
  insertSwipe,
} from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

// The queries of a running job would be counted too.
beforeAll(() => void vi.spyOn(JobRunner.prototype, 'onApplicationBootstrap').mockResolvedValue());
afterAll(() => void vi.restoreAllMocks());

const app = useTestApp();

const insertOtherChicken = async (overrides?) => insertChicken(app, await createUser(app), overrides);

/** Returns the chicken of the user who liked. */
async function addReceivedLike({ chickenA }) {
  const otherUser = await createUser(app);
  await insertSwipe(app, otherUser, chickenA, 'like');
  return insertChicken(app, otherUser);
}

async function addHatchedClutch({ userA, chickenA }) {
  await createClutch(userA, await insertRooster(app, userA), chickenA, { hatchedCount: 8 });
}

/** Each function adds one item to the list that `userA` reads. */
const ITEM_FACTORIES = {
  '/discover': () => insertOtherChicken(),
  '/search/chickens': ({ marker }) => insertOtherChicken({ name: marker }),
  '/search/users': ({ marker }) => createUser(app, { displayName: marker }),
  '/search/breeds': (_context, index) => insertOtherChicken({ breed: BREEDS[index].code }),
  '/me/chickens': ({ userA }) => insertChicken(app, userA),
  '/users/{id}/chickens': ({ userB }) => insertChicken(app, userB),
  '/favorites': async ({ userA }) => userA.put(`/favorites/${(await insertOtherChicken()).id}`),
  '/likes/received': addReceivedLike,
  '/likes/sent': async ({ userA }) => insertSwipe(app, userA, await insertOtherChicken(), 'like'),
  '/blocks': async ({ userA }) => insertBlock(app, userA, await createUser(app)),
  '/matches': async (context) => postSwipe(context.userA, await addReceivedLike(context), 'like'),
  '/matches/{id}/messages': ({ match, userB }) => appendTexts(app, match, userB),
  '/reminders': async ({ userA }, index) =>
    createHealthRecord(userA, await insertChicken(app, userA), { nextDueDate: getRelativeDate(10 + index) }),
  '/chickens/{id}/health-records': ({ userA, chickenA }) => createHealthRecord(userA, chickenA),
  '/chickens/{id}/offspring': async ({ userA, chickenA }) =>
    setParents(userA, await insertChicken(app, userA), { damId: chickenA.id }),
  '/parent-candidates': ({ userB }) => insertChicken(app, userB),
  '/parent-requests': async ({ userB, chickenA }) =>
    setParents(userB, await insertChicken(app, userB), { damId: chickenA.id }),
  '/ancestors': ({ userA }) => createAncestor(userA),
  '/clutches': addHatchedClutch,
  '/pairings': addHatchedClutch,
};

async function measureList(pathTemplate, { userA, userB, match, chickenA, marker }) {
  const [, resourceName] = pathTemplate.split('/');
  const path = pathTemplate.replace(
    '{id}',
    { users: userB.id, matches: match.id, chickens: chickenA.id }[resourceName],
  );
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const { body } = await userA.get(path, resourceName === 'search' ? { query: marker } : {}).expect(200);
  const queryCount = querySpy.mock.contexts.filter(
    (client) => client.connectionParameters.application_name === 'kaingam-api',
  ).length;
  querySpy.mockRestore();
  return { itemCount: body.items.length, queryCount };
}

it('has an item factory for every list route of openapi.json', () => {
  const { paths, components } = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
  );
  const listPaths = Object.keys(paths).filter((path) => {
    const reference = paths[path].get?.responses[200].content?.['application/json']?.schema.$ref;
    return reference && components.schemas[reference.split('/').at(-1)].properties?.nextCursor;
  });

  expect(Object.keys(ITEM_FACTORIES).sort()).toEqual(listPaths.sort());
});

it.each(Object.entries(ITEM_FACTORIES))(
  'runs no more queries for three more items of %s',
  async (path, addItem) => {
    const matchedUsers = await createMatchedUsers(app);
    const context = { ...matchedUsers, marker: matchedUsers.match.id.slice(-12) };
    await addItem(context, 0);
    const { itemCount, queryCount } = await measureList(path, context);

    for (const index of [1, 2, 3]) await addItem(context, index);

    expect(queryCount).toBeGreaterThan(1);
    expect(await measureList(path, context)).toEqual({ itemCount: itemCount + 3, queryCount });
  },
);
