import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { createUser, insertChicken } from '../support/factories.js';
import { INVISIBLE_USER_CASES } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner;
let viewer;
let chicken;
let linkPath;

beforeEach(async () => {
  [owner, viewer] = await Promise.all([createUser(app), createUser(app)]);
  chicken = await insertChicken(app, owner);
  linkPath = `/chickens/${chicken.id}/share-link`;
});

describe('/chickens/:id/share-link', () => {
  it('is off by default', async () => {
    await owner.get(linkPath).expect(200, { url: null });
  });

  it('returns the URL to any user who can see the chicken', async () => {
    const { body } = await owner.put(linkPath).expect(200);

    expect(body.url).toMatch(new RegExp(`^${app.settings.PUBLIC_URL}/share/[0-9a-f]{32}$`));
    await viewer.get(linkPath).expect(200, body);
  });

  it('returns one URL to concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => owner.put(linkPath).expect(200)));

    expect(new Set(responses.map(({ body }) => body.url)).size).toBe(1);
  });

  it('has a new URL after revocation', async () => {
    const first = await owner.put(linkPath);
    await owner.delete(linkPath).expect(204);
    await owner.get(linkPath).expect(200, { url: null });

    const second = await owner.put(linkPath).expect(200);

    expect(second.body.url).not.toBe(first.body.url);
  });

  it.each(['put', 'delete'])('answers 404 to %s by another user', async (method) => {
    const { body } = await owner.put(linkPath);

    await viewer[method](linkPath).expect(404);

    await owner.get(linkPath).expect(200, body);
  });

  it.each(['get', 'put', 'delete'])('answers 404 to %s for a deleted chicken', async (method) => {
    await app.manager.update(Chicken, chicken.id, { status: 'deleted' });

    await owner[method](linkPath).expect(404);
  });

  it.each(INVISIBLE_USER_CASES)('answers 404 when the owner %s', async (_state, hideUser) => {
    await owner.put(linkPath);
    await hideUser(app, owner, viewer);

    await viewer.get(linkPath).expect(404);
  });
});
