import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from './field.schemas.js';

export const DEFAULT_PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(id: string, itemSchema: z.ZodType<Item>): z.ZodObject {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** A query parameter that decodes to the sort key of the previous page's last row. */
export function createCursorSchema<Key>(keySchema: z.ZodType<Key>): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .transform((cursor, context) => {
      const result = keySchema.safeParse(decodeCursor(cursor));
      if (result.success) return result.data;
      context.addIssue({ code: 'custom', message: 'Expected a nextCursor of this list', input: cursor });
      return z.NEVER;
    })
    .optional();
}

/** The sort key of a newest-first list. */
export type TimeCursor = [timestamp: string, id: string];

export const pageQuerySchema = z.object({
  cursor: createCursorSchema<TimeCursor>(z.tuple([timestampSchema.endsWith('Z'), idSchema])),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** The `PageQuery` of a list that is sorted by a calendar date. */
export const datePageQuerySchema = z.object({
  cursor: createCursorSchema<TimeCursor>(z.tuple([dateSchema, idSchema])),
});

/** Sorts `query` newest first, starts it after `cursor`, and selects the extra row that `buildPage` expects. */
export function paginateNewestFirst<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  [timeColumn, idColumn]: [string, string],
  cursor: TimeCursor | undefined,
  pageSize = DEFAULT_PAGE_SIZE,
): SelectQueryBuilder<Entity> {
  if (cursor) {
    const [cursorTime, cursorId] = cursor;
    query.andWhere(`(${timeColumn}, ${idColumn}) < (:cursorTime, :cursorId)`, { cursorTime, cursorId });
  }
  return query
    .orderBy(timeColumn, 'DESC')
    .addOrderBy(idColumn, 'DESC')
    .limit(pageSize + 1);
}

/** `rows` holds up to `pageSize + 1` rows; the extra row shows that a next page exists. */
export function buildPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  getSortKey: (row: Row) => unknown,
  pageSize = DEFAULT_PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map((row) => toItem(row)),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
  };
}
