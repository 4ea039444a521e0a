import { Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn } from '../database/column.decorators.js';
import { Clutch } from './clutch.entity.js';

/** A hatched chick, which only the owner of its clutch sees. */
@Entity('chicks')
@Unique(['clutchId', 'bandNumber'])
export class Chick {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Clutch, { onDelete: 'CASCADE' })
  clutchId: string;

  /** Shared by the chicks of one create request, which it makes idempotent. */
  @Column('uuid')
  clientId: string;

  @Column('text')
  bandNumber: string;

  @Column('text', { nullable: true })
  note: string | null;

  /** The profile that was created from this chick. */
  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => Chicken)
  chickenId: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
