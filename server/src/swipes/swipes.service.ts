import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { FieldError, NotFoundError } from '../errors/api-error.js';
import { getMatchById } from '../matches/matches.queries.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { saveLike } from './save-like.js';
import { Swipe } from './swipe.entity.js';
import { type NewSwipe, upsertSwipe } from './swipes.queries.js';
import type { SwipeRequest, SwipeResultDto } from './swipes.schemas.js';

@Injectable()
export class SwipesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly rateLimiter: RateLimiter,
    private readonly realtime: RealtimeGateway,
  ) {}

  async saveSwipe(userId: string, { clientId, chickenId, action }: SwipeRequest): Promise<SwipeResultDto> {
    await this.rateLimiter.consumePoints('swipesPerMinute', userId);
    const chicken = await this.manager.findOne(Chicken, {
      select: { ownerId: true },
      where: { id: chickenId },
    });
    if (!chicken) throw new NotFoundError('Chicken', chickenId);
    if (chicken.ownerId === userId) {
      throw new FieldError('validation_failed', 'chickenId', `${chickenId} is the caller's own chicken`);
    }

    const swipe = { userId, chickenId, chickenOwnerId: chicken.ownerId, action };
    if (action === 'like') return this.likeChicken(swipe, clientId);
    await upsertSwipe(this.manager, swipe);
    return {};
  }

  async deletePass(userId: string, chickenId: string): Promise<void> {
    await this.manager.delete(Swipe, { userId, chickenId, action: 'pass' });
  }

  async deleteAllPasses(userId: string): Promise<void> {
    await this.manager.delete(Swipe, { userId, action: 'pass' });
  }

  private async likeChicken(like: NewSwipe, clientId: string): Promise<SwipeResultDto> {
    const completedMatch = await this.manager.transaction((manager) => saveLike(manager, like, clientId));
    if (!completedMatch) return {};

    const match = await getMatchById(this.manager, completedMatch.matchId, like.userId);
    const ownerMatch = await getMatchById(this.manager, completedMatch.matchId, like.chickenOwnerId);
    // The first request may have stopped between its commit and its events. An update notifies nobody twice.
    const event = completedMatch.isReplay ? 'match:update' : 'match:new';
    this.realtime.emitToUser(like.userId, event, match);
    this.realtime.emitToUser(like.chickenOwnerId, event, ownerMatch);
    return { match };
  }
}
