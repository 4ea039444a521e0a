import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Account } from './account.entity.js';

/** The keyed hash of a deleted account's identifier. The purge keeps it only if `isSuspended` is set. */
@Entity('retained_identifiers')
export class RetainedIdentifier {
  @PrimaryColumn('text')
  identifierHash: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account)
  accountId: string;

  /** Set when a moderator suspends the account, before or after its deletion. */
  @Column('boolean')
  isSuspended: boolean;

  /** The latest account that verified the identifier. A suspension of the deleted account extends to it. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => Account)
  successorAccountId: string | null;
}
