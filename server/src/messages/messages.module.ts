import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MatchesModule } from '../matches/matches.module.js';
import { MediaModule } from '../media/media.module.js';
import { ChatMediaController } from './chat-media.controller.js';
import { ChatMediaService } from './chat-media.service.js';
import { ChatGateway } from './chat.gateway.js';
import { Message } from './message.entity.js';
import { MessagesController } from './messages.controller.js';
import { MessagesService } from './messages.service.js';
import { ReceiptsService } from './receipts.service.js';
import { TypingService } from './typing.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Message]), MatchesModule, MediaModule],
  controllers: [ChatMediaController, MessagesController],
  providers: [ChatGateway, ChatMediaService, MessagesService, ReceiptsService, TypingService],
})
export class MessagesModule {}
