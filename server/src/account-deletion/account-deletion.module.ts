import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from '../auth/auth.module.js';
import { MatchesModule } from '../matches/matches.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletion } from './account-deletion.entity.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountDeletionWorker } from './account-deletion.worker.js';
import { AccountPurgeService } from './account-purge.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([AccountDeletion]), AuthModule, MatchesModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService, AccountDeletionWorker, AccountPurgeService],
})
export class AccountDeletionModule {}
