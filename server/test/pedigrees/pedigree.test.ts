import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { User } from '../../src/users/user.entity.js';
import {
  confirmPendingRequests,
  createAncestor,
  getPedigree,
  insertHen,
  setParents,
} from '../support/breeding.js';
import { createMatchedUsers, insertBlock } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let childOwner, sireOwner, child, sire, grandsire;

beforeEach(async () => {
  ({ userA: childOwner, userB: sireOwner, chickenA: child, chickenB: sire } = await createMatchedUsers(app));
  grandsire = await createAncestor(sireOwner);
  await setParents(sireOwner, sire, { sireId: grandsire.id }).expect(200);
  await setParents(childOwner, child, { sireId: sire.id }).expect(200);
  await confirmPendingRequests(sireOwner);
});

describe('GET /chickens/:id/pedigree', () => {
  it('ends after three generations', async () => {
    const [third, fourth] = await Promise.all([createAncestor(sireOwner), createAncestor(sireOwner)]);
    await setParents(sireOwner, grandsire, { sireId: third.id }).expect(200);
    await setParents(sireOwner, third, { sireId: fourth.id }).expect(200);

    const pedigree = await getPedigree(childOwner, child);

    expect(pedigree.sire.sire.sire).toEqual({ node: third, isPending: false, sire: null, dam: null });
  });

  it('keeps the name and photo of a deceased ancestor', async () => {
    await sireOwner.patch(`/chickens/${sire.id}`, { flockStatus: 'deceased' });

    expect((await getPedigree(childOwner, child)).sire.node).toMatchObject({
      name: sire.name,
      flockStatus: 'deceased',
      cover: { kind: 'photo' },
    });
  });

  it("shows a deleted chicken's name to its owner, without a photo", async () => {
    await sireOwner.delete(`/chickens/${sire.id}`).expect(204);

    expect((await getPedigree(sireOwner, child)).sire.node).toMatchObject({
      name: sire.name,
      isDeleted: true,
      cover: null,
    });
  });

  it.each(['draft', 'hidden', 'deleted'])(
    'shows a %s chicken to others as unnamed, with its parents',
    async (status) => {
      await app.manager.update(Chicken, sire.id, { status });

      const pedigree = await getPedigree(childOwner, child);

      expect(pedigree.sire.node).toEqual({ kind: 'unnamed' });
      expect(pedigree.sire.sire.node).toEqual(grandsire);
    },
  );

  it.each([
    ['a block', () => insertBlock(app, sireOwner, childOwner)],
    ['account deletion', () => app.manager.update(User, sireOwner.id, { status: 'deletion_requested' })],
  ])("shows a user's chickens and ancestors as unnamed after %s", async (_name, hideOwner) => {
    await hideOwner();

    const pedigree = await getPedigree(childOwner, child);

    expect([pedigree.sire.node, pedigree.sire.sire.node]).toEqual([{ kind: 'unnamed' }, { kind: 'unnamed' }]);
  });
});

describe('GET /chickens/:id/offspring', () => {
  it("omits other users' drafts", async () => {
    const draft = await insertHen(app, sireOwner, { status: 'draft' });
    await setParents(sireOwner, draft, { sireId: sire.id });

    expect(getItemIds(await sireOwner.get(`/chickens/${sire.id}/offspring`))).toEqual([draft.id, child.id]);
    expect(getItemIds(await childOwner.get(`/chickens/${sire.id}/offspring`))).toEqual([child.id]);
  });
});

it.each(['pedigree', 'offspring'])(
  'answers 404 for the %s of a chicken that is not visible',
  async (resource) => {
    await app.manager.update(Chicken, sire.id, { status: 'draft' });

    await childOwner.get(`/chickens/${sire.id}/${resource}`).expect(404);
  },
);
