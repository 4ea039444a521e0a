import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaFileSender } from './media-file-sender.service.js';
import { MediaStorage } from './media-storage.service.js';
import { Media } from './media.entity.js';
import { MediaWorker } from './media.worker.js';

@Module({
  imports: [TypeOrmModule.forFeature([Media])],
  providers: [MediaFileSender, MediaStorage, MediaWorker],
  exports: [MediaFileSender, MediaStorage],
})
export class MediaModule {}
