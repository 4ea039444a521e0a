import { randomBytes } from 'node:crypto';
import { DataSource } from 'typeorm';
import { beforeAll, beforeEach, describe, expect, inject, it } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { getDevSettings } from '../../dev/dev-settings.js';
import { connectClient } from '../../src/database/connect-client.js';
import { buildConnectionOptions } from '../../src/database/connection-options.js';
import { createUser, insertChicken } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { startTestApp } from '../support/test-app.js';

/** The C locale classifies no Thai character as a letter. A clone would keep the template's locale. */
async function createDatabaseWithLocaleC() {
  const url = new URL(inject('templateUrl'));
  const databaseName = `kaingam_temporary_${randomBytes(6).toString('hex')}`;
  const client = await connectClient(new URL('postgres', url).href);
  await client.query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
  await client.end();
  url.pathname = databaseName;

  const migrationModules = import.meta.glob('../../src/database/migrations/*.ts', { eager: true });
  const migrations = Object.values(migrationModules).flatMap(Object.values);
  const dataSource = await new DataSource({ ...buildConnectionOptions(url.href), migrations }).initialize();
  await dataSource.runMigrations();
  await dataSource.destroy();
  return url.href;
}

describe('text matching in a database with locale C', () => {
  let app;
  let user;

  beforeAll(async () => {
    const databaseUrl = await createDatabaseWithLocaleC();
    app = await startTestApp(getDevSettings({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' }));
    user = await createUser(app);
    return async () => {
      await app.nest.close();
      await dropDatabase(databaseUrl);
    };
  });

  beforeEach(async () => {
    await app.manager.query(`UPDATE chickens SET status = 'deleted'`);
  });

  it.each([
    ['one character', 'ปุ๊กกี้', '๊'],
    ['two characters', 'มะลิ', 'ะล'],
    ['another case', 'Tawan', 'tAWAN'],
    ['a name with spaces', 'ทอง\u00a0แท้ ดี', 'ทองแท้ดี'],
    ['a name with a zero-width space', 'ทอง\u200bแท้', 'ทองแท้'],
    ['a query with a zero-width space', 'ทองแท้', 'ทอง\u200bแท้'],
    ['two SARA E in the query', 'แสง', '\u0e40\u0e40สง'],
    ['two SARA E in the name', '\u0e40\u0e40สง', 'แสง'],
    ['NIKHAHIT and SARA AA', 'คำ', 'ค\u0e4d\u0e32'],
    ['a tone mark between NIKHAHIT and SARA AA', 'น้ำ', 'น\u0e4d\u0e49\u0e32'],
    ['a tone mark before NIKHAHIT', 'น\u0e49\u0e4d\u0e32', 'น้ำ'],
    ['a tone mark after SARA AM', 'น้ำ', 'น\u0e33\u0e49'],
    ['Thai digits', 'เบอร์ ๑9', '1๙'],
    ['an emoji', 'โต้ง🐓', '🐓'],
    ...['%', '_', '\\', "'", '"', ':*', '&', '|', '!', '$1', ':viewerId'].map((text) => [
      `${text} as text`,
      `x${text}z`,
      text,
    ]),
  ])('matches %s', async (_rule, name, query) => {
    const chicken = await insertChicken(app, user, { name });
    await insertChicken(app, user, { name: 'xyz' });

    const response = await user.get('/search/chickens', { query }).expect(200);

    expect(getItemIds(response)).toEqual([chicken.id]);
  });

  it.each([
    'ไก่ประดู่หางดำ',
    'ไก่พันธุ์ประดู่หางดำ',
    'สายพันธุ์ ประดู่หางดำ',
    'จ.น่าน',
    'จ. น่าน',
    'จังหวัดน่าน',
    'สีแดง',
    'ไก่ สี แดง',
  ])('ignores the category word in %s', async (query) => {
    const owner = await createUser(app, { province: 'TH-55' });
    const chicken = await insertChicken(app, owner, {
      breed: 'pradu_hang_dam',
      color: 'แดง',
      province: 'TH-55',
    });
    await insertChicken(app, user, { breed: 'silkie', color: 'ขาว' });

    const response = await user.get('/search/chickens', { query }).expect(200);

    expect(getItemIds(response)).toEqual([chicken.id]);
  });

  it('keeps a category word that is part of a breed name', async () => {
    await insertChicken(app, user, { breed: 'pradu_hang_dam' });

    expect(getItemIds(await user.get('/search/chickens', { query: 'ไก่ดำ' }))).toEqual([]);
  });

  it('distinguishes tone marks', async () => {
    await insertChicken(app, user, { name: 'ข้าว' });

    expect(getItemIds(await user.get('/search/chickens', { query: 'ข่าว' }))).toEqual([]);
  });

  it('selects only the matching Thai document from the GIN index', async () => {
    await insertChicken(app, user, { name: 'พี่ต้น' });
    await insertChicken(app, user, { name: 'พี่ต่อ' });

    const [explanation] = await app.manager.transaction(async (manager) => {
      await manager.query('SET LOCAL enable_seqscan = off');
      return manager.query(
        `EXPLAIN (ANALYZE, FORMAT JSON) SELECT FROM chicken_search_documents WHERE suffixes @@ 'ต้น:*'`,
      );
    });

    expect(explanation['QUERY PLAN'][0].Plan.Plans).toMatchObject([
      { 'Index Name': 'chicken_search_documents_suffixes_index', 'Actual Rows': 1 },
    ]);
  });
});
