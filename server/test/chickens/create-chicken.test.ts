import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { buildChickenRequest, createChicken, insertUploadIds } from '../support/chickens.js';
import { setSystemTime } from '../support/clock.js';
import { createUser } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner;

beforeEach(async () => {
  owner = await createUser(app);
});

const postChicken = async (overrides = {}, user = owner) =>
  user.post('/chickens', await buildChickenRequest(app, user, overrides));

describe('POST /chickens', () => {
  it("creates a published chicken in the owner's province", async () => {
    expect(
      await createChicken(app, owner, { name: ' ทองแท้ 🐓 ', bandNumber: 'A-12', description: ' ' }),
    ).toMatchObject({
      name: 'ทองแท้ 🐓',
      bandNumber: 'A-12',
      description: null,
      weightKg: 2.5,
      province: 'TH-50',
      status: 'active',
      isPublished: true,
      isOpenForBreeding: false,
      flockStatus: 'in_flock',
      owner: { id: owner.id },
    });
  });

  it('creates a draft when isPublished is false', async () => {
    expect((await createChicken(app, owner, { isPublished: false })).status).toBe('draft');
  });

  it('converts Thai digits in bandNumber', async () => {
    expect((await createChicken(app, owner, { bandNumber: 'A-๑๒' })).bandNumber).toBe('A-12');
  });

  it('creates one chicken for five concurrent requests with one clientId', async () => {
    const request = await buildChickenRequest(app, owner);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => owner.post('/chickens', request).expect(201)),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('applies the edited fields and media of a repeated request', async () => {
    const clientId = randomUUID();
    const { id, media } = await createChicken(app, owner, { clientId });
    const mediaIds = [...(await insertUploadIds(app, owner, 1)), media[0].id];

    const chicken = await createChicken(app, owner, { clientId, name: 'มะลิ', isPublished: false, mediaIds });

    expect(chicken).toMatchObject({
      id,
      name: 'มะลิ',
      status: 'draft',
      media: mediaIds.map((id) => ({ id })),
    });
  });

  it('keeps a hidden chicken hidden for a repeated request', async () => {
    const clientId = randomUUID();
    const { id } = await createChicken(app, owner, { clientId });
    await app.manager.update(Chicken, id, { status: 'hidden' });

    expect(await createChicken(app, owner, { clientId })).toMatchObject({ id, status: 'hidden' });
  });

  it("creates a new chicken for a deleted chicken's clientId", async () => {
    const clientId = randomUUID();
    const deletedChicken = await createChicken(app, owner, { clientId });
    await owner.delete(`/chickens/${deletedChicken.id}`).expect(204);

    expect((await createChicken(app, owner, { clientId })).id).not.toBe(deletedChicken.id);
  });

  it.each([
    ['name', { name: ' ' }],
    ['name', { name: 'ก'.repeat(31) }],
    ['name', { name: 'a\0' }],
    ['breed', { breed: 'unlisted' }],
    ['breedOther', { breed: 'other', breedOther: ' ' }],
    ['weightKg', { weightKg: 12 }],
    ['weightKg', { weightKg: 0.09 }],
    ['hatchDate', { hatchDate: '2026-02-30' }],
    ['hatchDate', { hatchDate: '0000-01-01' }],
    ['mediaIds', { mediaIds: Array(2).fill(randomUUID()) }],
  ])('names the field %s when it rejects %j', async (field, overrides) => {
    const { body } = await postChicken(overrides);

    expect(body.code).toBe('validation_failed');
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it("accepts a hatchDate up to today's date in Bangkok", async () => {
    setSystemTime('2027-01-07T18:00Z');
    const user = await createUser(app);

    expect((await postChicken({ hatchDate: '2027-01-08' }, user)).status).toBe(201);
    expect((await postChicken({ hatchDate: '2027-01-09' }, user)).body.code).toBe('hatch_date_in_future');
  });

  it('moves the first photo before a leading video', async () => {
    const videoIds = await insertUploadIds(app, owner, 2, { kind: 'video' });
    const [coverId, ...photoIds] = await insertUploadIds(app, owner, 8);

    const chicken = await createChicken(app, owner, { mediaIds: [...videoIds, coverId, ...photoIds] });

    expect(chicken.media.map(({ id }) => id)).toEqual([coverId, ...videoIds, ...photoIds]);
  });

  it.each([
    [0, 0, 'photo_required'],
    [0, 1, 'photo_required'],
    [9, 0, 'validation_failed'],
    [1, 3, 'validation_failed'],
  ])('rejects %i photos and %i videos with %s and saves nothing', async (photoCount, videoCount, code) => {
    const photoIds = await insertUploadIds(app, owner, photoCount);
    const videoIds = await insertUploadIds(app, owner, videoCount, { kind: 'video' });

    const { body } = await postChicken({ mediaIds: [...photoIds, ...videoIds] });

    expect(body.code).toBe(code);
    expect(await app.manager.countBy(Chicken, { ownerId: owner.id })).toBe(0);
  });

  it.each([{ uploadState: 'pending' }, { purpose: 'message' }, { isAttached: true }])(
    'rejects an upload with %j',
    async (overrides) => {
      const mediaIds = await insertUploadIds(app, owner, 1, overrides);

      expect((await postChicken({ mediaIds })).body.code).toBe('media_unavailable');
    },
  );

  it("rejects another user's upload", async () => {
    const mediaIds = await insertUploadIds(app, await createUser(app), 1);

    expect((await postChicken({ mediaIds })).body.code).toBe('media_unavailable');
  });

  it('accepts one of five concurrent requests at 999 chickens and one deleted chicken', async () => {
    const { mediaIds, ...fields } = await buildChickenRequest(app, owner);
    const rows = Array.from({ length: 1000 }, (_, index) => ({
      ...fields,
      clientId: randomUUID(),
      ownerId: owner.id,
      province: owner.province,
      status: index === 0 ? 'deleted' : 'active',
    }));
    await app.manager.insert(Chicken, rows);

    const responses = await Promise.all(Array.from({ length: 5 }, () => postChicken()));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });
});
