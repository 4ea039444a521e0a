import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { CreatedAtColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

@Entity('clutches')
@Unique(['ownerId', 'clientId'])
@Index(['ownerId', 'setDate', 'id'])
@Check('clutches_egg_count_check', 'egg_count > 0')
@Check('clutches_fertile_count_check', 'fertile_count BETWEEN 0 AND egg_count')
@Check('clutches_hatched_count_check', 'hatched_count BETWEEN 0 AND coalesce(fertile_count, egg_count)')
@Check('clutches_hatch_date_check', 'hatch_date >= set_date')
export class Clutch {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User)
  ownerId: string;

  /** Makes a repeated create request idempotent. */
  @Column('uuid')
  clientId: string;

  /** A chicken or a name-only ancestor, as in `ParentLink`. */
  @Column('uuid')
  sireId: string;

  @Column('uuid')
  damId: string;

  /** Day 0 of incubation. */
  @Column('date')
  setDate: string;

  @Column('smallint')
  eggCount: number;

  /** null until the owner records it. */
  @Column('smallint', { nullable: true })
  fertileCount: number | null;

  /** null while the clutch is incubating. */
  @Column('smallint', { nullable: true })
  hatchedCount: number | null;

  /** The actual hatch date, if the owner recorded it. */
  @Column('date', { nullable: true })
  hatchDate: string | null;

  @Column('text', { nullable: true })
  note: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
