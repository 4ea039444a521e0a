import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

/** Triggers keep one row for each active user. */
@Entity('user_search_documents')
@Index(['createdAt', 'userId'])
@Index('user_search_documents_suffixes_index', { synchronize: false })
export class UserSearchDocument {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  /** Every suffix of the normalized `displayName`. */
  @Column('tsvector')
  suffixes: string;

  @Index()
  @Column('text')
  province: string;

  /** The user's `createdAt`. */
  @TimestampColumn()
  createdAt: Date;
}
