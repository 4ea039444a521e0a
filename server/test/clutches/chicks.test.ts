import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { Match } from '../../src/matches/match.entity.js';
import {
  confirmPendingRequests,
  createClutch,
  getPedigree,
  getRejection,
  getRelativeDate,
  insertHen,
  postChicks,
} from '../support/breeding.js';
import { createMatchedUsers } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let match, owner, sireOwner, sire, dam, clutch, chickPath;

const getBandNumbers = (response) => response.body.chicks.map((chick) => chick.bandNumber);
const updateClutch = (fields) => owner.patch(`/clutches/${clutch.id}`, fields);
const getPrefill = async () => (await owner.get(`${chickPath}/prefill`).expect(200)).body;
const insertProfile = (hatchDate = '2026-10-22') => insertHen(app, owner, { hatchDate });
const linkProfile = (chicken, path = chickPath) => owner.put(`${path}/chicken`, { chickenId: chicken.id });

beforeEach(async () => {
  ({ match, userA: owner, userB: sireOwner, chickenA: dam, chickenB: sire } = await createMatchedUsers(app));
  clutch = await createClutch(owner, sire, dam, { setDate: '2026-10-01', hatchedCount: 3 });
  const { body } = await postChicks(owner, clutch, ['A-9']).expect(201);
  chickPath = `/chicks/${body.chicks[0].id}`;
});

describe('chicks', () => {
  it('are added in bulk and sorted by band number', async () => {
    expect(getBandNumbers(await postChicks(owner, clutch, [' A-๑๐ ', 'A-8']))).toEqual([
      'A-8',
      'A-9',
      'A-10',
    ]);
  });

  it('are added once for a repeated clientId', async () => {
    const clientId = randomUUID();
    await postChicks(owner, clutch, ['B-1'], clientId);

    expect(getBandNumbers(await postChicks(owner, clutch, ['B-1'], clientId))).toEqual(['A-9', 'B-1']);
  });

  it('follow the edited band numbers of a repeated request', async () => {
    const clientId = randomUUID();
    await postChicks(owner, clutch, ['B-1', 'B-2'], clientId).expect(201);

    const response = await postChicks(owner, clutch, ['B-2', 'B-3'], clientId).expect(201);

    expect(getBandNumbers(response)).toEqual(['A-9', 'B-2', 'B-3']);
  });

  it.each([
    [['A-9'], 'band_number_taken'],
    [['1', '๑'], 'validation_failed'],
    [['1', '2', '3'], 'chick_count_too_high'],
  ])('cannot be added with the band numbers %j', async (bandNumbers, expectedCode) => {
    expect(getRejection(await postChicks(owner, clutch, bandNumbers))).toEqual([expectedCode, 'bandNumbers']);
  });

  it('do not exceed the hatched count under concurrent requests', async () => {
    const responses = await Promise.all([
      postChicks(owner, clutch, ['1', '2']),
      postChicks(owner, clutch, ['3', '4']),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 400]);
  });

  it('set a lower bound for the hatched count', async () => {
    expect(getRejection(await updateClutch({ hatchedCount: 0 }))).toEqual([
      'chick_count_too_high',
      'hatchedCount',
    ]);
  });

  it('can be edited', async () => {
    const fields = { bandNumber: 'B-1', note: 'แข้งเหลือง' };

    expect((await owner.patch(chickPath, fields)).body.chicks).toMatchObject([fields]);
  });

  it("cannot take a sibling's band number", async () => {
    await postChicks(owner, clutch, ['B-1']);

    expect(getRejection(await owner.patch(chickPath, { bandNumber: 'B-1' }))).toEqual([
      'band_number_taken',
      'bandNumber',
    ]);
  });

  it('can be deleted', async () => {
    await owner.delete(chickPath).expect(204);

    expect(getBandNumbers(await owner.get(`/clutches/${clutch.id}`))).toEqual([]);
  });

  it('are 404 for another user', async () => {
    await postChicks(sireOwner, clutch, ['B-1']).expect(404);
    await sireOwner.patch(chickPath, {}).expect(404);
    await sireOwner.delete(chickPath).expect(404);
    await sireOwner.get(`${chickPath}/prefill`).expect(404);
    await sireOwner.put(`${chickPath}/chicken`, { chickenId: sire.id }).expect(404);
  });
});

describe('GET /chicks/:id/prefill', () => {
  it('returns the breed, band number, hatch date and parents', async () => {
    expect(await getPrefill()).toMatchObject({
      breed: 'betong',
      bandNumber: 'A-9',
      hatchDate: '2026-10-22',
      sire: { id: sire.id },
      dam: { id: dam.id },
    });
  });

  it('returns the breed "mixed" for parents of two breeds', async () => {
    await owner.patch(`/chickens/${dam.id}`, { breed: 'other', breedOther: 'ไก่บ้าน' }).expect(200);

    expect(await getPrefill()).toMatchObject({ breed: 'mixed', breedOther: null });
  });

  it.each([
    ['the recorded date', { hatchDate: '2026-10-21' }, '2026-10-21'],
    ['today before day 21', { setDate: getRelativeDate(-20) }, getRelativeDate(0)],
  ])('returns %s as the hatch date', async (_name, fields, expected) => {
    await updateClutch(fields).expect(200);

    expect((await getPrefill()).hatchDate).toBe(expected);
  });
});

describe('PUT /chicks/:id/chicken', () => {
  it("links the profile and sets its parents, a matched user's as pending", async () => {
    const chicken = await insertProfile();

    expect((await linkProfile(chicken)).body.chicks).toMatchObject([{ chicken: { id: chicken.id } }]);
    expect(await getPedigree(owner, chicken)).toMatchObject({
      sire: { node: { id: sire.id }, isPending: true },
      dam: { node: { id: dam.id }, isPending: false },
    });
  });

  it('gives 25% with the confirmed sire, also after a repeated request', async () => {
    const chicken = await insertProfile();
    await linkProfile(chicken);
    await confirmPendingRequests(sireOwner);
    await linkProfile(chicken).expect(200);

    const response = await sireOwner.get('/pairing-check', { sireId: sire.id, damId: chicken.id });

    expect(response.body.inbreedingCoefficient).toBe(0.25);
  });

  it("links the owner's deleted parent, and omits one whose match has ended", async () => {
    await owner.delete(`/chickens/${dam.id}`).expect(204);
    await app.manager.update(Match, match.id, { status: 'unmatched' });
    const chicken = await insertProfile();

    await linkProfile(chicken).expect(200);

    expect(await getPedigree(owner, chicken)).toMatchObject({ sire: null, dam: { node: { id: dam.id } } });
  });

  it('rejects a profile that hatched before the parents', async () => {
    const response = await linkProfile(await insertProfile('2026-01-01'));

    expect(response.body.code).toBe('parent_hatched_after_offspring');
  });

  it("answers 404 for another user's chicken", async () => {
    await linkProfile(await insertHen(app, sireOwner)).expect(404);
  });

  it('accepts a second profile only after the first is deleted', async () => {
    const [first, second] = await Promise.all([insertProfile(), insertProfile()]);
    await linkProfile(first);

    expect((await linkProfile(second)).body.code).toBe('chick_already_linked');
    await owner.delete(`/chickens/${first.id}`);
    await linkProfile(second).expect(200);
  });

  it('links a profile to one of two chicks under concurrent requests', async () => {
    const { body } = await postChicks(owner, clutch, ['B-1']);
    const chicken = await insertProfile();

    const responses = await Promise.all(
      body.chicks.map((chick) => linkProfile(chicken, `/chicks/${chick.id}`)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
