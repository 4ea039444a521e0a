import { difference } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createZipStream } from '../../src/data-export/create-zip-stream.js';
import { createMatchedUsers, createUser, insertUpload, signIn } from '../support/factories.js';
import { downloadFile, uploadPhoto } from '../support/media.js';
import { reportUser } from '../support/moderation.js';
import { createScenario } from '../support/scenario.js';
import { listTables } from '../support/tables.js';
import { useTestApp } from '../support/test-app.js';

const REASON_BY_UNEXPORTED_TABLE = {
  account_deletions: 'Has rows only for deleted accounts, which cannot export',
  retained_identifiers: 'Has rows only for deleted accounts, which cannot export',
  verification_codes: 'Keyed hashes that expire after 10 minutes',
  rate_limits: 'Counters that expire within a day',
  socket_io_attachments: 'Events in transit between instances',
  migrations: 'Has no user data',
  breed_counts: 'Totals for all users',
  chicken_search_documents: 'Derived from chickens',
  user_search_documents: 'Derived from users',
};

const app = useTestApp();

async function downloadArchive(user) {
  const { body } = await user
    .get('/me/export')
    .responseType('blob')
    .expect(200)
    .expect('Content-Type', 'application/zip')
    .expect('Content-Disposition', /^attachment; filename="kaingam-\d{4}-\d\d-\d\d\.zip"$/);
  return unzipSync(body);
}

const readRecords = (archive, table) => JSON.parse(strFromU8(archive[`${table}.json`]));
const listMediaPaths = (archive) => Object.keys(archive).filter((name) => name.startsWith('media/'));
const listArchivedTables = (archive) =>
  Object.keys(archive).flatMap((name) => name.match(/^(\w+)\.json$/)?.[1] ?? []);

describe('GET /me/export', () => {
  it('has records from every table that has no reason to be left out', async () => {
    const { user } = await createScenario(app);

    const archive = await downloadArchive(user);

    const exportedTables = listArchivedTables(archive).filter(
      (table) => readRecords(archive, table).length > 0,
    );
    expect(exportedTables.sort()).toEqual(
      difference(await listTables(app), Object.keys(REASON_BY_UNEXPORTED_TABLE)),
    );
  });

  it('has the values as the user entered them', async () => {
    const { user, hen } = await createScenario(app);

    const archive = await downloadArchive(user);

    expect(readRecords(archive, 'accounts')).toMatchObject([{ phone: user.phone, email: user.identifier }]);
    expect(readRecords(archive, 'chickens').find(({ id }) => id === hen.id)).toMatchObject({
      name: hen.name,
      hatchDate: hen.hatchDate,
      weightKg: 2.5,
    });
  });

  it("has each of the user's photos and videos", async () => {
    const { user, hen, youngHen, video, chatImage, unattachedPhoto } = await createScenario(app);

    const archive = await downloadArchive(user);

    const photos = [user.avatar, hen.media[0], youngHen.media[0], chatImage, unattachedPhoto];
    const expectedPaths = [`media/${video.id}.mp4`, ...photos.map(({ id }) => `media/${id}.webp`)];
    expect(listMediaPaths(archive).sort()).toEqual(expectedPaths.sort());
    expect(Buffer.from(archive[`media/${video.id}.mp4`])).toEqual(await downloadFile(app, video.url));
  });

  it('omits a missing file and keeps the others', async () => {
    const user = await createUser(app);
    await insertUpload(app, user);
    const photo = await uploadPhoto(user);

    expect(listMediaPaths(await downloadArchive(user))).toEqual([`media/${photo.id}.webp`]);
  });

  it('has no credential and nothing that another user wrote', async () => {
    const { user, otherUser } = await createScenario(app);
    await reportUser(otherUser, user, { note: otherUser.marker }).expect(204);

    const archive = await downloadArchive(user);

    const text = JSON.stringify(listArchivedTables(archive).map((table) => readRecords(archive, table)));
    const secrets = [
      otherUser.marker,
      otherUser.identifier,
      otherUser.phone,
      user.deviceToken,
      'refreshTokenHash',
    ];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  it('has neither the status nor the receipts of a match', async () => {
    const { userA } = await createMatchedUsers(app);

    const [match] = readRecords(await downloadArchive(userA), 'matches');

    expect(Object.keys(match).filter((key) => /^(status|read|delivered)/.test(key))).toEqual([]);
  });

  it('has each of 2,500 messages once', async () => {
    const { match, user } = await createScenario(app);
    await app.manager.query(
      `INSERT INTO messages (match_id, sender_id, sequence, client_id, kind, body)
       SELECT $1, $2, sequence, gen_random_uuid(), 'text', 'ข้อความ' FROM generate_series(1001, 3500) sequence`,
      [match.id, user.id],
    );

    const archive = await downloadArchive(user);

    const messages = readRecords(archive, 'messages').filter(({ body }) => body === 'ข้อความ');
    expect(messages).toHaveLength(2500);
    expect(new Set(messages.map((message) => message.sequence)).size).toBe(2500);
  });

  it('rejects the 21st export of a day', async () => {
    const user = await signIn(app);
    for (let index = 0; index < 20; index++) await downloadArchive(user);

    await user.get('/me/export').expect(429);
  });
});

describe('createZipStream', () => {
  /** Resolves once the archive is reading a source that has not ended. */
  async function openArchive() {
    const source = new PassThrough();
    const archive = createZipStream(Readable.from([{ path: 'video.mp4', compress: false, source }]));
    await once(source, 'resume');
    return { source, archive };
  }

  it('closes the open source when the download is aborted', async () => {
    const { source, archive } = await openArchive();

    await once(archive.destroy(), 'close');

    expect(source.destroyed).toBe(true);
  });

  it('fails when a source fails, so that a truncated archive does not look complete', async () => {
    const { source, archive } = await openArchive();

    source.destroy(new Error('Read failed'));

    await expect(buffer(archive)).rejects.toThrow('Read failed');
  });
});
