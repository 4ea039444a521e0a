import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
  Unique,
  UpdateDateColumn,
} from 'typeorm';
import { CreatedAtColumn, EnumColumn, TIMESTAMP_COLUMN_TYPE } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

export const SEXES = ['rooster', 'hen', 'unknown'] as const;
type Sex = (typeof SEXES)[number];

export const CHICKEN_STATUSES = ['draft', 'active', 'hidden', 'deleted'] as const;
export type ChickenStatus = (typeof CHICKEN_STATUSES)[number];

export const FLOCK_STATUSES = ['in_flock', 'sold', 'deceased'] as const;
type FlockStatus = (typeof FLOCK_STATUSES)[number];

const DISCOVER_INDEX_OPTIONS = { where: `status = 'active' AND flock_status = 'in_flock'` };

@Entity('chickens')
@Unique(['ownerId', 'clientId'])
@Index(['ownerId', 'createdAt', 'id'])
@Index('chickens_discover_index', ['createdAt', 'id'], DISCOVER_INDEX_OPTIONS)
@Index('chickens_discover_province_index', ['province', 'createdAt', 'id'], DISCOVER_INDEX_OPTIONS)
@Index('chickens_discover_breed_index', ['breed', 'createdAt', 'id'], DISCOVER_INDEX_OPTIONS)
@Index(
  'chickens_discover_province_breed_index',
  ['province', 'breed', 'createdAt', 'id'],
  DISCOVER_INDEX_OPTIONS,
)
@Index('chickens_search_age_index', { synchronize: false })
@Check('chickens_weight_check', 'weight_kg BETWEEN 0.1 AND 10')
@Check('chickens_like_count_check', 'like_count >= 0')
@Check('chickens_active_is_published_check', `status <> 'active' OR is_published`)
export class Chicken {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User)
  ownerId: string;

  /** Makes a repeated create request idempotent. */
  @Column('uuid')
  clientId: string;

  @Column('text')
  name: string;

  @Column('text')
  breed: string;

  @Column('text', { nullable: true })
  breedOther: string | null;

  @EnumColumn(SEXES)
  sex: Sex;

  @Column('text')
  color: string;

  @Column('date')
  hatchDate: string;

  @Column('numeric', { precision: 4, scale: 2, transformer: { from: Number, to: (value: number) => value } })
  weightKg: number;

  @Column('text', { nullable: true })
  description: string | null;

  /** A copy of the owner's province, for the Discover index. */
  @Column('text')
  province: string;

  @Column('text', { nullable: true })
  bandNumber: string | null;

  @Column('text', { nullable: true })
  bloodline: string | null;

  @Column('boolean', { default: false })
  isOpenForBreeding: boolean;

  /** A sold or deceased chicken stays visible, but leaves Discover, search and reminders. */
  @EnumColumn(FLOCK_STATUSES, { default: 'in_flock' })
  flockStatus: FlockStatus;

  @EnumColumn(CHICKEN_STATUSES, { default: 'active' })
  status: ChickenStatus;

  /** The owner's "Show to others" switch. It selects `active` or `draft` when a hidden chicken is restored. */
  @Column('boolean', { default: true })
  isPublished: boolean;

  /** Whether reports, and not a moderator, set the status to `hidden`. */
  @Column('boolean', { default: false })
  isAutoHidden: boolean;

  @Column('integer', { default: 0 })
  likeCount: number;

  @CreatedAtColumn()
  createdAt: Date;

  @UpdateDateColumn(TIMESTAMP_COLUMN_TYPE)
  updatedAt: Date;
}
