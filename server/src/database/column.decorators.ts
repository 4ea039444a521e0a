import { Column, type ColumnOptions, CreateDateColumn } from 'typeorm';

/** Millisecond precision: a `Date` read from a row must equal that row again in a cursor. */
export const TIMESTAMP_COLUMN_TYPE = { type: 'timestamptz', precision: 3 } as const;

export function TimestampColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ ...TIMESTAMP_COLUMN_TYPE, ...options });
}

export function CreatedAtColumn(): PropertyDecorator {
  return CreateDateColumn(TIMESTAMP_COLUMN_TYPE);
}

export function EnumColumn(values: readonly string[], options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'enum', enum: [...values], ...options });
}
