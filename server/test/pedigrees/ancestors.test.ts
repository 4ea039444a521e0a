import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { Ancestor } from '../../src/pedigrees/ancestor.entity.js';
import { ParentLink } from '../../src/pedigrees/parent-link.entity.js';
import { createAncestor, createClutch, getRejection, insertHen, setParents } from '../support/breeding.js';
import { createUser } from '../support/factories.js';
import { fetchItemsByPage, getItemIds } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner, ancestor;

const buildRequest = () => ({ clientId: randomUUID(), name: 'แม่ดำ', sex: 'hen' });

const insertAncestors = (count) =>
  app.manager.insert(
    Ancestor,
    range(count).map(() => ({ ...buildRequest(), ownerId: owner.id })),
  );

beforeEach(async () => {
  owner = await createUser(app);
  ancestor = await createAncestor(owner, { name: 'เจ้าแดง', bandNumber: 'A-17' });
});

it('creates one ancestor for concurrent requests with one clientId', async () => {
  const request = buildRequest();

  const [first, second] = await Promise.all([createAncestor(owner, request), createAncestor(owner, request)]);

  expect(second).toEqual(first);
});

it('applies the edited values of a repeated request', async () => {
  const request = buildRequest();
  const { id } = await createAncestor(owner, request);
  const fields = { name: 'พ่อดำ', sex: 'rooster', bandNumber: 'B-2' };

  expect(await createAncestor(owner, { ...request, ...fields })).toMatchObject({ id, ...fields });
});

it("rejects a repeated request that changes a parent's sex", async () => {
  const request = buildRequest();
  const dam = await createAncestor(owner, request);
  await setParents(owner, ancestor, { damId: dam.id }).expect(200);

  const response = await owner.post('/ancestors', { ...request, sex: 'rooster' });

  expect(getRejection(response)).toEqual(['parent_wrong_sex', 'sex']);
});

it('renames an ancestor and keeps the omitted band number', async () => {
  const response = await owner.patch(`/ancestors/${ancestor.id}`, { name: ' เจ้าทอง ' });

  expect(response.body).toEqual({ ...ancestor, name: 'เจ้าทอง' });
});

it('converts Thai digits in a band number', async () => {
  expect((await createAncestor(owner, { bandNumber: 'A-๑๘' })).bandNumber).toBe('A-18');
});

it.each(['เเดง', 'a-๑๗'])('finds an ancestor by %s', async (query) => {
  await insertAncestors(1);

  expect(getItemIds(await owner.get('/ancestors', { query }))).toEqual([ancestor.id]);
});

it('pages the list', async () => {
  await insertAncestors(24);

  expect((await fetchItemsByPage(owner, '/ancestors')).map((items) => items.length)).toEqual([20, 5]);
});

it('gives an ancestor parents of its own', async () => {
  const dam = await createAncestor(owner, { sex: 'hen' });
  await setParents(owner, ancestor, { damId: dam.id });

  const response = await owner.get(`/ancestors/${ancestor.id}/pedigree`);

  expect(response.body).toMatchObject({ node: ancestor, sire: null, dam: { node: dam } });
});

it('deletes an ancestor with its links', async () => {
  await setParents(owner, await insertHen(app, owner), { sireId: ancestor.id }).expect(200);
  await setParents(owner, ancestor, { damId: (await insertHen(app, owner)).id }).expect(200);

  await owner.delete(`/ancestors/${ancestor.id}`).expect(204);

  expect(getItemIds(await owner.get('/ancestors'))).toEqual([]);
  expect(await app.manager.countBy(ParentLink, { childOwnerId: owner.id })).toBe(0);
});

it('rejects the deletion of a parent of a clutch', async () => {
  await createClutch(owner, ancestor, await insertHen(app, owner));

  expect((await owner.delete(`/ancestors/${ancestor.id}`)).body.code).toBe('ancestor_in_use');
});

it('accepts one of two concurrent requests at the limit', async () => {
  await insertAncestors(LIMITS.ancestorsPerUser - 2);

  const responses = await Promise.all(range(2).map(() => owner.post('/ancestors', buildRequest())));

  expect(responses.map((response) => response.body.code).sort()).toEqual([
    'ancestor_limit_reached',
    undefined,
  ]);
});

it.each([
  ['patch', ''],
  ['delete', ''],
  ['put', '/parents'],
  ['get', '/pedigree'],
])('answers 404 to another user for %s /ancestors/:id%s', async (method, suffix) => {
  const otherUser = await createUser(app);

  await otherUser[method](`/ancestors/${ancestor.id}${suffix}`, {}).expect(404);
});
