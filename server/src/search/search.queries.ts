import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { DEFAULT_PAGE_SIZE, paginateNewestFirst, type TimeCursor } from '../common/pagination.js';
import type { SearchTerm } from './search-terms.service.js';

const NEWEST_DOCUMENT_COUNT = 4000;

interface DocumentTable {
  name: string;
  idColumn: string;
  /** The id in the query that the documents join. */
  joinedId: string;
  codeColumns: (keyof SearchTerm['codes'])[];
}

export const CHICKEN_DOCUMENTS: DocumentTable = {
  name: 'chicken_search_documents',
  idColumn: 'chicken_id',
  joinedId: 'chicken.id',
  codeColumns: ['breed', 'province'],
};

export const USER_DOCUMENTS: DocumentTable = {
  name: 'user_search_documents',
  idColumn: 'user_id',
  joinedId: 'owner.id',
  codeColumns: ['province'],
};

/** Returns the tsquery for the lexemes that start with `word`. A prefix of a suffix is a substring. */
function buildPrefixQuery(word: string): string {
  return `'${word.replace(/['\\]/g, '\\$&')}':*`;
}

/** Requires each term to match the `suffixes` or one of the `codeColumns` of the alias `document`. */
function applySearchTerms<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  terms: SearchTerm[],
  codeColumns: DocumentTable['codeColumns'],
): void {
  for (const [index, { word, codes }] of terms.entries()) {
    const conditions = [`document.suffixes @@ CAST(:prefix${index} AS tsquery)`];
    query.setParameter(`prefix${index}`, buildPrefixQuery(word));
    for (const column of codeColumns.filter((name) => codes[name].length > 0)) {
      conditions.push(`document.${column} = ANY(:${column}Codes${index})`);
      query.setParameter(`${column}Codes${index}`, codes[column]);
    }
    query.andWhere(`(${conditions.join(' OR ')})`);
  }
}

/**
 * Returns the rows of `query` whose document matches every term, newest first, as `buildPage` expects them.
 * `documentConditions` repeat filters of `query` for the alias `document`, so that its indexes serve them.
 */
export async function findMatchingRows<Row>(
  query: SelectQueryBuilder<ObjectLiteral>,
  table: DocumentTable,
  terms: SearchTerm[],
  cursor: TimeCursor | undefined,
  documentConditions: string[] = [],
): Promise<Row[]> {
  const sortColumns: [string, string] = ['document.created_at', `document.${table.idColumn}`];
  const joinCondition = `document.${table.idColumn} = ${table.joinedId}`;
  applySearchTerms(query, terms, table.codeColumns);
  paginateNewestFirst(query, sortColumns, cursor);

  // Common words fill the page from the newest documents. On the whole table the planner may estimate
  // them as rare, and then reads and sorts every match.
  const newestDocuments = paginateNewestFirst(
    query.subQuery().select('*').from(table.name, 'document'),
    sortColumns,
    cursor,
  ).limit(NEWEST_DOCUMENT_COUNT);
  for (const condition of documentConditions) newestDocuments.andWhere(condition);
  const rows = await query
    .clone()
    .innerJoin(newestDocuments.getQuery(), 'document', joinCondition)
    .getRawMany<Row>();
  if (rows.length > DEFAULT_PAGE_SIZE) return rows;
  for (const condition of documentConditions) query.andWhere(condition);
  return query.innerJoin(table.name, 'document', joinCondition).getRawMany<Row>();
}
