import type { EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { buildChickenVisibleCondition } from '../common/visibility.js';
import type { MediaRow } from '../media/media.mappers.js';
import { buildMediaJson } from '../media/media.queries.js';
import type { SearchTerm } from './search-terms.service.js';

/** Returns the tsquery for the lexemes that start with `word`. A prefix of a suffix is a substring. */
function buildPrefixQuery(word: string): string {
  return `'${word.replace(/['\\]/g, '\\$&')}':*`;
}

/** Requires each term to match the `suffixes` or one of the `codeColumns` of the alias `document`. */
export function applySearchTerms<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  terms: SearchTerm[],
  codeColumns: (keyof SearchTerm['codes'])[],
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

interface BreedSummaryRow {
  breed: string;
  chickenCount: number;
  cover: MediaRow;
}

/** The cover is that of the breed's newest visible chicken. A breed without one is omitted. */
export function listBreedSummaryRows(manager: EntityManager, viewerId: string): Promise<BreedSummaryRow[]> {
  return manager.query(
    `SELECT total.breed, total.chicken_count AS "chickenCount", newest.cover
     FROM (SELECT breed, sum(chicken_count)::int AS chicken_count FROM breed_counts GROUP BY breed) total
     CROSS JOIN LATERAL (
       SELECT ${buildMediaJson('cover')} AS cover
       FROM chickens chicken
       JOIN users owner ON owner.id = chicken.owner_id
       JOIN media cover ON cover.chicken_id = chicken.id AND cover.position = 0
       WHERE chicken.breed = total.breed AND chicken.flock_status = 'in_flock'
         AND ${buildChickenVisibleCondition('chicken', 'owner', '$1')}
       ORDER BY chicken.created_at DESC, chicken.id DESC LIMIT 1
     ) newest
     ORDER BY total.chicken_count DESC, total.breed`,
    [viewerId],
  );
}
