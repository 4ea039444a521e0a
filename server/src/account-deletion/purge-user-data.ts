import type { EntityManager } from 'typeorm';
import { RetainedIdentifier } from '../auth/retained-identifier.entity.js';
import { Session } from '../auth/session.entity.js';
import { Block } from '../blocks/block.entity.js';
import { Chicken } from '../chickens/chicken.entity.js';
import { Favorite } from '../favorites/favorite.entity.js';
import { deleteMedia } from '../media/media-attachments.js';
import { Media } from '../media/media.entity.js';
import { Message } from '../messages/message.entity.js';
import { Report } from '../reports/report.entity.js';
import { ShareLink } from '../share-links/share-link.entity.js';
import { Swipe } from '../swipes/swipe.entity.js';
import { User } from '../users/user.entity.js';
import { Viewing } from '../viewings/viewing.entity.js';
import { deleteSwipes } from './delete-swipes.js';
import { purgeBreedingRecords } from './purge-breeding-records.js';

const EMPTY_USER = {
  displayName: '',
  province: '',
  avatarMediaId: null,
  bio: null,
  language: 'th',
  notifyMatches: false,
  notifyMessages: false,
  notifyViewings: false,
  notifyRecords: false,
  status: 'deletion_requested',
} satisfies Omit<User, 'id' | 'createdAt'>;

const EMPTY_CHICKEN = {
  name: '',
  breed: '',
  breedOther: null,
  sex: 'unknown',
  color: '',
  hatchDate: '1900-01-01',
  weightKg: 0.1,
  description: null,
  province: '',
  bandNumber: null,
  bloodline: null,
  isOpenForBreeding: false,
  flockStatus: 'in_flock',
  status: 'deleted',
  isPublished: false,
  isAutoHidden: false,
  likeCount: 0,
} satisfies Omit<Chicken, 'id' | 'ownerId' | 'clientId' | 'createdAt' | 'updatedAt'>;

async function purgeInteractions(manager: EntityManager, userId: string): Promise<void> {
  await deleteSwipes(manager, userId);
  await manager.delete(Favorite, { userId });
  await manager.delete(Block, [{ blockerId: userId }, { blockedId: userId }]);
  await manager.delete(Message, { senderId: userId });
  await manager.delete(Viewing, { proposerId: userId });
}

async function purgeReports(manager: EntityManager, userId: string): Promise<void> {
  await manager.delete(Report, { userId });
  // The user's reports on others stay in the moderation queue, without their author and text.
  await manager.update(Report, { reporterId: userId }, { reporterId: null, note: null });
}

async function purgeMedia(manager: EntityManager, uploaderId: string): Promise<void> {
  const media = await manager.find(Media, { select: { id: true }, where: { uploaderId } });
  const mediaIds = media.map(({ id }) => id);
  await deleteMedia(manager, mediaIds);
}

async function purgeChickens(manager: EntityManager, ownerId: string): Promise<void> {
  for (const entity of [Swipe, ShareLink]) {
    await manager
      .createQueryBuilder()
      .delete()
      .from(entity)
      .where('chicken_id IN (SELECT id FROM chickens WHERE owner_id = :ownerId)', { ownerId })
      .execute();
  }
  await manager.update(Chicken, { ownerId }, EMPTY_CHICKEN);
}

/** The account, user and chicken rows stay, emptied: other users' matches, favorites and pedigrees refer to them. */
export async function purgeUserData(manager: EntityManager, userId: string): Promise<void> {
  await manager.update(User, userId, EMPTY_USER);
  await manager.delete(Session, { accountId: userId });
  await manager.delete(RetainedIdentifier, { accountId: userId, isSuspended: false });
  await purgeInteractions(manager, userId);
  await purgeReports(manager, userId);
  await purgeBreedingRecords(manager, userId);
  await purgeMedia(manager, userId);
  await purgeChickens(manager, userId);
}
