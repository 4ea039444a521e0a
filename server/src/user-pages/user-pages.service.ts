import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { getChickenPage, selectVisibleChickens } from '../chickens/chickens.queries.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import type { Page, PageQuery } from '../common/pagination.js';
import { NotFoundError } from '../errors/api-error.js';
import { toUserDetailDto, type UserDetailRow } from './user-pages.mappers.js';
import { selectVisibleUsers } from './user-pages.queries.js';
import type { UserDetailDto } from './user-pages.schemas.js';

@Injectable()
export class UserPagesService {
  constructor(private readonly manager: EntityManager) {}

  async getUser(viewerId: string, userId: string): Promise<UserDetailDto> {
    const row = await selectVisibleUsers(this.manager, viewerId)
      .andWhere({ id: userId })
      .getRawOne<UserDetailRow>();
    if (!row) throw new NotFoundError('User', userId);
    return toUserDetailDto(row);
  }

  async listUserChickens(viewerId: string, userId: string, { cursor }: PageQuery): Promise<Page<ChickenDto>> {
    const isVisible = await selectVisibleUsers(this.manager, viewerId).andWhere({ id: userId }).getExists();
    if (!isVisible) throw new NotFoundError('User', userId);
    return getChickenPage(
      selectVisibleChickens(this.manager, viewerId).andWhere({ ownerId: userId }),
      cursor,
    );
  }
}
