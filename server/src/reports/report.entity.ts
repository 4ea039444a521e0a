import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

export const REPORT_REASONS = ['spam', 'inappropriate', 'animal_welfare', 'fraud', 'other'] as const;

const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

@Entity('reports')
@Index('reports_open_chicken_index', ['chickenId', 'reporterId'], { unique: true, where: `status = 'open'` })
@Index('reports_open_user_index', ['userId', 'reporterId'], {
  unique: true,
  where: `status = 'open' AND chicken_id IS NULL`,
})
@Check('reports_not_self_check', 'reporter_id <> user_id')
export class Report {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** `null` once the reporter's account is purged. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User)
  reporterId: string | null;

  /** The reported user, or the owner of the reported chicken. */
  @Index()
  @Column('uuid')
  @ForeignKey(() => User)
  userId: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Chicken)
  chickenId: string | null;

  @EnumColumn(REPORT_REASONS)
  reason: (typeof REPORT_REASONS)[number];

  @Column('text', { nullable: true })
  note: string | null;

  @EnumColumn(REPORT_STATUSES, { default: 'open' })
  status: (typeof REPORT_STATUSES)[number];

  @CreatedAtColumn()
  createdAt: Date;
}
