import { type DynamicModule, Module, type Type } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BlocksModule } from './blocks/blocks.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { ChickensModule } from './chickens/chickens.module.js';
import { ClutchesModule } from './clutches/clutches.module.js';
import { RequestValidationPipe } from './common/request-validation.pipe.js';
import type { AppOptions } from './config/app-options.js';
import { ConfigModule } from './config/config.module.js';
import { DataExportModule } from './data-export/data-export.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DiscoverModule } from './discover/discover.module.js';
import { HttpErrorFilter } from './errors/http-error.filter.js';
import { FavoritesModule } from './favorites/favorites.module.js';
import { HealthCheckModule } from './health-check/health-check.module.js';
import { HealthRecordsModule } from './health-records/health-records.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LikesModule } from './likes/likes.module.js';
import { MatchesModule } from './matches/matches.module.js';
import { MediaModule } from './media/media.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PairingCheckModule } from './pairing-check/pairing-check.module.js';
import { PedigreesModule } from './pedigrees/pedigrees.module.js';
import { RateLimitsModule } from './rate-limits/rate-limits.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SearchModule } from './search/search.module.js';
import { ShareLinksModule } from './share-links/share-links.module.js';
import { SwipesModule } from './swipes/swipes.module.js';
import { UserPagesModule } from './user-pages/user-pages.module.js';
import { UsersModule } from './users/users.module.js';
import { ViewingsModule } from './viewings/viewings.module.js';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    RateLimitsModule,
    RealtimeModule,

    AccountDeletionModule,
    AuthModule,
    BlocksModule,
    CatalogModule,
    ChickensModule,
    ClutchesModule,
    DataExportModule,
    DiscoverModule,
    FavoritesModule,
    HealthCheckModule,
    HealthRecordsModule,
    LikesModule,
    MatchesModule,
    MediaModule,
    MessagesModule,
    NotificationsModule,
    PedigreesModule,
    PairingCheckModule,
    ReportsModule,
    SearchModule,
    ShareLinksModule,
    SwipesModule,
    UserPagesModule,
    UsersModule,
    ViewingsModule,
  ],
  providers: [
    { provide: APP_PIPE, useClass: RequestValidationPipe },
    { provide: APP_FILTER, useClass: HttpErrorFilter },
  ],
})
export class AppModule {
  static register(options: AppOptions, additionalModules: (DynamicModule | Type)[] = []): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.register(options), ...additionalModules] };
  }
}
