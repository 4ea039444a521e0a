import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../database/column.decorators.js';

/** The newest code of an identifier. A new request replaces the row. */
@Entity('verification_codes')
export class VerificationCode {
  @PrimaryColumn('text')
  identifierHash: string;

  @Column('text')
  codeHash: string;

  @Column('integer')
  attemptCount: number;

  @TimestampColumn()
  expiresAt: Date;
}
