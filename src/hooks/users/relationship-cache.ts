import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** For a block, an unmatch or an account deletion, which change what two users see of each other. */
export function invalidateRelationshipQueries(): void {
  invalidateQueries(
    queryKeys.blocks,
    queryKeys.chicken,
    queryKeys.clutches,
    queryKeys.discover,
    queryKeys.favorites,
    queryKeys.likes,
    queryKeys.matches,
    queryKeys.messages,
    queryKeys.pedigrees,
    queryKeys.reminders,
    queryKeys.search,
    queryKeys.users,
    queryKeys.viewings,
  );
}
