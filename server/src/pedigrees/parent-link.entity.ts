import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

export const PARENT_ROLES = ['sire', 'dam'] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const SEX_BY_ROLE = { sire: 'rooster', dam: 'hen' } as const;

export const PARENT_LINK_STATUSES = ['pending', 'confirmed'] as const;
type ParentLinkStatus = (typeof PARENT_LINK_STATUSES)[number];

/**
 * An edge of the pedigree graph. `childId` and `parentId` each identify a chicken or a name-only ancestor,
 * so they have no foreign key. An id whose row was purged with its account is an unnamed node.
 */
@Entity('parent_links')
@Unique(['childId', 'role'])
@Index('parent_links_requests_index', ['parentOwnerId', 'createdAt', 'id'], {
  where: 'parent_owner_id <> child_owner_id',
})
@Check('parent_links_distinct_nodes_check', 'parent_id <> child_id')
@Check('parent_links_pending_check', `status = 'confirmed' OR parent_owner_id <> child_owner_id`)
export class ParentLink {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  childId: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => User)
  childOwnerId: string;

  @EnumColumn(PARENT_ROLES)
  role: ParentRole;

  @Index()
  @Column('uuid')
  parentId: string;

  @Column('uuid')
  @ForeignKey(() => User)
  parentOwnerId: string;

  /** A link to another user's chicken is `pending` until that user confirms it. */
  @EnumColumn(PARENT_LINK_STATUSES)
  status: ParentLinkStatus;

  @CreatedAtColumn()
  createdAt: Date;
}
