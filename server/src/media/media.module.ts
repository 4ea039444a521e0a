import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaStorage } from './media-storage.service.js';
import { Media } from './media.entity.js';
import { MediaWorker } from './media.worker.js';

@Module({
  imports: [TypeOrmModule.forFeature([Media])],
  providers: [MediaStorage, MediaWorker],
  exports: [MediaStorage],
})
export class MediaModule {}
