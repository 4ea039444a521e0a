import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { CreatedAtColumn } from '../database/column.decorators.js';

/** The sign-in identifiers, apart from the profile so that no query for another user can select them. */
@Entity('accounts')
export class Account {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** E.164. */
  @Column('text', { nullable: true, unique: true })
  phone: string | null;

  @Column('text', { nullable: true, unique: true })
  email: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
