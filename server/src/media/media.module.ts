import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaFileSender } from './media-file-sender.service.js';
import { MediaStorage } from './media-storage.service.js';
import { MediaController } from './media.controller.js';
import { Media } from './media.entity.js';
import { MediaWorker } from './media.worker.js';
import { PublicMediaService } from './public-media.service.js';
import { UploadProcessor } from './upload-processor.service.js';
import { UploadsService } from './uploads.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Media])],
  controllers: [MediaController],
  providers: [
    MediaFileSender,
    MediaStorage,
    MediaWorker,
    PublicMediaService,
    UploadProcessor,
    UploadsService,
  ],
  exports: [MediaFileSender, MediaStorage],
})
export class MediaModule {}
