import { UseFilters } from '@nestjs/common';
import { ConnectedSocket, MessageBody, SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { CurrentUserId } from '../auth/caller.js';
import { SocketErrorFilter } from '../errors/socket-error.filter.js';
import type { AuthenticatedSocket } from '../realtime/realtime.gateway.js';
import {
  type ChatEvent,
  chatEventSchema,
  type EventResultDto,
  type ReceiptRequest,
  receiptRequestSchema,
  type SendMessageRequest,
  sendMessageRequestSchema,
  type SendMessageResultDto,
} from './messages.schemas.js';
import { MessagesService } from './messages.service.js';
import { ReceiptsService } from './receipts.service.js';
import { TypingService } from './typing.service.js';

/** Each handler returns an object, because Nest does not call an event's callback for `undefined`. */
@WebSocketGateway()
@UseFilters(SocketErrorFilter)
export class ChatGateway {
  constructor(
    private readonly messages: MessagesService,
    private readonly receipts: ReceiptsService,
    private readonly typing: TypingService,
  ) {}

  @SubscribeMessage('message:send')
  async sendMessage(
    @CurrentUserId() userId: string,
    @MessageBody({ schema: sendMessageRequestSchema }) request: SendMessageRequest,
  ): Promise<SendMessageResultDto> {
    return { message: await this.messages.sendMessage(userId, request) };
  }

  @SubscribeMessage('message:delivered')
  async saveDeliveryReceipt(
    @CurrentUserId() userId: string,
    @MessageBody({ schema: receiptRequestSchema }) request: ReceiptRequest,
  ): Promise<EventResultDto> {
    await this.receipts.saveReceipt(userId, 'delivered', request);
    return {};
  }

  @SubscribeMessage('message:read')
  async saveReadReceipt(
    @CurrentUserId() userId: string,
    @MessageBody({ schema: receiptRequestSchema }) request: ReceiptRequest,
  ): Promise<EventResultDto> {
    await this.receipts.saveReceipt(userId, 'read', request);
    return {};
  }

  @SubscribeMessage('chat:join')
  async joinChat(
    @ConnectedSocket() socket: AuthenticatedSocket,
    @MessageBody({ schema: chatEventSchema }) { matchId }: ChatEvent,
  ): Promise<EventResultDto> {
    await this.typing.joinChat(socket, matchId);
    return {};
  }

  @SubscribeMessage('chat:leave')
  async leaveChat(
    @ConnectedSocket() socket: AuthenticatedSocket,
    @MessageBody({ schema: chatEventSchema }) { matchId }: ChatEvent,
  ): Promise<EventResultDto> {
    await this.typing.leaveChat(socket, matchId);
    return {};
  }

  @SubscribeMessage('chat:typing')
  async relayTyping(
    @ConnectedSocket() socket: AuthenticatedSocket,
    @MessageBody({ schema: chatEventSchema }) { matchId }: ChatEvent,
  ): Promise<EventResultDto> {
    await this.typing.relayTyping(socket, matchId);
    return {};
  }
}
