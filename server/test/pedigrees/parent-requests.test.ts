import { beforeEach, describe, expect, it } from 'vitest';
import { Match } from '../../src/matches/match.entity.js';
import { confirmPendingRequests, getPedigree, listParentRequests, setParents } from '../support/breeding.js';
import { createMatchedUsers, createUser, insertBlock } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { runJobs } from '../support/jobs.js';
import { getPushes, registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let match, childOwner, sireOwner, child, sire, deviceToken, requestPath;

beforeEach(async () => {
  ({
    match,
    userA: childOwner,
    userB: sireOwner,
    chickenA: child,
    chickenB: sire,
  } = await createMatchedUsers(app));
  deviceToken = await registerDeviceToken(sireOwner);
  await setParents(childOwner, child, { sireId: sire.id }).expect(200);
  const [request] = await listParentRequests(sireOwner);
  requestPath = `/parent-requests/${request.id}`;
});

describe('a pending link', () => {
  it("is listed for the parent's owner", async () => {
    const response = await sireOwner.get('/parent-requests');

    expect(response.body).toMatchObject({
      pendingCount: 1,
      items: [
        {
          status: 'pending',
          role: 'sire',
          parent: { id: sire.id },
          child: { id: child.id },
          requester: { id: childOwner.id },
        },
      ],
    });
  });

  it('causes one push, also when the request is repeated', async () => {
    await setParents(childOwner, child, { sireId: sire.id });
    await runJobs(app, 'push_parent_request');

    expect(getPushes(app, deviceToken)).toMatchObject([
      { channel: 'matches', path: '/parent-requests', body: expect.stringContaining(sire.name) },
    ]);
  });

  it("appears in the pedigree for the child's owner only", async () => {
    expect((await getPedigree(childOwner, child)).sire).toMatchObject({ isPending: true });
    expect((await getPedigree(sireOwner, child)).sire).toBeNull();
    expect((await getPedigree(await createUser(app), child)).sire).toBeNull();
  });

  it("appears among the offspring for the child's owner only", async () => {
    expect(getItemIds(await childOwner.get(`/chickens/${sire.id}/offspring`))).toEqual([child.id]);
    expect(getItemIds(await sireOwner.get(`/chickens/${sire.id}/offspring`))).toEqual([]);
  });

  it("can be answered by the parent's owner only", async () => {
    await childOwner.post(`${requestPath}/confirm`).expect(404);
    await (await createUser(app)).delete(requestPath).expect(404);
  });

  it('is removed when declined', async () => {
    await sireOwner.delete(requestPath).expect(204);

    expect((await getPedigree(childOwner, child)).sire).toBeNull();
  });

  it('is not listed after a block', async () => {
    await insertBlock(app, sireOwner, childOwner);

    expect((await sireOwner.get('/parent-requests')).body).toMatchObject({ items: [], pendingCount: 0 });
  });

  it.each([
    [{ sex: 'hen' }, 'parent_wrong_sex'],
    [{ hatchDate: '2026-03-02' }, 'parent_hatched_after_offspring'],
  ])('cannot be confirmed after the parent changed to %o', async (fields, expectedCode) => {
    await sireOwner.patch(`/chickens/${sire.id}`, fields).expect(200);

    expect((await sireOwner.post(`${requestPath}/confirm`)).body.code).toBe(expectedCode);
  });

  it('cannot be confirmed together with the opposite link', async () => {
    await setParents(sireOwner, sire, { damId: child.id }).expect(200);
    const [oppositeRequest] = await listParentRequests(childOwner);

    const responses = await Promise.all([
      sireOwner.post(`${requestPath}/confirm`),
      childOwner.post(`/parent-requests/${oppositeRequest.id}/confirm`),
    ]);

    expect(responses.map((response) => response.body.code).sort()).toEqual(['pedigree_cycle', undefined]);
  });
});

describe('a confirmed link', () => {
  beforeEach(() => confirmPendingRequests(sireOwner));

  it('appears for everyone', async () => {
    const viewer = await createUser(app);

    expect((await getPedigree(viewer, child)).sire).toMatchObject({
      node: { id: sire.id },
      isPending: false,
    });
    expect(getItemIds(await viewer.get(`/chickens/${sire.id}/offspring`))).toEqual([child.id]);
  });

  it('stays confirmed when the same parent is saved after an unmatch', async () => {
    await app.manager.update(Match, match.id, { status: 'unmatched' });

    const response = await setParents(childOwner, child, { sireId: sire.id });

    expect(response.body.sire).toMatchObject({ node: { id: sire.id }, isPending: false });
  });

  it('is listed without names after a block, and can be revoked', async () => {
    await insertBlock(app, childOwner, sireOwner);

    expect(await listParentRequests(sireOwner)).toMatchObject([
      { child: { kind: 'unnamed' }, requester: null },
    ]);
    await sireOwner.delete(requestPath).expect(204);
    expect((await getPedigree(childOwner, child)).sire).toBeNull();
  });
});
