import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { CreatedAtColumn, EnumColumn } from '../database/column.decorators.js';
import { Match } from '../matches/match.entity.js';
import { Media } from '../media/media.entity.js';
import { User } from '../users/user.entity.js';
import { Viewing } from '../viewings/viewing.entity.js';

export const MESSAGE_KINDS = ['text', 'image', 'viewing'] as const;
type MessageKind = (typeof MESSAGE_KINDS)[number];

@Entity('messages')
@Unique(['matchId', 'sequence'])
@Unique(['senderId', 'clientId'])
@Check(
  'messages_content_check',
  `(kind = 'text') = (body IS NOT NULL) AND (kind = 'image') = (media_id IS NOT NULL) AND (kind = 'viewing') = (viewing_id IS NOT NULL)`,
)
export class Message {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Match, { onDelete: 'CASCADE' })
  matchId: string;

  /** The position within the match, from 1, in commit order. */
  @Column('integer')
  sequence: number;

  @Column('uuid')
  @ForeignKey(() => User)
  senderId: string;

  /** Makes a resend idempotent. */
  @Column('uuid')
  clientId: string;

  @EnumColumn(MESSAGE_KINDS)
  kind: MessageKind;

  @Column('text', { nullable: true })
  body: string | null;

  @Index({ where: 'media_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => Media)
  mediaId: string | null;

  @Index({ where: 'viewing_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => Viewing)
  viewingId: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
