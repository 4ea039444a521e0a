import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

export const HEALTH_RECORD_TYPES = [
  'newcastle',
  'infectious_bronchitis',
  'newcastle_and_bronchitis',
  'gumboro',
  'fowl_pox',
  'fowl_cholera',
  'deworming',
  'other',
] as const;
export type HealthRecordType = (typeof HEALTH_RECORD_TYPES)[number];

@Entity('health_records')
@Unique(['ownerId', 'clientId', 'chickenId'])
@Index(['chickenId', 'date', 'id'])
@Index('health_records_due_index', ['ownerId', 'nextDueDate'], { where: 'next_due_date IS NOT NULL' })
@Check('health_records_due_date_check', 'next_due_date > date')
export class HealthRecord {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User)
  ownerId: string;

  @Column('uuid')
  @ForeignKey(() => Chicken)
  chickenId: string;

  /** Shared by the records of one create request, which it makes idempotent. */
  @Column('uuid')
  clientId: string;

  @EnumColumn(HEALTH_RECORD_TYPES)
  type: HealthRecordType;

  @Column('date')
  date: string;

  @Column('text', { nullable: true })
  note: string | null;

  @Column('date', { nullable: true })
  nextDueDate: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
