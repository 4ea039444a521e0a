import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { Media } from '../../src/media/media.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createChicken, insertUploadIds } from '../support/chickens.js';
import { createUser, insertBlock } from '../support/factories.js';
import { runJobs } from '../support/jobs.js';
import { listMediaFiles, uploadPhoto } from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner, otherUser, chicken, path;

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([createUser(app), createUser(app)]);
  chicken = await createChicken(app, owner, {
    description: 'ไข่ดก',
    mediaIds: await insertUploadIds(app, owner, 2),
  });
  path = `/chickens/${chicken.id}`;
});

describe('GET /chickens/:id', () => {
  it('returns an active chicken to another user', async () => {
    expect((await otherUser.get(path)).body).toEqual(chicken);
  });

  it.each(['draft', 'hidden'])('returns a %s chicken to its owner only', async (status) => {
    await app.manager.update(Chicken, chicken.id, { status });

    expect((await owner.get(path)).body.status).toBe(status);
    await otherUser.get(path).expect(404);
  });

  it('answers 404 to a blocked user', async () => {
    await insertBlock(app, owner, otherUser);

    await otherUser.get(path).expect(404);
  });

  it('answers 404 when the owner is suspended', async () => {
    await app.manager.update(User, owner.id, { status: 'hidden' });

    await otherUser.get(path).expect(404);
  });
});

describe('PATCH /chickens/:id', () => {
  it('keeps the omitted fields, and hatchDate in a time zone west of UTC', async () => {
    const { body } = await owner.patch(path, { name: 'มะลิ' });

    expect(body).toEqual({ ...chicken, name: 'มะลิ', hatchDate: '2026-03-01' });
  });

  it('changes nothing for an empty request', async () => {
    expect((await owner.patch(path, {})).body).toEqual(chicken);
  });

  it('sets and clears optional fields', async () => {
    const fields = { description: null, bloodline: 'พิษณุโลก', isOpenForBreeding: true, flockStatus: 'sold' };

    expect((await owner.patch(path, fields)).body).toMatchObject(fields);
  });

  it('keeps breedOther only while the breed is other', async () => {
    await owner.patch(path, { breed: 'other', breedOther: 'ไก่ป่า' }).expect(200);

    expect((await owner.patch(path, { name: 'มะลิ' })).body.breedOther).toBe('ไก่ป่า');
    expect((await owner.patch(path, { breed: 'betong' })).body.breedOther).toBeNull();
  });

  it('rejects a hatchDate in the future', async () => {
    expect((await owner.patch(path, { hatchDate: '2569-03-01' })).body.code).toBe('hatch_date_in_future');
  });

  it('switches between draft and active', async () => {
    expect((await owner.patch(path, { isPublished: false })).body.status).toBe('draft');
    expect((await owner.patch(path, { name: 'มะลิ' })).body.status).toBe('draft');
    expect((await owner.patch(path, { isPublished: true })).body.status).toBe('active');
  });

  it('keeps a hidden chicken hidden', async () => {
    await app.manager.update(Chicken, chicken.id, { status: 'hidden' });
    await owner.patch(path, { isPublished: false }).expect(200);

    expect((await owner.patch(path, { isPublished: true, status: 'active' })).body.status).toBe('hidden');
  });

  it('adds, reorders and removes media', async () => {
    const [keptMedia, removedMedia] = chicken.media;
    const mediaIds = [...(await insertUploadIds(app, owner, 1)), keptMedia.id];

    const { body } = await owner.patch(path, { mediaIds });

    expect(body.media.map(({ id }) => id)).toEqual(mediaIds);
    expect(await app.manager.existsBy(Media, { id: removedMedia.id })).toBe(false);
  });

  it('rejects the whole edit when it removes the last photo', async () => {
    expect((await owner.patch(path, { name: 'มะลิ', mediaIds: [] })).body.code).toBe('photo_required');
    expect((await owner.get(path)).body).toEqual(chicken);
  });

  it('attaches an upload to one of two chickens that are edited concurrently', async () => {
    const secondChicken = await createChicken(app, owner);
    const mediaIds = await insertUploadIds(app, owner, 1);

    const responses = await Promise.all(
      [chicken, secondChicken].map(({ id }) => owner.patch(`/chickens/${id}`, { mediaIds })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('answers 404 to another user', async () => {
    await otherUser.patch(path, { name: 'มะลิ' }).expect(404);
  });
});

describe('DELETE /chickens/:id', () => {
  it('keeps a row with status deleted, which no route reads or restores', async () => {
    await owner.delete(path).expect(204);

    await owner.get(path).expect(404);
    await owner.patch(path, { isPublished: true }).expect(404);
    expect((await app.manager.findOneBy(Chicken, { id: chicken.id })).status).toBe('deleted');
  });

  it('removes the media and their files', async () => {
    const photo = await uploadPhoto(owner);
    await owner.patch(path, { mediaIds: [photo.id] }).expect(200);

    await owner.delete(path).expect(204);

    await app.anonymous.get(photo.url).expect(404);
    await runJobs(app, 'remove_media_files');
    expect(await listMediaFiles(app)).toEqual([]);
  });

  it('answers 404 to another user', async () => {
    await otherUser.delete(path).expect(404);
  });
});
