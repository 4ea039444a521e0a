import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { isUniqueViolation } from '../database/is-unique-violation.js';
import { FieldError, NotFoundError } from '../errors/api-error.js';
import { assertMatchOpen, lockMemberMatch } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import { type AppendedMessage, appendMessage } from '../messages/append-message.js';
import { findMessage } from '../messages/messages.queries.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { normalizeMapUrl } from './map-url.js';
import { changeViewingStatus } from './viewing-access.js';
import { assertLeadTime } from './viewing-rules.js';
import { Viewing } from './viewing.entity.js';
import { toViewingDto } from './viewings.mappers.js';
import type { ProposeViewingRequest, ViewingDto } from './viewings.schemas.js';

interface StoredProposal {
  viewing: ViewingDto;
  /** Absent for a repeated request, which changes nothing. */
  changes?: AppendedMessage & { supersededViewings: ViewingDto[] };
}

async function supersedeViewing(
  manager: EntityManager,
  matchId: string,
  viewingId: string,
): Promise<ViewingDto> {
  const viewing = await manager.findOneBy(Viewing, { id: viewingId, matchId });
  if (!viewing) throw new NotFoundError('Viewing', viewingId);
  return toViewingDto(await changeViewingStatus(manager, viewing, 'superseded'));
}

async function appendViewingMessage(
  manager: EntityManager,
  { id: viewingId, matchId, proposerId: senderId }: Viewing,
  clientId: string,
): Promise<AppendedMessage> {
  try {
    return await appendMessage(manager, { matchId, senderId, clientId, kind: 'viewing', viewingId });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new FieldError('validation_failed', 'clientId', `Another message has this id (value: ${clientId})`);
  }
}

async function storeProposal(
  manager: EntityManager,
  proposerId: string,
  matchId: string,
  { clientId, startsAt, mapUrl, supersedesId, ...fields }: ProposeViewingRequest,
): Promise<StoredProposal> {
  await lockMemberMatch(manager, matchId, proposerId);
  // A repeated request succeeds even if the match is now read-only or startsAt is below the minimum lead time.
  const storedMessage = await findMessage(manager, { senderId: proposerId, clientId });
  if (storedMessage?.viewing?.matchId === matchId) return { viewing: storedMessage.viewing };

  await assertMatchOpen(manager, matchId);
  assertLeadTime(startsAt);
  const supersededViewings = supersedesId ? [await supersedeViewing(manager, matchId, supersedesId)] : [];
  const viewing = await manager.save(
    manager.create(Viewing, {
      ...fields,
      matchId,
      proposerId,
      startsAt: new Date(startsAt),
      mapUrl: mapUrl && normalizeMapUrl(mapUrl),
      supersedesId,
    }),
  );
  const appendedMessage = await appendViewingMessage(manager, viewing, clientId);
  return { viewing: toViewingDto(viewing), changes: { ...appendedMessage, supersededViewings } };
}

@Injectable()
export class ViewingProposalsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async proposeViewing(userId: string, matchId: string, request: ProposeViewingRequest): Promise<ViewingDto> {
    await this.rateLimiter.consumePoints('messagesPerMinute', userId);
    const { viewing, changes } = await this.manager.transaction((manager) =>
      storeProposal(manager, userId, matchId, request),
    );
    if (changes) {
      this.matchEvents.emitNewMessage(changes.match, changes.message);
      await this.matchEvents.emitMatchUpdate(changes.match, changes.supersededViewings);
    }
    return viewing;
  }
}
