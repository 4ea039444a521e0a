import dayjs from 'dayjs';
import { LIMITS } from '../common/limits.js';
import { ApiError, FieldError } from '../errors/api-error.js';
import type { Viewing, ViewingStatus } from './viewing.entity.js';

/** The statuses that a member sets by answering a viewing. */
export type ViewingAnswer = Extract<ViewingStatus, 'accepted' | 'declined' | 'cancelled'>;

export function assertLeadTime(startsAt: string): void {
  const { viewingMinLeadHours, viewingMaxLeadDays } = LIMITS;
  const leadHours = dayjs(startsAt).diff(dayjs(), 'hour', true);
  if (leadHours < viewingMinLeadHours) {
    const message = `Expected a time at least ${viewingMinLeadHours} h ahead (value: ${startsAt})`;
    throw new FieldError('viewing_too_soon', 'startsAt', message);
  }
  if (leadHours > viewingMaxLeadDays * 24) {
    const message = `Expected a time at most ${viewingMaxLeadDays} days ahead (value: ${startsAt})`;
    throw new FieldError('viewing_too_far', 'startsAt', message);
  }
}

/** Throws unless the status of `viewing` can change to `nextStatus` now. */
export function assertTransition(viewing: Viewing, nextStatus: ViewingAnswer | 'superseded'): void {
  const { id, status, startsAt } = viewing;
  const endsAcceptedViewing = status === 'accepted' && ['cancelled', 'superseded'].includes(nextStatus);
  if (status !== 'proposed' && !endsAcceptedViewing) {
    throw new ApiError(`viewing_already_${status}`, `Viewing ${id} is ${status} and cannot be ${nextStatus}`);
  }
  if (startsAt > new Date()) return;

  if (status === 'accepted') {
    throw new ApiError('viewing_already_started', `Viewing ${id} started at ${startsAt.toISOString()}`);
  }
  // An expired proposal can still be replaced by one with a new time.
  if (nextStatus !== 'superseded') {
    throw new ApiError('viewing_expired', `Viewing ${id} expired at ${startsAt.toISOString()}`);
  }
}
