import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { MediaStorage } from '../../src/media/media-storage.service.js';
import { User } from '../../src/users/user.entity.js';
import { createChicken } from '../support/chickens.js';
import { setSystemTime } from '../support/clock.js';
import { createUser, insertChicken } from '../support/factories.js';
import { createImage, uploadFile } from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner;

/** Returns the path of the public page. */
async function shareChicken(chicken) {
  const { body } = await owner.put(`/chickens/${chicken.id}/share-link`).expect(200);
  return new URL(body.url).pathname;
}

beforeEach(async () => {
  owner = await createUser(app, { bio: 'โทร 0812345678' });
});

describe('GET /share/:token', () => {
  it('has Open Graph tags and a link to the app', async () => {
    const chicken = await insertChicken(app, owner);
    const pagePath = await shareChicken(chicken);

    const { text } = await app.anonymous.get(pagePath).expect(200).expect('Content-Type', /html/);

    expect(text).toContain('property="og:title" content="ขมิ้น · เบตง"');
    expect(text).toContain(`property="og:image" content="${app.settings.PUBLIC_URL}${pagePath}/preview.jpg`);
    expect(text).toContain(`href="kaingam://chicken/${chicken.id}"`);
  });

  it.each([
    ['*', 'เชียงใหม่'],
    ['ja', 'เชียงใหม่'],
    ['th-TH,en;q=0.8', 'เชียงใหม่'],
    ['en-US,th;q=0.8', 'Chiang Mai'],
  ])('for Accept-Language %s names the province %s', async (acceptLanguage, expectedName) => {
    const pagePath = await shareChicken(await insertChicken(app, owner));

    const response = await app.anonymous.get(pagePath).set('Accept-Language', acceptLanguage);

    expect(response.text).toContain(expectedName);
    expect(response.headers.vary).toContain('Accept-Language');
  });

  it.each([
    ['2026-12-09', 'ไม่ถึง 1 เดือน'],
    ['2026-12-08', '1 เดือน'],
    ['2026-01-08', '1 ปี'],
    ['2025-05-08', '1 ปี 8 เดือน'],
  ])('shows the age of hatchDate %s in Bangkok time', async (hatchDate, expectedAge) => {
    const pagePath = await shareChicken(await insertChicken(app, owner, { hatchDate }));
    setSystemTime('2027-01-07T18:00Z');

    expect((await app.anonymous.get(pagePath)).text).toContain(`>${expectedAge}<`);
  });

  it("escapes users' text", async () => {
    const markup = '"><i>{{language}}';
    await app.manager.update(User, owner.id, { displayName: markup });
    const fields = {
      name: markup,
      breedOther: markup,
      color: markup,
      bloodline: markup,
      description: markup,
    };
    const pagePath = await shareChicken(await insertChicken(app, owner, { breed: 'other', ...fields }));

    const { text } = await app.anonymous.get(pagePath);

    expect(text).toContain('<h1>&quot;&gt;&lt;i&gt;{{language}}</h1>');
    expect(text).not.toContain('<i>');
  });

  it("omits the owner's identifier and bio", async () => {
    const { text } = await app.anonymous.get(await shareChicken(await insertChicken(app, owner))).expect(200);

    expect(text).not.toContain(owner.identifier);
    expect(text).not.toContain('0812345678');
  });

  it('forbids scripts, and does not upgrade plain HTTP', async () => {
    const { headers } = await app.anonymous.get(await shareChicken(await insertChicken(app, owner)));

    expect(headers['content-security-policy']).toContain("script-src 'none'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it('refers only to assets that the server has', async () => {
    const page = await app.anonymous.get(await shareChicken(await insertChicken(app, owner)));
    const theme = await app.anonymous.get('/share/assets/theme.css');
    const fileNames = (page.text + theme.text).match(/(?<=\/share\/assets\/|url\()[\w.-]+/g);

    for (const fileName of fileNames) await app.anonymous.get(`/share/assets/${fileName}`).expect(200);
  });
});

describe('GET /share/:token/preview.jpg', () => {
  it('is a 1200x630 JPEG that keeps the top and bottom edges of the photo', async () => {
    const photo = createImage(800, 900, 'black').extend({ top: 50, bottom: 50, background: 'white' });
    const upload = await uploadFile(owner, await photo.jpeg().toBuffer());
    const pagePath = await shareChicken(await createChicken(app, owner, { mediaIds: [upload.body.id] }));

    const { body } = await app.anonymous.get(`${pagePath}/preview.jpg`).expect('Content-Type', 'image/jpeg');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
    const pixels = await sharp(body).greyscale().raw().toBuffer();
    const isWhiteAtCenter = (row) => pixels[row * 1200 + 600] > 240;
    expect([20, 315, 610].map(isWhiteAtCenter)).toEqual([true, false, true]);
  });

  it('is stored with the cover photo and served from that file', async () => {
    const { body: cover } = await uploadFile(owner, await createImage().jpeg().toBuffer());
    const pagePath = await shareChicken(await createChicken(app, owner, { mediaIds: [cover.id] }));
    const previewPath = `${app.nest.get(MediaStorage).getDirectory(cover.id)}/preview.jpg`;

    const { body } = await app.anonymous.get(`${pagePath}/preview.jpg`).expect(200);

    expect(await readFile(previewPath)).toEqual(body);
    await writeFile(previewPath, 'stored');
    await app.anonymous.get(`${pagePath}/preview.jpg`).expect(200, Buffer.from('stored'));
  });
});

describe('an unavailable link', () => {
  it.each([
    ['the link is revoked', (chicken) => owner.delete(`/chickens/${chicken.id}/share-link`)],
    ['the chicken is deleted', (chicken) => owner.delete(`/chickens/${chicken.id}`)],
    ['the chicken is a draft', (chicken) => owner.patch(`/chickens/${chicken.id}`, { isPublished: false })],
    ['the chicken is hidden', (chicken) => app.manager.update(Chicken, chicken.id, { status: 'hidden' })],
    ['the owner is hidden', () => app.manager.update(User, owner.id, { status: 'hidden' })],
    ['the account is deleted', () => owner.delete('/me')],
  ])('is 404 once %s', async (_state, makeUnavailable) => {
    const chicken = await insertChicken(app, owner);
    const pagePath = await shareChicken(chicken);
    await makeUnavailable(chicken);

    await app.anonymous.get(pagePath).expect(404, /<h1>ลิงก์นี้ใช้ไม่ได้แล้ว/);
    await app.anonymous.get(`${pagePath}/preview.jpg`).expect(404);
  });

  it.each(['/share/truncated', '/share/%00', '/share/assets/page.hbs'])(
    'is an HTML 404 at %s',
    async (path) => {
      await app.anonymous.get(path).expect(404).expect('Content-Type', /html/);
    },
  );
});
