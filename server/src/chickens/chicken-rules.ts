import { getBangkokToday } from '../common/bangkok-time.js';
import { FieldError } from '../errors/api-error.js';

export function assertHatchDateNotInFuture(hatchDate: string): void {
  const today = getBangkokToday();
  if (hatchDate > today) {
    throw new FieldError(
      'hatch_date_in_future',
      'hatchDate',
      `${hatchDate} is after ${today} in Asia/Bangkok`,
    );
  }
}

/** Returns the `breedOther` to store: the breed `other` requires one, and any other breed discards it. */
export function resolveBreedOther(breed: string, breedOther: string | null | undefined): string | null {
  if (breed !== 'other') return null;
  if (!breedOther) throw new FieldError('validation_failed', 'breedOther', 'Required when breed is "other"');
  return breedOther;
}

export function getPublicationStatus(isPublished: boolean): 'active' | 'draft' {
  return isPublished ? 'active' : 'draft';
}
