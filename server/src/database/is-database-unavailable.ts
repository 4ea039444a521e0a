import pg from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';
import { DatabaseTimeoutError } from './connection-pool.js';

/** Connection exception, insufficient resources, shutdown or statement timeout, and transaction timeout. */
const SQLSTATE_PATTERN = /^(08|53|57|25P03)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg and pg-pool give these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^timeout expired|is not queryable$/;

export function isDatabaseUnavailable(error: Error): boolean {
  if (error instanceof QueryFailedError) return isDatabaseUnavailable(error.driverError as Error);
  if (error instanceof pg.DatabaseError) return SQLSTATE_PATTERN.test(error.code ?? '');
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    error instanceof DatabaseTimeoutError ||
    // TypeORM releases the query runner of a transaction whose connection closes between two statements.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.has(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}
