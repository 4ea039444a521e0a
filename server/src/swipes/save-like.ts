import type { EntityManager } from 'typeorm';
import { lockUserPair } from '../database/advisory-locks.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { sortUserPair } from '../matches/match-access.js';
import { Match } from '../matches/match.entity.js';
import { pushMatchJob } from '../notifications/notifications.jobs.js';
import { findLatestLike, type NewSwipe, upsertSwipe } from './swipes.queries.js';

interface CompletedMatch {
  matchId: string;
  /** Whether an earlier request with the same `clientId` created the match. */
  isReplay: boolean;
}

/** Stores the like in the transaction of `manager`, and returns the match that it completed, if any. */
export async function saveLike(
  manager: EntityManager,
  like: NewSwipe,
  clientId: string,
): Promise<CompletedMatch | null> {
  const { userId, chickenOwnerId } = like;
  // Without this lock, two concurrent likes each miss the other's uncommitted row and create no match.
  await lockUserPair(manager, userId, chickenOwnerId);

  const userPair = sortUserPair(userId, chickenOwnerId);
  const existingMatch = await manager.findOneBy(Match, userPair);
  if (existingMatch?.swipeClientId === clientId) return { matchId: existingMatch.id, isReplay: true };

  await upsertSwipe(manager, like);
  if (existingMatch) return null;
  const reverseLike = await findLatestLike(manager, chickenOwnerId, userId);
  if (!reverseLike) return null;

  const [likeByA, likeByB] = userId === userPair.userAId ? [like, reverseLike] : [reverseLike, like];
  const { id: matchId } = await manager.save(Match, {
    ...userPair,
    chickenAId: likeByB.chickenId,
    chickenBId: likeByA.chickenId,
    swipeClientId: clientId,
  });
  await enqueueJob(manager, pushMatchJob, { matchId, recipientId: chickenOwnerId });
  return { matchId, isReplay: false };
}
