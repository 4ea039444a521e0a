import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { Media } from '../../src/media/media.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createUser, insertBlock, insertChicken } from '../support/factories.js';
import { INVISIBLE_USER_CASES } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let viewer;
let owner;

const insertChickens = (breeds) => Promise.all(breeds.map((breed) => insertChicken(app, owner, { breed })));

async function getBreedCounts() {
  const response = await viewer.get('/search/breeds').expect(200);
  return response.body.items.map(({ breed, chickenCount }) => `${breed}: ${chickenCount}`);
}

beforeEach(async () => {
  await app.manager.query(`UPDATE chickens SET status = 'deleted'`);
  [viewer, owner] = await Promise.all([createUser(app), createUser(app)]);
});

describe('GET /search/breeds', () => {
  it('lists the breeds that have chickens, largest count first', async () => {
    await insertChickens(['betong', 'silkie', 'silkie']);

    expect(await getBreedCounts()).toEqual(['silkie: 2', 'betong: 1']);
  });

  it.each([{ status: 'draft' }, { status: 'hidden' }, { status: 'deleted' }, { flockStatus: 'deceased' }])(
    'stops counting a chicken that changes to %j',
    async (change) => {
      const [chicken] = await insertChickens(['silkie', 'silkie']);
      await app.manager.update(Chicken, chicken.id, change);

      expect(await getBreedCounts()).toEqual(['silkie: 1']);
    },
  );

  it('stops counting the chickens of a hidden owner', async () => {
    await insertChickens(['silkie', 'silkie']);
    await insertChicken(app, viewer, { breed: 'silkie' });
    await app.manager.update(User, owner.id, { status: 'hidden' });

    expect(await getBreedCounts()).toEqual(['silkie: 1']);
  });

  it('counts overlapping transactions exactly, and neither waits for the other', async () => {
    const [first, second] = await insertChickens(['betong', 'betong', 'betong']);

    await app.manager.transaction(async (manager) => {
      await manager.update(Chicken, first.id, { breed: 'silkie' });
      await app.manager.update(Chicken, second.id, { breed: 'silkie' });
    });

    expect(await getBreedCounts()).toEqual(['silkie: 2', 'betong: 1']);
  });

  it.each(INVISIBLE_USER_CASES)('takes no cover from an owner who %s', async (_state, hideUser) => {
    const older = await insertChicken(app, await createUser(app), { createdAt: new Date('2026-01-01') });
    const expectedCover = await app.manager.findOneBy(Media, { chickenId: older.id });
    await insertChicken(app, owner);
    await hideUser(app, owner, viewer);

    const response = await viewer.get('/search/breeds');

    expect(response.body.items).toMatchObject([{ cover: { id: expectedCover.id } }]);
  });

  it('omits a breed that has no visible chicken', async () => {
    await insertChicken(app, owner);
    await insertBlock(app, owner, viewer);

    expect(await getBreedCounts()).toEqual([]);
  });
});
