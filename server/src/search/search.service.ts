import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { type ChickenRow, toChickenPage } from '../chickens/chickens.mappers.js';
import { getChickenPage, selectVisibleChickens } from '../chickens/chickens.queries.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import { buildPage, type Page } from '../common/pagination.js';
import { buildDiscoverFilter, listCatalogConditions } from '../discover/discover-filters.js';
import { toMediaDto } from '../media/media.mappers.js';
import { toUserDetailDto, type UserDetailRow } from '../user-pages/user-pages.mappers.js';
import { selectVisibleUsers } from '../user-pages/user-pages.queries.js';
import type { UserDetailDto } from '../user-pages/user-pages.schemas.js';
import { applyAgeFilter } from './age-filter.js';
import { listBreedSummaryRows } from './breed-summaries.queries.js';
import { SearchTermsService } from './search-terms.service.js';
import { CHICKEN_DOCUMENTS, findMatchingRows, USER_DOCUMENTS } from './search.queries.js';
import type { BreedSummaryDto, ChickenSearchQuery, UserSearchQuery } from './search.schemas.js';

@Injectable()
export class SearchService {
  constructor(
    private readonly manager: EntityManager,
    private readonly searchTerms: SearchTermsService,
  ) {}

  async searchChickens(viewerId: string, request: ChickenSearchQuery): Promise<Page<ChickenDto>> {
    const terms = await this.searchTerms.parseQuery(request.query);
    const query = selectVisibleChickens(this.manager, viewerId);
    query.andWhere(...buildDiscoverFilter(request));
    applyAgeFilter(query, request);
    if (terms.length === 0) return getChickenPage(query, request.cursor);

    const rows = await findMatchingRows<ChickenRow>(
      query,
      CHICKEN_DOCUMENTS,
      terms,
      request.cursor,
      listCatalogConditions('document', request),
    );
    return toChickenPage(rows);
  }

  async searchUsers(viewerId: string, request: UserSearchQuery): Promise<Page<UserDetailDto>> {
    const terms = await this.searchTerms.parseQuery(request.query);
    const query = selectVisibleUsers(this.manager, viewerId);
    const rows = await findMatchingRows<UserDetailRow>(query, USER_DOCUMENTS, terms, request.cursor);
    return buildPage(rows, toUserDetailDto, (row) => [row.createdAt, row.id]);
  }

  /** The catalog bounds the list, so it always has one page. */
  async listBreedSummaries(viewerId: string): Promise<Page<BreedSummaryDto>> {
    const rows = await listBreedSummaryRows(this.manager, viewerId);
    return {
      items: rows.map((row) => ({ ...row, cover: toMediaDto(row.cover, 'chicken') })),
      nextCursor: null,
    };
  }
}
