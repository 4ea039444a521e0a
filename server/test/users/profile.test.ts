import { describe, expect, it } from 'vitest';
import { createChicken } from '../support/chickens.js';
import { createUser, insertChicken, insertUpload, signIn } from '../support/factories.js';
import { uploadPhoto } from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const saveProfile = (user, overrides = {}) =>
  user.put('/me/profile', { displayName: 'พี่ต้น', province: 'TH-50', ...overrides });

describe('GET /me', () => {
  it('returns a null profile before onboarding', async () => {
    const account = await signIn(app);

    expect((await account.get('/me')).body).toEqual({
      id: account.id,
      email: account.identifier,
      phone: null,
      profile: null,
    });
  });
});

describe('PUT /me/profile', () => {
  it('creates one trimmed profile for concurrent requests', async () => {
    const account = await signIn(app);

    await Promise.all(
      Array.from({ length: 3 }, () => saveProfile(account, { displayName: ' ไร่สุข 🐓 ' }).expect(200)),
    );

    expect((await account.get('/me')).body.profile).toMatchObject({
      displayName: 'ไร่สุข 🐓',
      avatarUrl: null,
      language: 'th',
      notifyMatches: true,
      status: 'active',
    });
  });

  it.each([
    ['displayName', 'ก'],
    ['displayName', '🐓'.repeat(31)],
    ['province', 'TH-99'],
    ['bio', 'ก'.repeat(301)],
    ['displayName', '\u200b\u200b'],
  ])('rejects an invalid %s', async (field, value) => {
    const { body } = await saveProfile(await signIn(app), { [field]: value }).expect(400);

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('keeps an omitted bio and clears an empty one', async () => {
    const user = await createUser(app, { bio: 'เลี้ยงไก่แจ้' });

    expect((await saveProfile(user)).body.bio).toBe('เลี้ยงไก่แจ้');
    expect((await saveProfile(user, { bio: '' })).body.bio).toBeNull();
  });

  it("gives the owner's new province to existing and concurrently created chickens", async () => {
    const owner = await createUser(app);
    await insertChicken(app, owner);

    await Promise.all([
      createChicken(app, owner),
      saveProfile(owner, { province: 'TH-30' }),
      createChicken(app, owner),
    ]);

    const { body } = await owner.get('/me/chickens');
    expect(body.items.map(({ province }) => province)).toEqual(['TH-30', 'TH-30', 'TH-30']);
  });
});

describe('avatars', () => {
  async function createUserWithAvatar() {
    const user = await signIn(app);
    const avatar = await uploadPhoto(user, 'avatar');
    await saveProfile(user, { avatarMediaId: avatar.id }).expect(200);
    return { user, avatar };
  }

  it('keeps the avatar when avatarMediaId is repeated or omitted', async () => {
    const { user, avatar } = await createUserWithAvatar();

    await saveProfile(user, { avatarMediaId: avatar.id }).expect(200);

    expect((await saveProfile(user)).body.avatarUrl).toBe(avatar.thumbnailUrl);
    await app.anonymous.get(avatar.thumbnailUrl).expect(200);
  });

  it('deletes a replaced avatar', async () => {
    const { user, avatar } = await createUserWithAvatar();
    const newAvatar = await uploadPhoto(user, 'avatar');

    expect((await saveProfile(user, { avatarMediaId: newAvatar.id })).body.avatarUrl).toBe(
      newAvatar.thumbnailUrl,
    );
    await app.anonymous.get(avatar.thumbnailUrl).expect(404);
  });

  it('deletes the avatar when avatarMediaId is null', async () => {
    const { user, avatar } = await createUserWithAvatar();

    expect((await saveProfile(user, { avatarMediaId: null })).body.avatarUrl).toBeNull();
    await app.anonymous.get(avatar.thumbnailUrl).expect(404);
  });

  it("rejects another user's upload", async () => {
    const upload = await insertUpload(app, await createUser(app), { purpose: 'avatar' });

    const { body } = await saveProfile(await signIn(app), { avatarMediaId: upload.id });

    expect(body).toMatchObject({ code: 'media_unavailable', fields: { avatarMediaId: expect.any(String) } });
  });
});

describe('PATCH /me/settings', () => {
  it.each([{}, { language: 'en', notifyMessages: false }])(
    'changes only the settings of %j',
    async (settings) => {
      const user = await createUser(app);
      const { profile } = (await user.get('/me')).body;

      expect((await user.patch('/me/settings', settings)).body).toEqual({ ...profile, ...settings });
    },
  );
});
