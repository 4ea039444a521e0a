import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { DEFAULT_PAGE_SIZE, paginateNewestFirst, type TimeCursor } from '../common/pagination.js';
import type { SearchTerm } from './search-terms.service.js';

const NEWEST_DOCUMENT_COUNT = 4000;
const SAMPLE_DOCUMENT_COUNT = 500;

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

/** Returns for each term a condition on the `suffixes` and `codeColumns` of `document`, and sets its parameters. */
function bindTermConditions(
  query: SelectQueryBuilder<ObjectLiteral>,
  terms: SearchTerm[],
  codeColumns: DocumentTable['codeColumns'],
): string[] {
  return terms.map(({ word, codes }, index) => {
    const conditions = [`document.suffixes @@ CAST(:prefix${index} AS tsquery)`];
    query.setParameter(`prefix${index}`, buildPrefixQuery(word));
    for (const column of codeColumns.filter((name) => codes[name].length > 0)) {
      conditions.push(`document.${column} = ANY(:${column}Codes${index})`);
      query.setParameter(`${column}Codes${index}`, codes[column]);
    }
    return `(${conditions.join(' OR ')})`;
  });
}

/** Returns the one of `conditions` that the fewest documents of the subquery `sampleSql` match. */
async function findRarestCondition(
  query: SelectQueryBuilder<ObjectLiteral>,
  conditions: string[],
  sampleSql: string,
): Promise<string | undefined> {
  if (conditions.length <= 1) return conditions[0];
  const counts = conditions.map((condition) => `count(*) FILTER (WHERE ${condition})`);
  const row = await query
    .createQueryBuilder()
    .select(`array_position(ARRAY[${counts.join()}], least(${counts.join()})) - 1`, 'index')
    .from(sampleSql, 'document')
    .setParameters(query.getParameters())
    .getRawOne<{ index: number }>();
  return row && conditions[row.index];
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
  const termConditions = bindTermConditions(query, terms, table.codeColumns);
  paginateNewestFirst(query, sortColumns, cursor);

  // Common words fill the page from the newest documents. On the whole table the planner may estimate
  // them as rare, and then reads and sorts every match.
  const newestDocuments = paginateNewestFirst(
    query.subQuery().select('*').from(table.name, 'document'),
    sortColumns,
    cursor,
  ).limit(NEWEST_DOCUMENT_COUNT);
  for (const condition of documentConditions) newestDocuments.andWhere(condition);
  const newestQuery = query.clone().innerJoin(newestDocuments.getQuery(), 'document', joinCondition);
  for (const condition of termConditions) newestQuery.andWhere(condition);
  const rows = await newestQuery.getRawMany<Row>();
  if (rows.length > DEFAULT_PAGE_SIZE) return rows;

  // The GIN index reads every match of each prefix that it is given. IS TRUE keeps a term away from it.
  const sampleSql = newestDocuments.limit(SAMPLE_DOCUMENT_COUNT).getQuery();
  const rarestCondition = await findRarestCondition(query, termConditions, sampleSql);
  for (const condition of termConditions) {
    query.andWhere(condition === rarestCondition ? condition : `${condition} IS TRUE`);
  }
  for (const condition of documentConditions) query.andWhere(condition);
  return query.innerJoin(table.name, 'document', joinCondition).getRawMany<Row>();
}
