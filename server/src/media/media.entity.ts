import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Account } from '../auth/account.entity.js';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_PURPOSES = ['chicken', 'avatar', 'message'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

const UPLOAD_STATES = ['pending', 'uploaded', 'failed'] as const;

@Entity('media')
@Index(['chickenId', 'position'])
@Index('media_unattached_index', ['createdAt'], { where: 'NOT is_attached' })
export class Media {
  /** Random, and also the storage key, so the files' URLs are unguessable. */
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** An account and not a user, because onboarding uploads the avatar before the profile exists. */
  @Index()
  @Column('uuid')
  @ForeignKey(() => Account)
  uploaderId: string;

  @EnumColumn(MEDIA_KINDS)
  kind: MediaKind;

  @EnumColumn(MEDIA_PURPOSES)
  purpose: MediaPurpose;

  @EnumColumn(UPLOAD_STATES, { default: 'pending' })
  uploadState: (typeof UPLOAD_STATES)[number];

  /** Whether a chicken, an avatar or a message uses it. */
  @Column('boolean', { default: false })
  isAttached: boolean;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Chicken)
  chickenId: string | null;

  /** The index within the chicken's media. Index 0 is the cover, which is a photo. */
  @Column('smallint', { default: 0 })
  position: number;

  @Column('integer', { default: 0 })
  width: number;

  @Column('integer', { default: 0 })
  height: number;

  /** The base64 ThumbHash of the photo or of the video's poster frame. */
  @Column('text', { default: '' })
  thumbhash: string;

  @Column('smallint', { nullable: true })
  durationSec: number | null;

  /** The photo whose files move to this video's directory when the video's upload finishes. */
  @Index({ where: 'poster_media_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => Media, { onDelete: 'SET NULL' })
  posterMediaId: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
