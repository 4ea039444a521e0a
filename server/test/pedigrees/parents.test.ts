import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { Match } from '../../src/matches/match.entity.js';
import {
  createAncestor,
  getPedigree,
  getRejection,
  insertHen,
  insertRooster,
  setParents,
} from '../support/breeding.js';
import { createMatchedUsers, createUser, insertBlock, insertChicken } from '../support/factories.js';
import { fetchItemsByPage, getItemIds } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

describe('PUT /chickens/:id/parents', () => {
  let owner, sire, dam, child;

  beforeEach(async () => {
    owner = await createUser(app);
    [sire, dam, child] = await Promise.all([
      insertRooster(app, owner),
      insertHen(app, owner),
      insertRooster(app, owner),
    ]);
  });

  it('sets both parents and returns the pedigree', async () => {
    const response = await setParents(owner, child, { sireId: sire.id, damId: dam.id });

    expect(response.body).toMatchObject({
      node: { id: child.id },
      sire: { node: { kind: 'chicken', id: sire.id, cover: { kind: 'photo' } }, isPending: false },
      dam: { node: { id: dam.id, hatchDate: '2026-03-01', owner: { id: owner.id } } },
    });
  });

  it('keeps an omitted parent and clears a null one', async () => {
    await setParents(owner, child, { sireId: sire.id, damId: dam.id });

    const response = await setParents(owner, child, { damId: null });

    expect(response.body).toMatchObject({ sire: { node: { id: sire.id } }, dam: null });
  });

  it.each(['rooster', 'unknown'])('rejects a dam of sex %s and saves neither parent', async (sex) => {
    const invalidDam = await insertChicken(app, owner, { sex });

    const response = await setParents(owner, child, { sireId: sire.id, damId: invalidDam.id });

    expect(getRejection(response)).toEqual(['parent_wrong_sex', 'damId']);
    expect((await getPedigree(owner, child)).sire).toBeNull();
  });

  it('rejects a parent that hatched after the child', async () => {
    const younger = await insertRooster(app, owner, { hatchDate: '2026-03-02' });

    const response = await setParents(owner, child, { sireId: younger.id });

    expect(getRejection(response)).toEqual(['parent_hatched_after_offspring', 'sireId']);
  });

  it.each(['child', 'grandparent'])(
    'compares hatch dates across an ancestor that is linked to the %s first',
    async (first) => {
      const ancestor = await createAncestor(owner);
      const younger = await insertRooster(app, owner, { hatchDate: '2026-03-02' });
      const linkChild = () => setParents(owner, child, { sireId: ancestor.id });
      const linkGrandparent = () => setParents(owner, ancestor, { sireId: younger.id });
      const [linkFirst, linkSecond] =
        first === 'child' ? [linkChild, linkGrandparent] : [linkGrandparent, linkChild];
      await linkFirst().expect(200);

      expect(getRejection(await linkSecond())).toEqual(['parent_hatched_after_offspring', 'sireId']);
    },
  );

  it('rejects a chicken as its own parent', async () => {
    expect(getRejection(await setParents(owner, child, { sireId: child.id }))).toEqual([
      'pedigree_cycle',
      'sireId',
    ]);
  });

  it('rejects a descendant as a parent', async () => {
    await setParents(owner, dam, { sireId: sire.id });
    await setParents(owner, child, { damId: dam.id });

    expect(getRejection(await setParents(owner, sire, { sireId: child.id }))).toEqual([
      'pedigree_cycle',
      'sireId',
    ]);
  });

  it('accepts one of two concurrent links that share no node but close a cycle', async () => {
    const saveConcurrentLinks = async () => {
      const [first, second, third, fourth] = await Promise.all(range(4).map(() => createAncestor(owner)));
      await setParents(owner, first, { sireId: second.id });
      await setParents(owner, third, { sireId: fourth.id });
      const responses = await Promise.all([
        setParents(owner, second, { sireId: third.id }),
        setParents(owner, fourth, { sireId: first.id }),
      ]);
      return responses.map((response) => response.status).sort();
    };

    expect(await Promise.all(range(8).map(saveConcurrentLinks))).toEqual(Array(8).fill([200, 400]));
  });

  it("answers 404 for another user's child", async () => {
    const otherUser = await createUser(app);

    await setParents(otherUser, child, { sireId: null }).expect(404);
  });

  it('answers 404 for a parent whose owner is not matched', async () => {
    const otherRooster = await insertRooster(app, await createUser(app));

    expect(getRejection(await setParents(owner, child, { sireId: otherRooster.id }))).toEqual([
      'not_found',
      'sireId',
    ]);
  });
});

describe('GET /parent-candidates', () => {
  let match, userA, userB, chickenA, chickenB;

  beforeEach(async () => {
    ({ match, userA, userB, chickenA, chickenB } = await createMatchedUsers(app));
  });

  it("lists own ancestors and chickens, then matched users' visible chickens", async () => {
    const ancestor = await createAncestor(userA);
    await createAncestor(userB);
    await insertHen(app, userB, { status: 'draft' });
    await insertHen(app, userA, { status: 'deleted' });
    await insertChicken(app, userA, { sex: 'unknown' });

    expect(getItemIds(await userA.get('/parent-candidates'))).toEqual([
      ancestor.id,
      chickenA.id,
      chickenB.id,
    ]);
  });

  it('filters by sex', async () => {
    expect(getItemIds(await userA.get('/parent-candidates', { sex: 'rooster' }))).toEqual([chickenB.id]);
  });

  it.each(['หาง ขาว', 'kn-๑๒', '%'])('matches %s in a name or band number', async (query) => {
    const chicken = await insertHen(app, userB, { name: 'เหลืองหางขาว 100%', bandNumber: 'KN-123' });

    expect(getItemIds(await userA.get('/parent-candidates', { query }))).toEqual([chicken.id]);
  });

  it.each([
    ['an unmatch', () => app.manager.update(Match, match.id, { status: 'unmatched' })],
    ['a block', () => insertBlock(app, userB, userA)],
  ])("omits the other user's chickens after %s", async (_name, endMatch) => {
    await endMatch();

    expect(getItemIds(await userA.get('/parent-candidates'))).toEqual([chickenA.id]);
  });

  it('returns each candidate once across pages', async () => {
    const createdAt = new Date('2026-12-01');
    await Promise.all(range(43).map((index) => insertHen(app, index % 2 ? userA : userB, { createdAt })));

    const pages = await fetchItemsByPage(userA, '/parent-candidates');

    expect(pages.map((items) => items.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat().map((item) => item.id)).size).toBe(45);
  });
});
