import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { formatDateTime } from '../../src/notifications/date-formats.js';
import { pushMessageJob } from '../../src/notifications/notifications.jobs.js';
import { User } from '../../src/users/user.entity.js';
import { Viewing } from '../../src/viewings/viewing.entity.js';
import { pushViewingAnswerJob, pushViewingReminderJob } from '../../src/viewings/viewings.jobs.js';
import { createMatchedUsers } from '../support/factories.js';
import { listJobs, runJobs } from '../support/jobs.js';
import { getPushes, getPushTitles, registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';
import {
  addHoursToNow,
  answerViewing,
  createAcceptedViewing,
  createProposedViewing,
  moveViewingToPast,
  proposeViewing,
} from '../support/viewings.js';

const app = useTestApp();

const ONE_HOUR_TITLE = 'อีก 1 ชั่วโมงจะถึงเวลานัดดูไก่';
const ONE_DAY_TITLE = 'อีก 24 ชั่วโมงจะถึงเวลานัดดูไก่';

const formatStart = (viewing) => formatDateTime(new Date(viewing.startsAt), 'th');

/** Runs the waiting proposal and answer pushes first, so that the returned token receives only later ones. */
async function registerTokenAfterSetup(user) {
  await runJobs(app, pushMessageJob.name);
  await runJobs(app, pushViewingAnswerJob.name);
  return registerDeviceToken(user);
}

describe('proposal push', () => {
  it('gives the time and the place on the viewings channel', async () => {
    const { match, userA, userB } = await createMatchedUsers(app);
    const token = await registerDeviceToken(userB);
    const { body: viewing } = await proposeViewing(userA, match);

    await runJobs(app, pushMessageJob.name);

    const body = `${formatStart(viewing)} · ${viewing.placeName}`;
    expect(getPushes(app, token)).toEqual([
      { token, title: 'ฟาร์มทดสอบ ขอนัดดูไก่', body, channel: 'viewings', path: `/chat/${match.id}` },
    ]);
  });

  it('announces a change as a change', async () => {
    const { match, userA, userB, viewing } = await createProposedViewing(app);
    const token = await registerDeviceToken(userA);
    await proposeViewing(userB, match, { supersedesId: viewing.id });

    await runJobs(app, pushMessageJob.name);

    expect(getPushTitles(app, token)).toEqual(['ฟาร์มทดสอบ ขอเปลี่ยนนัดดูไก่']);
  });
});

describe('answer push', () => {
  it.each([
    ['accept', 'ไร่สุข รับนัดดูไก่แล้ว'],
    ['decline', 'ไร่สุข ปฏิเสธนัดดูไก่'],
    ['cancel', 'ไร่สุข ยกเลิกนัดดูไก่'],
  ])('goes once to the other member after a repeated %s', async (action, title) => {
    const { userA, userB, viewing } = await createProposedViewing(app);
    await app.manager.update(User, userB.id, { displayName: 'ไร่สุข' });
    const tokens = [await registerTokenAfterSetup(userA), await registerTokenAfterSetup(userB)];
    await Promise.all([answerViewing(userB, viewing, action), answerViewing(userB, viewing, action)]);

    await runJobs(app, pushViewingAnswerJob.name);

    expect(tokens.map((token) => getPushTitles(app, token))).toEqual([[title], []]);
  });
});

describe('reminder push', () => {
  it('is scheduled 24 h and 1 h before the start', async () => {
    await runJobs(app, pushViewingReminderJob.name);
    const { viewing } = await createAcceptedViewing(app);

    const jobs = await listJobs(app, pushViewingReminderJob.name);

    expect(jobs.map((job) => dayjs(viewing.startsAt).diff(job.runAt, 'hour', true))).toEqual([24, 24, 1, 1]);
  });

  it.each(['userA', 'userB'])('goes once to %s after a repeated accept', async (member) => {
    const fixture = await createAcceptedViewing(app);
    await answerViewing(fixture.userB, fixture.viewing, 'accept').expect(200);
    const token = await registerTokenAfterSetup(fixture[member]);

    await runJobs(app, pushViewingReminderJob.name);

    expect(getPushTitles(app, token).sort()).toEqual([ONE_HOUR_TITLE, ONE_DAY_TITLE]);
  });

  it('has the kind reminder', async () => {
    const { userA } = await createAcceptedViewing(app);
    const token = await registerTokenAfterSetup(userA);

    await runJobs(app, pushViewingReminderJob.name);

    expect(getPushes(app, token).map((push) => push.kind)).toEqual(['reminder', 'reminder']);
  });

  it('is skipped if its time had passed at acceptance', async () => {
    const { userA } = await createAcceptedViewing(app, { startsAt: addHoursToNow(5) });
    const token = await registerTokenAfterSetup(userA);

    await runJobs(app, pushViewingReminderJob.name);

    expect(getPushTitles(app, token)).toEqual([ONE_HOUR_TITLE]);
  });

  it('states the remaining time when it runs late', async () => {
    const { userA, viewing } = await createAcceptedViewing(app);
    await app.manager.update(Viewing, viewing.id, { startsAt: addHoursToNow(5) });
    const token = await registerTokenAfterSetup(userA);

    await runJobs(app, pushViewingReminderJob.name);

    expect(getPushTitles(app, token)).toContain('อีก 5 ชั่วโมงจะถึงเวลานัดดูไก่');
  });

  it('is sent only for the new time after an accepted change from 48 h to 72 h', async () => {
    const { match, userA, userB, viewing } = await createAcceptedViewing(app, {
      startsAt: addHoursToNow(48),
    });
    const change = { startsAt: addHoursToNow(72), supersedesId: viewing.id };
    const { body: newViewing } = await proposeViewing(userA, match, change);
    await answerViewing(userB, newViewing, 'accept').expect(200);
    const token = await registerTokenAfterSetup(userA);

    await runJobs(app, pushViewingReminderJob.name);

    const expectedPush = { body: expect.stringContaining(formatStart(newViewing)) };
    expect(getPushes(app, token)).toMatchObject([expectedPush, expectedPush]);
  });

  it.each([
    ['the viewing is cancelled', ({ userB, viewing }) => answerViewing(userB, viewing, 'cancel')],
    ['the viewing has started', ({ viewing }) => moveViewingToPast(app, viewing)],
    [
      'the other member is suspended',
      ({ userB }) => app.manager.update(User, userB.id, { status: 'hidden' }),
    ],
  ])('is skipped when %s', async (_description, applyChange) => {
    const fixture = await createAcceptedViewing(app);
    await applyChange(fixture);
    const token = await registerTokenAfterSetup(fixture.userA);

    await runJobs(app, pushViewingReminderJob.name);

    expect(getPushes(app, token)).toEqual([]);
  });
});
