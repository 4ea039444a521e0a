import { Column, Entity, ForeignKey, PrimaryColumn, UpdateDateColumn } from 'typeorm';
import { Session } from '../auth/session.entity.js';
import { EnumColumn, TIMESTAMP_COLUMN_TYPE } from '../database/column.decorators.js';
import { PUSH_PLATFORMS, type PushPlatform } from '../senders/senders.js';

/** A device's APNs or FCM token. It belongs to the account of its session, and is deleted with the session. */
@Entity('device_tokens')
export class DeviceToken {
  @PrimaryColumn('text')
  token: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => Session, { onDelete: 'CASCADE' })
  sessionId: string;

  @EnumColumn(PUSH_PLATFORMS)
  platform: PushPlatform;

  @UpdateDateColumn(TIMESTAMP_COLUMN_TYPE)
  updatedAt: Date;
}
