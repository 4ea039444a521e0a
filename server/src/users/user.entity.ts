import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Account } from '../auth/account.entity.js';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';

export const LANGUAGES = ['th', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const USER_STATUSES = ['active', 'deletion_requested', 'hidden'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

/** An account's profile, created at onboarding with the account's id. */
@Entity('users')
export class User {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account)
  id: string;

  @Column('text')
  displayName: string;

  /** ISO 3166-2 code. */
  @Column('text')
  province: string;

  @Index({ where: 'avatar_media_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey('media', { onDelete: 'SET NULL' })
  avatarMediaId: string | null;

  @Column('text', { nullable: true })
  bio: string | null;

  @EnumColumn(LANGUAGES, { default: 'th' })
  language: Language;

  @Column('boolean', { default: true })
  notifyMatches: boolean;

  @Column('boolean', { default: true })
  notifyMessages: boolean;

  @Column('boolean', { default: true })
  notifyViewings: boolean;

  /** Reminders of health records and clutches. */
  @Column('boolean', { default: true })
  notifyRecords: boolean;

  @EnumColumn(USER_STATUSES, { default: 'active' })
  status: UserStatus;

  @CreatedAtColumn()
  createdAt: Date;
}
