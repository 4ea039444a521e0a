import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { lockAccount } from '../auth/account-locks.js';
import { Account } from '../auth/account.entity.js';
import { Chicken } from '../chickens/chicken.entity.js';
import { attachUploads, deleteMedia } from '../media/media-attachments.js';
import { User } from './user.entity.js';
import { toProfileDto } from './users.mappers.js';
import type { AccountDto, ProfileDto, SaveProfileRequest, UpdateSettingsRequest } from './users.schemas.js';

@Injectable()
export class ProfileService {
  constructor(private readonly manager: EntityManager) {}

  async getAccount(userId: string): Promise<AccountDto> {
    const [{ phone, email }, user] = await Promise.all([
      this.manager.findOneByOrFail(Account, { id: userId }),
      this.manager.findOneBy(User, { id: userId }),
    ]);
    return { id: userId, phone, email, profile: user && toProfileDto(user) };
  }

  async saveProfile(userId: string, { avatarMediaId, ...fields }: SaveProfileRequest): Promise<ProfileDto> {
    await this.manager.transaction(async (manager) => {
      // Without this lock, a concurrent deletion misses the new row and leaves an active profile.
      await lockAccount(manager, userId);
      // Not an upsert, which also sets `id`: that key lock deadlocks with a like that creates a match.
      await manager
        .createQueryBuilder()
        .insert()
        .into(User)
        .values({ id: userId, ...fields })
        .orIgnore()
        .execute();
      await manager.update(User, userId, fields);
      const { province } = fields;
      await manager.update(Chicken, { ownerId: userId, province: Not(province) }, { province });
      if (avatarMediaId !== undefined) await this.replaceAvatar(manager, userId, avatarMediaId);
    });
    return this.getProfile(userId);
  }

  async updateSettings(userId: string, request: UpdateSettingsRequest): Promise<ProfileDto> {
    await this.manager.save(User, { id: userId, ...request });
    return this.getProfile(userId);
  }

  private async getProfile(userId: string): Promise<ProfileDto> {
    return toProfileDto(await this.manager.findOneByOrFail(User, { id: userId }));
  }

  private async replaceAvatar(manager: EntityManager, userId: string, mediaId: string | null): Promise<void> {
    const { avatarMediaId: previousMediaId } = await manager.findOneByOrFail(User, { id: userId });
    if (mediaId === previousMediaId) return;
    if (mediaId) {
      await attachUploads(manager, { uploaderId: userId, purpose: 'avatar', mediaIds: [mediaId] });
    }
    await manager.update(User, userId, { avatarMediaId: mediaId });
    if (previousMediaId) await deleteMedia(manager, [previousMediaId]);
  }
}
