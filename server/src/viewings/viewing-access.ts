import type { EntityManager } from 'typeorm';
import { NotFoundError } from '../errors/api-error.js';
import { Match } from '../matches/match.entity.js';
import { User } from '../users/user.entity.js';
import { assertTransition, type ViewingAnswer } from './viewing-rules.js';
import { Viewing } from './viewing.entity.js';

/** Throws `not_found` unless `userId` is a member of its match. A deleted user's proposals are hidden. */
export async function getMemberViewing(
  manager: EntityManager,
  viewingId: string,
  userId: string,
): Promise<Viewing> {
  const viewing = await manager
    .createQueryBuilder(Viewing, 'viewing')
    .innerJoin(Match, 'match', 'match.id = viewing.matchId')
    .innerJoin(User, 'proposer', 'proposer.id = viewing.proposerId')
    .where({ id: viewingId })
    .andWhere(':userId IN (match.userAId, match.userBId)', { userId })
    .andWhere(`proposer.status <> 'deletion_requested'`)
    .getOne();
  if (!viewing) throw new NotFoundError('Viewing', viewingId);
  return viewing;
}

/** Returns the updated row. `viewing` must have been read under the lock of its match. */
export async function changeViewingStatus(
  manager: EntityManager,
  viewing: Viewing,
  status: ViewingAnswer | 'superseded',
): Promise<Viewing> {
  assertTransition(viewing, status);
  // now() is the start of the transaction, which can precede the change that held the lock before.
  await manager.update(Viewing, viewing.id, { status, updatedAt: () => 'clock_timestamp()' });
  return manager.findOneByOrFail(Viewing, { id: viewing.id });
}
