import { Inject, Injectable } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { EntityManager } from 'typeorm';
import {
  getChickenById,
  selectReadableChickens,
  selectVisibleChickens,
} from '../chickens/chickens.queries.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import { SETTINGS, type Settings } from '../config/settings.js';
import { NotFoundError } from '../errors/api-error.js';
import { ShareLink } from './share-link.entity.js';
import { type ShareLinkDto, TOKEN_BYTE_COUNT } from './share-links.schemas.js';

/** The nil UUID is no user's id, so no block applies to it. */
const ANONYMOUS_VIEWER_ID = '00000000-0000-0000-0000-000000000000';

@Injectable()
export class ShareLinksService {
  constructor(
    private readonly manager: EntityManager,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async getShareLink(viewerId: string, chickenId: string): Promise<ShareLinkDto> {
    await getChickenById(selectReadableChickens(this.manager, viewerId), chickenId);
    return this.findShareLink(chickenId);
  }

  /** Keeps an existing link, so a repeated request does not break a URL that was already sent. */
  async enableShareLink(ownerId: string, chickenId: string): Promise<ShareLinkDto> {
    await this.assertOwnership(ownerId, chickenId);
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(ShareLink)
      .values({ chickenId, token })
      .orIgnore()
      .execute();
    return this.findShareLink(chickenId);
  }

  async revokeShareLink(ownerId: string, chickenId: string): Promise<void> {
    await this.assertOwnership(ownerId, chickenId);
    await this.manager.delete(ShareLink, { chickenId });
  }

  /** Throws `not_found` if `token` is unknown or its chicken is not visible. */
  async getSharedChicken(token: string): Promise<ChickenDto> {
    const link = await this.manager.findOneBy(ShareLink, { token });
    if (!link) throw new NotFoundError('Share link', token);
    return getChickenById(selectVisibleChickens(this.manager, ANONYMOUS_VIEWER_ID), link.chickenId);
  }

  buildPageUrl(token: string): string {
    return new URL(`/share/${token}`, this.settings.PUBLIC_URL).href;
  }

  private async findShareLink(chickenId: string): Promise<ShareLinkDto> {
    const link = await this.manager.findOneBy(ShareLink, { chickenId });
    return { url: link && this.buildPageUrl(link.token) };
  }

  private async assertOwnership(ownerId: string, chickenId: string): Promise<void> {
    await getChickenById(selectReadableChickens(this.manager, ownerId).andWhere({ ownerId }), chickenId);
  }
}
