import { Injectable } from '@nestjs/common';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { buildPage, type Page } from '../common/pagination.js';
import { FieldError } from '../errors/api-error.js';
import { getMemberMatch, lockOpenMatch } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import { attachUploads } from '../media/media-attachments.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { type AppendedMessage, appendMessage } from './append-message.js';
import { type MessageRow, toMessageDto } from './messages.mappers.js';
import { findMessage, selectMessages } from './messages.queries.js';
import type { MessageDto, MessagesQuery, SendMessageRequest, SequenceCursor } from './messages.schemas.js';

const MESSAGE_PAGE_SIZE = 50;

@Injectable()
export class MessagesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async getMessagePage(
    userId: string,
    matchId: string,
    { cursor, afterSequence, beforeSequence }: MessagesQuery,
  ): Promise<Page<MessageDto>> {
    await getMemberMatch(this.manager, matchId, userId);
    const [order, startSequence] =
      cursor ??
      (afterSequence === undefined ? (['DESC', beforeSequence] as const) : (['ASC', afterSequence] as const));

    const query = selectMessages(this.manager).andWhere({ matchId });
    if (startSequence !== undefined) {
      query.andWhere({ sequence: order === 'ASC' ? MoreThan(startSequence) : LessThan(startSequence) });
    }
    const rows = await query
      .orderBy('message.sequence', order)
      .limit(MESSAGE_PAGE_SIZE + 1)
      .getRawMany<{ message: MessageRow }>();
    return buildPage(
      rows.map((row) => row.message),
      toMessageDto,
      (message): SequenceCursor => [order, message.sequence],
      MESSAGE_PAGE_SIZE,
    );
  }

  async sendMessage(senderId: string, request: SendMessageRequest): Promise<MessageDto> {
    await this.rateLimiter.consumePoints('messagesPerMinute', senderId);
    try {
      const { match, message } = await this.storeMessage(senderId, request);
      this.matchEvents.emitNewMessage(match, message);
      return message;
    } catch (error) {
      // A resend always fails: on the unique clientId, on its attached image, or on a chat that is now read-only.
      // Looking for it only here saves every first send a round trip.
      const storedMessage = await findMessage(this.manager, { senderId, clientId: request.clientId });
      if (!storedMessage) throw error;
      return this.confirmResend(storedMessage, request);
    }
  }

  private storeMessage(senderId: string, request: SendMessageRequest): Promise<AppendedMessage> {
    if (request.kind === 'text') return appendMessage(this.manager, { ...request, senderId });
    return this.manager.transaction(async (manager) => {
      await lockOpenMatch(manager, request.matchId, senderId);
      await attachUploads(manager, { uploaderId: senderId, purpose: 'message', mediaIds: [request.mediaId] });
      return appendMessage(manager, { ...request, senderId });
    });
  }

  private async confirmResend(
    message: MessageDto,
    { matchId, clientId }: SendMessageRequest,
  ): Promise<MessageDto> {
    if (message.matchId !== matchId) {
      throw new FieldError('validation_failed', 'clientId', `${clientId} is already used in another match`);
    }
    // The first send may have stopped between its commit and its events. `lastSequence` shows the members the gap.
    await this.matchEvents.emitMatchUpdate(await getMemberMatch(this.manager, matchId, message.senderId));
    return message;
  }
}
