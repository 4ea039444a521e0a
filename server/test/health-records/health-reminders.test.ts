import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createHealthRecord, getRelativeDate, postHealthRecords } from '../support/breeding.js';
import { createUser, insertChicken } from '../support/factories.js';
import { listJobs, runJobs } from '../support/jobs.js';
import { getPushes, registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';

const JOB_NAME = 'push_health_reminder';
const nextDueDate = getRelativeDate(30);
const app = useTestApp();
let owner, chicken, deviceToken, record;

const listReminders = async () => (await owner.get('/reminders').expect(200)).body.items;

async function sendDuePushes() {
  await runJobs(app, JOB_NAME);
  return getPushes(app, deviceToken);
}

beforeEach(async () => {
  await runJobs(app, JOB_NAME);
  owner = await createUser(app);
  chicken = await insertChicken(app, owner, { name: 'มะลิ' });
  deviceToken = await registerDeviceToken(owner);
  record = await createHealthRecord(owner, chicken, { nextDueDate });
});

it('is due at 08:00 in Bangkok', async () => {
  const remindAt = `${nextDueDate}T01:00:00.000Z`;

  expect(await listJobs(app, JOB_NAME)).toMatchObject([{ runAt: new Date(remindAt) }]);
  expect(await listReminders()).toMatchObject([{ remindAt, body: 'มะลิ' }]);
});

it('is one reminder for 50 chickens', async () => {
  const chickens = await Promise.all(range(49).map(() => insertChicken(app, owner)));
  await postHealthRecords(owner, chickens, { nextDueDate }).expect(201);
  const expected = {
    channel: 'records',
    title: 'วันนี้ถึงกำหนดทำวัคซีนนิวคาสเซิล',
    body: 'มะลิ และอีก 49 ตัว',
    path: `/chicken/${chicken.id}?tab=health`,
  };

  expect(await listReminders()).toMatchObject([expected]);
  expect(await sendDuePushes()).toMatchObject([expected]);
});

it('follows an edited due date', async () => {
  const newDate = getRelativeDate(40);
  await owner.patch(`/health-records/${record.id}`, { nextDueDate: newDate });

  expect(await listReminders()).toMatchObject([{ remindAt: `${newDate}T01:00:00.000Z` }]);
  expect(await sendDuePushes()).toHaveLength(1);
});

it.each([
  ['the chicken is sold', () => owner.patch(`/chickens/${chicken.id}`, { flockStatus: 'sold' })],
  ['the chicken is deceased', () => owner.patch(`/chickens/${chicken.id}`, { flockStatus: 'deceased' })],
  ['the chicken is deleted', () => owner.delete(`/chickens/${chicken.id}`)],
  ['the record is deleted', () => owner.delete(`/health-records/${record.id}`)],
  [
    'the due date is in the past',
    () => owner.patch(`/health-records/${record.id}`, { nextDueDate: getRelativeDate(-1) }),
  ],
  [
    'a newer record of the type exists',
    () => createHealthRecord(owner, chicken, { date: getRelativeDate(0) }),
  ],
  ['the toggle is off', () => owner.patch('/me/settings', { notifyRecords: false })],
])('is skipped when %s', async (_name, applyChange) => {
  await applyChange();

  expect(await listReminders()).toEqual([]);
  expect(await sendDuePushes()).toEqual([]);
});

it.each([
  ['an older record of the type', { date: getRelativeDate(-20) }],
  ['a newer record of another type', { date: getRelativeDate(0), type: 'deworming' }],
])('is kept after %s', async (_name, fields) => {
  await createHealthRecord(owner, chicken, fields);

  expect(await sendDuePushes()).toHaveLength(1);
});

describe('of the type other', () => {
  beforeEach(() =>
    owner.patch(`/health-records/${record.id}`, { type: 'other', note: 'Vitamin B' }).expect(200),
  );

  const createNewerRecord = (fields) =>
    createHealthRecord(owner, chicken, { type: 'other', date: getRelativeDate(0), ...fields });

  it.each(['ยากำจัดไร', null])('is kept after a newer record with the note %j', async (note) => {
    await createNewerRecord({ note });

    expect(await sendDuePushes()).toHaveLength(1);
  });

  it('is skipped after a newer record with the same note', async () => {
    await createNewerRecord({ note: 'vitamin b' });

    expect(await sendDuePushes()).toEqual([]);
  });

  it('counts a chicken with two due records once', async () => {
    await createNewerRecord({ note: 'ยากำจัดไร', nextDueDate });

    expect(await listReminders()).toMatchObject([{ body: 'มะลิ' }]);
  });
});
