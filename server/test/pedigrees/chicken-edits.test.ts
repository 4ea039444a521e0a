import { beforeEach, describe, expect, it } from 'vitest';
import { runPurge } from '../support/accounts.js';
import {
  confirmPendingRequests,
  getRejection,
  insertRooster,
  listParentRequests,
  setParents,
} from '../support/breeding.js';
import { createMatchedUsers } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let childOwner, sireOwner, child, sire;

const updateSire = (fields) => sireOwner.patch(`/chickens/${sire.id}`, fields);

beforeEach(async () => {
  ({ userA: childOwner, userB: sireOwner, chickenA: child, chickenB: sire } = await createMatchedUsers(app));
  await setParents(childOwner, child, { sireId: sire.id }).expect(200);
});

describe('PATCH /chickens/:id with a pending link', () => {
  it("does not restrict the parent's owner", async () => {
    await updateSire({ sex: 'hen', hatchDate: '2026-04-01' }).expect(200);
  });

  it("does not restrict the parent's owner through a deleted parent", async () => {
    const grandsire = await insertRooster(app, sireOwner);
    await setParents(sireOwner, sire, { sireId: grandsire.id }).expect(200);
    await sireOwner.delete(`/chickens/${sire.id}`).expect(204);

    await sireOwner.patch(`/chickens/${grandsire.id}`, { sex: 'hen' }).expect(200);
  });

  it("rejects a child's hatch date before its parent's", async () => {
    const response = await childOwner.patch(`/chickens/${child.id}`, { hatchDate: '2026-02-28' });

    expect(getRejection(response)).toEqual(['parent_hatched_after_offspring', 'hatchDate']);
  });

  it('accepts one of a change of sex and a concurrent link', async () => {
    const rooster = await insertRooster(app, childOwner);

    const responses = await Promise.all([
      childOwner.patch(`/chickens/${rooster.id}`, { sex: 'hen' }),
      setParents(childOwner, child, { sireId: rooster.id }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });
});

describe('PATCH /chickens/:id with a confirmed link', () => {
  beforeEach(() => confirmPendingRequests(sireOwner));

  it("rejects a change of the parent's sex", async () => {
    expect(getRejection(await updateSire({ sex: 'hen' }))).toEqual(['parent_wrong_sex', 'sex']);
  });

  it("rejects a parent's hatch date after its offspring's", async () => {
    const response = await updateSire({ hatchDate: '2026-03-02' });

    expect(getRejection(response)).toEqual(['parent_hatched_after_offspring', 'hatchDate']);
  });

  it('accepts values that agree with the link', async () => {
    await updateSire({ sex: 'rooster', hatchDate: '2025-01-01' }).expect(200);
  });

  it('ends the restriction when the link is revoked', async () => {
    const [request] = await listParentRequests(sireOwner);
    await sireOwner.delete(`/parent-requests/${request.id}`);

    await updateSire({ sex: 'hen' }).expect(200);
  });

  it('ends the restriction when the only descendant is deleted', async () => {
    await childOwner.delete(`/chickens/${child.id}`);

    await updateSire({ sex: 'hen', hatchDate: '2026-04-01' }).expect(200);
  });
});

describe('PATCH /chickens/:id with a descendant of a purged chicken', () => {
  beforeEach(async () => {
    await confirmPendingRequests(sireOwner);
    const grandchild = await insertRooster(app, sireOwner, { hatchDate: '2026-10-01' });
    await setParents(sireOwner, grandchild, { damId: child.id }).expect(200);
    await confirmPendingRequests(childOwner);
    await childOwner.delete('/me').expect(204);
    await runPurge(app, childOwner);
  });

  it('ignores the erased hatch date', async () => {
    await updateSire({ hatchDate: '2025-01-01' }).expect(200);
  });

  it("rejects a hatch date after the descendant's", async () => {
    const response = await updateSire({ hatchDate: '2026-10-02' });

    expect(getRejection(response)).toEqual(['parent_hatched_after_offspring', 'hatchDate']);
  });
});
