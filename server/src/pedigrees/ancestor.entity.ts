import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

export const PARENT_SEXES = ['rooster', 'hen'] as const;
type ParentSex = (typeof PARENT_SEXES)[number];

/** A name-only ancestor: a pedigree node that has no chicken profile. */
@Entity('ancestors')
@Unique(['ownerId', 'clientId'])
@Index(['ownerId', 'createdAt', 'id'])
export class Ancestor {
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

  @EnumColumn(PARENT_SEXES)
  sex: ParentSex;

  @Column('text', { nullable: true })
  bandNumber: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
