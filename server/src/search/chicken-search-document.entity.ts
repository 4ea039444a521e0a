import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { TimestampColumn } from '../database/column.decorators.js';

/** Triggers keep one row for each active, in-flock chicken of an active owner. */
@Entity('chicken_search_documents')
@Index(['createdAt', 'chickenId'])
@Index(['breed', 'createdAt', 'chickenId'])
@Index(['province', 'createdAt', 'chickenId'])
@Index('chicken_search_documents_suffixes_index', { synchronize: false })
export class ChickenSearchDocument {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Chicken, { onDelete: 'CASCADE' })
  chickenId: string;

  /** Every suffix of the normalized `name`, `breedOther` and `color`, and of the owner's `displayName`. */
  @Column('tsvector')
  suffixes: string;

  @Column('text')
  breed: string;

  @Column('text')
  province: string;

  /** The chicken's `createdAt`. */
  @TimestampColumn()
  createdAt: Date;
}
