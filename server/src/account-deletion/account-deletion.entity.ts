import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Account } from '../auth/account.entity.js';
import { CreatedAtColumn } from '../database/column.decorators.js';

/** A deleted account that awaits its purge. The purge's transaction removes the row. */
@Entity('account_deletions')
export class AccountDeletion {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account)
  accountId: string;

  @CreatedAtColumn()
  createdAt: Date;
}
