import type { EntityManager } from 'typeorm';
import { buildMatchOpenCondition } from '../matches/match-access.js';
import { Match } from '../matches/match.entity.js';
import { User } from '../users/user.entity.js';

export function findOpenMatch(manager: EntityManager, matchId: string): Promise<Match | null> {
  return manager
    .createQueryBuilder(Match, 'match')
    .where({ id: matchId })
    .andWhere(buildMatchOpenCondition('match'))
    .getOne();
}

export async function getDisplayName(manager: EntityManager, userId: string): Promise<string> {
  const user = await manager.findOneByOrFail(User, { id: userId });
  return user.displayName;
}
