import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { Viewing } from '../../src/viewings/viewing.entity.js';
import { createMatchedUsers } from './factories.js';

export const addHoursToNow = (hours) =>
  dayjs()
    .add(hours * 60, 'minute')
    .toISOString();

export function buildViewing(overrides = {}) {
  return { clientId: randomUUID(), startsAt: addHoursToNow(48), placeName: 'ตลาดสันป่าตอง', ...overrides };
}

export function proposeViewing(user, match, overrides = {}) {
  return user.post(`/matches/${match.id}/viewings`, buildViewing(overrides));
}

/** `action` is `accept`, `decline` or `cancel`. */
export function answerViewing(user, viewing, action) {
  return user.post(`/viewings/${viewing.id}/${action}`);
}

/** Matched users, and a viewing that user A has proposed. */
export async function createProposedViewing(app, overrides = {}) {
  const { match, userA, userB } = await createMatchedUsers(app);
  const { body: viewing } = await proposeViewing(userA, match, overrides).expect(201);
  return { match, userA, userB, viewing };
}

export async function createAcceptedViewing(app, overrides = {}) {
  const proposal = await createProposedViewing(app, overrides);
  const { body: viewing } = await answerViewing(proposal.userB, proposal.viewing, 'accept').expect(200);
  return { ...proposal, viewing };
}

export function moveViewingToPast(app, viewing) {
  return app.manager.update(Viewing, viewing.id, { startsAt: addHoursToNow(-1) });
}
