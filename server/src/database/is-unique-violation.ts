import { QueryFailedError } from 'typeorm';

const UNIQUE_VIOLATION_CODE = '23505';

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof QueryFailedError && 'code' in error && error.code === UNIQUE_VIOLATION_CODE;
}
