import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BreedCount } from './breed-count.entity.js';
import { ChickenSearchDocument } from './chicken-search-document.entity.js';
import { SearchTermsService } from './search-terms.service.js';
import { SearchController } from './search.controller.js';
import { SearchService } from './search.service.js';
import { UserSearchDocument } from './user-search-document.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([BreedCount, ChickenSearchDocument, UserSearchDocument])],
  controllers: [SearchController],
  providers: [SearchService, SearchTermsService],
})
export class SearchModule {}
