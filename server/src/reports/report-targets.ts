import type { EntityManager } from 'typeorm';
import { getChickenById, selectVisibleChickens } from '../chickens/chickens.queries.js';
import { FieldError, NotFoundError } from '../errors/api-error.js';
import { User } from '../users/user.entity.js';
import { buildUserKnownCondition } from '../users/users.queries.js';
import type { Report } from './report.entity.js';
import type { CreateReportRequest } from './reports.schemas.js';

type ReportTarget = Pick<Report, 'userId' | 'chickenId'>;

/** Wider than the visibility rule: a block, an unmatch or a pending deletion must not prevent a report. */
const REPORTABLE_USER_CONDITION = `${buildUserKnownCondition('target')}
  AND (target.status <> 'deletion_requested'
    OR EXISTS (SELECT 1 FROM account_deletions WHERE account_id = target.id))`;

async function getUserTarget(
  manager: EntityManager,
  viewerId: string,
  userId: string,
): Promise<ReportTarget> {
  const isReportable = await manager
    .createQueryBuilder(User, 'target')
    .where({ id: userId })
    .andWhere(REPORTABLE_USER_CONDITION, { viewerId })
    .getExists();
  if (!isReportable) throw new NotFoundError('User', userId);
  return { userId, chickenId: null };
}

/** Throws `not_found` for a target that the reporter cannot know. */
export async function getReportTarget(
  manager: EntityManager,
  reporterId: string,
  { chickenId, userId }: CreateReportRequest,
): Promise<ReportTarget> {
  if (userId && !chickenId) return getUserTarget(manager, reporterId, userId);
  if (chickenId && !userId) {
    const chicken = await getChickenById(selectVisibleChickens(manager, reporterId), chickenId);
    return { userId: chicken.owner.id, chickenId };
  }
  throw new FieldError('validation_failed', 'chickenId', 'Expected exactly one of chickenId and userId');
}
