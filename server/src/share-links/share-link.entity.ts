import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn } from '../database/column.decorators.js';

/** Revoking a link deletes its row, so the next link has a new token. */
@Entity('share_links')
export class ShareLink {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Chicken, { onDelete: 'CASCADE' })
  chickenId: string;

  @Column('text', { unique: true })
  token: string;

  @CreatedAtColumn()
  createdAt: Date;
}
