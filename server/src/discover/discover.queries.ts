import { CHICKEN_ROW_COLUMNS } from '../chickens/chickens.queries.js';
import { DEFAULT_PAGE_SIZE } from '../common/pagination.js';
import { buildChickenVisibleCondition } from '../common/visibility.js';
import { buildSelection } from '../database/build-selection.js';
import { type PreparedStatement, prepareStatement } from '../database/prepared-statements.js';
import { buildDiscoverFilter } from './discover-filters.js';
import type { DiscoverQuery } from './discover.schemas.js';

const SELECTION = buildSelection({ ...CHICKEN_ROW_COLUMNS, isLiked: 'false' });

// OFFSET 0 keeps this a per-row index probe that runs before the join with the owner.
const NOT_SWIPED_CONDITION =
  'NOT EXISTS (SELECT 1 FROM swipes WHERE user_id = :viewerId AND chicken_id = chicken.id OFFSET 0)';

// A first page may have to skip everything that the viewer swiped, and a hash table does that faster than the
// probes. The LIMIT keeps it within work_mem, above which PostgreSQL would scan the list for each row.
const FIRST_PAGE_CONDITION =
  'chicken.id NOT IN (SELECT chicken_id FROM swipes WHERE user_id = :viewerId LIMIT 50000)';

const LATER_PAGE_CONDITION = '(chicken.created_at, chicken.id) < (:cursorTime, :cursorId)';

/** Its rows are `ChickenRow`, as `toChickenPage` expects them. Each combination of filters is one statement. */
export function buildDiscoverStatement(
  viewerId: string,
  { cursor, ...filters }: DiscoverQuery,
): PreparedStatement {
  const [filterCondition, filterParameters] = buildDiscoverFilter(filters);
  const [cursorTime, cursorId] = cursor ?? [];
  return prepareStatement(
    `SELECT ${SELECTION}
    FROM chickens chicken JOIN users owner ON owner.id = chicken.owner_id
    WHERE ${buildChickenVisibleCondition('chicken', 'owner')}
      AND chicken.owner_id <> :viewerId AND ${NOT_SWIPED_CONDITION} AND ${filterCondition}
      AND ${cursor ? LATER_PAGE_CONDITION : FIRST_PAGE_CONDITION}
    ORDER BY chicken.created_at DESC, chicken.id DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    { viewerId, cursorTime, cursorId, ...filterParameters },
  );
}
