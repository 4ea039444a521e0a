import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

export const SWIPE_ACTIONS = ['like', 'pass'] as const;
type SwipeAction = (typeof SWIPE_ACTIONS)[number];

const LIKES_ONLY = { where: `action = 'like'` };

@Entity('swipes')
@Index('swipes_likes_sent_index', ['userId', 'createdAt', 'chickenId'], LIKES_ONLY)
@Index('swipes_likes_received_index', ['chickenOwnerId', 'userId', 'createdAt', 'chickenId'], LIKES_ONLY)
export class Swipe {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User)
  userId: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => Chicken, { onDelete: 'CASCADE' })
  chickenId: string;

  /** A copy of the chicken's `ownerId`, which never changes, so one index finds the likes between two users. */
  @Column('uuid')
  chickenOwnerId: string;

  @EnumColumn(SWIPE_ACTIONS)
  action: SwipeAction;

  /** When the swipe took its current `action`. */
  @CreatedAtColumn()
  createdAt: Date;
}
