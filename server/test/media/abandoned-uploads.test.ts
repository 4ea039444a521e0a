import dayjs from 'dayjs';
import { mkdir, readdir, symlink, utimes } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { MediaStorage } from '../../src/media/media-storage.service.js';
import { Media } from '../../src/media/media.entity.js';
import { createChicken } from '../support/chickens.js';
import { createUser } from '../support/factories.js';
import { runJobs, runScheduledJob } from '../support/jobs.js';
import { listMediaFiles, uploadPhoto } from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const subtractHours = (hours) => dayjs().subtract(hours, 'hour').toDate();

describe('remove_abandoned_uploads', () => {
  it('removes only uploads that have been unattached for 24 hours', async () => {
    const user = await createUser(app);
    const [abandoned, attached, recent] = await Promise.all([
      uploadPhoto(user),
      uploadPhoto(user),
      uploadPhoto(user),
    ]);
    await createChicken(app, user, { mediaIds: [attached.id] });
    await app.manager.update(Media, [abandoned.id, attached.id], { createdAt: subtractHours(25) });
    await app.manager.update(Media, recent.id, { createdAt: subtractHours(23) });

    await runScheduledJob(app, 'remove_abandoned_uploads');
    await runJobs(app, 'remove_media_files');

    const storedIds = (await listMediaFiles(app)).map((file) => path.basename(path.dirname(file)));
    expect(new Set(storedIds)).toEqual(new Set([attached.id, recent.id]));
    expect(await app.manager.existsBy(Media, { id: abandoned.id })).toBe(false);
  });

  it('removes only stale temporary directories', async () => {
    const temporaryRoot = path.join(app.settings.MEDIA_DIRECTORY, 'tmp');
    await mkdir(path.join(temporaryRoot, 'recent'), { recursive: true });
    await mkdir(path.join(temporaryRoot, 'stale', 'output'), { recursive: true });
    await utimes(path.join(temporaryRoot, 'stale'), subtractHours(25), subtractHours(25));

    await runScheduledJob(app, 'remove_abandoned_uploads');

    expect(await readdir(temporaryRoot)).toEqual(['recent']);
  });

  it('skips a temporary directory that is removed during the scan', async () => {
    const temporaryRoot = path.join(app.settings.MEDIA_DIRECTORY, 'tmp');
    await mkdir(temporaryRoot, { recursive: true });
    // readdir lists a dangling symbolic link, and stat fails on it with ENOENT.
    await symlink('missing', path.join(temporaryRoot, 'removed'));

    await expect(app.nest.get(MediaStorage).removeTemporaryDirectories(new Date())).resolves.toBeUndefined();
  });
});
