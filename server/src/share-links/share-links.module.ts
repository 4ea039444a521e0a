import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaModule } from '../media/media.module.js';
import { ShareLink } from './share-link.entity.js';
import { ShareLinksController } from './share-links.controller.js';
import { ShareLinksService } from './share-links.service.js';
import { SharePageController } from './share-page.controller.js';
import { SharePageService } from './share-page.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([ShareLink]), MediaModule],
  controllers: [ShareLinksController, SharePageController],
  providers: [ShareLinksService, SharePageService],
})
export class ShareLinksModule {}
