import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn, EnumColumn, TimestampColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

const MATCH_STATUSES = ['active', 'unmatched'] as const;

@Entity('matches')
@Unique(['userAId', 'userBId'])
@Check('matches_user_order_check', 'user_a_id < user_b_id')
export class Match {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User)
  userAId: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => User)
  userBId: string;

  /** User A's chicken that user B liked. */
  @Column('uuid')
  @ForeignKey(() => Chicken)
  chickenAId: string;

  @Column('uuid')
  @ForeignKey(() => Chicken)
  chickenBId: string;

  /** The `clientId` of the like that created the match, so that its replay returns the match again. */
  @Column('uuid')
  swipeClientId: string;

  @EnumColumn(MATCH_STATUSES, { default: 'active' })
  status: (typeof MATCH_STATUSES)[number];

  /** The `sequence` of the newest message; 0 before the first. */
  @Column('integer', { default: 0 })
  lastSequence: number;

  /** User A's app has received every message up to this `sequence`. */
  @Column('integer', { default: 0 })
  deliveredSequenceA: number;

  @Column('integer', { default: 0 })
  deliveredSequenceB: number;

  /** User A has read every message up to this `sequence`. */
  @Column('integer', { default: 0 })
  readSequenceA: number;

  @Column('integer', { default: 0 })
  readSequenceB: number;

  @CreatedAtColumn()
  createdAt: Date;

  @TimestampColumn({ nullable: true })
  lastMessageAt: Date | null;
}
