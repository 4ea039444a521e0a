import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, UpdateDateColumn } from 'typeorm';
import {
  CreatedAtColumn,
  EnumColumn,
  TIMESTAMP_COLUMN_TYPE,
  TimestampColumn,
} from '../database/column.decorators.js';
import { Match } from '../matches/match.entity.js';
import { User } from '../users/user.entity.js';

export const VIEWING_STATUSES = ['proposed', 'accepted', 'declined', 'superseded', 'cancelled'] as const;
export type ViewingStatus = (typeof VIEWING_STATUSES)[number];

@Entity('viewings')
@Index(['matchId', 'startsAt'])
@Index('viewings_accepted_index', ['startsAt'], { where: `status = 'accepted'` })
@Check('viewings_coordinates_check', '(lat IS NULL) = (lng IS NULL)')
export class Viewing {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Match, { onDelete: 'CASCADE' })
  matchId: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => User)
  proposerId: string;

  @TimestampColumn()
  startsAt: Date;

  @Column('text')
  placeName: string;

  @Column('float8', { nullable: true })
  lat: number | null;

  @Column('float8', { nullable: true })
  lng: number | null;

  @Column('text', { nullable: true })
  mapUrl: string | null;

  @Column('text', { nullable: true })
  note: string | null;

  @EnumColumn(VIEWING_STATUSES, { default: 'proposed' })
  status: ViewingStatus;

  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => Viewing, { onDelete: 'SET NULL' })
  supersedesId: string | null;

  @CreatedAtColumn()
  createdAt: Date;

  @UpdateDateColumn(TIMESTAMP_COLUMN_TYPE)
  updatedAt: Date;
}
