import { Check, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { CreatedAtColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

@Entity('blocks')
@Index(['blockedId', 'blockerId'])
@Check('blocks_not_self_check', 'blocker_id <> blocked_id')
export class Block {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User)
  blockerId: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => User)
  blockedId: string;

  @CreatedAtColumn()
  createdAt: Date;
}
